- id: mecanica-001
  section: El motor y su alimentación
  text: ¿Qué mezcla se quema en el cilindro de un motor de cuatro tiempos que está en buen estado?
  options:
    - wrong: Gasolina, aceite y aire.
    - wrong: Gasolina y aceite, sin aire.
    - right: Solo gasolina y aire.
  explanation: >-
    El motor de cuatro tiempos quema gasolina con aire. Su aceite circula aparte para lubricar las
    piezas y no se añade al combustible. El que quema aceite junto con la gasolina es el de dos tiempos.

- id: mecanica-002
  section: El motor y su alimentación
  text: En un motor de dos tiempos, ¿se quema aceite junto con la gasolina?
  options:
    - wrong: No, eso es propio de los motores de cuatro tiempos.
    - wrong: No, salvo que el motor esté averiado.
    - right: Sí, porque ese aceite es el que lo lubrica.
  explanation: >-
    El dos tiempos se lubrica con aceite mezclado con la gasolina, ya sea en el depósito o mediante una
    bomba, y ese aceite acaba quemándose. Es en el cuatro tiempos donde quemar aceite delata desgaste o
    avería.

- id: mecanica-003
  section: El motor y su alimentación
  text: Si la mezcla de un motor de dos tiempos lleva más aceite del indicado, lo más probable es que...
  options:
    - right: la bujía se engrase y el encendido falle.
    - wrong: el motor se gripe.
    - wrong: el motor gane potencia y eche menos humo.
  explanation: >-
    El aceite que sobra no se quema bien: produce más humo y ensucia la bujía, que deja de dar una buena
    chispa. El gripaje es el riesgo típico del error contrario, poner menos aceite del necesario.

- id: mecanica-004
  section: El motor y su alimentación
  text: ¿Influye en el consumo de combustible que el filtro de aire de la motocicleta esté obstruido?
  options:
    - wrong: No, afecta a la refrigeración.
    - right: Sí, lo aumenta.
    - wrong: Sí, lo reduce, al entrar menos aire.
  explanation: >-
    Con el filtro obstruido llega poco aire al cilindro y la gasolina se quema mal. El motor rinde menos
    y gasta más para hacer el mismo trabajo, así que no hay ningún ahorro. El filtro se limpia o se
    cambia según el manual.

- id: mecanica-005
  section: El motor y su alimentación
  text: Su motocicleta echa humo negro por el escape. ¿Cuál es la causa más probable?
  options:
    - wrong: A la mezcla le llega demasiado aire.
    - wrong: Entra líquido refrigerante en el cilindro.
    - right: A la mezcla le sobra gasolina.
  explanation: >-
    El humo negro es gasolina mal quemada: la mezcla es demasiado rica, a menudo porque el filtro de
    aire está sucio. Un exceso de aire no produce hollín, y el refrigerante daría un humo blanco y
    espeso.

- id: mecanica-006
  section: El motor y su alimentación
  text: En una motocicleta de cuatro tiempos, el humo azulado que sale de forma continua por el escape indica que...
  options:
    - wrong: el motor ha alcanzado su temperatura normal.
    - wrong: el filtro de aire está muy obstruido.
    - right: el motor está quemando aceite.
  explanation: >-
    El tono azulado aparece cuando entra aceite en el cilindro y se quema, algo que no debe ocurrir en
    un cuatro tiempos. Conviene vigilar el nivel e ir al taller. Un filtro de aire sucio daría humo
    negro.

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
    circuito.

- id: mecanica-009
  section: Aceite y refrigeración
  text: Con la motocicleta vertical y el motor frío, el visor del aceite se ve como en la imagen. ¿Es correcto el nivel?
  picture:
    name: moto-oil-glass
    alt: Visor redondo en el motor. El aceite llega a media altura entre las marcas MIN y MAX.
  options:
    - right: Sí, no hace falta añadir aceite.
    - wrong: No, el aceite debe cubrir todo el visor.
    - wrong: No, en frío debe quedar justo en el mínimo.
  explanation: >-
    El nivel es correcto siempre que quede entre las marcas de mínimo y máximo. Llenar hasta cubrir el
    visor no protege más: el exceso de aceite también perjudica al motor y puede provocar fugas y humo.

