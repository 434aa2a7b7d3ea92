- id: mecanica-053
  section: Presión de los neumáticos
  text: Para compararla con la que recomienda el fabricante, la presión de inflado de los neumáticos debe medirse...
  options:
    - wrong: en caliente, tras rodar un buen rato.
    - right: con los neumáticos fríos.
    - wrong: en frío o en caliente, indistintamente.
  explanation: >-
    Las presiones del manual son para neumáticos fríos. Al rodar, el aire se calienta y el manómetro
    marca de más, lo que puede ocultar que falta presión. Conviene medirla con regularidad y antes de
    cada viaje.
  frequent: true

- id: mecanica-032
  section: La transmisión
  text: Para lubricar la cadena de transmisión de una motocicleta, lo adecuado es utilizar...
  options:
    - wrong: un aceite muy fino, que penetre en los eslabones.
    - wrong: el aceite usado que se retira del motor.
    - right: grasa espesa o un aerosol específico.
  explanation: >-
    La cadena gira muy deprisa y necesita un lubricante que se quede adherido, como la grasa espesa o un
    aerosol para cadenas. El aceite usado y los aceites finos salen despedidos y pueden manchar el
    neumático.
  frequent: true

- id: mecanica-060
  section: Estado de los neumáticos
  text: Como norma general, ¿qué neumático de una motocicleta se desgasta antes?
  options:
    - wrong: Ninguno, los dos se desgastan al mismo ritmo.
    - right: El trasero, por ser el de la rueda motriz.
    - wrong: El delantero, por ser el de la rueda directriz.
  explanation: >-
    El neumático trasero empuja la moto en todo momento y suele llevar más peso, por lo que dura menos.
    No hay que confundirlo con los frenos, donde el que más se desgasta es el delantero.
  frequent: true

- id: mecanica-001
  section: El motor y su alimentación
  text: ¿Qué mezcla se quema en un motor de explosión de cuatro tiempos que está en buen estado?
  options:
    - wrong: Gasolina, aceite y aire.
    - wrong: Solo gasolina y aceite.
    - right: Solo gasolina y aire.
  explanation: >-
    El motor de cuatro tiempos quema gasolina con aire. Su aceite circula aparte para lubricar las
    piezas y no se añade al combustible. El que quema aceite junto con la gasolina es el de dos tiempos.
  frequent: true

- id: mecanica-002
  section: El motor y su alimentación
  text: En un motor de dos tiempos, ¿se quema aceite junto con la gasolina?
  options:
    - wrong: No, eso es propio de los motores de cuatro tiempos.
    - wrong: No, salvo que el motor esté averiado.
    - right: Sí.
      was: Sí, porque ese aceite es el que lo lubrica.
  explanation: >-
    El dos tiempos se lubrica con aceite mezclado con la gasolina, ya sea en el depósito o mediante una
    bomba, y ese aceite acaba quemándose. Es en el cuatro tiempos donde quemar aceite delata desgaste o
    avería.
  frequent: true

- id: mecanica-003
  section: El motor y su alimentación
  text: Si la mezcla de un motor de dos tiempos lleva más aceite del indicado, lo más probable es que...
  options:
    - right: la bujía se engrase y el encendido falle.
    - wrong: el motor se gripe.
    - wrong: el motor gane potencia y consuma menos.
  explanation: >-
    El aceite que sobra no se quema bien: produce más humo y ensucia la bujía, que deja de dar una buena
    chispa. El gripaje es el riesgo típico del error contrario, poner menos aceite del necesario.

- id: mecanica-004
  section: El motor y su alimentación
  text: ¿Influye en el consumo de carburante que el filtro de aire esté obstruido?
  options:
    - wrong: No, afecta a la refrigeración.
    - right: Sí, lo aumenta.
    - wrong: Sí, lo disminuye, al entrar menos aire.
  explanation: >-
    Con el filtro obstruido llega poco aire al cilindro y la gasolina se quema mal. El motor rinde menos
    y gasta más para hacer el mismo trabajo, así que no hay ningún ahorro. El filtro se limpia o se
    cambia según el manual.
  frequent: true

- id: mecanica-007
  section: El motor y su alimentación
  text: Su motocicleta de carburador empieza a fallar porque queda poca gasolina. ¿En qué posición pondrá la llave de paso para llegar a una gasolinera?
  options:
    - wrong: En la de abierta.
    - wrong: En la de cerrada.
    - right: En la de reserva.
  explanation: >-
    La llave de paso comunica el depósito con el carburador. En reserva toma la gasolina del fondo, que
    no sale en la posición normal de abierta, y permite recorrer unos kilómetros más. Cerrada, corta el
    suministro.

- id: mecanica-101
  section: El motor y su alimentación
  text: ¿Qué misión tiene la llave de paso que llevan algunas motocicletas?
  options:
    - wrong: Regular la cantidad de aire que entra en el carburador.
    - right: Abrir o cortar el paso de carburante del depósito al carburador.
    - wrong: Abrir o cortar el paso de aceite del cárter a la caja de cambios.
  explanation: >-
    La llave de paso está a la salida del depósito y controla la gasolina que baja al carburador. Tiene
    tres posiciones: abierta, cerrada y reserva. No interviene en la entrada de aire ni en el engrase.

- id: mecanica-102
  section: El motor y su alimentación
  text: En un motor de dos tiempos, ¿hay que echar el aceite en el mismo depósito que la gasolina?
  options:
    - right: Sí, salvo que tenga engrase separado, con su propio depósito de aceite.
    - wrong: Sí, en todos los modelos, tengan o no bomba de aceite.
    - wrong: No, el aceite va en el cárter y nunca se mezcla con la gasolina.
  explanation: >-
    Si el examen pregunta sin más qué usa un dos tiempos, la respuesta es una mezcla de gasolina y aceite. Lo
    que varía es dónde se echa ese aceite: en la gasolina, al repostar, o, con engrase separado, en un
    depósito aparte desde el que lo dosifica una bomba.

- id: mecanica-103
  section: El motor y su alimentación
  text: ¿Qué mantenimiento precisa el carburador de una motocicleta?
  options:
    - wrong: Engrasar sus conductos en cada cambio de aceite.
    - wrong: Purgar el aire y reponer su líquido cada dos años.
    - right: Limpiarlo periódicamente y reglar el ralentí.
  explanation: >-
    El carburador prepara la mezcla de aire y gasolina a través de conductos muy finos, que se obstruyen
    con la suciedad o la grasa. Se limpia y se ajusta el ralentí, que es el giro del motor sin acelerar.
    La purga y el cambio de líquido son cosa de los frenos.

