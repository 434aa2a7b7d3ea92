- id: frenada-curvas-002
  section: El peso y los dos frenos
  text: Sobre asfalto seco y en línea recta, ¿cuál de los frenos de una motocicleta tiene mayor capacidad para detenerla?
  options:
    - right: El delantero, porque su rueda recibe más carga.
    - wrong: El trasero, porque actúa sobre la rueda motriz.
    - wrong: Los dos por igual, porque el peso se reparte entre ambos.
  explanation: >-
    La frenada traslada el peso a la rueda delantera, que se aprieta contra el suelo y admite mucha más
    fuerza sin patinar. Que la trasera sea la rueda motriz no la ayuda a frenar: queda descargada y
    agarra menos.
  frequent: true

- id: frenada-curvas-025
  section: Antes de la curva
  text: Circula con su motocicleta y ve esta señal. Si necesita reducir la velocidad, ¿cuándo debe frenar?
  picture:
    name: sign-p-13a
    alt: Señal triangular de borde rojo con una flecha negra que se curva hacia la derecha.
  options:
    - wrong: Al empezar a inclinar la moto hacia la derecha.
    - wrong: En el centro de la curva, cuando ya vea la salida.
    - right: Antes de la curva, con la moto vertical.
  explanation: >-
    La señal avisa de una curva peligrosa hacia la derecha. Con la moto vertical, todo el agarre de los
    neumáticos está disponible para frenar; una vez inclinada, buena parte se emplea en girar y es más
    fácil que deslicen.
  sources: [Señal P-13a]
  frequent: true

- id: frenada-curvas-007
  section: Cómo frenar
  text: Como norma general, ¿qué frenos deben accionarse para aminorar la marcha de una motocicleta?
  options:
    - wrong: Uno u otro, indistintamente.
    - wrong: El trasero, reservando el delantero para las emergencias.
    - right: Los dos, aumentando la presión poco a poco.
  explanation: >-
    Se usan los dos, con una presión progresiva que da tiempo a que el peso cargue la rueda delantera y esta
    gane agarre. No son intercambiables: el delantero detiene más y el trasero estabiliza. Ninguno se reserva
    para las emergencias. En los cruces conviene llevarlos preparados, aun teniendo prioridad.
  frequent: true

- id: frenada-curvas-001
  section: El peso y los dos frenos
  text: Las flechas muestran cómo cambia la carga sobre las ruedas de esta motocicleta. ¿Cuándo ocurre esto?
  picture:
    name: moto-weight-transfer
    alt: Motocicleta en marcha, de perfil. Una flecha curva apunta hacia delante; hay una flecha grande hacia el suelo junto a la rueda delantera y otra pequeña junto a la trasera.
  options:
    - wrong: Al acelerar con fuerza.
    - wrong: Al subir una pendiente.
    - right: Al frenar con intensidad.
  explanation: >-
    Al frenar, la inercia lleva el peso hacia delante: la horquilla se hunde, la rueda delantera se
    carga y la trasera se aligera. Al acelerar o al subir una cuesta sucede lo contrario, y es la
    trasera la que recibe más carga.
  frequent: true

- id: frenada-curvas-003
  section: El peso y los dos frenos
  text: En una frenada correcta, sin acompañante y con el firme seco, el esfuerzo se reparte aproximadamente en...
  options:
    - wrong: un 30 % delante y un 70 % detrás.
    - wrong: un 50 % delante y un 50 % detrás.
    - right: un 70 % delante y un 30 % detrás.
  explanation: >-
    El freno delantero aporta entre el 60 y el 70 % de la frenada, y el trasero, el resto. Un reparto a
    partes iguales desaprovecharía el agarre de la rueda delantera y pediría a la trasera más del que
    tiene.
  frequent: true

- id: frenada-curvas-004
  section: El peso y los dos frenos
  text: En un frenado brusco sobre asfalto seco, sin ABS, ¿se bloquea la rueda posterior con más facilidad que la anterior?
  options:
    - wrong: No, porque soporta la mayor parte del peso.
    - right: Sí, porque se queda con menos carga.
    - wrong: Sí, porque el peso se desplaza hacia ella.
  explanation: >-
    El peso se va hacia delante y el neumático trasero (el posterior) apenas se apoya, así que basta
    poca presión en el pedal para bloquearlo. La rueda delantera, más cargada, admite mucha más fuerza
    antes de patinar.