- id: mecanica-010
  section: Aceite y refrigeración
  text: Con la motocicleta vertical y el motor frío, el visor del aceite se ve así. ¿A qué se expone si circula sin corregirlo?
  picture:
    name: moto-oil-glass-low
    alt: Visor redondo en el motor. El aceite ocupa el fondo y no alcanza la marca MIN.
  options:
    - wrong: A que la cadena se quede sin lubricar.
    - wrong: A que la bujía se engrase.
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
    - wrong: No, salvo que la motocicleta eche humo azulado.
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
    - wrong: reponer a menudo el líquido refrigerante.
    - right: mantener sus aletas limpias y despejadas.
    - wrong: cubrir sus aletas con una capa de grasa.
  explanation: >-
    El barro, la grasa o cualquier objeto sobre las aletas las aíslan del aire e impiden que suelten el
    calor. Este tipo de motor no tiene líquido refrigerante que reponer: su cuidado consiste en
    mantenerlas limpias.

- id: mecanica-014
  section: Aceite y refrigeración
  text: En un escúter con refrigeración por aire forzado, ¿qué elemento debe funcionar bien para que el motor no se recaliente?
  options:
    - right: El ventilador.
    - wrong: El radiador del refrigerante.
    - wrong: La bomba de agua.
  explanation: >-
    El motor va tapado por la carrocería y apenas recibe el viento de la marcha, de modo que un
    ventilador empuja el aire hacia sus aletas. La bomba de agua y el radiador pertenecen a la
    refrigeración por líquido.

- id: mecanica-015
  section: Aceite y refrigeración
  text: Acaba de parar tras un trayecto largo. ¿Es buen momento para abrir el tapón del radiador y mirar el nivel de refrigerante?
  options:
    - right: No, hay que esperar a que el motor se enfríe.
    - wrong: Sí, porque el nivel se mide en caliente.
    - wrong: No, debe abrirse con el motor en marcha.
  explanation: >-
    En caliente el circuito está a presión y, al quitar el tapón, el líquido puede salir hirviendo y
    causar quemaduras graves. Además, está dilatado y el nivel engaña. Se comprueba con el motor parado
    y frío.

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

- id: mecanica-017
  section: Batería y bujía
  text: Los bornes de la batería de una motocicleta deben mantenerse...
  options:
    - wrong: algo flojos, para que absorban las vibraciones.
    - wrong: humedecidos con agua destilada.
    - right: limpios, apretados y protegidos con grasa.
  explanation: >-
    Un borne flojo o sulfatado hace mal contacto y provoca fallos de arranque y de carga. Se limpian, se
    aprietan y se cubren con un poco de grasa o vaselina para que la humedad no los corroa.

- id: mecanica-018
  section: Batería y bujía
  text: ¿Qué elemento recarga la batería mientras la motocicleta circula?
  options:
    - right: El alternador.
    - wrong: La bobina de encendido.
    - wrong: El motor de arranque.
  explanation: >-
    El alternador, movido por el motor, genera la corriente que alimenta la instalación y recarga la
    batería. El motor de arranque y la bobina de encendido hacen lo contrario: consumen electricidad.

- id: mecanica-019
  section: Batería y bujía
  text: Con la batería totalmente descargada, ¿podrá poner en marcha la motocicleta pulsando el botón de arranque?
  options:
    - wrong: Sí, la corriente la aporta el alternador.
    - right: No, el motor de arranque se alimenta de ella.
    - wrong: Sí, siempre que el motor esté todavía caliente.
  explanation: >-
    El arranque eléctrico toma su energía de la batería. El alternador no puede sustituirla, porque no
    genera corriente hasta que el motor gira, y da igual que esté frío o caliente. Las motos sin
    arranque eléctrico usan un pedal.

- id: mecanica-020
  section: Batería y bujía
  text: ¿Para qué sirve la pieza del motor que se muestra en la imagen?
  picture:
    name: moto-spark-plug
    alt: Pieza alargada con un cuerpo de cerámica blanca, una tuerca, una rosca y un pequeño gancho metálico en la punta.
  options:
    - wrong: Para medir la presión del aceite.
    - wrong: Para inyectar la gasolina.
    - right: Para inflamar la mezcla con una chispa.
  explanation: >-
    Es una bujía. Va roscada en la parte alta del cilindro y entre sus electrodos salta la chispa que
    enciende la mezcla de aire y gasolina. No aporta combustible: de eso se encargan el carburador o los
    inyectores.