- id: mecanica-008
  section: Aceite y refrigeración
  text: Como norma general, ¿cómo debe estar la motocicleta para comprobar el nivel de aceite del motor?
  options:
    - right: Vertical, en llano y con el motor parado.
    - wrong: Vertical y con el motor al ralentí.
    - wrong: Inclinada sobre la pata de cabra y en frío.
  explanation: >-
    La lectura es fiable con la moto derecha, en suelo horizontal y con el aceite reposado en el cárter.
    Sobre la pata de cabra el aceite se va hacia un lado, y con el motor en marcha está repartido por el
    circuito. Se suele mirar en frío, salvo que el manual diga otra cosa.
  frequent: true

- id: mecanica-009
  section: Aceite y refrigeración
  text: Con la motocicleta vertical y a la temperatura que indica el manual, el visor del aceite se ve así. ¿Es correcto el nivel?
  picture:
    name: moto-oil-glass
    alt: Visor redondo en el motor. El aceite llega a media altura entre las marcas MIN y MAX.
  options:
    - right: Sí, no hace falta añadir aceite.
    - wrong: No, el aceite debe cubrir todo el visor.
    - wrong: No, el aceite debe llegar a la marca de máximo.
  explanation: >-
    El nivel es correcto siempre que quede entre las marcas de mínimo y máximo. Llenar hasta cubrir el
    visor no protege más: el exceso de aceite también perjudica al motor y puede provocar fugas y humo.

- id: mecanica-010
  section: Aceite y refrigeración
  text: Mira el aceite como indica el manual y el visor se ve así. ¿A qué se expone si circula sin corregirlo?
  picture:
    name: moto-oil-glass-low
    alt: Visor redondo en el motor. El aceite ocupa el fondo y no alcanza la marca MIN.
  options:
    - wrong: A que la cadena se quede sin lubricar y se rompa.
    - wrong: A que la bujía se engrase y deje de dar chispa.
    - right: A que el motor se recaliente y se gripe.
  explanation: >-
    El nivel no llega al mínimo. Sin aceite suficiente aumentan el rozamiento y el calor, y las piezas
    pueden agarrotarse: es el gripaje. Hay que rellenar antes de salir. La bujía se engrasa por exceso
    de aceite, y la cadena se lubrica aparte.

- id: mecanica-011
  section: Aceite y refrigeración
  text: Si repone aceite en su motor de cuatro tiempos cada vez que baja el nivel, ¿sigue siendo necesario cambiarlo?
  options:
    - wrong: No, basta con sustituir el filtro de vez en cuando.
    - wrong: No, mientras el escape no eche humo azulado.
    - right: Sí, en los plazos que fije el fabricante.
  explanation: >-
    El aceite se ensucia y pierde propiedades con los kilómetros y el tiempo, y rellenar no retira el
    que ya está degradado. Se cambia, igual que su filtro, cuando indica el manual. El usado se entrega
    en un punto limpio o en un taller.

- id: mecanica-012
  section: Aceite y refrigeración
  text: ¿Qué función tienen las láminas metálicas señaladas en el motor de la imagen?
  picture:
    name: moto-cooling-fins
    alt: Motor de un cilindro. Una interrogación señala las láminas finas y paralelas que rodean el cilindro.
  options:
    - wrong: Conducir el líquido refrigerante.
    - wrong: Filtrar el aire de admisión.
    - right: Ceder al aire el calor del motor.
  explanation: >-
    Son las aletas de refrigeración: aumentan la superficie del cilindro en contacto con el aire para
    que se lleve el calor. Por ellas no circula ningún líquido, ni tienen que ver con el aire que entra
    en el motor.

- id: mecanica-013
  section: Aceite y refrigeración
  text: Para que un motor refrigerado por aire no se caliente en exceso, es necesario...
  options:
    - wrong: reponer periódicamente el líquido refrigerante.
    - right: mantener sus aletas limpias y despejadas.
    - wrong: cubrir sus aletas con una capa de grasa.
  explanation: >-
    El barro, la grasa o cualquier objeto sobre las aletas las aíslan del aire e impiden que suelten el
    calor. Este tipo de motor no tiene líquido refrigerante que reponer: su cuidado consiste en
    mantenerlas limpias.
  frequent: true

- id: mecanica-014
  section: Aceite y refrigeración
  text: En un scooter con refrigeración por aire forzado, ¿qué elemento debe funcionar bien para que el motor no se recaliente?
  options:
    - right: El ventilador.
    - wrong: El radiador del refrigerante.
    - wrong: La bomba de agua.
  explanation: >-
    El motor va tapado por la carrocería y apenas recibe el viento de la marcha, de modo que un
    ventilador empuja el aire hacia sus aletas. La bomba de agua y el radiador pertenecen a la
    refrigeración por líquido.

- id: mecanica-104
  section: Aceite y refrigeración
  text: ¿Debe comprobarse con el motor frío el nivel de aceite de una motocicleta?
  options:
    - wrong: No, debe hacerse con el motor al ralentí, para que el aceite circule.
    - right: Sí, salvo que el fabricante indique que se haga en caliente.
    - wrong: Sí, incluso si el manual indica que se haga en caliente.
  explanation: >-
    La regla general es mirarlo con el motor parado y frío, cuando el aceite ha bajado al cárter.
    Algunos fabricantes piden calentar el motor, pararlo y esperar unos minutos: en ese caso manda el
    manual.

- id: mecanica-016
  section: Batería y bujía
  text: Si en una batería como esta el electrolito llega a bajar de la marca de mínimo, ¿qué debe añadir?
  picture:
    name: moto-battery
    alt: Batería de 12 V con dos bornes, seis tapones y marcas de nivel máximo y mínimo.
  options:
    - wrong: Agua potable del grifo.
    - right: Agua destilada.
    - wrong: Ácido sulfúrico diluido.
  explanation: >-
    Lo que pierde el electrolito con el uso es agua, y por eso se repone con agua destilada hasta quedar
    entre las marcas. Añadir ácido alteraría su concentración, y el agua del grifo lleva sales que dañan
    las placas.
  frequent: true

- id: mecanica-017
  section: Batería y bujía
  text: Los bornes de la batería de una motocicleta deben mantenerse...
  options:
    - wrong: algo flojos, para que absorban las vibraciones.
    - wrong: limpios y humedecidos con agua destilada.
    - right: limpios, apretados y protegidos con grasa.
  explanation: >-
    Un borne flojo o sulfatado hace mal contacto y provoca fallos de arranque y de carga. Se limpian, se
    aprietan y se cubren con un poco de grasa o vaselina para que la humedad no los corroa. El agua
    destilada va dentro de los vasos, no en los bornes.