- id: frenada-curvas-005
  section: El peso y los dos frenos
  text: Al acelerar con una motocicleta, ¿qué ocurre con el peso del conjunto?
  options:
    - wrong: Se desplaza hacia la rueda delantera.
    - right: Se desplaza hacia la rueda trasera.
    - wrong: Se reparte por igual entre las dos ruedas.
  explanation: >-
    La aceleración carga la rueda trasera y aligera la delantera, también en llano; por eso la dirección
    se nota más ligera. El peso se va hacia delante en el caso contrario: al frenar o al cortar gas.

- id: frenada-curvas-006
  section: El peso y los dos frenos
  text: Para detenerse en pocos metros sobre asfalto seco, ¿es aconsejable utilizar únicamente el freno trasero?
  options:
    - right: No, la frenada sería mucho más larga.
    - wrong: Sí, porque así se evita que la moto derrape.
    - wrong: No, debe utilizarse únicamente el delantero.
  explanation: >-
    El freno trasero aporta la parte menor de la frenada y, si se le exige todo el trabajo, bloquea la
    rueda y la moto derrapa. Para parar en poco espacio hacen falta los dos frenos, sobre todo el
    delantero.

- id: frenada-curvas-008
  section: Cómo frenar
  text: Al efectuar una frenada brusca en línea recta, para que su cuerpo no se deslice hacia delante debe...
  options:
    - right: apretar el depósito con las rodillas.
    - wrong: estirar los brazos y bloquear los codos.
    - wrong: levantarse un poco sobre las estriberas.
  explanation: >-
    Las rodillas sujetan el cuerpo a la moto y dejan los brazos libres para dirigir y dosificar el
    freno. Con los codos rígidos todo el peso cae sobre el manillar y se pierde tacto; de pie, el cuerpo
    queda aún menos sujeto.
  frequent: true

- id: frenada-curvas-010
  section: Cómo frenar
  text: Sobre un pavimento deslizante, ¿cómo debe repartir la frenada de su motocicleta, en comparación con una frenada en seco?
  options:
    - wrong: Más freno delantero y algo menos de trasero.
    - right: Menos freno delantero y algo más de trasero.
    - wrong: Igual que en seco, apretando los dos con más fuerza.
  explanation: >-
    Con poco agarre pasa menos peso a la rueda delantera, y bloquearla suele acabar en caída. Por eso se
    le pide menos que en seco y se da algo más de trabajo al freno trasero. Se siguen usando los dos,
    antes y con mucha suavidad.
  frequent: true

- id: frenada-curvas-011
  section: Bloqueo y ABS
  text: Al frenar con una motocicleta sin ABS nota que la rueda delantera se bloquea. ¿Qué debe hacer?
  options:
    - wrong: Mantener la presión y sujetar con firmeza el manillar.
    - wrong: Apretar el embrague sin aflojar el freno.
    - right: Aflojar la maneta hasta que la rueda gire.
  explanation: >-
    Una rueda delantera bloqueada no guía ni mantiene el equilibrio, y la caída llega enseguida. Solo
    recupera el agarre si vuelve a girar, así que se afloja y se dosifica de nuevo. El embrague no
    influye en esa rueda.

- id: frenada-curvas-012
  section: Bloqueo y ABS
  text: ¿Cuál es la función del sistema ABS de una motocicleta?
  options:
    - right: Evitar que las ruedas se bloqueen al frenar.
    - wrong: Igualar la presión de los frenos delantero y trasero.
    - wrong: Impedir que la rueda patine al acelerar.
  explanation: >-
    El ABS detecta que una rueda va a dejar de girar y alivia un instante su freno, con lo que se
    conservan la estabilidad y la dirección. No iguala los dos frenos, y evitar que la rueda patine al
    acelerar es tarea del control de tracción.
  frequent: true

