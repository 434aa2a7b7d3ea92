- id: mandos-postura-001
  section: Los mandos
  text: En el manillar de la imagen, ¿con qué mando se acciona el freno delantero?
  picture:
    name: moto-handlebar-numbered
    alt: Manillar visto desde el asiento. El 1 señala la maneta izquierda; el 2, la maneta derecha; el 3, el puño derecho, y el 4, los botones de la izquierda.
  options:
    - wrong: Con el número 1.
    - right: Con el número 2.
    - wrong: Con el número 3.
  explanation: >-
    El freno delantero se acciona con la maneta derecha, situada delante del puño del acelerador. La
    maneta izquierda es el embrague en las motos con marchas y el freno trasero en las automáticas.
  frequent: true

- id: mandos-postura-022
  section: La postura
  text: ¿Cuál de estos motoristas lleva la postura más adecuada para circular por carretera?
  picture:
    name: rider-postures-numbered
    alt: Tres motoristas de perfil. El 1 va echado hacia atrás con los brazos estirados; el 2, algo inclinado hacia delante con los codos doblados; el 3, tumbado sobre el depósito.
  options:
    - wrong: El número 1.
    - right: El número 2.
    - wrong: El número 3.
  explanation: >-
    El tronco algo adelantado y los codos flexionados permiten manejar el manillar con soltura y ver
    lejos. Ir rígido y echado hacia atrás cansa y resta control; tumbarse sobre el depósito limita la
    visión y los movimientos.
  frequent: true

- id: mandos-postura-042
  section: Conducción eficiente
  text: Para consumir menos carburante en una carretera llana, lo mejor es circular...
  options:
    - wrong: en marchas cortas, con el motor alto de vueltas.
    - wrong: en marchas largas, a la velocidad máxima de la vía.
    - right: en marchas largas, a ritmo moderado y constante.
  explanation: >-
    Con una marcha larga el motor da menos vueltas para recorrer la misma distancia, y a ritmo uniforme no hay
    que recuperar velocidad una y otra vez. Las marchas cortas y la velocidad alta se pagan con más gasolina.
    Acelerar con suavidad reduce además el ruido.
  frequent: true

- id: mandos-postura-002
  section: Los mandos
  text: En una motocicleta con cambio manual, la maneta señalada con el número 1 acciona...
  picture:
    name: moto-handlebar-numbered
    alt: Manillar visto desde el asiento. El 1 señala la maneta izquierda; el 2, la maneta derecha; el 3, el puño derecho, y el 4, los botones de la izquierda.
  options:
    - wrong: el freno trasero.
    - wrong: el freno delantero.
    - right: el embrague.
  explanation: >-
    Con cambio manual, la mano izquierda maneja el embrague, que separa el motor de la caja de cambios
    para salir, cambiar de marcha y detenerse. Esa maneta solo hace de freno trasero en las motos
    automáticas.
  frequent: true

- id: mandos-postura-003
  section: Los mandos
  text: En una motocicleta con cambio manual, ¿qué se acciona al pisar el pedal señalado?
  picture:
    name: moto-brake-pedal
    alt: Bota derecha sobre la estribera. Una interrogación señala el pedal que queda bajo la puntera, con una flecha hacia abajo.
  options:
    - right: El freno trasero.
    - wrong: El freno delantero.
    - wrong: El cambio de marchas.
  explanation: >-
    El pedal del pie derecho frena la rueda trasera. La delantera se frena con la mano derecha, y las
    marchas se cambian con el otro pie. Conviene llevar la bota cerca del pedal, pero sin apoyarla en
    él.
  frequent: true

- id: mandos-postura-004
  section: Los mandos
  text: En un scooter con cambio automático, ¿sirve para frenar la maneta izquierda del manillar?
  options:
    - wrong: No, acciona el embrague.
    - wrong: Sí, es el mando del freno delantero.
    - right: Sí, es el mando del freno trasero.
  explanation: >-
    En un escúter el embrague funciona solo, así que la maneta izquierda queda libre para el freno
    trasero. El delantero sigue en la mano derecha. Apretarla como si fuera un embrague provoca una
    frenada inesperada.