- id: mecanica-019
  section: Batería y bujía
  text: Con la batería totalmente descargada, ¿podrá poner en marcha la motocicleta pulsando el botón de arranque?
  options:
    - wrong: Sí, la corriente la aporta el alternador.
    - right: No, el motor de arranque se alimenta de ella.
    - wrong: Sí, cuando el motor está todavía caliente.
  explanation: >-
    El arranque eléctrico toma su energía de la batería. El alternador no puede sustituirla, porque no
    genera corriente hasta que el motor gira, y da igual que esté frío o caliente. Las motos sin
    arranque eléctrico usan un pedal.

- id: mecanica-105
  section: Batería y bujía
  text: ¿Puede funcionar sin batería el encendido de una motocicleta?
  options:
    - right: Sí, si es un encendido por magneto.
    - wrong: Sí, si el motor es de inyección electrónica.
    - wrong: No.
  explanation: >-
    La magneto, o volante magnético, genera su propia corriente al girar el motor, así que la bujía da
    chispa sin batería. El encendido por batería y la inyección electrónica toman de ella la corriente
    para arrancar.
  frequent: true

- id: mecanica-021
  section: Repostaje y escape
  text: Para repostar carburante, además de parar el motor, debe...
  options:
    - wrong: dejar encendida la luz de posición.
    - right: apagar las luces y el teléfono móvil.
    - wrong: encender la señal de emergencia, si la tiene.
  explanation: >-
    El repostaje se hace con el motor parado y con las luces, los sistemas eléctricos y los emisores de
    radiación electromagnética, como el móvil, apagados. No debe quedar encendida ninguna luz, tampoco
    la de posición.
  sources: [RGC art. 115.3]
  frequent: true

- id: mecanica-023
  section: Repostaje y escape
  text: ¿En qué vías está prohibido circular con el llamado escape libre, sin el dispositivo silenciador de explosiones?
  options:
    - wrong: Solo en las urbanas y en las travesías.
    - wrong: En las urbanas, y en las interurbanas durante la noche.
    - right: Tanto en las urbanas como en las interurbanas.
  explanation: >-
    Escape libre significa circular sin el silenciador de las explosiones, y está prohibido en todas las
    vías públicas y a cualquier hora. Que en carretera haya menos vecinos a los que molestar no cambia
    la norma.
  sources: [RGC art. 7.2]
  frequent: true

- id: mecanica-024
  section: Repostaje y escape
  text: La pieza número 4 está perforada por el óxido y ha perdido su eficacia. ¿Puede seguir circulando con la motocicleta?
  picture:
    name: moto-parts-numbered
    alt: Moto de perfil con cuatro piezas numeradas. La 4 es un cilindro metálico al final del tubo que sale del motor.
  options:
    - wrong: Sí, por vías interurbanas.
    - wrong: Sí, hasta la próxima inspección técnica.
    - right: No, debe repararla o sustituirla antes.
  explanation: >-
    La pieza es el silenciador del escape. No basta con llevarlo: se prohíbe circular, en cualquier vía,
    con uno incompleto, inadecuado o deteriorado. Tener la ITV en vigor no permite aplazar la
    reparación.
  sources: [RGC art. 7.2]
  frequent: true

- id: mecanica-025
  section: Repostaje y escape
  text: ¿Pueden los agentes de la autoridad inmovilizar una motocicleta que rebasa el nivel de ruido permitido?
  options:
    - right: Sí.
      was: Sí, igual que por exceso de gases o humos.
    - wrong: No, si tiene en vigor la inspección técnica.
    - wrong: No, esa medida se reserva al exceso de humos.
  explanation: >-
    Superar los niveles permitidos de ruido, gases o humos permite a los agentes inmovilizar el
    vehículo, aunque haya pasado la ITV. Además, el conductor está obligado a colaborar en las pruebas
    de detección.
  sources: [RGC art. 7.1, RGC art. 7.2, LSV art. 104.1.h]

- id: mecanica-026
  section: Repostaje y escape
  text: ¿Qué sistema de la motocicleta puede emitir perturbaciones electromagnéticas si está en mal estado?
  options:
    - wrong: El de lubricación.
    - right: El de encendido.
    - wrong: El de escape.
  explanation: >-
    El encendido trabaja con alta tensión para producir la chispa de la bujía y, si está defectuoso,
    causa interferencias en otros aparatos. Un escape en mal estado también contamina, pero con ruido y
    gases.

- id: mecanica-028
  section: La transmisión
  text: La misión del sistema de transmisión de una motocicleta es llevar...
  options:
    - wrong: la fuerza del motor a las dos ruedas.
    - wrong: la fuerza del motor a la rueda delantera.
    - right: la fuerza del motor a la rueda trasera.
  explanation: >-
    La rueda motriz de una moto es la trasera, y la transmisión le hace llegar el giro del motor
    mediante una cadena, una correa o un cardán. La delantera no recibe fuerza: la orienta la dirección.
  frequent: true

- id: mecanica-029
  section: La transmisión
  text: ¿Qué se está comprobando en la imagen al mover la cadena hacia arriba y hacia abajo?
  picture:
    name: moto-chain-slack
    alt: Cadena entre dos ruedas dentadas. Una flecha doble vertical marca el centro de su tramo inferior.
  options:
    - wrong: Que está bien engrasada.
    - wrong: Que la rueda trasera está equilibrada.
    - right: Que tiene la holgura indicada por el fabricante.
  explanation: >-
    La tensión de la cadena se comprueba midiendo cuánto sube y baja en el centro del tramo inferior.
    Ese juego es la holgura, y debe ser la que figura en el manual. La prueba no informa del engrase ni
    del equilibrado de la rueda.

- id: mecanica-030
  section: La transmisión
  text: ¿Conviene dejar la cadena de transmisión lo más tensa posible?
  options:
    - wrong: Sí, para que no pueda salirse.
    - right: No, porque podría llegar a romperse.
    - wrong: Sí, porque así dura más.
  explanation: >-
    La cadena necesita algo de holgura para acompañar el movimiento de la suspensión trasera. Demasiado
    tensa, se desgasta antes, fuerza los rodamientos y puede partirse en marcha. Demasiado floja, puede
    salirse.

- id: mecanica-031
  section: La transmisión
  text: ¿Cuál es el principal peligro de circular con la cadena demasiado floja?
  options:
    - wrong: Que el embrague patine al acelerar.
    - right: Que se salga y bloquee la rueda trasera.
    - wrong: Que fuerce los rodamientos de la rueda.
  explanation: >-
    Una cadena con demasiada holgura da tirones y puede saltar de la corona. Si se engancha, bloquea la
    rueda trasera y provoca una caída. La que fuerza los rodamientos es la demasiado tensa, y el
    embrague no depende de la cadena.