- id: frenada-curvas-013
  section: Bloqueo y ABS
  text: En una frenada de emergencia con ABS nota pulsaciones en la maneta. ¿Debe seguir apretándola?
  options:
    - right: Sí, indican que el sistema está actuando.
    - wrong: No, hay que soltarla y frenar a intervalos cortos.
    - wrong: No, avisan de una avería en el freno.
  explanation: >-
    Las pulsaciones son normales: el ABS quita y devuelve presión varias veces por segundo para que la
    rueda siga girando. Soltar la maneta o bombearla interrumpe su trabajo y alarga la frenada.

- id: frenada-curvas-014
  section: Bloqueo y ABS
  text: ¿Garantiza el ABS una distancia de frenado más corta sobre cualquier superficie?
  options:
    - wrong: Sí, porque aumenta el agarre de los neumáticos.
    - right: No, sobre grava puede incluso alargarla.
    - wrong: Sí, siempre que los neumáticos estén en buen estado.
  explanation: >-
    El ABS aprovecha el agarre que hay, pero no lo aumenta. Su ventaja es conservar el control de la
    moto; sobre terreno suelto la frenada puede resultar más larga. No es motivo para ir más deprisa ni
    más cerca de otro vehículo.

- id: frenada-curvas-015
  section: Reacción, frenado y detención
  text: En la imagen, ¿cómo se llama la distancia señalada con el número 3?
  picture:
    name: road-stopping-distance
    alt: "Una moto en tres momentos: ve una roca, empieza a frenar y se detiene. El tramo 1 va del primer momento al segundo; el 2, del segundo al tercero; el 3 abarca los dos."
  options:
    - wrong: Distancia de frenado.
    - wrong: Distancia de reacción.
    - right: Distancia de detención.
  explanation: >-
    La distancia de detención es todo lo recorrido desde que se percibe el peligro hasta que la moto
    queda parada. Suma la de reacción, en la que aún no se frena, y la de frenado, que empieza al
    accionar los frenos.
  frequent: true

- id: frenada-curvas-016
  section: Reacción, frenado y detención
  text: Si el motorista de la imagen llevara los neumáticos en mal estado, a la misma velocidad, ¿qué tramos se alargarían?
  picture:
    name: road-stopping-distance
    alt: "Una moto en tres momentos: ve una roca, empieza a frenar y se detiene. El tramo 1 va del primer momento al segundo; el 2, del segundo al tercero; el 3 abarca los dos."
  options:
    - wrong: El 1 y el 3.
    - wrong: El 1, el 2 y el 3.
    - right: El 2 y el 3.
  explanation: >-
    Con menos agarre crece la distancia de frenado y, con ella, la de detención. La de reacción no
    cambia, porque se recorre antes de tocar los frenos y depende solo de la velocidad y de lo que tarde
    el conductor en actuar.
  frequent: true

- id: frenada-curvas-017
  section: Reacción, frenado y detención
  text: El tiempo de reacción de un conductor atento y en buenas condiciones es, aproximadamente, de...
  options:
    - right: tres cuartos de segundo.
    - wrong: una décima de segundo.
    - wrong: dos segundos y medio.
  explanation: >-
    Percibir el peligro, decidir y empezar a frenar lleva unos 0,75 segundos; nadie lo consigue en una
    décima. Parece poco, pero a 90 km/h la moto recorre en ese tiempo casi 19 metros sin perder
    velocidad.

- id: frenada-curvas-018
  section: Reacción, frenado y detención
  text: Un motorista pasa de 50 a 90 km/h y sigue igual de atento. ¿Aumenta su distancia de reacción?
  options:
    - wrong: No, porque esa distancia depende solo del conductor.
    - right: Sí, porque recorre más metros en el mismo tiempo.
    - wrong: Sí, porque los frenos tardan más en parar la moto.
  explanation: >-
    Lo que depende únicamente del conductor es el tiempo de reacción. La distancia es lo que avanza la
    moto durante ese tiempo, y crece con la velocidad. Los frenos no intervienen en ella, porque todavía
    no se han accionado.