- id: mecanica-021
  section: Repostaje y escape
  text: Para cargar combustible en su motocicleta, además de parar el motor, debe...
  options:
    - wrong: dejar encendida la luz de posición.
    - right: apagar las luces y el teléfono móvil.
    - wrong: encender la señal de emergencia, si la tiene.
  explanation: >-
    El repostaje se hace con el motor parado y con las luces, los sistemas eléctricos y los emisores de
    radiación electromagnética, como el móvil, apagados. No debe quedar encendida ninguna luz, tampoco
    la de posición.
  sources: [RGC art. 115.3]

- id: mecanica-022
  section: Repostaje y escape
  text: En una gasolinera de autoservicio, sin empleados, ¿puede repostar con el motor al ralentí?
  options:
    - right: No, el motor debe estar siempre parado.
    - wrong: Sí, si tarda menos de dos minutos.
    - wrong: Sí, si la motocicleta está en punto muerto.
  explanation: >-
    Quien se sirve el combustible debe cumplir los mismos requisitos que le exigiría un empleado,
    empezando por parar el motor. Los dos minutos son la referencia para apagarlo en un túnel o lugar
    cerrado, y no valen para repostar.
  sources: [RGC art. 115.2, RGC art. 115.3, RGC art. 115.4]

- id: mecanica-023
  section: Repostaje y escape
  text: ¿En qué vías está prohibido circular con una motocicleta con el llamado escape libre?
  options:
    - wrong: Solo en las urbanas y en las travesías.
    - wrong: En las urbanas, y en las interurbanas durante la noche.
    - right: Tanto en las urbanas como en las interurbanas.
  explanation: >-
    Escape libre significa circular sin el silenciador de las explosiones, y está prohibido en todas las
    vías públicas y a cualquier hora. Que en carretera haya menos vecinos a los que molestar no cambia
    la norma.
  sources: [RGC art. 7.2]

- id: mecanica-024
  section: Repostaje y escape
  text: La pieza número 4 está perforada por el óxido y ha perdido su eficacia. ¿Puede seguir circulando con la motocicleta?
  picture:
    name: moto-parts-numbered
    alt: Moto de perfil con cuatro piezas numeradas. La 4 es un cilindro metálico al final del tubo que sale del motor.
  options:
    - wrong: No, salvo que circule por vías interurbanas.
    - wrong: Sí, hasta la fecha de la próxima ITV.
    - right: No, debe repararla o sustituirla antes.
  explanation: >-
    La pieza es el silenciador del escape. No basta con llevarlo: se prohíbe circular, en cualquier vía,
    con uno incompleto, inadecuado o deteriorado. Tener la ITV en vigor no permite aplazar la
    reparación.
  sources: [RGC art. 7.2]

- id: mecanica-025
  section: Repostaje y escape
  text: En un control se comprueba que su motocicleta supera el nivel de ruido permitido. ¿Pueden los agentes inmovilizarla?
  options:
    - right: Sí, igual que por exceso de gases o humos.
    - wrong: No, si tiene la ITV en vigor.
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

- id: mecanica-027
  section: Repostaje y escape
  text: ¿Es peligroso dejar el motor en marcha en un garaje cerrado, aunque no se vea salir humo?
  options:
    - wrong: No, si el motor se mantiene al ralentí.
    - right: Sí, se acumula un gas tóxico que no se ve ni se huele.
    - wrong: No, salvo que el motor sea de dos tiempos.
  explanation: >-
    Todos los motores de gasolina, también al ralentí, expulsan monóxido de carbono. Es un gas sin color
    ni olor que en un local cerrado se acumula deprisa y puede causar la muerte. La falta de humo no
    garantiza nada.

- id: mecanica-028
  section: La transmisión
  text: La misión del sistema de transmisión de una motocicleta es llevar...
  options:
    - wrong: el giro del manillar a la rueda delantera.
    - wrong: la fuerza del motor a la rueda delantera.
    - right: la fuerza del motor a la rueda trasera.
  explanation: >-
    La rueda motriz de una moto es la trasera, y la transmisión le hace llegar el giro del motor
    mediante una cadena, una correa o un cardán. La delantera no recibe fuerza: la orienta la dirección.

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
    - wrong: Sí, salvo que vaya a llevar un pasajero.
    - right: No, porque podría llegar a romperse.
    - wrong: Sí, porque así dura más.
  explanation: >-
    La cadena necesita algo de holgura para acompañar el movimiento de la suspensión trasera. Demasiado
    tensa, se desgasta antes, fuerza los rodamientos y puede partirse en marcha, se viaje con pasajero o
    sin él.

