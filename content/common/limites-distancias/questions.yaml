- id: limites-distancias-001
  section: Límites fuera de poblado
  text: Fuera de poblado y sin señales de velocidad, un turismo no debe sobrepasar los...
  options:
    - wrong: 120 km/h en autovía y 100 km/h en carretera convencional.
    - right: 120 km/h en autovía y 90 km/h en carretera convencional.
    - wrong: 100 km/h en autovía y 90 km/h en carretera convencional.
  explanation: >-
    El turismo, que es el coche corriente, tiene los límites de la moto: 120 km/h en autopista y autovía y
    90 en carretera convencional. Los 100 km/h genéricos de algunas convencionales desaparecieron en 2019.
  sources: [RGC art. 48.1.a]
  reform: true
  frequent: true

- id: limites-distancias-023
  section: Distancia de seguridad
  text: Para calcular la separación con el vehículo que le precede, un conductor debe tener especialmente en cuenta...
  options:
    - wrong: la velocidad máxima de la vía y la anchura del carril.
    - wrong: la potencia de su vehículo y la longitud del de delante.
    - right: su velocidad y las condiciones de adherencia y frenado.
  explanation: >-
    La separación debe bastar para parar sin chocar ante un frenazo. Por eso se aumenta al ir más deprisa,
    con el firme mojado o con frenos y neumáticos gastados. Importa la velocidad a la que se circula, no
    el límite de la vía.
  sources: [RGC art. 54.1]
  frequent: true

- id: limites-distancias-003
  section: Límites fuera de poblado
  text: Fuera de poblado, ¿cuál es la velocidad máxima de este turismo, con remolque ligero, en una autovía?
  picture:
    name: road-car-trailer
    alt: Un turismo arrastra un remolque pequeño por el carril derecho de una calzada de dos carriles.
  options:
    - right: 90 km/h.
    - wrong: 100 km/h.
    - wrong: 108 km/h.
  explanation: >-
    Un turismo con remolque no pasa de 90 km/h en autopista y autovía, ni de 80 en carretera convencional.
    Da igual que el remolque sea ligero, es decir, de hasta 750 kg de masa máxima autorizada. Los 108 km/h
    son para la moto con remolque.
  sources: [RGC art. 48.1.a, RGC art. 12.3.b, LSV anexo I.21]

- id: limites-distancias-002
  section: Límites fuera de poblado
  text: ¿A qué velocidad máxima puede circular una furgoneta por una carretera convencional, fuera de poblado?
  options:
    - wrong: A 90 km/h.
    - wrong: A 70 km/h.
    - right: A 80 km/h.
  explanation: >-
    La furgoneta, un vehículo de mercancías con la cabina integrada en la carrocería, tiene los límites de
    los camiones por poco que pese: 80 km/h en carretera convencional y 90 en autopista y autovía.
  sources: [RGC art. 48.1.a]
  frequent: true

- id: limites-distancias-013
  section: Reacción, frenado y detención
  text: ¿De qué depende la distancia de frenado de un turismo?
  options:
    - wrong: De la velocidad y de los reflejos y la atención del conductor.
    - wrong: Del estado de los frenos, cualquiera que sea la velocidad.
    - right: De la velocidad, la carga y el estado del vehículo y de la vía.
  explanation: >-
    La distancia de frenado va desde que se pisa el freno hasta que el coche para. Crece con la velocidad,
    la carga, el desgaste de neumáticos y frenos y el firme deslizante. Los reflejos influyen antes, en la
    distancia de reacción.
  frequent: true

- id: limites-distancias-017
  section: La velocidad adecuada
  text: ¿Qué se entiende por velocidad adecuada?
  options:
    - wrong: La máxima que permiten las señales o el límite genérico de la vía.
    - right: La que, dentro del límite, permite dominar el vehículo ante un imprevisto.
    - wrong: Cualquiera comprendida entre la mínima y la máxima de la vía.
  explanation: >-
    Es la que se adapta al conductor, al vehículo, a la vía, al tiempo y al tráfico, y permite detenerse
    dentro de lo que se ve, antes de llegar a un obstáculo. Estar entre la mínima y la máxima no basta:
    con niebla puede ser demasiado. La que supera el límite se llama excesiva.
  sources: [RGC art. 45]
  frequent: true