- id: frenada-curvas-019
  section: Reacción, frenado y detención
  text: Si duplica la velocidad de su motocicleta, sobre el mismo firme, la distancia de frenado será aproximadamente...
  options:
    - wrong: el doble.
    - wrong: el triple.
    - right: el cuádruple.
  explanation: >-
    La energía que deben disipar los frenos crece con el cuadrado de la velocidad: al doble de velocidad
    hacen falta cuatro veces más metros. La que se limita a duplicarse es la distancia de reacción.

- id: frenada-curvas-020
  section: Reacción, frenado y detención
  text: A igual velocidad, ¿puede la distancia de frenado en mojado llegar a ser el doble que en seco?
  options:
    - right: Sí, porque hay menos adherencia.
    - wrong: Sí, porque aumenta el tiempo de reacción.
    - wrong: No, la que se duplica es la de reacción.
  explanation: >-
    El agua reduce el agarre incluso de unos neumáticos nuevos, y la frenada puede necesitar el doble de
    metros; con hielo, hasta diez veces más. La distancia de reacción no depende del estado del firme.
  frequent: true

- id: frenada-curvas-021
  section: Bajadas prolongadas
  text: Tras esta señal comienza un tramo de varios kilómetros. ¿Cómo debe controlar la velocidad de su motocicleta?
  picture:
    name: sign-p-16a
    alt: Señal triangular de borde rojo con una rampa negra, una flecha blanca que desciende por ella y la cifra 10 %.
  options:
    - wrong: Con una marcha larga y el freno trasero algo pisado.
    - right: Con una marcha corta, frenando solo cuando haga falta.
    - wrong: Con el embrague apretado, alternando con suavidad los dos frenos.
  explanation: >-
    La señal anuncia una bajada con fuerte pendiente. En una marcha corta el motor retiene la moto y los
    frenos se mantienen fríos para cuando se necesiten. Llevar un freno pisado lo recalienta, y
    desembragar anula la retención.
  sources: [Señal P-16a]
  frequent: true

- id: frenada-curvas-022
  section: Bajadas prolongadas
  text: Se conoce como «fading» la pérdida de eficacia de los frenos causada por...
  options:
    - wrong: el agua, después de cruzar un charco.
    - right: el calor, tras un uso continuado.
    - wrong: el desgaste de las pastillas con los kilómetros.
  explanation: >-
    Al frenar mucho tiempo seguido, como en un puerto de montaña, los frenos se recalientan y responden
    cada vez menos; los de tambor lo acusan más que los de disco. El agua y el desgaste también restan
    eficacia, pero no son fading.
  frequent: true

- id: frenada-curvas-023
  section: Bajadas prolongadas
  text: Bajando un puerto, los frenos huelen a quemado y responden cada vez menos. ¿Qué debe hacer?
  options:
    - wrong: Parar cuanto antes y enfriarlos con abundante agua.
    - wrong: Seguir despacio, con los frenos algo apretados.
    - right: Reducir de marcha y parar hasta que se enfríen.
  explanation: >-
    Los frenos se han recalentado y necesitan descanso: se retiene la moto con el motor y se para en un
    lugar seguro. Llevarlos apretados los calienta más, y el agua fría sobre un disco muy caliente puede
    deformarlo.

- id: frenada-curvas-026
  section: Antes de la curva
  text: Se aproxima deprisa a una curva cerrada con una motocicleta de cambio manual. Lo correcto es...
  options:
    - right: frenar primero y reducir de marcha después.
    - wrong: reducir de marcha primero y frenar después.
    - wrong: frenar y pasar a una marcha más larga.
  explanation: >-
    Primero se pierde velocidad con los frenos y luego se elige la marcha adecuada para ella, todo en la
    recta. Reducir yendo aún deprisa sube el motor de vueltas y puede hacer derrapar la rueda trasera;
    una marcha larga deja la moto sin empuje.
  frequent: true