- id: mecanica-033
  section: La transmisión
  text: ¿Debe comprobarse periódicamente el tensado de una cadena de transmisión que quedó bien ajustada al montarla?
  options:
    - right: Sí, porque se alarga con el uso.
    - wrong: No, basta con mantenerla bien engrasada.
    - wrong: Sí, porque se acorta con el uso.
  explanation: >-
    Los eslabones se desgastan y la cadena se va alargando, de modo que cada vez queda más floja. El
    engrase retrasa ese desgaste, pero no lo evita: hay que revisar la tensión con regularidad.
  frequent: true

- id: mecanica-035
  section: La transmisión
  text: ¿Precisa una transmisión por cardán que se tense y se engrase tan a menudo como una cadena?
  options:
    - wrong: Sí, porque también se estira con el uso.
    - right: No, exige mucho menos mantenimiento.
    - wrong: No, lo necesita aún más a menudo.
  explanation: >-
    El cardán es un eje rígido que trabaja encerrado y protegido de la suciedad. No se estira ni hay que
    tensarlo, y basta con atender a su aceite cuando lo indique el manual. La cadena, que va al aire, es
    la que pide más cuidados.

- id: mecanica-037
  section: La transmisión
  text: El mantenimiento habitual de la caja de cambios que corresponde al conductor consiste en...
  options:
    - wrong: desmontarla periódicamente para limpiar y ajustar los engranajes.
    - right: vigilar su funcionamiento, sus ruidos y su limpieza exterior.
    - wrong: engrasar sus engranajes cada vez que se engrasa la cadena.
  explanation: >-
    Al conductor le basta con comprobar que las marchas entran bien, estar atento a ruidos extraños y
    mantenerla limpia por fuera para descubrir fugas. Los engranajes van bañados en aceite, y abrir la
    caja es tarea del taller.

- id: mecanica-106
  section: La transmisión
  text: ¿Llevan cadena todas las motocicletas para transmitir el movimiento a la rueda posterior?
  options:
    - wrong: Sí.
    - right: No, algunas utilizan una correa o un árbol con cardán.
    - wrong: No, algunas lo transmiten a través de la tija.
  explanation: >-
    La cadena es lo más habitual, pero muchos escúteres usan una correa y algunas motos grandes, un eje
    rígido o árbol con junta cardán. La tija no transmite fuerza: es una pieza de la dirección.

- id: mecanica-038
  section: Los frenos
  text: ¿De qué frenos debe estar provista obligatoriamente una motocicleta de dos ruedas?
  options:
    - right: Uno para la rueda delantera y otro para la trasera.
    - wrong: Uno por rueda y otro de estacionamiento.
    - wrong: Solo el delantero; el trasero es opcional.
  explanation: >-
    Toda motocicleta debe llevar dos dispositivos de frenado, de modo que se pueda frenar tanto la rueda
    delantera como la trasera. El freno de estacionamiento se exige a los vehículos de tres ruedas
    simétricas, no a las motos de dos.
  sources: [RGVeh art. 12.8.4, RGVeh art. 12.8.5]
  frequent: true

- id: mecanica-039
  section: Los frenos
  text: En una motocicleta como la de la imagen, ¿es obligatorio que la rueda del sidecar tenga freno?
  picture:
    name: moto-sidecar
    alt: Motocicleta vista por detrás, con un sidecar ocupado a su derecha.
  options:
    - right: No.
      was: No, bastan los dos frenos de la motocicleta.
    - wrong: Sí, todas las ruedas deben tener freno.
    - wrong: Sí, cuando en el sidecar vaya a viajar un pasajero.
  explanation: >-
    La moto debe conservar sus dos dispositivos de frenado, delantero y trasero, pero no se exige que
    frene la rueda del sidecar, vaya ocupado o vacío. Puede llevar freno propio, aunque no es
    obligatorio.
  sources: [RGVeh art. 12.8.4]

- id: mecanica-040
  section: Los frenos
  text: En un freno como el de la imagen, ¿qué elementos de fricción hay que sustituir cuando se desgastan?
  picture:
    name: moto-brake-disc
    alt: Rueda delantera con un plato metálico perforado, a la vista, y una pieza roja que abraza su borde.
  options:
    - wrong: Los rodamientos.
    - wrong: Las zapatas.
    - right: Las pastillas.
  explanation: >-
    Es un freno de disco: la pinza aprieta dos pastillas contra el disco, y su material se va gastando
    con cada frenada. Las zapatas son propias del freno de tambor, y los rodamientos no intervienen en
    la frenada.
  frequent: true

- id: mecanica-041
  section: Los frenos
  text: ¿Qué tipo de freno se muestra, abierto, en la imagen?
  picture:
    name: moto-brake-drum
    alt: "Centro de una rueda, abierto: dentro de un cilindro hay dos piezas curvas con forro marrón, unidas por dos muelles."
  options:
    - right: De tambor, con zapatas.
    - wrong: De disco, con pastillas.
    - wrong: De disco, con zapatas.
  explanation: >-
    Las dos piezas curvas son zapatas, que no giran con la rueda: al frenar se separan y rozan el interior del
    tambor, y los muelles las devuelven a su sitio. Hay que limpiarlas y cambiarlas cuando se gastan. Un freno
    de disco va a la vista y lleva una pinza con pastillas.
  frequent: true

- id: mecanica-042
  section: Los frenos
  text: En comparación con un freno de tambor, un freno de disco...
  options:
    - wrong: es menos potente, por lo que suele ir detrás.
    - right: se enfría mejor y frena con más eficacia.
    - wrong: retiene más el calor, por ir cerrado.
  explanation: >-
    El disco gira al aire, de modo que suelta pronto el calor y conserva mejor su eficacia. Por eso es
    el habitual en la rueda delantera, la que más frena. El que va cerrado y acumula calor es el tambor.

- id: mecanica-043
  section: Los frenos
  text: Con una técnica de frenado correcta, ¿qué freno de la motocicleta suele sufrir más desgaste?
  options:
    - wrong: El trasero, por estar en la rueda motriz.
    - wrong: Los dos por igual, porque se accionan a la vez.
    - right: El delantero, que hace la mayor parte del trabajo.
  explanation: >-
    Al frenar, el peso se desplaza hacia delante y el freno delantero asume la mayor parte del trabajo,
    aunque se usen los dos. Ser la rueda motriz hace que se gaste antes el neumático trasero, no su
    freno.
  frequent: true

- id: mecanica-044
  section: Los frenos
  text: El nivel de este depósito, situado junto a la maneta derecha, ha ido bajando poco a poco y no hay fugas. ¿Cuál es la causa más probable?
  picture:
    name: moto-brake-fluid
    alt: Pequeño depósito junto a la maneta derecha del manillar, con un líquido ámbar entre las marcas MIN y MAX.
  options:
    - right: El desgaste de las pastillas de freno.
    - wrong: Que el motor está quemando aceite.
    - wrong: El desgaste de los discos del embrague.
  explanation: >-
    Es el depósito del líquido del freno delantero. A medida que las pastillas adelgazan, pasa más
    líquido a la pinza y el nivel baja, así que hay que mirarlas antes de rellenar. Este circuito es
    independiente del motor y del embrague.

