title: Paneles complementarios
order: 12
signs:
  - code: S-800
    name: Distancia al comienzo del peligro o prescripción
    meaning: Te dice cuánto falta para que empiece el peligro o la norma de la señal de encima. Bajo la de estrechamiento de
      calzada, puede ser la anchura que queda libre.
    look: Placa blanca con el texto 150 m, sin flechas.
    answer: Distancia que falta hasta el peligro o la prescripción.
    like: [S-810, R-300]
  - code: S-810
    name: Longitud del tramo peligroso o sujeto a prescripción
    meaning: Te dice cuánto mide el tramo en el que existe el peligro o se aplica la norma de la señal de encima.
    look: Placa blanca con el texto 2 km entre dos flechas hacia arriba.
    answer: Longitud del tramo peligroso o sujeto a la prescripción.
    like: [S-800, R-300]
  - code: S-820
    name: Extensión de la prohibición, a un lado
    meaning: Bajo una señal de prohibición, te dice a lo largo de qué distancia se aplica, en el sentido de la flecha.
    look: Placa blanca con el texto 10 m y una flecha hacia un lado.
    answer: La prohibición se extiende esa distancia hacia un lado.
    like: [S-830, S-800]
  - code: S-830
    name: Extensión de la prohibición, a ambos lados
    meaning: La prohibición de la señal se extiende a los dos lados de ella.
    look: Dos placas blancas, con 10 m y 25 m, y flechas hacia lados opuestos.
    answer: La prohibición se extiende hacia los dos lados de la señal.
    like: [S-800, R-204]
  - code: S-840
    name: Preseñalización de detención obligatoria
    meaning: Va bajo un ceda el paso, y te dice a qué distancia está el stop del próximo cruce.
    look: Placa blanca con el texto STOP 150 m.
    nicknames: [preaviso de stop]
    answer: Distancia que falta hasta una detención obligatoria.
    like: [S-810, S-991d]
  - code: S-850
    name: Itinerario con prioridad
    meaning: Acompaña a la señal de calzada con prioridad (R-3) y te muestra por dónde sigue el itinerario que la tiene, que
      es el trazo grueso. Los paneles S-851, S-852 y S-853 dicen lo mismo de otros cruces.
    look: Placa cuadrada blanca con una raya gruesa que se tuerce y otra fina.
    answer: Por dónde sigue el itinerario con prioridad.
    like: [P-13b, R-400e]
  - code: S-860
    name: Panel genérico
    meaning: Lleva cualquier otra aclaración o límite de la señal o del semáforo que tiene encima.
    look: Placa blanca y vacía, con el borde negro.
    answer: Panel para cualquier otra aclaración de la señal de encima.
    like: [S-122, R-500]
  - code: S-880e
    name: Aplicación de señalización a vehículos de movilidad personal
    meaning: La señal de encima vale solo para los vehículos de movilidad personal, como los patinetes eléctricos.
    look: Placa blanca con un patinete negro.
    answer: La señal de encima solo afecta a vehículos de movilidad personal.
    like: [S-37, R-118]
    new: true
  - code: S-890a
    name: Aplicación de la señalización a circunstancias de nieve
    meaning: La señal de encima se aplica solo cuando hay nieve.
    look: Placa negra con dos copos blancos.
    answer: La señal de encima solo se aplica cuando hay nieve.
    like: [R-412, S-129]
  - code: S-890c
    name: Aplicación de la señalización a circunstancias de niebla
    meaning: La señal de encima se aplica solo cuando hay niebla.
    look: Placa blanca con un coche medio tapado por rayas horizontales.
    answer: La señal de encima solo se aplica cuando hay niebla.
    like: [S-890a, P-29]