- id: frenada-curvas-027
  section: Antes de la curva
  text: ¿Qué indica la señal azul cuando está colocada, como aquí, bajo la de peligro?
  picture:
    name: sign-bend-advised-speed
    alt: Poste con una señal triangular de borde rojo con una flecha curvada hacia la izquierda y, debajo, una señal cuadrada azul con el número 50.
  options:
    - wrong: Que está prohibido pasar de 50 km/h en la curva.
    - right: Que se aconseja no pasar de 50 km/h en la curva.
    - wrong: Que se aconseja no pasar de 50 km/h hasta el próximo cruce.
  explanation: >-
    El cuadrado azul indica una velocidad máxima aconsejada. Bajo una señal de peligro, el consejo vale
    para el tramo en el que ese peligro subsiste, en este caso la curva. Una prohibición se indicaría
    con un círculo de borde rojo.
  sources: [Señal S-7, Señal P-13b]

- id: frenada-curvas-028
  section: Antes de la curva
  text: Los paneles direccionales permanentes, con franjas en forma de punta de flecha, sirven para...
  options:
    - wrong: avisar de un estrechamiento de la carretera.
    - wrong: indicar el punto en el que se separan dos corrientes de tráfico.
    - right: marcar el trazado de una curva.
  explanation: >-
    Estos paneles muestran hacia dónde gira la vía y orientan sobre la reducción de velocidad que pide
    la curva. Los estrechamientos se indican con paneles verticales, y el punto en el que se separan dos
    corrientes de tráfico, con el hito de vértice.
  sources: [RGC anexo I.3.1.2]

- id: frenada-curvas-029
  section: Dentro de la curva y a la salida
  text: Mientras recorre una curva con la motocicleta inclinada, conviene llevar...
  options:
    - wrong: el embrague apretado y el acelerador cerrado.
    - wrong: el freno delantero algo apretado.
    - right: el acelerador algo abierto y constante.
  explanation: >-
    Un gas suave y constante reparte bien el peso entre las ruedas y mantiene estable la trayectoria.
    Con el embrague apretado la moto queda suelta, sin tracción, y el freno delantero carga una rueda
    que ya está ocupada en girar.

- id: frenada-curvas-030
  section: Reacción, frenado y detención
  text: Sobre una calzada helada, la distancia de frenado de una motocicleta puede llegar a ser...
  options:
    - right: unas diez veces mayor que en seco.
    - wrong: como mucho, el doble que en seco.
    - wrong: igual que en seco, si lleva ABS.
  explanation: >-
    El hielo casi no ofrece agarre, y la moto puede necesitar hasta diez veces más metros para parar. El
    doble es la referencia para el asfalto mojado. El ABS evita que las ruedas se bloqueen, pero no añade
    adherencia.

- id: frenada-curvas-031
  section: Dentro de la curva y a la salida
  text: Con la motocicleta muy inclinada en una curva, ¿es seguro frenar con fuerza con el freno delantero?
  options:
    - wrong: Sí, la rueda gana carga y puede frenar más.
    - right: No, la rueda puede deslizar y causar una caída.
    - wrong: Sí, siempre que el asfalto esté seco.
  explanation: >-
    El neumático inclinado ya emplea gran parte de su agarre en girar, y una frenada fuerte, delante o
    detrás, puede hacerlo deslizar. Si no queda más remedio que frenar en la curva, se usan los dos
    frenos con suavidad, y menos el delantero.
  frequent: true

- id: frenada-curvas-032
  section: Dentro de la curva y a la salida
  text: Ya inclinado, descubre que la curva es algo más cerrada de lo que esperaba. ¿Qué debe hacer?
  options:
    - right: Seguir inclinado, mirar a la salida y evitar brusquedades.
    - wrong: Enderezar la moto y frenar a fondo con el delantero.
    - wrong: Apretar el embrague y reducir dos marchas.
  explanation: >-
    La moto sigue girando mientras va inclinada y tiende a ir adonde se mira; enderezada, se sale del
    carril. Si sobra velocidad, se corta gas y, si no basta, se usan los dos frenos con suavidad, menos
    el delantero. Una reducción brusca hace derrapar la rueda trasera.
  frequent: true