- id: mecanica-031
  section: La transmisión
  text: ¿Cuál es el principal peligro de circular con la cadena demasiado floja?
  options:
    - wrong: Que el embrague patine al acelerar con fuerza.
    - right: Que se salga y bloquee la rueda trasera.
    - wrong: Que el motor se quede sin lubricación y se gripe.
  explanation: >-
    Una cadena con demasiada holgura da tirones y puede saltar de la corona. Si se engancha, bloquea la
    rueda trasera y provoca una caída. El embrague y el engrase del motor no dependen de la tensión de
    la cadena.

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

- id: mecanica-033
  section: La transmisión
  text: La cadena de su motocicleta quedó bien ajustada al montarla. ¿Debe volver a comprobar su tensión más adelante?
  options:
    - right: Sí, porque se alarga con el uso.
    - wrong: No, si la mantiene bien engrasada.
    - wrong: Sí, porque se acorta con el uso.
  explanation: >-
    Los eslabones se desgastan y la cadena se va alargando, de modo que cada vez queda más floja. El
    engrase retrasa ese desgaste, pero no lo evita: hay que revisar la tensión con regularidad.

- id: mecanica-034
  section: La transmisión
  text: Al sustituir una cadena de transmisión desgastada, ¿qué otras piezas conviene cambiar a la vez?
  options:
    - wrong: El basculante y su eje.
    - right: El piñón y la corona.
    - wrong: Los discos del embrague.
  explanation: >-
    La cadena, el piñón y la corona trabajan engranados y se desgastan juntos. Una cadena nueva sobre
    dientes gastados encaja mal y dura muy poco. El embrague y el basculante no se cambian por este
    motivo.

- id: mecanica-035
  section: La transmisión
  text: ¿Necesita una transmisión por cardán que se tense y se engrase tan a menudo como una cadena?
  options:
    - wrong: Sí, porque también se estira con el uso.
    - right: No, exige mucho menos mantenimiento.
    - wrong: No, lo necesita aún más a menudo.
  explanation: >-
    El cardán es un eje rígido que trabaja encerrado y protegido de la suciedad. No se estira ni hay que
    tensarlo, y basta con atender a su aceite cuando lo indique el manual. La cadena, que va al aire, es
    la que pide más cuidados.

- id: mecanica-036
  section: La transmisión
  text: ¿Debe tener la maneta del embrague un pequeño recorrido libre antes de empezar a actuar?
  options:
    - right: Sí, para que el embrague no patine.
    - wrong: No, salvo con el motor frío.
    - wrong: No, cualquier holgura indica una avería.
  explanation: >-
    El embrague une y separa el motor y la caja de cambios. Si la maneta no tiene nada de juego, puede
    quedar ligeramente accionado, patinar y desgastarse. Esa pequeña holgura es normal, en frío y en
    caliente.

- id: mecanica-037
  section: La transmisión
  text: El mantenimiento habitual de la caja de cambios que corresponde al conductor consiste en...
  options:
    - wrong: desmontarla para limpiar los engranajes.
    - right: vigilar su funcionamiento, sus ruidos y su limpieza exterior.
    - wrong: lubricarla con el aerosol de la cadena.
  explanation: >-
    Al conductor le basta con comprobar que las marchas entran bien, estar atento a ruidos extraños y
    mantenerla limpia por fuera para descubrir fugas. Los engranajes van bañados en aceite, y abrir la
    caja es tarea del taller.

- id: mecanica-038
  section: Los frenos
  text: ¿Qué frenos debe tener obligatoriamente una motocicleta de dos ruedas?
  options:
    - right: Uno para la rueda delantera y otro para la trasera.
    - wrong: Uno por rueda y otro de estacionamiento.
    - wrong: Solo el delantero; el trasero es opcional.
  explanation: >-
    Toda motocicleta debe llevar dos dispositivos de frenado, de modo que se pueda frenar tanto la rueda
    delantera como la trasera. El freno de estacionamiento se exige a los vehículos de tres ruedas
    simétricas, no a las motos de dos.
  sources: [RGVeh art. 12.8.4, RGVeh art. 12.8.5]