- id: mandos-postura-005
  section: Los mandos
  text: ¿Qué mandos maneja el conductor de una motocicleta con la mano derecha?
  options:
    - right: El acelerador y el freno delantero.
    - wrong: El acelerador y el embrague.
    - wrong: El embrague y el freno trasero.
  explanation: >-
    La mano derecha gira el puño del acelerador y aprieta la maneta del freno delantero, de modo que al
    ir a frenar es natural cortar gas. El embrague queda al otro lado del manillar.

- id: mandos-postura-006
  section: Los mandos
  text: Como norma general, ¿se accionan con la mano izquierda la señal acústica y el cambio entre las luces de corto y largo alcance?
  options:
    - wrong: No, los dos se accionan con la derecha.
    - right: Sí.
      was: Sí, sin soltar el puño.
    - wrong: No, la bocina va a la izquierda y las luces, a la derecha.
  explanation: >-
    El claxon, el cambio entre cruce y carretera y los intermitentes suelen agruparse junto al puño
    izquierdo, al alcance del pulgar. Así la mano derecha puede dedicarse a acelerar y frenar.

- id: mandos-postura-101
  section: Los mandos
  text: En el manillar de la imagen, ¿qué ocurre al girar hacia usted el mando número 3?
  picture:
    name: moto-handlebar-numbered
    alt: Manillar visto desde el asiento. El 1 señala la maneta izquierda; el 2, la maneta derecha; el 3, el puño derecho, y el 4, los botones de la izquierda.
  options:
    - wrong: Entra una marcha más larga.
    - wrong: Disminuyen las revoluciones del motor.
    - right: Aumentan las revoluciones del motor.
  explanation: >-
    El puño derecho es el acelerador: al girarlo hacia el conductor se da gas, y al soltarlo vuelve solo
    y el motor baja de vueltas. Las marchas se cambian con el pie izquierdo.

- id: mandos-postura-008
  section: Arrancar y cambiar de marcha
  text: ¿Qué función tiene la palanca señalada, que se maneja con el pie izquierdo?
  picture:
    name: moto-gear-lever
    alt: Bota izquierda sobre la estribera. Una interrogación señala una palanca situada ante la puntera, con flechas hacia arriba y hacia abajo.
  options:
    - wrong: Accionar el embrague.
    - right: Cambiar de marcha.
    - wrong: Frenar la rueda de atrás.
  explanation: >-
    Es la palanca de cambio: se pisa para reducir y se empuja hacia arriba para pasar a marchas más
    largas. A diferencia de un turismo, en la moto el embrague se maneja con la mano. El pedal de freno
    está a la derecha.
  frequent: true

- id: mandos-postura-009
  section: Arrancar y cambiar de marcha
  text: Con el cambio habitual de una motocicleta, para pasar de punto muerto a primera se aprieta el embrague y...
  options:
    - right: se pisa la palanca con el pie izquierdo.
    - wrong: se levanta la palanca con el pie izquierdo.
    - wrong: se pisa la palanca con el pie derecho.
  explanation: >-
    La primera está abajo del todo, el punto muerto justo encima y las demás marchas hacia arriba. Si
    desde punto muerto se levanta la palanca entra la segunda, y es fácil que el motor se cale al salir.

- id: mandos-postura-010
  section: Arrancar y cambiar de marcha
  text: Si a velocidad elevada reduce de marcha y suelta el embrague de golpe, ¿puede averiarse la motocicleta?
  options:
    - wrong: No, el embrague absorbe todo el tirón.
    - wrong: Sí, sobre todo los frenos.
    - right: Sí, sobre todo la transmisión.
  explanation: >-
    La rueda obliga al motor a subir de vueltas bruscamente y el tirón castiga la transmisión, sea de
    cadena o de cardán. Además, la rueda trasera puede patinar. Primero se pierde velocidad y luego se
    reduce, soltando el embrague poco a poco.