- id: limites-distancias-024
  section: Límites fuera de poblado
  text: Fuera de poblado y sin señales de velocidad, un vehículo derivado de turismo no debe rebasar los...
  options:
    - wrong: 90 km/h en autopista y 80 km/h en carretera convencional.
    - wrong: 100 km/h en autopista y 80 km/h en carretera convencional.
    - right: 100 km/h en autopista y 90 km/h en carretera convencional.
  explanation: >-
    El derivado de turismo tiene carrocería de coche y una sola fila de asientos, y se dedica a mercancías
    o servicios. Sus límites son los del autobús: 100 km/h en autopista y autovía y 90 en convencional.
    Los 90 y 80 km/h son de las furgonetas.
  sources: [RGC art. 48.1.a]

- id: limites-distancias-014
  section: Reacción, frenado y detención
  text: A igual velocidad, ¿qué ocurre con el tiempo de reacción de un conductor fatigado o distraído?
  options:
    - wrong: Disminuye, y con él la distancia de detención.
    - right: Aumenta, y con él la distancia de detención.
    - wrong: Aumenta, y con él la distancia de frenado.
  explanation: >-
    Cansado o distraído se tarda más en pisar el freno: crece la distancia de reacción y, por tanto, la de
    detención. La de frenado no cambia, porque empieza después. Que el tiempo de reacción disminuya
    significaría reaccionar antes.

- id: limites-distancias-005
  section: Límites fuera de poblado
  text: En una carretera convencional, ¿tiene un vehículo mixto adaptable el mismo límite genérico que un turismo?
  options:
    - wrong: No; su límite es de 80 km/h, como el de las furgonetas.
    - wrong: Sí, y en autopista y autovía también.
    - right: Sí, pero en autopista y autovía el suyo es menor.
  explanation: >-
    El mixto adaptable lleva carga y hasta nueve personas, y puede cambiar carga por asientos. En
    carretera convencional va a 90 km/h, igual que un turismo; en autopista y autovía se queda en 100,
    como los autobuses.
  sources: [RGC art. 48.1.a]

- id: limites-distancias-006
  section: Límites fuera de poblado
  text: ¿Puede una autocaravana circular a 120 km/h por una autopista fuera de poblado?
  options:
    - right: Sí, si su masa máxima autorizada no supera los 3.500 kg.
    - wrong: Sí, cualquiera que sea su masa máxima autorizada.
    - wrong: No; todas las autocaravanas tienen un límite de 100 km/h.
  explanation: >-
    La autocaravana es un vehículo vivienda con motor. Hasta 3.500 kg de masa máxima autorizada, que es lo
    más que puede pesar cargada, tiene los límites del turismo, igual que un pick-up. Por encima tiene los
    del camión: 90 km/h en autopista.
  sources: [RGC art. 48.1.a]
  frequent: true

- id: limites-distancias-007
  section: Velocidad mínima
  text: En una carretera convencional, ¿cuál es la velocidad mínima de un turismo que arrastra un remolque?
  options:
    - wrong: 45 km/h.
    - right: 40 km/h.
    - wrong: 60 km/h.
  explanation: >-
    Fuera de autopistas y autovías, la mínima es la mitad del límite genérico de cada clase de vehículo.
    Con remolque el límite es de 80 km/h, así que la mínima es de 40. Sin remolque sería de 45.
  sources: [RGC art. 49.1, RGC art. 48.1.a]

- id: limites-distancias-008
  section: Vehículos con límite propio
  text: Fuera de poblado, la velocidad máxima de un autobús que lleva pasajeros de pie, porque así está autorizado, es de...
  options:
    - wrong: 80 km/h en carretera convencional y 100 km/h en autovía.
    - wrong: 80 km/h en carretera convencional y 90 km/h en autovía.
    - right: 80 km/h, tanto en carretera convencional como en autovía.
  explanation: >-
    Con viajeros de pie, o si no tiene cinturones de seguridad, el autobús no pasa de 80 km/h en ninguna
    vía fuera de poblado. Antes de octubre de 2026 ese tope regía solo en las carreteras convencionales.
  sources: [RGC art. 48.1.b]
  reform: true