- id: mecanica-045
  section: Los frenos
  text: Si la maneta de un freno hidráulico tiene un tacto esponjoso y se hunde más de lo normal, lo más probable es que...
  options:
    - wrong: las pastillas estén mojadas.
    - wrong: el disco esté rayado.
    - right: haya aire en el circuito.
  explanation: >-
    El aire, a diferencia del líquido, se comprime: parte del recorrido del mando se pierde y el
    vehículo frena menos. Hay que purgar el circuito, es decir, sacarle el aire. Unas pastillas mojadas
    restan frenada, pero no ablandan el mando.

- id: mecanica-046
  section: Los frenos
  text: ¿Hay que cambiar el líquido de frenos aunque su nivel se mantenga entre las marcas?
  options:
    - wrong: No, basta con rellenarlo cuando baje.
    - right: Sí.
      was: Sí, porque absorbe humedad y pierde eficacia.
    - wrong: No, salvo que haya habido una fuga.
  explanation: >-
    Con el tiempo el líquido absorbe humedad y hierve a menor temperatura, por lo que el freno puede
    fallar cuando más se le exige. Se sustituye en los plazos del fabricante: que el nivel sea correcto
    no dice nada de su estado.

- id: mecanica-107
  section: Los frenos
  text: ¿Qué sistema de la motocicleta tiene como misión aminorar la velocidad y, si es preciso, detenerla?
  options:
    - wrong: El de transmisión, por medio del embrague.
    - right: El de frenado.
    - wrong: El de suspensión.
  explanation: >-
    El sistema de frenado sirve para las dos cosas: perder velocidad y detenerse. El embrague solo
    separa el motor de la rueda, con lo que la moto sigue rodando, y la suspensión mantiene las ruedas
    pegadas al suelo.

- id: mecanica-108
  section: Los frenos
  text: En las motocicletas actuales, el freno de la rueda delantera suele ser...
  options:
    - right: de disco.
    - wrong: de tambor.
    - wrong: de zapatas, accionado por varilla.
  explanation: >-
    La rueda delantera soporta la mayor parte de la frenada y por eso monta el freno más potente y que
    mejor se enfría, el de disco. El de tambor, con zapatas, queda para la rueda trasera de algunos
    modelos sencillos.
  frequent: true

- id: mecanica-047
  section: Suspensión y dirección
  text: Además de dar comodidad, ¿qué misión tiene la suspensión de una motocicleta?
  options:
    - right: Mantener las ruedas en contacto con el suelo.
    - wrong: Evitar que las ruedas se bloqueen al frenar.
    - wrong: Suavizar los cambios de marcha.
  explanation: >-
    La suspensión absorbe las irregularidades para que los neumáticos no se despeguen del pavimento, y
    de ello dependen la adherencia y la estabilidad. Impedir el bloqueo de las ruedas es la función del
    ABS.
  frequent: true

- id: mecanica-048
  section: Suspensión y dirección
  text: El elemento señalado con el número 1 es...
  picture:
    name: moto-parts-numbered
    alt: Moto de perfil con cuatro piezas numeradas. La 1 son las barras inclinadas que bajan del manillar a la rueda delantera.
  options:
    - right: la horquilla telescópica.
    - wrong: el cardán de la transmisión.
    - wrong: el basculante de la suspensión.
  explanation: >-
    Las dos barras que sujetan la rueda delantera forman la horquilla telescópica, que se acorta y se
    alarga para hacer de suspensión. El basculante también es suspensión, pero es el brazo de la rueda
    trasera, y el cardán es un eje de transmisión.

- id: mecanica-049
  section: Suspensión y dirección
  text: ¿Cómo se llama el brazo articulado, señalado con el número 2, que forma parte de la suspensión trasera?
  picture:
    name: moto-parts-numbered
    alt: Moto de perfil con cuatro piezas numeradas. La 2 es un brazo casi horizontal que va del chasis al eje de la rueda trasera.
  options:
    - wrong: Tija.
    - right: Basculante.
    - wrong: Horquilla telescópica.
  explanation: >-
    El basculante une la rueda trasera al chasis y le permite subir y bajar, controlado por uno o dos
    amortiguadores. La horquilla telescópica es la suspensión delantera, y la tija es la pieza que la
    sujeta a la dirección.

- id: mecanica-050
  section: Suspensión y dirección
  text: Su motocicleta se hunde mucho de delante al frenar y sigue cabeceando después de cada bache. ¿Qué debe hacer revisar?
  options:
    - right: La amortiguación de la horquilla.
    - wrong: La tensión de la cadena.
    - wrong: El desgaste de las pastillas delanteras.
  explanation: >-
    Cuando la amortiguación delantera está gastada, nada frena el vaivén de los muelles: la moto cabecea
    y se controla peor. Unas pastillas gastadas restan frenada y una cadena floja da tirones, pero no
    causan esos rebotes.

- id: mecanica-051
  section: Suspensión y dirección
  text: Si los frenos están en buen estado, ¿pueden unos amortiguadores desgastados alargar la distancia de frenado?
  options:
    - right: Sí.
      was: Sí, porque las ruedas rebotan y agarran menos.
    - wrong: No, solo restan comodidad.
    - wrong: No, salvo que el pavimento esté mojado.
  explanation: >-
    Un freno solo es eficaz si el neumático apoya bien. Con los amortiguadores gastados la rueda rebota y
    pierde contacto con el suelo: la frenada se alarga y los neumáticos se gastan antes. Ocurre en seco y, más
    aún, en mojado.

- id: mecanica-052
  section: Suspensión y dirección
  text: Si nota holgura en la dirección de su motocicleta, debe hacer revisar...
  options:
    - wrong: el amortiguador trasero.
    - right: los rodamientos de la tija.
    - wrong: el eje del basculante trasero.
  explanation: >-
    La horquilla gira sobre unos rodamientos situados en el eje de la tija. Si se aflojan o se desgastan,
    aparece holgura y la moto pierde precisión, sobre todo al frenar. El basculante y su amortiguador
    pertenecen a la suspensión trasera. Una dirección que se endurece también pide revisión.
  frequent: true

- id: mecanica-110
  section: Suspensión y dirección
  text: La horquilla telescópica de una motocicleta forma parte del sistema de...
  options:
    - wrong: transmisión.
    - right: suspensión.
    - wrong: frenado.
  explanation: >-
    Las barras de la horquilla llevan dentro muelles y aceite, y se encogen y se estiran para absorber
    los baches: son la suspensión delantera. La pinza del freno va sujeta a ella, pero pertenece a otro
    sistema.
  frequent: true

