title: Fin de prohibición, restricción u obligación
order: 7
signs:
  - code: R-500
    name: Fin de prohibiciones
    meaning: Aquí terminan todas las prohibiciones que las señales anteriores imponían a los vehículos en movimiento.
      Siguen las normas generales y las prohibiciones de parar o estacionar.
  - code: R-501
    name: Fin de la limitación de velocidad
    meaning: Aquí termina el límite que puso una señal anterior de velocidad máxima. Sigues teniendo el límite general de
      la vía y de tu vehículo.
  - code: R-502
    name: Fin de la prohibición de adelantamiento
    meaning: Aquí termina la prohibición de adelantar que puso una señal anterior. Las normas generales sobre
      adelantamiento siguen valiendo.
  - code: R-503
    name: Fin de la prohibición de adelantamiento para camiones
    meaning: Aquí termina la prohibición de adelantar que una señal anterior puso a los camiones.
  - code: R-504
    name: Fin de zona de estacionamiento limitado
    meaning: Aquí termina la zona en la que solo se puede estacionar un tiempo limitado.
  - code: R-505
    name: Fin de vía reservada y obligatoria para ciclos
    meaning: Aquí termina la vía reservada y obligatoria para las bicicletas y los demás ciclos.
  - code: R-506
    name: Fin de velocidad mínima
    meaning: Aquí deja de obligarte la velocidad mínima que puso una señal anterior.
  - code: R-507
    name: Fin de calzada obligatoria para automóviles, excepto motocicletas de dos ruedas
    meaning: Desde aquí, los automóviles ya no están obligados a ir por esta calzada. No obligaba a las motos de dos ruedas ni a los vehículos de tres ruedas que cuentan como motos.
    new: true
  - code: R-508
    name: Fin de calzada obligatoria para motocicletas de dos ruedas
    meaning: Desde aquí, las motos de dos ruedas y los vehículos de tres ruedas que cuentan como motos ya no están
      obligados a ir por esta calzada.
    new: true
  - code: R-509
    name: Fin de calzada obligatoria para camiones, tractocamiones y furgones o furgonetas
    meaning: Desde aquí, camiones, tractocamiones, furgones y furgonetas ya no están obligados a ir por esta calzada.
    new: true
  - code: R-510
    name: Fin de vía reservada y obligatoria para ciclomotores
    meaning: Aquí termina la vía que los ciclomotores tenían que usar y que era solo para ellos.
    new: true
  - code: R-511
    name: Fin de camino obligatorio para vehículos de tracción animal
    meaning: Desde aquí, los vehículos tirados por animales ya no están obligados a ir por este camino.
    new: true
  - code: R-512
    name: Fin de camino reservado y obligatorio para animales de montura
    meaning: Aquí termina el camino que los jinetes tenían que usar con sus monturas y que era solo para ellos.
    new: true
  - code: R-513
    name: Fin de camino reservado y obligatorio para peatones
    meaning: Aquí termina el camino que los peatones tenían que usar y que era solo para ellos.
    new: true
  - code: R-514
    name: Fin de camino obligatorio para tractores
    meaning: Desde aquí, los tractores ya no están obligados a ir por este camino.
    new: true
  - code: R-515
    name: Fin de vía reservada y obligatoria para vehículos de movilidad personal
    meaning: Aquí termina la vía reservada y obligatoria para los patinetes eléctricos y demás vehículos de movilidad
      personal.
    new: true
  - code: R-516
    name: Fin de vía reservada y obligatoria para ciclos y para vehículos de movilidad personal
    meaning: Aquí termina la vía reservada y obligatoria para ciclos, como las bicicletas, y vehículos de movilidad
      personal, como los patinetes eléctricos.
    new: true