- id: limites-distancias-010
  section: Vehículos con límite propio
  text: ¿A qué velocidad máxima puede circular por carretera el tractor agrícola de la imagen?
  picture:
    name: road-tractor-trailer
    alt: Un tractor arrastra un remolque cargado por una carretera de doble sentido.
  options:
    - wrong: A 40 km/h.
    - wrong: A 45 km/h.
    - right: A 25 km/h.
  explanation: >-
    El tractor es un vehículo especial y, como norma general, no pasa de 40 km/h. Este lleva remolque, y
    entonces el límite baja a 25 km/h, igual que si careciera de luces de freno. Los 45 km/h son de los
    ciclomotores.
  sources: [RGC art. 48.1.c]

- id: limites-distancias-011
  section: Vehículos con límite propio
  text: Fuera de poblado, ¿puede el conductor de una bicicleta superar los 45 km/h?
  options:
    - wrong: No.
    - right: Sí, si las circunstancias de la vía lo permiten.
    - wrong: Sí, si circula en grupo y por el arcén.
  explanation: >-
    Ciclos, ciclomotores y cuadriciclos ligeros tienen un límite de 45 km/h, pero la bicicleta puede
    superarlo en los tramos donde la vía lo permita, como una bajada. Lo decide la vía, no el ir en grupo.
    El ciclomotor no tiene esa excepción.
  sources: [RGC art. 48.1.e]

- id: limites-distancias-012
  section: Velocidad mínima
  text: ¿Está permitido que un turismo circule por debajo de la velocidad mínima de la vía?
  options:
    - right: No, salvo que el tráfico, la vía o el vehículo impidan ir más deprisa sin riesgo.
    - wrong: No, ni siquiera por el estado de la vía; solo lo justifica una avería.
    - wrong: Sí, si circula por el carril derecho y no entorpece a los vehículos que le siguen.
  explanation: >-
    Ir por debajo de la mínima sin causa justificada está prohibido incluso con la vía vacía, porque
    entorpece y provoca alcances y adelantamientos arriesgados. Una avería es una causa, pero no la única:
    también lo son un atasco, el hielo o ir acompañando a un transporte especial.
  sources: [RGC art. 49.1, RGC art. 49.2]
  frequent: true

- id: limites-distancias-015
  section: La velocidad adecuada
  text: Al circular a velocidad elevada, la capacidad de anticipación del conductor...
  options:
    - right: disminuye, pues hay menos tiempo para leer las señales y decidir.
    - wrong: aumenta, pues la velocidad obliga a mantener la atención.
    - wrong: no varía; lo que se alarga es la distancia de frenado.
  explanation: >-
    Cuanto más deprisa se va, más información llega en menos tiempo: las señales se leen peor, los
    peligros se descubren tarde y cuesta más corregir un error. Además se alarga la frenada, y la tensión
    no mejora la atención, sino que fatiga antes.
  frequent: true

- id: limites-distancias-016
  section: La velocidad adecuada
  text: El efecto túnel que produce la velocidad resulta especialmente peligroso...
  options:
    - wrong: en los túneles, por el cambio brusco de luz.
    - wrong: en las rectas, porque no se ve bien el centro de la vía.
    - right: en las intersecciones, porque se pierde visión lateral.
  explanation: >-
    Con la velocidad se sigue viendo nítido el centro, pero se pierden los lados, que es por donde llegan
    vehículos y peatones en un cruce. Se llama así porque es como mirar por un tubo; no tiene que ver con
    la luz de los túneles.

- id: limites-distancias-018
  section: La velocidad adecuada
  text: Los límites de velocidad, máximos y mínimos, se establecen para favorecer...
  options:
    - right: la seguridad y la fluidez de la circulación.
    - wrong: la seguridad, a costa de la fluidez de la circulación.
    - wrong: sobre todo el ahorro de carburante.
  explanation: >-
    Los límites se fijan según el trazado y el tráfico de cada vía. Reducen los accidentes y su gravedad,
    y además igualan las velocidades, con lo que hay menos frenazos y el tráfico fluye mejor. Por eso
    existe también una velocidad mínima. El ahorro de gasolina es un efecto añadido.