- id: mecanica-054
  section: Presión de los neumáticos
  text: Tras una hora de autovía, los neumáticos marcan algo más de la presión recomendada. ¿Debe quitarles aire?
  options:
    - right: No, al enfriarse quedarían bajos de presión.
    - wrong: Sí, al trasero, que es el que más se calienta.
    - wrong: Sí, hasta dejarlos en el valor recomendado.
  explanation: >-
    Es normal que la presión suba con el calor de la marcha. El valor del fabricante es para neumáticos
    fríos: si se ajusta a esa cifra en caliente, al enfriarse quedarán por debajo de la presión
    correcta.

- id: mecanica-055
  section: Presión de los neumáticos
  text: ¿Qué presión de inflado deben llevar los neumáticos de una motocicleta?
  options:
    - wrong: La máxima que figura en el flanco del neumático.
    - right: La que indique el fabricante de la moto para cada rueda.
    - wrong: La misma en las dos ruedas, para ganar estabilidad.
  explanation: >-
    La presión correcta depende del modelo y de la carga, suele ser distinta delante y detrás y figura
    en el manual o en una etiqueta de la moto. La cifra del flanco es un límite del neumático, no la
    presión de uso.
  frequent: true

- id: mecanica-056
  section: Presión de los neumáticos
  text: ¿Cuál de los neumáticos de la imagen se calienta más al rodar, con el consiguiente riesgo de reventón?
  picture:
    name: moto-tyre-pressures-numbered
    alt: "Tres neumáticos en sección: el 1, aplastado y con una huella ancha; el 2, redondeado; el 3, estirado y con una huella mínima."
  options:
    - right: El número 1.
    - wrong: El número 2.
    - wrong: El número 3.
  explanation: >-
    El neumático aplastado lleva poca presión: se dobla en exceso a cada vuelta, se calienta y puede
    reventar. Aunque parezca lo contrario, el que va demasiado inflado flexiona menos; su problema es
    que pierde agarre.

- id: mecanica-057
  section: Presión de los neumáticos
  text: Las zonas claras de este neumático están gastadas. Ese desgaste es característico de circular con...
  picture:
    name: moto-tyre-worn-edges
    alt: "Neumático visto por detrás: los dos bordes están lisos y la franja central conserva el dibujo."
  options:
    - right: una presión inferior a la recomendada.
    - wrong: una presión superior a la recomendada.
    - wrong: el neumático montado en sentido contrario.
  explanation: >-
    Con poca presión el neumático se aplasta y carga el peso sobre los bordes, que se gastan antes que
    el centro. El exceso de presión deja la marca opuesta: una franja central lisa y los laterales con
    dibujo.

- id: mecanica-058
  section: Presión de los neumáticos
  text: ¿Mejora la adherencia si se inflan los neumáticos por encima de la presión recomendada?
  options:
    - wrong: Sí, cuando la calzada está mojada.
    - right: No, empeora, porque apoyan en menos superficie.
    - wrong: Sí, porque se deforman menos.
  explanation: >-
    Demasiado inflado, el neumático apoya únicamente en una franja central estrecha: agarra menos, se gasta
    por el centro y rebota, lo que castiga la suspensión. La presión correcta es la misma en seco y en mojado.
  frequent: true

- id: mecanica-059
  section: Presión de los neumáticos
  text: Circular con una presión de inflado inferior a la recomendada hace que...
  options:
    - wrong: aumenten el consumo y la estabilidad.
    - right: aumenten el consumo y el riesgo de aquaplaning.
    - wrong: disminuyan el consumo y el riesgo de aquaplaning.
  explanation: >-
    Un neumático desinflado ofrece más resistencia al rodar, así que se gasta más gasolina. Además, se
    deforma, resta estabilidad y evacua peor el agua: bajar la presión cuando llueve es un error.
  frequent: true

- id: mecanica-111
  section: Presión de los neumáticos
  text: Una presión de inflado excesiva, además de gastar el centro del neumático...
  options:
    - right: castiga los elementos de la suspensión.
    - wrong: alarga la vida de los amortiguadores.
    - wrong: aumenta la superficie de contacto con el suelo.
  explanation: >-
    Un neumático demasiado duro apenas absorbe las irregularidades: rebota y pasa los golpes a la
    suspensión, que se desgasta antes. Además apoya en menos superficie, por lo que agarra peor.

- id: mecanica-112
  section: Presión de los neumáticos
  text: ¿Con qué frecuencia conviene comprobar la presión de inflado de los neumáticos de la motocicleta?
  options:
    - wrong: Una o dos veces al año, con el cambio de estación.
    - wrong: Cuando se vean aplastados al sentarse en ella.
    - right: Al menos una o dos veces al mes y antes de un viaje.
  explanation: >-
    Los neumáticos pierden aire poco a poco aunque no estén pinchados, y la falta no se aprecia a simple
    vista hasta que es grande. Por eso se miden a menudo, en frío y con un manómetro.

- id: mecanica-061
  section: Estado de los neumáticos
  text: ¿Qué indica la flecha grabada en el flanco de este neumático?
  picture:
    name: moto-tyre-arrow
    alt: Mitad superior de una rueda, de perfil, con una flecha curva en el lateral del neumático.
  options:
    - right: El sentido en que debe girar al avanzar.
    - wrong: El lugar donde debe quedar la válvula.
    - wrong: La posición del indicador de desgaste.
  explanation: >-
    El dibujo y la estructura del neumático están pensados para trabajar en un sentido, y la flecha dice
    cuál es. Montado al revés, evacua peor el agua y pierde eficacia. No señala ningún punto concreto de
    la rueda.

- id: mecanica-062
  section: Estado de los neumáticos
  text: ¿Está permitido circular con una motocicleta que lleva un neumático como el de la imagen?
  picture:
    name: moto-tyre-worn-centre
    alt: "Neumático visto por detrás: una ancha franja central está completamente lisa y los laterales conservan ranuras."
  options:
    - right: No, debe tener dibujo en las ranuras principales.
    - wrong: Sí, porque a las motocicletas no se les exige dibujo.
    - wrong: Sí, mientras conserve el dibujo en los laterales.
  explanation: >-
    La zona central está lisa y no puede evacuar el agua. Aunque el mínimo legal de 1,6 mm no se aplica
    a las motocicletas, sus neumáticos sí deben presentar dibujo en las ranuras principales de la banda
    de rodamiento.
  sources: [RGVeh art. 12.5.1, RGVeh anexo VII.2]