- id: mandos-postura-011
  section: Arrancar y cambiar de marcha
  text: En una motocicleta de inyección, ¿conviene calentar el motor varios minutos en parado antes de iniciar la marcha?
  options:
    - wrong: Sí, dando acelerones cortos.
    - wrong: No, es mejor salir enseguida con el motor alto de vueltas.
    - right: No, es mejor salir enseguida con suavidad.
  explanation: >-
    Lo eficiente es arrancar sin tocar el acelerador y echar a andar sin exigir al motor, que se
    calienta antes en marcha. Tenerlo minutos al ralentí gasta y contamina para nada, y los acelerones
    en frío lo desgastan.

- id: mandos-postura-102
  section: Arrancar y cambiar de marcha
  text: Para desembragar en una motocicleta con cambio manual, el conductor debe...
  options:
    - right: apretar la maneta izquierda, con lo que el motor deja de mover la rueda.
    - wrong: soltar la maneta izquierda, con lo que el motor empieza a mover la rueda.
    - wrong: pisar el pedal izquierdo, con lo que el motor deja de mover la rueda.
  explanation: >-
    Desembragar es apretar la maneta del embrague para separar el motor de la caja de cambios; se hace para
    cambiar de marcha y al detenerse. Soltarla es embragar. El pie izquierdo solo mueve la palanca de cambio.
    Con un cambio rápido (quickshifter) se sube y se baja de marcha sin usar la maneta.

- id: mandos-postura-014
  section: Instrumentos y testigos
  text: ¿Qué indica el instrumento señalado con el número 2?
  picture:
    name: moto-instruments-numbered
    alt: Dos esferas con aguja. La 1 va de 0 a 180 y lleva el rótulo «km/h». La 2 va de 0 a 12, lleva el rótulo «×1000» y tiene una zona roja al final.
  options:
    - wrong: Los miles de kilómetros recorridos.
    - wrong: Las vueltas por minuto de la rueda trasera.
    - right: Las vueltas por minuto del cigüeñal.
  explanation: >-
    Es el tacómetro o cuentarrevoluciones, que mide lo deprisa que gira el motor: un 5 en la esfera son
    5.000 revoluciones por minuto. No cuenta las vueltas de la rueda, y por eso marca aunque la moto
    esté detenida.
  frequent: true

- id: mandos-postura-015
  section: Instrumentos y testigos
  text: Mientras acelera en tercera, la aguja del tacómetro se acerca a la zona roja. ¿Qué conviene hacer?
  options:
    - right: Pasar a una marcha más larga o cortar gas.
    - wrong: Pasar a una relación de marchas más baja.
    - wrong: Seguir así, porque ahí se gasta menos.
  explanation: >-
    La zona roja marca un régimen que puede dañar el motor. Con una marcha más larga, o con menos gas,
    bajan las revoluciones. Reducir haría justo lo contrario: a la misma velocidad, el motor giraría
    todavía más deprisa.

- id: mandos-postura-018
  section: Instrumentos y testigos
  text: Al dar el contacto se enciende este testigo en el cuadro de su motocicleta. ¿Qué indica?
  picture:
    name: moto-lamp-neutral
    alt: Testigo encendido con una letra N de color verde.
  options:
    - right: Que el cambio está en punto muerto.
    - wrong: Que el nivel de aceite es normal.
    - wrong: Que está encendida la luz de niebla.
  explanation: >-
    La N verde, de «neutral», confirma que no hay ninguna marcha engranada, así que se puede soltar el
    embrague sin que la moto avance. No dice nada del aceite, que tiene su propio testigo, rojo y con
    forma de aceitera.

- id: mandos-postura-019
  section: Instrumentos y testigos
  text: Este testigo se enciende en marcha y no se apaga. ¿Puede continuar el viaje?
  picture:
    name: moto-lamp-oil
    alt: Testigo rojo con forma de aceitera de la que cae una gota.
  options:
    - right: No, debe detenerse cuanto antes y parar el motor.
    - wrong: Sí, solo recuerda que toca cambiar el aceite.
    - wrong: No, debe esperar unos minutos con el motor al ralentí.
  explanation: >-
    La aceitera roja avisa de que falta presión de aceite: el motor no se está engrasando y puede
    griparse en muy poco tiempo, incluso yendo despacio. Hay que detenerse en un lugar seguro y
    apagarlo; no es un aviso de revisión.

