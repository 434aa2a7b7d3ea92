title: Servicio
order: 10
signs:
  - code: S-100
    name: Puesto de socorro
    meaning: >-
      Te indica dónde hay un puesto de socorro.
  - code: S-101
    name: Base de ambulancia
    meaning: >-
      Te indica dónde hay una base de ambulancia.
  - code: S-102
    name: Servicio de inspección técnica de vehículos
    meaning: >-
      Te indica dónde se pasa la inspección técnica de vehículos, la ITV.
  - code: S-103
    name: Taller de reparación
    meaning: >-
      Te indica dónde hay un taller de reparación.
  - code: S-104
    name: Teléfono
    meaning: >-
      Te indica dónde hay un teléfono.
  - code: S-105
    name: Surtidor de carburante
    meaning: >-
      Te indica dónde puedes repostar carburante.
  - code: S-105b
    name: Surtidor de carburante y GLP
    meaning: >-
      Te indica dónde puedes repostar carburante y también gas licuado de petróleo (GLP o autogás).
    new: true
  - code: S-105d
    name: Surtidor de carburante y estación de recarga eléctrica
    meaning: >-
      Te indica dónde puedes repostar carburante y también recargar un vehículo eléctrico.
    new: true
  - code: S-106
    name: Taller de reparación y surtidor de carburante
    meaning: >-
      Te indica dónde hay un taller y, además, un surtidor de carburante.
  - code: S-107
    name: Campamento
    meaning: >-
      Te indica dónde hay un lugar para acampar.
  - code: S-108
    name: Agua
    meaning: >-
      Te indica dónde puedes encontrar agua.
  - code: S-109
    name: Lugar pintoresco
    meaning: >-
      Te indica dónde hay un lugar pintoresco.
  - code: S-110
    name: Hotel o motel
    meaning: >-
      Te indica dónde hay un hotel o un motel.
  - code: S-111
    name: Restauración
    meaning: >-
      Te indica dónde hay un restaurante.
  - code: S-112
    name: Cafetería
    meaning: >-
      Te indica dónde hay una cafetería.
  - code: S-113
    name: Terreno para remolques-vivienda
    meaning: >-
      Te indica dónde hay un terreno para caravanas.
  - code: S-114
    name: Merendero
    meaning: >-
      Te indica dónde hay un merendero.
  - code: S-115
    name: Punto de partida para excursiones a pie
    meaning: >-
      Te indica un lugar del que salen excursiones a pie.
  - code: S-116
    name: Campamento y terreno para remolques-vivienda
    meaning: >-
      Te indica dónde hay un lugar para acampar y un terreno para caravanas.
  - code: S-117
    name: Albergue juvenil
    meaning: >-
      Te indica dónde hay un albergue juvenil.
  - code: S-118
    name: Información turística
    meaning: >-
      Te indica dónde dan información turística.
  - code: S-120
    name: Parque o espacio natural
    meaning: >-
      Te indica dónde hay un parque o un espacio natural. Puede llevar su nombre.
  - code: S-121
    name: Monumento
    meaning: >-
      Te indica dónde hay un monumento.
  - code: S-122
    name: Otros servicios
    meaning: >-
      Te indica un servicio distinto de los que tienen su propia señal.
  - code: S-123
    name: Área de descanso
    meaning: >-
      Te indica dónde hay un área de descanso.
  - code: S-128
    name: Punto de vaciado de caravanas y autocaravanas
    meaning: >-
      Te indica dónde pueden vaciar sus aguas residuales las caravanas y las autocaravanas.
  - code: S-129
    name: Estacionamiento de emergencia por nevadas
    meaning: >-
      Te indica un estacionamiento de emergencia para cuando nieva. De forma excepcional, sirve también para otras
      incidencias.