- id: mecanica-039
  section: Los frenos
  text: En una motocicleta como la de la imagen, ¿es obligatorio que la rueda del sidecar tenga freno?
  picture:
    name: moto-sidecar
    alt: Motocicleta vista por detrás, con un sidecar ocupado a su derecha.
  options:
    - right: No, bastan los dos frenos de la motocicleta.
    - wrong: Sí, todas las ruedas del vehículo deben tenerlo.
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
    Las dos piezas curvas son zapatas: al frenar se separan y rozan el interior del tambor, y los
    muelles las devuelven a su sitio. Hay que limpiarlas y cambiarlas cuando se gastan. Un freno de
    disco va a la vista y lleva una pinza con pastillas.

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
    - wrong: el cable esté muy tenso.
    - right: haya aire en el circuito.
  explanation: >-
    El aire, a diferencia del líquido, se comprime: parte del recorrido de la maneta se pierde y la moto
    frena menos. Hay que purgar el circuito. Unas pastillas mojadas restan frenada sin ablandar la
    maneta, y este freno no lleva cable.

- id: mecanica-046
  section: Los frenos
  text: ¿Hay que cambiar el líquido de frenos aunque su nivel se mantenga entre las marcas?
  options:
    - wrong: No, basta con rellenarlo.
    - right: Sí, porque absorbe humedad y pierde eficacia.
    - wrong: No, porque el circuito es cerrado.
  explanation: >-
    Con el tiempo el líquido absorbe humedad y hierve a menor temperatura, por lo que el freno puede
    fallar cuando más se le exige. Se sustituye en los plazos del fabricante: que el nivel sea correcto
    no dice nada de su estado.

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
    - right: Sí, porque las ruedas rebotan y agarran menos.
    - wrong: No, solo restan comodidad.
    - wrong: No, salvo que se circule con pasajero.
  explanation: >-
    Un freno solo es eficaz si el neumático apoya bien. Con los amortiguadores gastados la rueda rebota
    y pierde contacto con el suelo, con pasajero o sin él: la frenada se alarga y los neumáticos se
    gastan antes.

- id: mecanica-052
  section: Suspensión y dirección
  text: Si nota holgura en la dirección de su motocicleta, debe hacer revisar...
  options:
    - wrong: el amortiguador trasero.
    - right: los rodamientos de la tija.
    - wrong: el eje del basculante trasero.
  explanation: >-
    La horquilla gira sobre unos rodamientos situados en el eje de la tija. Si se aflojan o se
    desgastan, aparece holgura y la moto pierde precisión, sobre todo al frenar. El basculante y su
    amortiguador pertenecen a la suspensión trasera.

- id: mecanica-053
  section: Presión de los neumáticos
  text: Para compararla con la que recomienda el fabricante, la presión de los neumáticos debe medirse...
  options:
    - wrong: en caliente, tras rodar un buen rato.
    - right: con los neumáticos fríos.
    - wrong: en frío o en caliente, porque no varía.
  explanation: >-
    Las presiones del manual son para neumáticos fríos. Al rodar, el aire se calienta y el manómetro marca
    de más, lo que puede ocultar que falta presión. Conviene medirla con regularidad y antes de cada viaje.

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
  text: ¿Qué presión deben llevar los neumáticos de una motocicleta?
  options:
    - wrong: La máxima que figura en el flanco del neumático.
    - right: La que indique el fabricante de la moto para cada rueda.
    - wrong: La misma en las dos ruedas, para ganar estabilidad.
  explanation: >-
    La presión correcta depende del modelo y de la carga, suele ser distinta delante y detrás y figura
    en el manual o en una etiqueta de la moto. La cifra del flanco es un límite del neumático, no la
    presión de uso.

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
    - wrong: No, empeora, porque apoyan sobre los bordes.
    - right: No, empeora, porque apoyan en menos superficie.
    - wrong: Sí, porque se deforman menos.
  explanation: >-
    Demasiado inflado, el neumático apoya únicamente en una franja central estrecha: agarra menos, se
    gasta por el centro y rebota, lo que castiga la suspensión. Cargar sobre los bordes es propio de la
    presión baja.