- id: mandos-postura-103
  section: Instrumentos y testigos
  text: ¿Qué instrumento ayuda a obtener el mejor rendimiento del motor, al orientar sobre cuándo cambiar de marcha?
  options:
    - wrong: El cuentakilómetros.
    - right: El cuentarrevoluciones.
    - wrong: El indicador de temperatura.
  explanation: >-
    El cuentarrevoluciones o tacómetro muestra a qué régimen gira el motor y permite llevarlo en la zona
    en la que responde bien sin forzarlo ni gastar de más. El cuentakilómetros solo suma la distancia
    recorrida.
  frequent: true

- id: mandos-postura-023
  section: La postura
  text: ¿Se controla mejor la motocicleta llevando los brazos completamente estirados?
  options:
    - wrong: Sí, porque la dirección queda más firme.
    - wrong: No, deben ir muy doblados y pegados al cuerpo.
    - right: No, deben ir algo flexionados.
  explanation: >-
    Con los codos un poco doblados y las muñecas rectas, los brazos amortiguan los baches y mueven el manillar
    con precisión. Estirados y tensos parecen dar firmeza, pero pasan cada sacudida a la dirección y cansan
    antes. Tampoco conviene abrir mucho los codos, porque frenan contra el aire.

- id: mandos-postura-024
  section: La postura
  text: En una motocicleta con el depósito delante del asiento, las rodillas del conductor deben ir...
  options:
    - right: ceñidas a los lados del depósito.
    - wrong: abiertas, para equilibrarse mejor.
    - wrong: separadas en recta y ceñidas al frenar.
  explanation: >-
    Al sujetar el depósito con las rodillas, el conductor forma un conjunto con la moto y no necesita
    colgarse del manillar. Llevarlas abiertas no mejora el equilibrio: carga los brazos y ofrece más
    resistencia al aire.

- id: mandos-postura-025
  section: La postura
  text: Al circular despacio por ciudad, ¿es aconsejable llevar los pies colgando cerca del suelo?
  options:
    - wrong: Sí, así puede evitarse una caída.
    - right: No, deben ir en las estriberas.
    - wrong: Sí, pero solo el pie derecho.
  explanation: >-
    En marcha, los pies van apoyados por el arco en las estriberas y solo se bajan al detenerse.
    Colgando desequilibran la moto, pueden golpear el suelo y quedan lejos del freno trasero y de la
    palanca de cambio.

- id: mandos-postura-027
  section: La postura
  text: ¿Debe tener en cuenta su estatura al elegir una motocicleta?
  options:
    - wrong: No, basta con reglar el manillar y los espejos.
    - wrong: No, el asiento siempre puede regularse en altura.
    - right: Sí, porque la altura del asiento suele ser fija.
  explanation: >-
    En la mayoría de las motos el asiento no sube ni baja como el de un turismo, así que hay que escoger
    un modelo a la medida. Sentado, el conductor debe llegar al suelo con los dos pies y alcanzar los
    mandos sin estirarse.
  frequent: true

- id: mandos-postura-028
  section: La postura
  text: ¿Es posible adaptar al conductor la posición de algunos mandos de la motocicleta?
  options:
    - wrong: No.
    - wrong: No, cualquier reglaje se considera una reforma del vehículo.
    - right: Sí, por ejemplo, la de las manetas y los pedales.
  explanation: >-
    Muchas motos de calle permiten regular la inclinación o la distancia de las manetas y la altura de
    los pedales. Bien ajustados, se accionan sin forzar muñecas ni tobillos, lo que reduce el cansancio.

- id: mandos-postura-029
  section: La postura
  text: Cuanto más alto y erguido va sentado el motorista, el centro de gravedad del conjunto...
  options:
    - right: queda más arriba y se pierde estabilidad.
    - wrong: queda más arriba y se gana estabilidad.
    - wrong: no varía, porque el peso es el mismo.
  explanation: >-
    El conductor es una parte importante del peso total: si su cuerpo sube, sube el centro de gravedad y
    el conjunto es menos estable. No cuenta solo cuánto se pesa, sino dónde va colocado ese peso.
  frequent: true

