title: Prohibición de entrada
order: 3
signs:
  - code: R-100
    name: Circulación prohibida
    meaning: Por esta vía no puede circular ningún vehículo, en ninguno de los dos sentidos.
  - code: R-101
    name: Entrada prohibida
    meaning: Ningún vehículo puede entrar por aquí, tampoco una moto o una bicicleta. Sí pueden venir vehículos de frente.
  - code: R-102
    name: Entrada prohibida a vehículos de motor
    meaning: No pueden entrar los vehículos de motor, y tu moto lo es. Los ciclomotores y las bicicletas no cuentan como
      vehículos de motor.
  - code: R-103
    name: Entrada prohibida a vehículos de motor, excepto motocicletas de dos ruedas
    meaning: No pueden entrar los vehículos de motor, salvo las motos de dos ruedas y los vehículos de tres ruedas que
      cuentan como motos. Con sidecar no puedes pasar.
  - code: R-104
    name: Entrada prohibida a motocicletas
    meaning: No pueden entrar las motos ni los vehículos de tres ruedas que cuentan como motos. No afecta a los ciclomotores.
  - code: R-105
    name: Entrada prohibida a ciclomotores
    meaning: No pueden entrar los ciclomotores ni los vehículos para personas de movilidad reducida. Con una moto sí
      puedes pasar.
  - code: R-106
    name: Entrada prohibida a vehículos destinados al transporte de mercancías
    meaning: No pueden entrar camiones, tractocamiones, furgones ni furgonetas, pesen lo que pesen. No afecta a motos ni a
      turismos.
  - code: R-107
    name: Entrada prohibida a vehículos de mercancías con mayor masa autorizada que la indicada
    meaning: No pueden entrar los camiones, tractocamiones, furgones y furgonetas cuya masa máxima autorizada (lo más que
      se les permite pesar cargados) supere la cifra, aunque vayan vacíos.
  - code: R-108
    name: Entrada prohibida a vehículos que transporten mercancías peligrosas
    meaning: No pueden entrar los vehículos que llevan mercancías peligrosas y deben ir señalizados por ello.
  - code: R-109
    name: Entrada prohibida a vehículos que transporten mercancías explosivas o inflamables
    meaning: No pueden entrar los vehículos que llevan mercancías explosivas o que arden con facilidad y deben ir
      señalizados por ello.
  - code: R-110
    name: Entrada prohibida a vehículos que transporten productos contaminantes del agua
    meaning: No pueden entrar los vehículos que llevan más de 1.000 litros de productos capaces de contaminar el agua.
  - code: R-111
    name: Entrada prohibida a vehículos agrícolas de motor
    meaning: No pueden entrar los tractores ni las demás máquinas agrícolas que se mueven con su propio motor.
  - code: R-112
    name: Entrada prohibida a vehículos de motor con remolque exceptuando los de un solo eje
    meaning: No pueden entrar los vehículos de motor con remolque, salvo que el remolque sea de un solo eje. Si hay una
      cifra, solo afecta a los remolques cuya masa máxima autorizada la supere.
  - code: R-113
    name: Entrada prohibida a vehículos de tracción animal
    meaning: No pueden entrar los carros ni otros vehículos tirados por animales.
  - code: R-114
    name: Entrada prohibida a ciclos
    meaning: No pueden entrar las bicicletas ni los demás ciclos. Con una moto o un ciclomotor sí puedes pasar.
  - code: R-115
    name: Entrada prohibida a carros de mano
    meaning: No se puede entrar con un carro de los que se llevan a mano.
  - code: R-116
    name: Entrada prohibida a peatones
    meaning: No se puede entrar a pie. No afecta a los vehículos.
  - code: R-117
    name: Entrada prohibida a animales de montura
    meaning: No se puede entrar con caballos ni con otros animales de montura.
  - code: R-118
    name: Entrada prohibida a vehículos de movilidad personal
    meaning: No pueden entrar los patinetes eléctricos ni los demás vehículos de movilidad personal. No afecta a
      bicicletas ni a motos.
    new: true
  - code: R-119
    name: Entrada prohibida a ciclos y a vehículos de movilidad personal
    meaning: No pueden entrar los ciclos, como las bicicletas, ni los vehículos de movilidad personal, como los patinetes
      eléctricos. Con una moto sí puedes pasar.
    new: true
  - code: R-120
    name: Entrada prohibida según el distintivo ambiental u otros criterios ambientales
    meaning: Prohíbe entrar a ciertos vehículos por su distintivo ambiental u otro criterio ambiental. Un panel o un
      cartel dice a cuáles; aunque el dibujo sea un coche, puede afectar a tu moto.
    new: true
