title: Prohibición de entrada
order: 3
signs:
  - code: R-100
    name: Circulación prohibida
    meaning: Por esta vía no puede circular ningún vehículo, en ninguno de los dos sentidos.
    look: Círculo blanco y vacío con el borde rojo.
    nicknames: [prohibido circular]
    answer: Circulación prohibida a todo vehículo, en los dos sentidos.
    like: [R-500, R-308]
  - code: R-101
    name: Entrada prohibida
    meaning: Ningún vehículo puede entrar por aquí, tampoco una moto o una bicicleta. Sí pueden venir vehículos de frente.
    look: Círculo rojo con una raya blanca horizontal.
    nicknames: [dirección prohibida, prohibido el paso]
    answer: Entrada prohibida a todo vehículo, aunque pueden venir de frente.
    like: [R-100, R-200]
  - code: R-102
    name: Entrada prohibida a vehículos de motor
    meaning: No pueden entrar los vehículos de motor, y tu moto lo es. Los ciclomotores y las bicicletas no cuentan como
      vehículos de motor.
    look: Círculo blanco de borde rojo con un coche arriba y una moto abajo, separados por una raya roja.
    nicknames: [prohibido coches y motos]
    answer: Entrada prohibida a todos los vehículos de motor.
    like: [R-103, R-404]
  - code: R-103
    name: Entrada prohibida a vehículos de motor, excepto motocicletas de dos ruedas
    meaning: No pueden entrar los vehículos de motor, salvo las motos de dos ruedas y los vehículos de tres ruedas que
      cuentan como motos. Con sidecar no puedes pasar.
    look: Círculo blanco de borde rojo con un coche de frente.
    nicknames: [prohibido coches]
    answer: Entrada prohibida a vehículos de motor, salvo motocicletas de dos ruedas.
    like: [R-102, R-404]
  - code: R-104
    name: Entrada prohibida a motocicletas
    meaning: No pueden entrar las motos ni los vehículos de tres ruedas que cuentan como motos. No afecta a los ciclomotores.
    look: Círculo blanco de borde rojo con una moto con su piloto.
    nicknames: [prohibido motos]
    answer: Entrada prohibida a motocicletas.
    like: [R-105, R-405]
  - code: R-105
    name: Entrada prohibida a ciclomotores
    meaning: No pueden entrar los ciclomotores ni los vehículos para personas de movilidad reducida. Con una moto sí puedes
      pasar.
    look: Círculo blanco de borde rojo con una moto pequeña, sin piloto.
    nicknames: [prohibido ciclomotores]
    answer: Entrada prohibida a ciclomotores.
    like: [R-104, R-114]
  - code: R-106
    name: Entrada prohibida a vehículos destinados al transporte de mercancías
    meaning: No pueden entrar camiones, tractocamiones, furgones ni furgonetas, pesen lo que pesen. No afecta a motos ni a
      turismos.
    look: Círculo blanco de borde rojo con un camión de lado.
    nicknames: [prohibido camiones]
    answer: Entrada prohibida a camiones y furgones, pesen lo que pesen.
    like: [R-107, R-406]
  - code: R-107
    name: Entrada prohibida a vehículos de mercancías con mayor masa autorizada que la indicada
    meaning: No pueden entrar los camiones, tractocamiones, furgones y furgonetas cuya masa máxima autorizada (lo más que se
      les permite pesar cargados) supere la cifra, aunque vayan vacíos.
    look: Círculo blanco de borde rojo con un camión que lleva escrito 3,5 t.
    answer: Entrada prohibida a camiones y furgones con más masa máxima autorizada que la indicada.
    like: [R-201, R-202]
  - code: R-108
    name: Entrada prohibida a vehículos que transporten mercancías peligrosas
    meaning: No pueden entrar los vehículos que llevan mercancías peligrosas y deben ir señalizados por ello.
    look: Círculo blanco de borde rojo con un camión visto por detrás, con la caja naranja.
    answer: Entrada prohibida a vehículos con mercancías peligrosas.
    like: [R-414, R-106]
  - code: R-109
    name: Entrada prohibida a vehículos que transporten mercancías explosivas o inflamables
    meaning: No pueden entrar los vehículos que llevan mercancías explosivas o que arden con facilidad y deben ir
      señalizados por ello.
    look: Círculo blanco de borde rojo con un coche con una llamarada naranja encima.
    answer: Entrada prohibida a vehículos con mercancías explosivas o inflamables.
    like: [R-110, R-416]
  - code: R-110
    name: Entrada prohibida a vehículos que transporten productos contaminantes del agua
    meaning: No pueden entrar los vehículos que llevan más de 1.000 litros de productos capaces de contaminar el agua.
    look: Círculo blanco de borde rojo con una cisterna naranja sobre unas olas.
    answer: Entrada prohibida a vehículos con productos que contaminan el agua.
    like: [R-109, R-416]
  - code: R-111
    name: Entrada prohibida a vehículos agrícolas de motor
    meaning: No pueden entrar los tractores ni las demás máquinas agrícolas que se mueven con su propio motor.
    look: Círculo blanco de borde rojo con un tractor.
    nicknames: [prohibido tractores]
    answer: Entrada prohibida a vehículos agrícolas de motor.
    like: [R-419, R-514]
  - code: R-112
    name: Entrada prohibida a vehículos de motor con remolque exceptuando los de un solo eje
    meaning: No pueden entrar los vehículos de motor con remolque, salvo que el remolque sea de un solo eje. Si hay una
      cifra, solo afecta a los remolques cuya masa máxima autorizada la supere.
    look: Círculo blanco de borde rojo con un camión que arrastra una caja con ruedas y el texto 2 t.
    nicknames: [prohibido remolques]
    answer: Entrada prohibida a vehículos de motor con un remolque de varios ejes y más masa que la indicada.
    like: [R-203, R-106]
  - code: R-113
    name: Entrada prohibida a vehículos de tracción animal
    meaning: No pueden entrar los carros ni otros vehículos tirados por animales.
    look: Círculo blanco de borde rojo con un caballo que tira de un carro.
    nicknames: [prohibido carros]
    answer: Entrada prohibida a vehículos de tracción animal.
    like: [R-117, R-115]
  - code: R-114
    name: Entrada prohibida a ciclos
    meaning: No pueden entrar las bicicletas ni los demás ciclos. Con una moto o un ciclomotor sí puedes pasar.
    look: Círculo blanco de borde rojo con una bici.
    nicknames: [prohibido bicis, prohibido bicicletas]
    answer: Entrada prohibida a ciclos.
    like: [R-105, R-407a]
  - code: R-115
    name: Entrada prohibida a carros de mano
    meaning: No se puede entrar con un carro de los que se llevan a mano.
    look: Círculo blanco de borde rojo con una persona que empuja una carretilla.
    answer: Entrada prohibida a carros de mano.
    like: [R-113, R-116]
  - code: R-116
    name: Entrada prohibida a peatones
    meaning: No se puede entrar a pie. No afecta a los vehículos.
    look: Círculo blanco de borde rojo con una persona que camina.
    nicknames: [prohibido peatones, prohibido andar]
    answer: Entrada prohibida a peatones.
    like: [R-410, R-513]
  - code: R-117
    name: Entrada prohibida a animales de montura
    meaning: No se puede entrar con caballos ni con otros animales de montura.
    look: Círculo blanco de borde rojo con un jinete a caballo.
    nicknames: [prohibido caballos]
    answer: Entrada prohibida a animales de montura.
    like: [R-113, R-409]
  - code: R-118
    name: Entrada prohibida a vehículos de movilidad personal
    meaning: No pueden entrar los patinetes eléctricos ni los demás vehículos de movilidad personal. No afecta a bicicletas
      ni a motos.
    look: Círculo blanco de borde rojo con un patinete con un enchufe.
    nicknames: [prohibido patinetes]
    answer: Entrada prohibida a vehículos de movilidad personal.
    like: [R-105, R-420]
    new: true
  - code: R-119
    name: Entrada prohibida a ciclos y a vehículos de movilidad personal
    meaning: No pueden entrar los ciclos, como las bicicletas, ni los vehículos de movilidad personal, como los patinetes
      eléctricos. Con una moto sí puedes pasar.
    look: Círculo blanco de borde rojo con un patinete arriba y una bici abajo, separados por una raya roja.
    nicknames: [prohibido bicis y patinetes]
    answer: Entrada prohibida a ciclos y a vehículos de movilidad personal.
    like: [R-421, R-516]
    new: true
  - code: R-120
    name: Entrada prohibida según el distintivo ambiental u otros criterios ambientales
    meaning: Prohíbe entrar a ciertos vehículos por su distintivo ambiental u otro criterio ambiental. Un panel o un cartel
      dice a cuáles; aunque el dibujo sea un coche, puede afectar a tu moto.
    look: Círculo blanco de borde rojo con un coche que echa una nube de puntitos o humo.
    nicknames: [zona de bajas emisiones, ZBE]
    answer: Entrada prohibida según el distintivo ambiental del vehículo.
    like: [R-110, P-28]
    new: true
