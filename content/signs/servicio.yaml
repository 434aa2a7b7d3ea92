title: Servicio
order: 10
signs:
  - code: S-100
    name: Puesto de socorro
    meaning: Te indica dónde hay un puesto de socorro.
    look: Rectángulo azul con un recuadro blanco y una cruz roja.
    nicknames: [Cruz Roja, primeros auxilios]
    answer: Puesto de socorro.
    like: [S-23, S-101]
  - code: S-101
    name: Base de ambulancia
    meaning: Te indica dónde hay una base de ambulancia.
    look: Rectángulo azul con una cruz roja, las letras SOS y el letrero Ambulancia.
    answer: Base de ambulancia.
    like: [S-23, S-104]
  - code: S-102
    name: Servicio de inspección técnica de vehículos
    meaning: Te indica dónde se pasa la inspección técnica de vehículos, la ITV.
    look: Rectángulo azul con un recuadro blanco y las letras itv.
    nicknames: [ITV]
    answer: Estación de inspección técnica de vehículos.
    like: [S-103, S-118]
  - code: S-103
    name: Taller de reparación
    meaning: Te indica dónde hay un taller de reparación.
    look: Rectángulo azul con un recuadro blanco y una llave inglesa.
    nicknames: [mecánico]
    answer: Taller de reparación.
    like: [S-102, S-108]
  - code: S-104
    name: Teléfono
    meaning: Te indica dónde hay un teléfono.
    look: Rectángulo azul con un recuadro blanco y un auricular negro.
    nicknames: [cabina]
    answer: Teléfono.
    like: [S-103, S-118]
  - code: S-105
    name: Surtidor de carburante
    meaning: Te indica dónde puedes repostar carburante.
    look: Rectángulo azul con un recuadro blanco y un poste negro con una manguera.
    nicknames: [gasolinera, estación de servicio, echar gasolina]
    answer: Surtidor de carburante.
    like: [S-108, S-103]
  - code: S-105b
    name: Surtidor de carburante y GLP
    meaning: Te indica dónde puedes repostar carburante y también gas licuado de petróleo (GLP o autogás).
    look: Rectángulo azul con un recuadro blanco y dos postes con manguera, uno negro y otro azul, y las letras GLP.
    nicknames: [gasolinera con autogás]
    answer: Carburante y gas licuado de petróleo.
    like: [S-105d, S-106]
    new: true
  - code: S-105d
    name: Surtidor de carburante y estación de recarga eléctrica
    meaning: Te indica dónde puedes repostar carburante y también recargar un vehículo eléctrico.
    look: Rectángulo azul con un recuadro blanco y un poste negro con manguera y otro verde con un enchufe y las letras EV.
    nicknames: [electrolinera, cargador]
    answer: Carburante y recarga eléctrica.
    like: [S-105b, S-106]
    new: true
  - code: S-106
    name: Taller de reparación y surtidor de carburante
    meaning: Te indica dónde hay un taller y, además, un surtidor de carburante.
    look: Rectángulo azul con un recuadro blanco y una llave inglesa y un poste con manguera.
    nicknames: [gasolinera con taller]
    answer: Carburante y taller de reparación.
    like: [S-105b, S-105d]
  - code: S-107
    name: Campamento
    meaning: Te indica dónde hay un lugar para acampar.
    look: Rectángulo azul con un recuadro blanco y una tienda de campaña.
    nicknames: [camping]
    answer: Lugar para acampar.
    like: [S-117, S-114]
  - code: S-108
    name: Agua
    meaning: Te indica dónde puedes encontrar agua.
    look: Rectángulo azul con un recuadro blanco y un caño o grifo.
    nicknames: [fuente]
    answer: Fuente de agua.
    like: [S-128, S-105]
  - code: S-109
    name: Lugar pintoresco
    meaning: Te indica dónde hay un lugar pintoresco.
    look: Rectángulo azul con un recuadro blanco y una cámara de fotos antigua.
    nicknames: [mirador]
    answer: Lugar pintoresco.
    like: [S-121, S-118]
  - code: S-110
    name: Hotel o motel
    meaning: Te indica dónde hay un hotel o un motel.
    look: Rectángulo azul con un recuadro blanco y una cama.
    nicknames: [alojamiento]
    answer: Hotel o motel.
    like: [S-117, S-23]
  - code: S-111
    name: Restauración
    meaning: Te indica dónde hay un restaurante.
    look: Rectángulo azul con un recuadro blanco y una cuchara y un tenedor cruzados.
    nicknames: [restaurante, comer]
    answer: Restaurante.
    like: [S-112, S-114]
  - code: S-112
    name: Cafetería
    meaning: Te indica dónde hay una cafetería.
    look: Rectángulo azul con un recuadro blanco y una taza.
    nicknames: [bar]
    answer: Bar o cafetería.
    like: [S-111, S-114]
  - code: S-113
    name: Terreno para remolques-vivienda
    meaning: Te indica dónde hay un terreno para caravanas.
    look: Rectángulo azul con un recuadro blanco y una caravana.
    answer: Terreno para remolques-vivienda.
    like: [S-128, S-114]
  - code: S-114
    name: Merendero
    meaning: Te indica dónde hay un merendero.
    look: Rectángulo azul con un recuadro blanco y un pino y una mesa.
    nicknames: [pícnic]
    answer: Merendero.
    like: [S-120, S-117]
  - code: S-115
    name: Punto de partida para excursiones a pie
    meaning: Te indica un lugar del que salen excursiones a pie.
    look: Rectángulo azul con un recuadro blanco y dos personas que caminan con mochila y bastón.
    nicknames: [senderismo]
    answer: Punto de partida de excursiones a pie.
    like: [S-30a, S-117]
  - code: S-116
    name: Campamento y terreno para remolques-vivienda
    meaning: Te indica dónde hay un lugar para acampar y un terreno para caravanas.
    look: Rectángulo azul con un recuadro blanco y una tienda de campaña y una caravana.
    nicknames: [camping de caravanas]
    answer: Lugar para acampar con tienda o con remolque-vivienda.
    like: [S-128, S-117]
  - code: S-117
    name: Albergue juvenil
    meaning: Te indica dónde hay un albergue juvenil.
    look: Rectángulo azul con un recuadro blanco y un pino y una casita.
    answer: Albergue juvenil.
    like: [S-114, S-110]
  - code: S-118
    name: Información turística
    meaning: Te indica dónde dan información turística.
    look: Rectángulo azul con un recuadro blanco y una letra i.
    nicknames: [oficina de turismo]
    answer: Información turística.
    like: [S-102, S-109]
  - code: S-120
    name: Parque o espacio natural
    meaning: Te indica dónde hay un parque o un espacio natural. Puede llevar su nombre.
    look: Rectángulo azul con un recuadro blanco y un ciervo, un árbol y un pájaro.
    nicknames: [parque nacional]
    answer: Parque o espacio natural.
    like: [P-24, S-114]
  - code: S-121
    name: Monumento
    meaning: Te indica dónde hay un monumento.
    look: Rectángulo azul con un recuadro blanco y un edificio con arcos.
    answer: Monumento.
    like: [S-5, S-110]
  - code: S-122
    name: Otros servicios
    meaning: Te indica un servicio distinto de los que tienen su propia señal.
    look: Rectángulo azul con un recuadro blanco vacío.
    answer: Un servicio distinto de los que tienen señal propia.
    like: [S-123, S-118]
  - code: S-123
    name: Área de descanso
    meaning: Te indica dónde hay un área de descanso.
    look: Rectángulo azul con una persona sentada bajo un árbol, verde y blanco, en forma de P.
    answer: Área de descanso.
    like: [S-120, S-107]
  - code: S-128
    name: Punto de vaciado de caravanas y autocaravanas
    meaning: Te indica dónde pueden vaciar sus aguas residuales las caravanas y las autocaravanas.
    look: Rectángulo azul con un recuadro blanco y una autocaravana sobre un desagüe.
    answer: Punto de vaciado para caravanas y autocaravanas.
    like: [S-113, S-108]
  - code: S-129
    name: Estacionamiento de emergencia por nevadas
    meaning: Te indica un estacionamiento de emergencia para cuando nieva. De forma excepcional, sirve también para otras
      incidencias.
    look: Rectángulo azul con una letra P y un copo.
    nicknames: [aparcamiento invernal]
    answer: Estacionamiento de emergencia por nevadas.
    like: [P-34, R-412]
