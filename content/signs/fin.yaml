title: Fin de prohibición, restricción u obligación
order: 7
signs:
  - code: R-500
    name: Fin de prohibiciones
    meaning: Aquí terminan todas las prohibiciones que las señales anteriores imponían a los vehículos en movimiento. Siguen
      las normas generales y las prohibiciones de parar o estacionar.
    look: Círculo blanco y vacío, cruzado por rayas negras en diagonal.
    answer: Fin de todas las prohibiciones señalizadas para vehículos en movimiento.
    like: [R-100, R-4]
  - code: R-501
    name: Fin de la limitación de velocidad
    meaning: Aquí termina el límite que puso una señal anterior de velocidad máxima. Sigues teniendo el límite general de la
      vía y de tu vehículo.
    look: Círculo blanco con un número gris, el 60, tachado por rayas negras.
    nicknames: [fin del límite]
    answer: Fin de la velocidad máxima obligatoria.
    like: [R-506, S-8]
  - code: R-502
    name: Fin de la prohibición de adelantamiento
    meaning: Aquí termina la prohibición de adelantar que puso una señal anterior. Las normas generales sobre adelantamiento
      siguen valiendo.
    look: Círculo blanco con dos coches grises tachados por rayas negras.
    nicknames: [ya se puede adelantar]
    answer: Fin de la prohibición de adelantar.
    like: [R-305, R-306]
  - code: R-503
    name: Fin de la prohibición de adelantamiento para camiones
    meaning: Aquí termina la prohibición de adelantar que una señal anterior puso a los camiones.
    look: Círculo blanco con un camión y un coche grises tachados por rayas negras.
    answer: Fin de la prohibición de adelantar para camiones.
    like: [R-306, R-509]
  - code: R-504
    name: Fin de zona de estacionamiento limitado
    meaning: Aquí termina la zona en la que solo se puede estacionar un tiempo limitado.
    look: Placa cuadrada blanca con un círculo gris tachado por una raya negra.
    nicknames: [fin de zona azul]
    answer: Fin de la zona de estacionamiento limitado.
    like: [R-309, R-307]
  - code: R-505
    name: Fin de vía reservada y obligatoria para ciclos
    meaning: Aquí termina la vía reservada y obligatoria para las bicicletas y los demás ciclos.
    look: Círculo azul tachado por una raya roja, con una bici.
    nicknames: [fin de carril bici]
    answer: Fin de la vía reservada y obligatoria para ciclos.
    like: [R-114, R-105]
  - code: R-506
    name: Fin de velocidad mínima
    meaning: Aquí deja de obligarte la velocidad mínima que puso una señal anterior.
    look: Círculo azul tachado por una raya roja, con un número, el 30.
    answer: Fin de la velocidad mínima obligatoria.
    like: [R-501, S-8]
  - code: R-507
    name: Fin de calzada obligatoria para automóviles, excepto motocicletas de dos ruedas
    meaning: Desde aquí, los automóviles ya no están obligados a ir por esta calzada. No obligaba a las motos de dos ruedas
      ni a los vehículos de tres ruedas que cuentan como motos.
    look: Círculo azul tachado por una raya roja, con un coche de frente.
    answer: Fin de la calzada obligatoria para automóviles, salvo motocicletas de dos ruedas.
    like: [S-4, R-103]
    new: true
  - code: R-508
    name: Fin de calzada obligatoria para motocicletas de dos ruedas
    meaning: Desde aquí, las motos de dos ruedas y los vehículos de tres ruedas que cuentan como motos ya no están obligados
      a ir por esta calzada.
    look: Círculo azul tachado por una raya roja, con una moto con su piloto.
    answer: Fin de la calzada obligatoria para motocicletas de dos ruedas.
    like: [R-510, R-104]
    new: true
  - code: R-509
    name: Fin de calzada obligatoria para camiones, tractocamiones y furgones o furgonetas
    meaning: Desde aquí, camiones, tractocamiones, furgones y furgonetas ya no están obligados a ir por esta calzada.
    look: Círculo azul tachado por una raya roja, con un camión de lado.
    answer: Fin de la calzada obligatoria para camiones y furgones.
    like: [R-106, R-503]
    new: true
  - code: R-510
    name: Fin de vía reservada y obligatoria para ciclomotores
    meaning: Aquí termina la vía que los ciclomotores tenían que usar y que era solo para ellos.
    look: Círculo azul tachado por una raya roja, con una moto pequeña, sin piloto.
    answer: Fin de la vía reservada y obligatoria para ciclomotores.
    like: [R-508, R-104]
    new: true
  - code: R-511
    name: Fin de camino obligatorio para vehículos de tracción animal
    meaning: Desde aquí, los vehículos tirados por animales ya no están obligados a ir por este camino.
    look: Círculo azul tachado por una raya roja, con un caballo que tira de un carro.
    answer: Fin del camino obligatorio para vehículos de tracción animal.
    like: [R-512, R-117]
    new: true
  - code: R-512
    name: Fin de camino reservado y obligatorio para animales de montura
    meaning: Aquí termina el camino que los jinetes tenían que usar con sus monturas y que era solo para ellos.
    look: Círculo azul tachado por una raya roja, con un jinete a caballo.
    answer: Fin del camino reservado y obligatorio para animales de montura.
    like: [R-511, R-113]
    new: true
  - code: R-513
    name: Fin de camino reservado y obligatorio para peatones
    meaning: Aquí termina el camino que los peatones tenían que usar y que era solo para ellos.
    look: Círculo azul tachado por una raya roja, con una persona que camina.
    answer: Fin del camino reservado y obligatorio para peatones.
    like: [R-116, R-410]
    new: true
  - code: R-514
    name: Fin de camino obligatorio para tractores
    meaning: Desde aquí, los tractores ya no están obligados a ir por este camino.
    look: Círculo azul tachado por una raya roja, con un tractor.
    answer: Fin del camino obligatorio para tractores.
    like: [R-111, R-419]
    new: true
  - code: R-515
    name: Fin de vía reservada y obligatoria para vehículos de movilidad personal
    meaning: Aquí termina la vía reservada y obligatoria para los patinetes eléctricos y demás vehículos de movilidad personal.
    look: Círculo azul tachado por una raya roja, con un patinete.
    answer: Fin de la vía reservada y obligatoria para vehículos de movilidad personal.
    like: [R-118, R-420]
    new: true
  - code: R-516
    name: Fin de vía reservada y obligatoria para ciclos y para vehículos de movilidad personal
    meaning: Aquí termina la vía reservada y obligatoria para ciclos, como las bicicletas, y vehículos de movilidad
      personal, como los patinetes eléctricos.
    look: Círculo azul tachado por una raya roja, con un patinete y una bici.
    answer: Fin de la vía reservada y obligatoria para ciclos y vehículos de movilidad personal.
    like: [R-119, R-421]
    new: true