- id: mandos-postura-030
  section: La postura
  text: Un manillar muy alto y ancho, en un viaje largo por carretera, produce...
  options:
    - wrong: menos fatiga y menos consumo.
    - right: más fatiga y más consumo.
    - wrong: más fatiga y menos consumo.
  explanation: >-
    Ese manillar obliga a ir erguido y con los brazos abiertos, de modo que el cuerpo hace de vela. El
    motor gasta más para vencer el aire y el conductor se cansa de resistirlo. Una postura algo
    inclinada mejora las dos cosas.
  frequent: true

- id: mandos-postura-105
  section: La postura
  text: Compare las posturas 1 y 2 de la imagen. A igual velocidad, ¿con cuál se consume más carburante en carretera?
  picture:
    name: rider-postures-numbered
    alt: Tres motoristas de perfil. El 1 va echado hacia atrás con los brazos estirados; el 2, algo inclinado hacia delante con los codos doblados; el 3, tumbado sobre el depósito.
  options:
    - right: Con la 1, porque aumenta la resistencia aerodinámica.
    - wrong: Con la 2, porque carga más peso en la rueda delantera.
    - wrong: Con las dos por igual, porque el peso total no cambia.
  explanation: >-
    Con el tronco levantado y echado hacia atrás, el pecho hace de vela y el motor necesita más gasolina
    para vencer el aire. Inclinarse un poco hacia delante reduce esa resistencia, y también el
    cansancio.

- id: mandos-postura-032
  section: Equilibrio y dirección
  text: El efecto giroscópico que producen las ruedas al girar...
  options:
    - wrong: disminuye al aumentar la velocidad.
    - wrong: empuja la moto hacia fuera en las curvas.
    - right: estabiliza más la moto al ganar velocidad.
  explanation: >-
    Una rueda que gira tiende a conservar su posición, tanto más cuanto más deprisa lo hace. Por eso,
    desde unos 30 km/h, la moto se mantiene derecha con poco esfuerzo. Lo que la empuja hacia fuera en
    las curvas es la fuerza centrífuga.
  frequent: true

- id: mandos-postura-034
  section: Equilibrio y dirección
  text: ¿Hace falta mover mucho el manillar para que gire la rueda delantera de una motocicleta?
  options:
    - wrong: Sí, igual que el volante de un turismo.
    - wrong: Sí, sobre todo a velocidad elevada.
    - right: No, porque la dirección es directa.
  explanation: >-
    El manillar va unido a la horquilla sin engranajes intermedios, así que la rueda gira lo mismo que
    él y en el acto. A diferencia de lo que ocurre con un volante, un gesto pequeño basta, y por eso se
    maneja con suavidad.

- id: mandos-postura-035
  section: Equilibrio y dirección
  text: Una motocicleta pesada y potente empieza a serpentear a gran velocidad. Este fenómeno se llama...
  options:
    - wrong: efecto giroscópico.
    - wrong: fuerza centrífuga.
    - right: fluctuación.
  explanation: >-
    La fluctuación es un vaivén lateral que puede aparecer a velocidad alta, con pasajero o sin él, y se
    corrige perdiendo velocidad con suavidad. El efecto giroscópico hace lo contrario: ayuda a que la
    moto vaya estable.

- id: mandos-postura-106
  section: Equilibrio y dirección
  text: ¿A partir de qué velocidad, aproximadamente, ayuda el efecto giroscópico a mantener estable la motocicleta?
  options:
    - wrong: De 10 km/h.
    - right: De 30 km/h.
    - wrong: De 70 km/h.
  explanation: >-
    Hacia los 30 km/h las ruedas giran lo bastante deprisa para que la moto tienda a sostenerse sola, y
    el efecto sigue creciendo con la velocidad. A 10 o 15 km/h el equilibrio depende todavía del
    conductor.
  frequent: true