- id: mecanica-064
  section: Estado de los neumáticos
  text: Al cambiar los neumáticos de su motocicleta, los nuevos deben ser...
  options:
    - right: de las medidas y características previstas por el fabricante, o equivalentes.
    - wrong: de cualquier medida homologada que encaje en la llanta de la motocicleta.
    - wrong: de la misma marca y el mismo modelo que los que traía de fábrica.
  explanation: >-
    El tipo y el tamaño del neumático influyen en la seguridad y en la conducción. Por eso deben tener
    las dimensiones y características con las que se homologó la moto, o sus equivalentes. No se exige
    repetir marca, pero no basta con que encajen.
  sources: [RGVeh anexo VII.1]

- id: mecanica-068
  section: Estado de los neumáticos
  text: Si en marcha se pincha la rueda delantera de su motocicleta, debe sujetar con firmeza el manillar y...
  options:
    - wrong: detenerse cuanto antes, frenando con fuerza con los dos frenos.
    - right: perder velocidad poco a poco, evitando el freno delantero.
    - wrong: perder velocidad poco a poco, evitando el freno trasero.
  explanation: >-
    Frenar con la rueda pinchada la carga y la deforma todavía más, y puede hacer perder la dirección.
    Se deja de acelerar con suavidad y se usa, con tacto, el freno de la rueda sana, en este caso el
    trasero.

- id: mecanica-113
  section: Estado de los neumáticos
  text: ¿Influyen el tipo y el diseño de los neumáticos en la conducción de una motocicleta?
  options:
    - right: Sí.
      was: Sí, afectan a la seguridad y a la técnica de conducción.
    - wrong: No, afectan al consumo, pero no a la adherencia.
    - wrong: No, todos los homologados se comportan igual.
  explanation: >-
    El perfil, el dibujo y la goma deciden cuánto agarra el neumático y cómo se inclina la moto. Uno de
    tacos, por ejemplo, agarra menos en asfalto que uno de carretera, y obliga a frenar e inclinar con
    más cuidado.

- id: mecanica-069
  section: Seguridad activa y pasiva
  text: Los frenos, los neumáticos y la suspensión de una motocicleta son elementos de seguridad...
  options:
    - wrong: pasiva, porque ayudan a evitar el accidente.
    - wrong: activa, porque reducen las lesiones tras el choque.
    - right: activa, porque ayudan a evitar el accidente.
  explanation: >-
    La seguridad activa reúne lo que sirve para que el accidente no llegue a ocurrir: frenos,
    neumáticos, suspensión, dirección, luces, espejos, ayudas electrónicas y hasta la potencia del
    motor, entre otros. Reducir las lesiones cuando ya se ha producido es tarea de la pasiva.
  frequent: true

- id: mecanica-070
  section: Seguridad activa y pasiva
  text: ¿Cuál de estos elementos forma parte de la seguridad pasiva?
  options:
    - right: El airbag que incorporan algunas motocicletas.
    - wrong: El alumbrado.
    - wrong: El sistema antibloqueo de los frenos (ABS).
  explanation: >-
    El airbag actúa cuando el choque ya se ha producido y reduce sus daños, igual que el casco o la ropa
    de protección: es seguridad pasiva. El ABS y el alumbrado ayudan a evitar el accidente, así que son
    seguridad activa.
  frequent: true

- id: mecanica-114
  section: Seguridad activa y pasiva
  text: ¿Puede considerarse la potencia del motor un elemento de seguridad de la motocicleta?
  options:
    - wrong: Sí, de seguridad pasiva.
    - right: Sí, de seguridad activa.
    - wrong: No, solo influye en las prestaciones.
  explanation: >-
    Una reserva de potencia, bien usada, permite acabar antes un adelantamiento o apartarse de un
    peligro. Como ayuda a evitar el accidente, cuenta como seguridad activa. La pasiva es la que reduce
    las lesiones.

- id: mecanica-115
  section: Ayudas a la conducción
  text: ¿Qué hace el control de tracción (TCS) de una motocicleta?
  options:
    - wrong: Evita que las ruedas se bloqueen en una frenada brusca.
    - wrong: Reparte la fuerza del motor entre las dos ruedas.
    - right: Reduce la fuerza del motor si la rueda trasera patina al acelerar.
  explanation: >-
    El control de tracción compara el giro de las dos ruedas y, si la trasera va más deprisa porque
    patina, recorta la potencia. Es muy útil en mojado. El bloqueo al frenar lo evita el ABS, y la rueda
    delantera no recibe fuerza del motor.
  frequent: true

- id: mecanica-116
  section: Ayudas a la conducción
  text: En una motocicleta provista de sistema de frenada combinada (CBS), al accionar un solo mando de freno...
  options:
    - right: la frenada se reparte entre las dos ruedas.
    - wrong: se impide que las ruedas lleguen a bloquearse.
    - wrong: se reduce automáticamente una marcha.
  explanation: >-
    La frenada combinada hace que un mando actúe sobre los dos frenos, lo que da una frenada más
    equilibrada. No es un ABS: si se frena demasiado fuerte, las ruedas pueden bloquearse igualmente.

- id: mecanica-117
  section: Ayudas a la conducción
  text: Este testigo sigue encendido después de iniciar la marcha. ¿Funcionan los frenos de la motocicleta?
  picture:
    name: moto-lamp-abs
    alt: Testigo amarillo con las letras ABS dentro de un círculo.
  options:
    - wrong: Sí, indica que el antibloqueo está listo para actuar.
    - right: Sí, pero las ruedas pueden bloquearse en una frenada brusca.
    - wrong: No, el sistema de frenado ha quedado anulado.
  explanation: >-
    El testigo del ABS se enciende al dar el contacto y se apaga tras rodar unos metros. Si sigue
    encendido, el antibloqueo está averiado o desconectado: la moto frena como una sin ABS y hay que
    hacerla revisar.

- id: mecanica-118
  section: Ayudas a la conducción
  text: ¿Qué aporta el control de estabilidad con ABS en curva frente a un ABS convencional?
  options:
    - right: Ajusta la frenada a la inclinación de la motocicleta.
    - wrong: Gira el manillar para mantenerla dentro del carril.
    - wrong: Impide la caída, sea cual sea la velocidad de entrada.
  explanation: >-
    Unos sensores miden cuánto va inclinada la moto y el sistema dosifica la frenada y la aceleración
    para que no derrape ni se levante de golpe. No maneja la dirección ni crea adherencia: entrar
    demasiado rápido sigue siendo peligroso.

