title: Otras señales
order: 13
signs:
  - code: S-970
    name: Teléfono de emergencia y extintor de incendios
    meaning: Aquí hay un extintor de incendios y un teléfono para pedir ayuda.
    look: Placa con un auricular, las letras SOS y una bombona roja con manguera.
    answer: Teléfono de emergencia y extintor de incendios.
    like: [S-101, S-990a]
  - code: S-990a
    name: Salida de emergencia próxima
    meaning: En un túnel, te dice hacia dónde queda la salida de emergencia más cercana y a qué distancia está. Puede
      apuntar a un lado o al otro (S-990a y S-990b).
    look: Placa verde con una persona que corre, una flecha y el texto 50 m.
    answer: Dirección y distancia de la salida de emergencia más cercana.
    like: [S-115, S-27]
  - code: S-991a
    name: Control de velocidad en carretera convencional o multicarril
    meaning: Un dispositivo controla la velocidad en un punto o un tramo de la carretera. El cartel puede incluir el límite.
    look: Cartel blanco con unas ondas, como las del wifi, que llegan a un coche, un camión y una moto.
    nicknames: [radar]
    answer: Control de velocidad en carretera convencional o multicarril.
    like: [S-991b, S-991f]
    new: true
  - code: S-991b
    name: Control de velocidad en autopista o autovía
    meaning: Un dispositivo controla la velocidad en un punto o un tramo de la autopista o autovía. El cartel puede incluir
      el límite.
    look: Cartel azul con unas ondas, como las del wifi, que llegan a un coche, un camión y una moto.
    nicknames: [radar]
    answer: Control de velocidad en autopista o autovía.
    like: [S-991a, S-992a]
    new: true
  - code: S-991c
    name: Control de semáforo en rojo
    meaning: Un dispositivo controla si alguien pasa con el semáforo en rojo.
    look: Cartel blanco con un semáforo y unas ondas que llegan a tres vehículos.
    nicknames: [radar de semáforo, cámara de semáforo, foto-rojo]
    answer: Un dispositivo controla que se respete la luz roja.
    like: [S-991a, S-49]
    new: true
  - code: S-991d
    name: Control de STOP
    meaning: Un dispositivo controla si se respeta la señal de stop.
    look: Cartel blanco con un STOP y unas ondas que llegan a tres vehículos.
    nicknames: [radar de stop, cámara de stop]
    answer: Un dispositivo controla que se respete una detención obligatoria.
    like: [S-991a, S-840]
    new: true
  - code: S-991f
    name: Control de separación mínima en autopista o autovía
    meaning: Un dispositivo controla la separación mínima entre vehículos en un punto o un tramo de la autopista o autovía.
    look: Cartel azul con dos coches y 70 m en un aro rojo, y unas ondas que llegan a tres vehículos.
    nicknames: [radar de distancia]
    answer: Control de separación mínima en autopista o autovía.
    like: [S-991b, S-991a]
    new: true
  - code: S-992a
    name: Distancia mínima entre vehículos en carretera convencional o multicarril
    meaning: En este tramo son frecuentes los choques por detrás. Deja con el vehículo de delante tantos galones (marcas en
      forma de V pintadas en el carril) como muestra el cartel.
    look: Cartel blanco con texto y dos picos en forma de V entre dos coches.
    answer: Galones que hay que dejar con el de delante en carretera convencional o multicarril.
    like: [S-992d, S-992e]
    new: true
  - code: S-992d
    name: Distancia mínima entre vehículos en un túnel de autopista o autovía
    meaning: Dentro del túnel, deja con el vehículo de delante tantos galones (marcas en forma de V pintadas en el carril)
      como muestra el cartel.
    look: Cartel azul con texto, dos picos en forma de V entre coches y tres entre camiones.
    answer: Galones que hay que dejar con el de delante en un túnel de autopista o autovía.
    like: [S-992a, S-992e]
    new: true
  - code: S-992e
    name: Distancia mínima entre vehículos mediante balizas luminosas
    meaning: En este tramo la niebla quita visibilidad a menudo. Deja con el vehículo de delante tantas balizas luminosas
      como muestra el cartel.
    look: Cartel azul con texto y dos cuadritos rojos y amarillos entre dos coches.
    answer: Balizas luminosas que hay que dejar con el de delante cuando se ve mal.
    like: [S-992a, S-992d]
  - code: S-993
    name: Riesgo de alcances en pendiente ascendente
    meaning: En esta subida de autopista o autovía los camiones van mucho más despacio que los turismos. Hay riesgo de
      chocar con ellos por detrás.
    look: Cartel amarillo con ATENCIÓN y una cuesta, con coches a 120 y un camión a 40.
    answer: Riesgo de alcanzar a camiones lentos en una subida.
    like: [S-53a, R-306]
    new: true