- id: mandos-postura-107
  section: Equilibrio y dirección
  text: En una vía saturada avanza a unos 10 o 15 km/h. Para conservar el equilibrio debe efectuar con el manillar y el cuerpo movimientos...
  options:
    - right: cortos y rápidos.
    - wrong: amplios y lentos.
    - wrong: amplios y rápidos.
  explanation: >-
    A esa velocidad la moto tiende a vencerse y hay que corregirla en cuanto empieza a hacerlo, con
    gestos pequeños e inmediatos. Un movimiento amplio la desequilibra hacia el otro lado, y uno lento
    llega tarde.

- id: mandos-postura-108
  section: Equilibrio y dirección
  text: ¿Puede aparecer la fluctuación en una motocicleta pesada y potente que circula sin acompañante?
  options:
    - wrong: No, la produce el peso del acompañante.
    - wrong: Sí, sobre todo en las maniobras lentas.
    - right: Sí, si circula a velocidad elevada.
  explanation: >-
    La fluctuación es un serpenteo propio de la velocidad alta, y puede darse tanto con pasajero como
    sin él. Se corrige aminorando con suavidad. La inestabilidad a paso lento es otra cosa: falta de
    efecto giroscópico.

- id: mandos-postura-036
  section: El carenado
  text: ¿Qué aporta a la motocicleta el elemento señalado?
  picture:
    name: moto-fairing
    alt: Motocicleta de perfil. Una interrogación señala la gran cubierta naranja que envuelve el frontal y los costados del motor.
  options:
    - right: Mejor aerodinámica y protección frente al viento.
    - wrong: Más potencia, a costa de un consumo mayor.
    - wrong: Más estabilidad en parado, al bajar el centro de gravedad.
  explanation: >-
    Es el carenado. Guía el aire alrededor de la moto, lo que mejora la estabilidad, y resguarda al
    conductor del viento, el frío y la lluvia. No es un simple adorno ni cambia la potencia del motor.
  frequent: true

- id: mandos-postura-037
  section: El carenado
  text: Si se modifica o se desmonta el carenado de una motocicleta, ¿puede variar su consumo de carburante?
  options:
    - wrong: No, el consumo depende del motor y de la marcha elegida.
    - wrong: Sí, sin él gasta menos en carretera, porque pesa menos.
    - right: Sí, porque cambia la resistencia al aire.
  explanation: >-
    El carenado está diseñado para que la moto atraviese el aire con poco esfuerzo. Al alterarlo cambia
    esa resistencia y, con ella, el consumo. En carretera, los pocos kilos que se ahorran al quitarlo no
    compensan la peor aerodinámica.

- id: mandos-postura-109
  section: El carenado
  text: ¿Influye un carenado integral en la estabilidad de la motocicleta?
  options:
    - right: Sí, la mejora, al disminuir la resistencia aerodinámica.
    - wrong: Sí, la empeora, al aumentar la resistencia aerodinámica.
    - wrong: No, su única función es resguardar de la lluvia y del frío.
  explanation: >-
    El carenado integral cubre el frontal y los costados y hace que el aire pase con menos turbulencias.
    La moto va más asentada y gasta menos, y además el conductor queda más protegido.
  frequent: true

- id: mandos-postura-038
  section: Mover y apoyar la moto
  text: Para desplazar la motocicleta a pie, con el motor parado, conviene llevarla...
  options:
    - right: vertical o algo inclinada hacia usted.
    - wrong: algo inclinada hacia el lado contrario al suyo.
    - wrong: muy tumbada sobre su cadera.
  explanation: >-
    Se empuja desde la izquierda, con las dos manos en el manillar. Casi vertical, la moto apenas pesa
    en los brazos, y una leve inclinación hacia uno mismo permite apoyarla en la cadera. Si se vence al
    otro lado, es muy difícil sujetarla.

- id: mandos-postura-039
  section: Mover y apoyar la moto
  text: Empuja su motocicleta con el manillar girado. ¿Hay riesgo si aprieta de golpe el freno delantero?
  options:
    - wrong: Sí, puede levantarse la rueda delantera.
    - wrong: No, a paso de persona no hay riesgo.
    - right: Sí, puede desequilibrarse y caer de lado.
  explanation: >-
    Con la rueda girada, una frenada seca lanza el peso de la moto hacia un costado y puede tumbarla,
    aunque vaya muy despacio y el suelo esté seco. Conviene enderezar el manillar y frenar con tacto.