- id: limites-distancias-019
  section: Hueco para quien adelanta
  text: Fuera de poblado, en esta carretera de doble sentido, ¿qué separación mínima debe guardar el camión 1, de más de 3.500 kg, si no pretende adelantar al 2?
  picture:
    name: road-lorries-gap
    alt: Carretera con un carril para cada sentido y línea discontinua; viene un turismo de frente. El camión 1 sigue al camión 2, y el espacio entre ambos está marcado con un interrogante.
  options:
    - wrong: 100 metros.
    - right: 50 metros.
    - wrong: 150 metros.
  explanation: >-
    Los vehículos de más de 3.500 kg de masa máxima autorizada, y los de más de 10 metros, dejan al menos
    50 metros para que quien les adelante pueda meterse. No se exige con más de un carril en su sentido,
    en poblado, donde está prohibido adelantar ni con tráfico saturado. Los 100 y los 150 metros son de
    los túneles.
  sources: [RGC art. 54.2, RGC art. 54.3]

- id: limites-distancias-021
  section: Cuándo moderar la velocidad
  text: Fuera de poblado, ¿es obligatorio moderar la velocidad al acercarse a un vehículo inmovilizado en la calzada?
  options:
    - right: Sí, e incluso detenerse si las circunstancias lo exigen.
    - wrong: Sí de noche o con mala visibilidad; de día es opcional.
    - wrong: No, si está señalizado y es posible rebasarlo con seguridad.
  explanation: >-
    Hay que ir a velocidad moderada y detenerse si hace falta, de día y de noche. La norma cita este caso
    solo fuera de poblado, y eso es lo que espera el examen si pregunta dónde. Es una regla distinta de la
    de rebasar a un averiado en el propio carril, que exige bajar 20 km/h respecto al límite en toda vía.
  sources: [RGC art. 46.1.f, RGC art. 88.1]

- id: limites-distancias-022
  section: Distancia de seguridad
  text: ¿Están obligados todos los conductores a dejar con el vehículo de delante espacio para detenerse en caso de frenado brusco?
  options:
    - wrong: Sí, salvo los que circulan por una vía saturada.
    - right: Sí, salvo los ciclistas que circulan en grupo.
    - wrong: No; en poblado ningún conductor está obligado.
  explanation: >-
    La distancia para frenar se exige en toda vía, también en ciudad y en los atascos. Solo los ciclistas
    en grupo pueden prescindir de ella, extremando la atención. Lo que desaparece en poblado o con tráfico
    saturado es el hueco para quien adelanta.
  sources: [RGC art. 54.1, RGC art. 54.3]

- id: velocidad-004
  section: Cuándo moderar la velocidad
  text: En una carretera de 90 km/h, ¿qué velocidad máxima fija la norma al aproximarse a una intersección debidamente señalizada, con visibilidad prácticamente nula?
  options:
    - wrong: 30 km/h.
    - right: 50 km/h.
    - wrong: 40 km/h.
  explanation: >-
    En una intersección señalizada donde apenas hay visibilidad, el tope es de 50 km/h aunque la
    carretera permita más. Es un máximo: si las circunstancias lo exigen, hay que ir más despacio o
    detenerse. Los 30 km/h son el límite de las vías sin pavimentar.
  sources: [RGC art. 46.1.h, RGC art. 48.1.f]

- id: velocidad-022
  section: Límites en poblado
  text: Si ninguna señal indica otra cosa, ¿cuál es la velocidad máxima de un turismo en una autovía que discurre por dentro de poblado?
  options:
    - wrong: 50 km/h.
    - right: 80 km/h.
    - wrong: 120 km/h.
  explanation: >-
    Las autopistas y autovías tienen un límite genérico de 80 km/h mientras transcurren dentro de
    poblado. Puede ampliarse con señales, sin pasar de los 120 km/h que rigen fuera. Los 50 km/h son
    para travesías y calles de varios carriles por sentido.
  sources: [RGC art. 50.6]
  frequent: true