- id: frenada-curvas-033
  section: Dentro de la curva y a la salida
  text: A la salida de una curva, con la motocicleta todavía inclinada, ¿hay riesgo si abre el acelerador de golpe?
  options:
    - wrong: No, el peso pasa atrás y asegura el agarre.
    - right: Sí, puede derrapar la rueda trasera.
    - wrong: Sí, puede bloquearse la rueda delantera.
  explanation: >-
    La rueda trasera transmite la fuerza del motor y, con la moto inclinada, le queda poco agarre de
    reserva, aunque reciba más peso. Se acelera poco a poco, a medida que la moto se levanta. El bloqueo
    es un riesgo de la frenada.

- id: frenada-curvas-034
  section: La inclinación
  text: ¿Qué flecha indica hacia dónde empuja la fuerza centrífuga a la motocicleta de la imagen?
  picture:
    name: road-bend-forces
    alt: Moto en mitad de una curva a la derecha, vista desde arriba. La flecha 1 apunta al exterior de la curva; la 2, hacia delante; la 3, al interior.
  options:
    - right: La flecha 1.
    - wrong: La flecha 2.
    - wrong: La flecha 3.
  explanation: >-
    La fuerza centrífuga empuja hacia el exterior de la curva, y es mayor cuanto mayores son la
    velocidad y la masa. Hacia el interior es hacia donde se inclina el motorista, precisamente para
    compensarla.
  frequent: true

- id: frenada-curvas-035
  section: La inclinación
  text: Para tomar una curva, la motocicleta tiene que inclinarse más cuanto...
  options:
    - wrong: mayores son la velocidad y el radio.
    - wrong: menor es la velocidad y mayor es el radio.
    - right: mayor es la velocidad y menor es el radio.
  explanation: >-
    La inclinación compensa la fuerza centrífuga, que crece al ir más deprisa y al cerrarse la curva. Un
    radio grande corresponde a una curva abierta, que a la misma velocidad pide menos inclinación.

- id: frenada-curvas-036
  section: La inclinación
  text: En una curva normal de carretera, con buen firme y a velocidad moderada, ¿qué postura se recomienda como norma general?
  picture:
    name: rider-leans-numbered
    alt: Tres motoristas vistos por detrás en una curva. El 1 lleva el cuerpo en línea con la moto; el 2, más inclinado que la moto; el 3, erguido, con la moto inclinada.
  options:
    - right: La del motorista 1.
    - wrong: La del motorista 2.
    - wrong: La del motorista 3.
  explanation: >-
    Lo habitual es que cuerpo y moto se inclinen juntos, en línea. Echar el cuerpo al interior desplaza
    el centro de gravedad, pero no hace falta a velocidad moderada; tumbar la moto con el cuerpo erguido
    es propio de giros lentos.

- id: frenada-curvas-037
  section: La inclinación
  text: En un giro muy cerrado y a poca velocidad, con el manillar girado, ¿conviene regular la marcha con el freno delantero?
  options:
    - wrong: Sí, porque a poca velocidad no desequilibra.
    - right: No, es preferible hacerlo con el trasero.
    - wrong: No, es preferible apoyar un pie en el suelo.
  explanation: >-
    Con el manillar girado y casi parada, el freno delantero hace caer la moto hacia el interior; el
    trasero no afecta a la dirección. Arrastrar un pie resta control. En una curva de carretera es
    distinto: si hay que frenar, se usan los dos con suavidad.

- id: frenada-curvas-039
  section: La trazada
  text: ¿Qué trayectoria es la más segura para tomar esta curva a la izquierda en una vía de doble sentido?
  picture:
    name: road-bend-left-lines
    alt: Curva a la izquierda con línea continua. La trayectoria 1 pasa por el carril izquierdo; la 2 va pegada a la línea central; la 3, por la parte derecha del carril derecho.
  options:
    - wrong: La 1, que suaviza la curva.
    - wrong: La 2, que aleja la moto del arcén.
    - right: La 3, que deja margen al inclinarse.
  explanation: >-
    Por la derecha del carril queda sitio para inclinarse y para cruzarse con otro vehículo. Junto a la
    línea central, las ruedas van por el carril propio, pero el cuerpo asoma al contrario; recortar la
    curva lo invade por completo.
  sources: [RGC art. 29.1]