- id: mandos-postura-040
  section: Mover y apoyar la moto
  text: Va a dejar su motocicleta apoyada como la número 2. ¿Sobre qué suelo hay más riesgo de que acabe cayéndose?
  picture:
    name: moto-stands-numbered
    alt: Dos motos aparcadas, vistas por detrás. La 1 está vertical sobre un soporte de dos patas; la 2, inclinada a la izquierda sobre una sola.
  options:
    - right: Sobre asfalto reblandecido por el calor.
    - wrong: Sobre hormigón llano y mojado.
    - wrong: Sobre un pavimento llano de losas de piedra.
  explanation: >-
    La pata de cabra concentra mucho peso en un apoyo muy pequeño. En asfalto reblandecido, tierra o
    hierba se va hundiendo hasta que la moto vuelca. Necesita un suelo firme y llano, como el hormigón o
    la piedra, esté seco o mojado.

- id: mandos-postura-110
  section: Mover y apoyar la moto
  text: ¿Puede dejar estacionada su motocicleta como la número 1 con garantías de que no se caiga?
  picture:
    name: moto-stands-numbered
    alt: Dos motos aparcadas, vistas por detrás. La 1 está vertical sobre un soporte de dos patas; la 2, inclinada a la izquierda sobre una sola.
  options:
    - wrong: Sí, en cualquier terreno, porque tiene dos apoyos.
    - right: Sí, siempre que el suelo sea firme y llano.
    - wrong: No, ese soporte está pensado para las reparaciones.
  explanation: >-
    El caballete central es un apoyo muy estable, pero necesita un suelo duro y horizontal, igual que la
    pata de cabra. En pendiente o sobre tierra blanda la moto puede bajarse de él o volcar.

- id: mandos-postura-043
  section: Conducción eficiente
  text: Con una motocicleta de inyección, ¿se ahorra carburante bajando una pendiente en punto muerto?
  options:
    - wrong: Sí, porque el motor gira al ralentí.
    - right: No, y además se pierde el freno motor.
    - wrong: No, se gasta lo mismo que con una marcha puesta y sin acelerar.
  explanation: >-
    Con una marcha puesta y el acelerador cerrado, la inyección se corta y el motor retiene sin
    consumir. En punto muerto necesita gasolina para mantener el ralentí, y todo el trabajo de contener
    la moto recae en los frenos.
  frequent: true

- id: mandos-postura-044
  section: Conducción eficiente
  text: Ve a lo lejos un semáforo en rojo. ¿Qué forma de llegar hasta él es más eficiente?
  options:
    - wrong: Mantener la velocidad y frenar al final.
    - right: Cortar gas pronto y rodar con la marcha puesta.
    - wrong: Poner punto muerto y dejarse llevar.
  explanation: >-
    Anticiparse permite aprovechar el impulso que ya lleva la moto, sin gastar gasolina ni frenos, y a
    veces evita la detención. En punto muerto el motor sigue consumiendo y deja de retener.

- id: mandos-postura-045
  section: Conducción eficiente
  text: ¿Cuál de estos cambios aumenta el consumo de una motocicleta en carretera?
  options:
    - wrong: Montar el carenado diseñado para ese modelo.
    - wrong: Inclinar un poco el tronco hacia delante.
    - right: Montar neumáticos más anchos de lo previsto.
  explanation: >-
    Un neumático mayor que el previsto por el fabricante pesa más y ofrece más resistencia al rodar. El
    carenado, aunque añade peso, ayuda a cortar el aire y ahorra combustible en carretera, igual que
    inclinar un poco el cuerpo.

- id: mandos-postura-046
  section: Conducción eficiente
  text: En la marcha más larga, ¿gasta una motocicleta lo mismo por kilómetro a 120 km/h que a 90 km/h?
  options:
    - right: No, a 120 km/h gasta bastante más.
    - wrong: Sí, porque la marcha es la misma.
    - wrong: No, a 120 km/h gasta menos, porque llega antes.
  explanation: >-
    La resistencia del aire crece mucho más deprisa que la velocidad, y el motor tiene que vencerla con
    más gasolina. Llegar antes no lo compensa: a velocidad alta cada kilómetro sale más caro, aunque la
    marcha sea la misma.
  frequent: true