- id: mecanica-059
  section: Presión de los neumáticos
  text: Circular con los neumáticos por debajo de la presión recomendada hace que...
  options:
    - wrong: aumente el consumo, pero mejore la estabilidad.
    - right: aumenten el consumo y el riesgo de aquaplaning.
    - wrong: disminuya el riesgo de aquaplaning.
  explanation: >-
    Un neumático desinflado ofrece más resistencia al rodar, así que se gasta más gasolina. Además, se
    deforma, resta estabilidad y evacua peor el agua: bajar la presión cuando llueve es un error.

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
    - wrong: de cualquier medida que encaje en la llanta, si están homologados.
    - wrong: de la misma marca y el mismo modelo que los que traía de fábrica.
  explanation: >-
    El tipo y el tamaño del neumático influyen en la seguridad y en la conducción. Por eso deben tener
    las dimensiones y características con las que se homologó la moto, o sus equivalentes. No se exige
    repetir marca, pero no basta con que encajen.
  sources: [RGVeh anexo VII.1]

- id: mecanica-065
  section: Estado de los neumáticos
  text: Acaba de montar neumáticos nuevos. ¿Ofrecen su máxima adherencia desde el primer kilómetro?
  options:
    - wrong: Sí, porque tienen todo el dibujo.
    - wrong: Sí, salvo con la calzada mojada.
    - right: No, al principio agarran menos.
  explanation: >-
    La superficie de un neumático nuevo es muy lisa y resbala más, también en seco, hasta que se
    desgasta ligeramente. Durante los primeros kilómetros hay que acelerar, frenar e inclinar con
    suavidad.

- id: mecanica-066
  section: Estado de los neumáticos
  text: Si se clava un tornillo en un neumático sin cámara, ¿suele perder el aire más deprisa que uno con cámara?
  options:
    - wrong: No, porque sin cámara no puede perder aire.
    - wrong: Sí, porque no hay cámara que lo retenga.
    - right: No, suele desinflarse más despacio.
  explanation: >-
    En un neumático sin cámara la goma se ciñe al objeto clavado y el aire escapa poco a poco, lo que da
    más tiempo para reaccionar. Aun así pierde presión y hay que repararlo. Una cámara pinchada puede
    vaciarse de golpe.

- id: mecanica-067
  section: Estado de los neumáticos
  text: Tras cambiar el neumático delantero, el manillar vibra al alcanzar cierta velocidad, aun sin frenar. Lo más probable es que...
  options:
    - wrong: haya aire en el circuito de frenos.
    - wrong: la cadena necesite más lubricante.
    - right: la rueda esté desequilibrada.
  explanation: >-
    Si el peso de la rueda no queda bien repartido, aparece una vibración a determinadas velocidades. Se
    corrige en el taller, equilibrándola con contrapesos. El aire en los frenos se nota en el tacto de
    la maneta, y no hace vibrar el manillar.

- id: mecanica-068
  section: Estado de los neumáticos
  text: Si en marcha se pincha la rueda delantera de su motocicleta, debe sujetar con firmeza el manillar y...
  options:
    - wrong: frenar a fondo con los dos frenos.
    - right: perder velocidad poco a poco, evitando el freno delantero.
    - wrong: perder velocidad poco a poco, evitando el freno trasero.
  explanation: >-
    Frenar con la rueda pinchada la carga y la deforma todavía más, y puede hacer perder la dirección.
    Se deja de acelerar con suavidad y se usa, con tacto, el freno de la rueda sana, en este caso el
    trasero.

- id: mecanica-069
  section: Seguridad activa y pasiva
  text: Los frenos, los neumáticos y la suspensión de una motocicleta son elementos de seguridad...
  options:
    - wrong: pasiva, porque ayudan a evitar el accidente.
    - wrong: activa, porque reducen las lesiones tras el choque.
    - right: activa, porque ayudan a evitar el accidente.
  explanation: >-
    La seguridad activa reúne lo que sirve para que el accidente no llegue a ocurrir: frenos, ABS,
    neumáticos, suspensión, dirección y luces. Reducir las lesiones cuando ya se ha producido es tarea
    de la pasiva.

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