- id: frenada-curvas-040
  section: La trazada
  text: ¿Qué trayectoria debe seguir con su motocicleta para tomar esta curva a la derecha?
  picture:
    name: road-bend-right-lines
    alt: Curva a la derecha con línea continua. La trayectoria 1 cruza la línea central; la 2 sigue por el carril derecho; la 3 pasa por el arcén.
  options:
    - wrong: La 1.
    - right: La 2.
    - wrong: La 3.
  explanation: >-
    La curva se traza dentro del carril propio, por su parte derecha. Abrirse sobre la línea continua
    expone a un choque frontal, y el arcén no sirve para acortar: suele acumular gravilla y puede haber
    en él ciclistas o peatones.
  sources: [RGC art. 29.1, RGC art. 30.1]

- id: frenada-curvas-041
  section: La trazada
  text: Este motorista toma una curva a la izquierda en una vía de doble sentido. ¿Es correcta su posición?
  picture:
    name: rider-lean-centre-line
    alt: Motorista visto por detrás, inclinado hacia la izquierda. Las ruedas van justo a la derecha de la línea central, y el casco queda a la izquierda de ella.
  options:
    - right: No, parte de su cuerpo invade el sentido contrario.
    - wrong: Sí, porque las ruedas no llegan a pisar la línea.
    - wrong: Sí, porque así se aleja de la suciedad del borde.
  explanation: >-
    Una moto inclinada ocupa mucha más anchura que vertical. No basta con que las ruedas vayan por el
    carril propio: la cabeza y los hombros quedan en el camino de quien venga de frente. Debe circular
    más a la derecha.
  sources: [RGC art. 29.1]

- id: frenada-curvas-042
  section: La trazada
  text: En una curva de visibilidad reducida de una vía de doble sentido sin líneas pintadas, ¿puede ir por el centro de la calzada para suavizar la trazada?
  options:
    - wrong: Sí, si advierte su presencia con señales acústicas.
    - right: No, debe dejar libre la mitad del sentido contrario.
    - wrong: No, debe circular por el arcén hasta salir de la curva.
  explanation: >-
    Aunque no haya marcas que separen los sentidos, en las curvas de visibilidad reducida hay que dejar
    completamente libre la mitad de la calzada de quienes puedan venir de frente. El claxon no autoriza
    a ocuparla, y el sitio de la moto sigue siendo la calzada, no el arcén.
  sources: [RGC art. 29.1]

- id: frenada-curvas-101
  section: Dentro de la curva y a la salida
  text: Un imprevisto le obliga a frenar en plena curva, con la motocicleta inclinada. ¿Cómo debe hacerlo?
  options:
    - wrong: Con los dos frenos, cargando más el delantero, como en una recta.
    - right: Con los dos frenos, suavemente y con menos presión en el delantero.
    - wrong: Solo con el freno trasero, a fondo y desembragando.
  explanation: >-
    Lo ideal es llegar con la frenada hecha. Si no ha sido posible, se reparte el esfuerzo entre las dos
    ruedas, con mucho tacto y menos delante, porque si esa rueda desliza la caída es casi segura. El
    trasero a fondo se bloquea y cruza la moto.
  frequent: true

- id: frenada-curvas-102
  section: La trazada
  text: Al inclinarse para tomar una curva, la anchura de calzada que precisa una motocicleta con su conductor...
  options:
    - wrong: disminuye, porque se apoya en el borde del neumático.
    - wrong: es la misma que en línea recta.
    - right: aumenta respecto a la que ocupa en línea recta.
  explanation: >-
    Las ruedas siguen una línea estrecha, pero el manillar, los hombros y la cabeza se desplazan hacia
    el interior de la curva. A más inclinación, más espacio ocupa el conjunto, y hay que contar con él
    para no asomar al otro carril.
  frequent: true

- id: frenada-curvas-103
  section: La inclinación
  text: Toma la misma curva a la misma velocidad, ahora con acompañante y equipaje. ¿Cambia la fuerza que empuja la motocicleta hacia el exterior?
  options:
    - right: Sí, aumenta, porque la masa es mayor.
    - wrong: Sí, disminuye, porque el peso la sujeta al suelo.
    - wrong: No, solo depende de la velocidad y del radio.
  explanation: >-
    La fuerza centrífuga depende de tres cosas: la velocidad, lo cerrada que sea la curva y la masa. Con
    más kilos encima, la moto tiende con más fuerza a irse hacia fuera, así que conviene entrar más
    despacio.