- id: mandos-postura-047
  section: Conducción eficiente
  text: La conducción eficiente y la conducción preventiva...
  options:
    - wrong: "se oponen: ahorrar obliga a apurar las distancias."
    - right: "se complementan: ambas se basan en anticiparse."
    - wrong: "son independientes: una es para ciudad y otra para carretera."
  explanation: >-
    Mirar lejos, guardar distancia y evitar brusquedades da tiempo para reaccionar y, a la vez, ahorra
    frenazos y acelerones. Por eso quien conduce de forma eficiente no arriesga más, sino que suele ir
    más seguro.
  frequent: true

- id: mandos-postura-111
  section: Conducción eficiente
  text: ¿Varía el consumo de carburante cuando la motocicleta lleva carga o acompañante?
  options:
    - wrong: Sí, disminuye, porque la inercia ayuda a avanzar.
    - wrong: No, mientras no se rebase la masa máxima autorizada.
    - right: Sí, aumenta, porque el motor debe mover más masa.
  explanation: >-
    Cada kilo de más exige energía al acelerar y al subir, y los bultos frenan además la moto contra el
    aire. El consumo crece aunque la carga esté dentro de lo permitido, así que no conviene llevar peso
    inútil.
  frequent: true

- id: mandos-postura-112
  section: Conducción eficiente
  text: ¿Puede influir la indumentaria del motorista en el consumo de carburante?
  options:
    - right: Sí, la ropa ajustada lo disminuye.
    - wrong: Sí, la ropa holgada lo disminuye.
    - wrong: No.
  explanation: >-
    La ropa ancha se hincha y ondea con el viento, lo que aumenta la resistencia al aire, el consumo y
    el cansancio. Un traje ceñido, que deje moverse con libertad, corta mejor el aire.

- id: mandos-postura-114
  section: Mover y apoyar la moto
  text: ¿Qué riesgo principal tiene iniciar la marcha con el soporte lateral o pata de cabra sin plegar?
  options:
    - right: Que toque el suelo al inclinarse a la izquierda y cause una caída.
    - wrong: Que roce con la cadena al acelerar y la saque de la corona.
    - wrong: Que impida pisar a fondo el pedal del freno trasero en una emergencia.
  explanation: >-
    El soporte lateral va a la izquierda y, desplegado, golpea el asfalto en la primera curva hacia ese
    lado. No todas las motos lo recogen solas ni paran el motor, así que se pliega siempre antes de
    salir. El pedal de freno está en el otro lado.

- id: mandos-postura-115
  section: Arrancar y cambiar de marcha
  text: Para iniciar la marcha cuesta arriba con una motocicleta de cambio manual sin que retroceda, conviene...
  options:
    - wrong: soltar primero los frenos y, después, el embrague con rapidez.
    - right: retenerla con el freno trasero hasta que el motor empiece a empujar.
    - wrong: sujetarla con los dos pies en el suelo y salir en segunda velocidad.
  explanation: >-
    El pedal del freno trasero sujeta la moto y deja la mano derecha libre para el acelerador. Se sale
    en primera, soltando poco a poco el embrague, y el freno se libera al notar el empuje. Si se suelta
    antes, la moto rueda hacia atrás.

- id: mandos-postura-116
  section: La postura
  text: Una motocicleta tiene la altura adecuada para su conductor cuando este, sentado en ella y con la moto vertical...
  options:
    - wrong: alcanza el suelo con la punta de un pie, ladeando la cadera.
    - wrong: lleva las piernas estiradas al pisar las estriberas.
    - right: apoya los dos pies en el suelo.
  explanation: >-
    Llegar al suelo con ambos pies permite sostener la moto en las detenciones y al maniobrar despacio.
    Con la punta de un solo pie, un desnivel basta para que se venza. Sobre las estriberas, las piernas
    van flexionadas.