- id: mecanica-119
  section: Ayudas a la conducción
  text: El sistema que impide que la rueda delantera se despegue del suelo (anti-wheelie) actúa cuando el conductor...
  options:
    - wrong: frena con fuerza.
    - right: acelera con fuerza.
    - wrong: reduce de marcha bruscamente.
  explanation: >-
    Al acelerar, el peso se va hacia atrás y la rueda delantera puede levantarse; el sistema lo evita
    recortando la potencia. En una frenada fuerte la que tiende a despegarse es la trasera, y de eso se
    ocupa el control de elevación trasera.

- id: mecanica-120
  section: Ayudas a la conducción
  text: ¿Para qué sirve el asistente de arranque en pendiente de una motocicleta?
  options:
    - wrong: Para poner en marcha el motor con la batería descargada.
    - wrong: Para limitar la velocidad en los descensos prolongados.
    - right: Para mantenerla frenada un momento y que no retroceda al salir.
  explanation: >-
    Tras detenerse en una cuesta, el sistema conserva la presión del freno aunque se suelte el mando, y
    la libera al acelerar. Así la moto no se va hacia atrás. No arranca el motor ni sirve para dejarla
    estacionada.

- id: mecanica-121
  section: Ayudas a la conducción
  text: Su motocicleta tiene detector de ángulo muerto y se enciende este aviso en el espejo izquierdo. ¿Qué indica?
  picture:
    name: moto-mirror-warning
    alt: Espejo retrovisor izquierdo de una moto, con un triángulo amarillo iluminado en una esquina del cristal.
  options:
    - right: Que hay un vehículo a ese lado, en una zona que el espejo puede no mostrar.
    - wrong: Que el carril de ese lado está libre y puede efectuar el desplazamiento.
    - wrong: Que se ha dejado encendido el indicador de dirección de ese lado.
  explanation: >-
    Un radar vigila los carriles contiguos y enciende el aviso del lado en el que detecta un vehículo: no es
    momento de desplazarse. Solo avisa, sin frenar ni girar. Que esté apagado no dispensa de mirar los espejos
    y girar la cabeza.

- id: mecanica-122
  section: Ayudas a la conducción
  text: El control de crucero adaptativo (ACC) de una motocicleta mantiene la velocidad elegida y, además...
  options:
    - wrong: mantiene la motocicleta centrada en el carril.
    - right: la ajusta para guardar la distancia con el vehículo de delante.
    - wrong: frena hasta detenerse ante los semáforos en rojo y las señales de stop.
  explanation: >-
    Un radar mide la separación con el vehículo que precede, y el sistema aminora o recupera velocidad
    para conservarla. No obedece señales ni maneja la dirección: eso sigue siendo cosa del conductor.

- id: mecanica-123
  section: Ayudas a la conducción
  text: ¿Qué hace el aviso de colisión frontal (FCW) que incorporan algunas motocicletas?
  options:
    - wrong: Llama a emergencias después de un choque.
    - wrong: Infla el airbag justo antes del impacto.
    - right: Alerta si se acerca demasiado deprisa al vehículo de delante.
  explanation: >-
    Este sistema detecta el riesgo de alcance y avisa con luces, sonido o vibración para que el conductor
    frene o esquive a tiempo. No frena por sí solo: eso lo hace el frenado automático de emergencia (AEBS). La
    llamada automática a emergencias es el eCall.

- id: mecanica-124
  section: Ayudas a la conducción
  text: ¿Mejoran la seguridad los sistemas avanzados de ayuda al motorista (ARAS)?
  options:
    - right: Sí, pero el conductor debe mantener la misma atención y prudencia.
    - wrong: Sí, y permiten disminuir la distancia de seguridad.
    - wrong: No, están pensados para la comodidad y el ahorro de carburante.
  explanation: >-
    Las ayudas avisan de peligros y corrigen algunos errores, pero tienen límites y sus sensores pueden
    fallar con suciedad o mal tiempo. Quien las aprovecha para correr más o acercarse más pierde todo lo
    que aportan.
  frequent: true

- id: mecanica-125
  section: El motor y su alimentación
  text: Una motocicleta gasta más carburante de lo habitual y expulsa humo negro. Estos síntomas indican que...
  options:
    - right: la mezcla lleva demasiada gasolina.
    - wrong: la mezcla lleva demasiado aire.
    - wrong: está entrando aceite en el cilindro.
  explanation: >-
    El humo negro es gasolina mal quemada: la mezcla es rica, a menudo por un filtro de aire sucio o un
    carburador mal reglado. Cuando un motor de cuatro tiempos quema aceite, el humo es azulado.

- id: mecanica-126
  section: Aceite y refrigeración
  text: En una motocicleta refrigerada por líquido, ¿puede abrir el tapón del radiador nada más terminar un viaje?
  options:
    - wrong: Sí, porque el nivel solo es fiable con el motor caliente.
    - wrong: Sí, siempre que haya parado antes el motor.
    - right: No, debe esperar a que el motor se enfríe.
  explanation: >-
    En caliente el circuito está a presión, aun con el motor parado, y el líquido puede salir hirviendo
    y causar quemaduras. El nivel del refrigerante se revisa en frío y debe quedar entre las marcas de
    mínimo y máximo.

- id: mecanica-127
  section: Estado de los neumáticos
  text: Durante los primeros kilómetros con unos neumáticos recién estrenados, la adherencia de la motocicleta es...
  options:
    - wrong: mayor de lo normal, porque el dibujo tiene toda su profundidad.
    - right: menor de lo normal.
    - wrong: la normal, siempre que la presión de inflado sea correcta.
  explanation: >-
    La superficie de un neumático nuevo sale lisa del molde y agarra menos hasta que se desgasta un
    poco, aunque el dibujo y la presión sean perfectos. Al principio hay que frenar, acelerar e
    inclinarse con suavidad.

- id: mecanica-128
  section: Estado de los neumáticos
  text: El manillar de su motocicleta vibra siempre a partir de cierta velocidad, sobre buen firme y sin frenar. ¿Qué conviene revisar primero?
  options:
    - right: El equilibrado de la rueda delantera.
    - wrong: El desgaste de las pastillas del freno delantero.
    - wrong: El tensado de la cadena de transmisión.
  explanation: >-
    Una rueda con el peso mal repartido vibra al alcanzar cierta velocidad, y si es la delantera se nota
    en el manillar. Los fallos de los frenos aparecen sobre todo al frenar, y una cadena mal tensada da
    tirones y ruido.

- id: mecanica-129
  section: Presión de los neumáticos
  text: Si los neumáticos de una motocicleta llevan menos presión de inflado que la recomendada, la dirección se vuelve...
  options:
    - wrong: más ligera.
    - right: más pesada.
    - wrong: más precisa.
  explanation: >-
    Un neumático desinflado se aplasta y apoya en más superficie, así que cuesta más girar el manillar y la
    moto responde tarde y con menos precisión. La dirección se aligera en el caso contrario, con exceso de
    presión.