- id: frenada-curvas-104
  section: La inclinación
  text: ¿Qué consigue el motorista al desplazar el cuerpo hacia el interior de una curva?
  options:
    - wrong: Anular la fuerza centrífuga, sea cual sea la velocidad.
    - right: Variar el centro de gravedad del conjunto.
    - wrong: Disminuir la anchura que ocupa en el carril.
  explanation: >-
    Moto y conductor forman un conjunto, y su centro de gravedad se mueve con el cuerpo. Al llevarlo
    hacia dentro, la moto necesita tumbarse menos. La fuerza centrífuga se compensa, pero no desaparece,
    y el conjunto no ocupa menos sitio.

- id: frenada-curvas-105
  section: Reacción, frenado y detención
  text: El espacio que recorre una motocicleta desde que su conductor percibe un obstáculo hasta que acciona los frenos es la distancia de...
  options:
    - right: reacción.
    - wrong: frenado.
    - wrong: detención.
  explanation: >-
    En ese tramo la moto aún no pierde velocidad: el conductor está viendo, decidiendo y llevando la
    mano a la maneta. La distancia de frenado empieza justo después, y la de detención es la suma de
    ambas.
  frequent: true

- id: frenada-curvas-106
  section: Reacción, frenado y detención
  text: ¿De qué depende el tiempo de reacción de un motorista?
  options:
    - wrong: Del estado de los frenos y de los neumáticos.
    - wrong: De la adherencia del pavimento y de la carga.
    - right: De su atención y de su estado físico y psíquico.
  explanation: >-
    El tiempo de reacción es cosa de la persona: lo alargan el cansancio, el alcohol, el frío o una
    distracción. Frenos, neumáticos, carga y pavimento solo cuentan cuando ya se está frenando, y
    cambian la distancia de frenado.

- id: frenada-curvas-107
  section: Bloqueo y ABS
  text: Si al frenar en línea recta se bloquea la rueda posterior de una motocicleta, lo más probable es que...
  options:
    - right: derrape de atrás y tienda a cruzarse.
    - wrong: se detenga en menos metros y sin desviarse.
    - wrong: se levante del suelo la rueda anterior.
  explanation: >-
    Una rueda que no gira resbala: frena peor y deja de guiar, así que la parte trasera se va de lado.
    Se corrige aflojando con suavidad ese freno. La rueda delantera se aligera al acelerar, no al
    frenar.

- id: frenada-curvas-111
  section: Cómo frenar
  text: Como norma general, ¿está permitido disminuir considerablemente la velocidad de una motocicleta con un frenado brusco?
  options:
    - right: No, salvo en caso de peligro inminente.
    - wrong: Sí, si antes lo advierte con la luz de frenado o con el brazo.
    - wrong: Sí, porque guardar la distancia corresponde a quien circula detrás.
  explanation: >-
    Salvo peligro inminente, para reducir mucho la velocidad hay que comprobar que no se pone en riesgo a
    otros conductores, avisar antes y frenar sin brusquedad. Ni el aviso ni la distancia que debe guardar
    el de detrás autorizan un frenazo.
  sources: [RGC art. 53.1]

- id: frenada-curvas-110
  section: Dentro de la curva y a la salida
  text: Mientras traza una curva con su motocicleta, ¿hacia dónde debe dirigir la mirada?
  options:
    - wrong: Al asfalto que va a pisar la rueda delantera, para vigilar su estado.
    - wrong: Al borde exterior de la calzada, para no acercarse a él.
    - right: Lejos, hacia la salida de la curva.
  explanation: >-
    La moto tiende a ir adonde mira su conductor. Mirar a la salida ayuda a seguir la trazada y descubre
    antes los peligros. Fijarse en el borde exterior lleva hacia él, y lo que está junto a la rueda ya
    no da tiempo a esquivarlo.
