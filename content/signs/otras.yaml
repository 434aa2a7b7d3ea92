title: Otras señales
order: 13
signs:
  - code: S-970
    name: Teléfono de emergencia y extintor de incendios
    meaning: >-
      Aquí hay un extintor de incendios y un teléfono para pedir ayuda.
  - code: S-990a
    name: Salida de emergencia próxima
    meaning: >-
      En un túnel, te dice hacia dónde queda la salida de emergencia más cercana y a qué distancia está. Puede apuntar a un lado o al otro (S-990a y S-990b).
  - code: S-991a
    name: Control de velocidad en carretera convencional o multicarril
    meaning: >-
      Un dispositivo controla la velocidad en un punto o un tramo de la carretera. El cartel puede incluir el
      límite.
    new: true
  - code: S-991b
    name: Control de velocidad en autopista o autovía
    meaning: >-
      Un dispositivo controla la velocidad en un punto o un tramo de la autopista o autovía. El cartel puede
      incluir el límite.
    new: true
  - code: S-991c
    name: Control de semáforo en rojo
    meaning: >-
      Un dispositivo controla si alguien pasa con el semáforo en rojo.
    new: true
  - code: S-991d
    name: Control de STOP
    meaning: >-
      Un dispositivo controla si se respeta la señal de stop.
    new: true
  - code: S-991f
    name: Control de separación mínima en autopista o autovía
    meaning: >-
      Un dispositivo controla la separación mínima entre vehículos en un punto o un tramo de la autopista o
      autovía.
    new: true
  - code: S-992a
    name: Distancia mínima entre vehículos en carretera convencional o multicarril
    meaning: >-
      En este tramo son frecuentes los choques por detrás. Deja con el vehículo de delante tantos galones (marcas
      en forma de V pintadas en el carril) como muestra el cartel.
    new: true
  - code: S-992d
    name: Distancia mínima entre vehículos en un túnel de autopista o autovía
    meaning: >-
      Dentro del túnel, deja con el vehículo de delante tantos galones (marcas en forma de V pintadas en el carril)
      como muestra el cartel.
    new: true
  - code: S-992e
    name: Distancia mínima entre vehículos mediante balizas luminosas
    meaning: >-
      En este tramo la niebla quita visibilidad a menudo. Deja con el vehículo de delante tantas balizas luminosas
      como muestra el cartel.
  - code: S-993
    name: Riesgo de alcances en pendiente ascendente
    meaning: >-
      En esta subida de autopista o autovía los camiones van mucho más despacio que los turismos. Hay riesgo de
      chocar con ellos por detrás.
    new: true
