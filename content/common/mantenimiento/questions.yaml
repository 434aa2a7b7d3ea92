- id: mantenimiento-012
  section: Reventones y repuestos
  text: Si en marcha revienta un neumático de su turismo, debe...
  options:
    - wrong: sujetar con firmeza el volante y frenar a fondo.
    - wrong: pisar el embrague y aminorar con el freno de estacionamiento.
    - right: sujetar con firmeza el volante y aminorar poco a poco.
  explanation: >-
    Con una rueda reventada el coche tira hacia un lado, y un frenazo o el freno de mano pueden hacerlo
    girar sobre sí mismo. Se mantiene la trayectoria, se deja de acelerar y se frena con mucha suavidad
    hasta salir de la calzada.
  frequent: true

- id: mantenimiento-001
  section: Presión de los neumáticos
  text: Para circular con lluvia, ¿debe variar la presión de inflado de los neumáticos de su turismo?
  options:
    - wrong: Sí, debe disminuirla para que apoyen más.
    - right: No, debe mantener la que recomienda el fabricante.
    - wrong: Sí, debe disminuirla en las ruedas motrices y mantenerla en las otras.
  explanation: >-
    La presión correcta es la misma en seco y en mojado. Con menos aire el neumático se deforma, sus
    ranuras se cierran y evacua peor el agua, de modo que aumenta el riesgo de que flote sobre ella
    (aquaplaning).
  frequent: true

- id: mantenimiento-021
  section: Frenadas de emergencia
  text: En una frenada de emergencia con este turismo, provisto de ABS y cambio manual, ¿qué pedales debe pisar?
  picture:
    name: car-pedals-numbered
    alt: "Tres pedales numerados de izquierda a derecha: el 1 y el 2 son anchos, y el 3, estrecho y alargado."
  options:
    - wrong: El 2, pisándolo y soltándolo varias veces.
    - right: El 2 y el 1, a fondo y sin soltarlos.
    - wrong: El 1 a fondo y el 2 con suavidad.
  explanation: >-
    De izquierda a derecha son el embrague, el freno y el acelerador. Con ABS se pisa el freno con toda la
    fuerza, aunque vibre, y también el embrague para que el motor no se cale. Si los frenos funcionan, bombear
    el pedal alarga la frenada.

- id: mantenimiento-002
  section: Presión de los neumáticos
  text: Un neumático con una presión de inflado inferior a la recomendada...
  options:
    - right: se calienta más, se desgasta antes y puede reventar.
    - wrong: se calienta menos, agarra más y puede durar más kilómetros.
    - wrong: se desgasta sobre todo por el centro y ahorra carburante.
  explanation: >-
    Con poco aire, los costados del neumático se doblan en exceso a cada vuelta y generan calor, que
    daña su estructura. También sube el consumo, y el desgaste aparece en los bordes, no en el centro.
  frequent: true

- id: mantenimiento-003
  section: Presión de los neumáticos
  text: Según esta etiqueta, ¿qué presión deben llevar las ruedas posteriores de un turismo a plena carga?
  picture:
    name: car-pressure-label
    alt: "Etiqueta de presiones en frío, en bar. Carga normal: 2,2 delante y 2,1 detrás. Plena carga: 2,4 delante y 2,8 detrás."
  options:
    - wrong: 2,1 bar, medidos en frío.
    - wrong: 2,8 bar, medidos en caliente.
    - right: 2,8 bar, medidos en frío.
  explanation: >-
    Con el vehículo muy cargado, el fabricante pide más presión, sobre todo detrás, para que el
    neumático no se aplaste. Todas las cifras de la etiqueta son en frío: puestas en caliente, se
    quedarían cortas.

- id: mantenimiento-004
  section: Presión de los neumáticos
  text: Si las dos ruedas delanteras de un turismo llevan presiones muy distintas, el vehículo tiende a...
  options:
    - wrong: desviarse hacia el lado de la rueda con más presión.
    - right: desviarse hacia el lado de la rueda con menos presión.
    - wrong: seguir recto, porque una rueda compensa a la otra.
  explanation: >-
    La rueda más desinflada ofrece más resistencia al rodar y tira del coche hacia su lado. Además, la
    frenada se vuelve desigual. Las dos ruedas de un mismo eje, las de delante o las de detrás, deben
    llevar la misma presión.

- id: mantenimiento-005
  section: Presión de los neumáticos
  text: La franja clara de este neumático de turismo está gastada. ¿Cuál es la causa más probable?
  picture:
    name: car-tyre-worn-centre
    alt: Banda de rodadura con la franja central lisa y ranuras en los dos bordes.
  options:
    - right: Una presión de inflado excesiva.
    - wrong: Una presión de inflado insuficiente.
    - wrong: Una dirección mal alineada.
  explanation: >-
    Demasiado inflado, el neumático se abomba y apoya solo por el centro, que se gasta antes. La falta
    de presión desgasta los dos bordes, y una dirección mal alineada suele comerse uno solo.

- id: mantenimiento-006
  section: Estado de los neumáticos
  text: ¿Qué profundidad mínima deben tener las ranuras principales de los neumáticos de un turismo?
  options:
    - wrong: 1 milímetro.
    - right: 1,6 milímetros.
    - wrong: 3 milímetros.
  explanation: >-
    El mínimo legal es de 1,6 mm en las ranuras principales, las anchas de la zona central. Unos
    resaltes en su fondo, los indicadores de desgaste, avisan de que se ha llegado a él. Cambiarlos
    hacia los 3 mm es solo un consejo.
  sources: [RGVeh anexo VII.2, RGVeh anexo VII.3]
  frequent: true

- id: mantenimiento-007
  section: Estado de los neumáticos
  text: Con esta profundidad de dibujo en un neumático, ¿puede circular una furgoneta de 3.000 kg de masa máxima autorizada?
  picture:
    name: car-tread-gauge
    alt: Corte de un neumático. Un medidor apoyado en una ranura principal marca 1,2 mm.
  options:
    - wrong: Sí, a las furgonetas les basta con que se aprecie el dibujo.
    - wrong: Sí, si la calzada está seca.
    - right: No.
      was: No, debe sustituirlo.
  explanation: >-
    El mínimo de 1,6 mm rige para los turismos y para los vehículos de mercancías y los remolques de
    hasta 3.500 kg de masa máxima autorizada (lo más que pueden pesar cargados). Con 1,2 mm no se puede
    circular, ni en seco ni en mojado.
  sources: [RGVeh anexo VII.2]

- id: mantenimiento-008
  section: Estado de los neumáticos
  text: ¿Cuál de estas circunstancias acelera el desgaste de los neumáticos?
  options:
    - right: Circular a velocidad elevada con tiempo caluroso.
    - wrong: Circular a menudo sobre pavimento mojado con tiempo fresco.
    - wrong: Aminorar con el freno motor antes de entrar en las curvas.
  explanation: >-
    El calor ablanda la goma y la velocidad la calienta todavía más, por lo que los neumáticos se gastan
    antes en verano. También los castigan la carga, las frenadas bruscas y una suspensión en mal estado.
    El agua, en cambio, los refrigera.
  frequent: true

- id: mantenimiento-009
  section: Estado de los neumáticos
  text: ¿Es aconsejable sustituir unos neumáticos de más de cinco años que conservan todo su dibujo?
  options:
    - right: Sí.
    - wrong: No, si se han mantenido a la presión recomendada.
    - wrong: No, mientras el dibujo supere la profundidad mínima.
  explanation: >-
    La goma se endurece con el tiempo aunque no ruede, y entonces agarra menos. Por eso se aconseja cambiar
    los neumáticos hacia los cinco años, aunque no estén gastados, y así lo responde el examen. Es un consejo:
    la obligación llega con las grietas u otros daños.
  sources: [RGVeh anexo VII.4]

- id: mantenimiento-010
  section: Estado de los neumáticos
  text: ¿Puede montar en su turismo neumáticos de verano con un código de velocidad distinto del previsto por el fabricante?
  options:
    - wrong: Sí, uno inferior, si no va a circular a más de 120 km/h.
    - right: Sí, si es superior al previsto.
    - wrong: No.
  explanation: >-
    El código de velocidad es una letra que indica la velocidad máxima que soporta el neumático. La
    norma pide las características previstas por el fabricante o unas equivalentes, y en la práctica se
    admite como equivalente un código superior. Uno inferior no, aunque se piense conducir despacio.
  sources: [RGVeh anexo VII.1]

- id: mecanica-063
  section: Estado de los neumáticos
  text: ¿Es obligatorio sustituir un neumático con buen dibujo que tiene una ampolla en el flanco?
  options:
    - wrong: No, mientras conserve la presión y el dibujo mínimo.
    - right: Sí.
      was: Sí, aunque todavía no haya empezado a perder aire.
    - wrong: No, salvo que vaya en una rueda delantera.
  explanation: >-
    Una ampolla revela que la estructura está dañada y que el neumático puede reventar. Ninguna de las
    ruedas puede presentar ampollas, deformaciones anormales, roturas, grietas ni cables al descubierto,
    por bueno que sea su dibujo.
  sources: [RGVeh anexo VII.4]

- id: mantenimiento-013
  section: Reventones y repuestos
  text: ¿Está obligado un turismo a llevar rueda de repuesto, completa o de uso temporal?
  options:
    - wrong: Sí, aunque lleve un equipo que permita reparar los pinchazos.
    - right: Sí, salvo que lleve un sistema alternativo que garantice su movilidad.
    - wrong: Sí, salvo que tenga contratado un servicio de asistencia en carretera.
  explanation: >-
    Hay tres posibilidades: una rueda completa, una de uso temporal (ambas con las herramientas para
    cambiarla) o un sistema alternativo, como un equipo de reparación de pinchazos. Tener contratada una
    grúa no sustituye a ninguna.
  sources: [RGVeh anexo XII.1.c]
  frequent: true

- id: mantenimiento-014
  section: Reventones y repuestos
  text: ¿Puede circular por autovía un turismo que lleva montada una rueda de uso temporal?
  options:
    - right: Sí, pero respetando las limitaciones que indique su fabricante.
    - wrong: Sí, pero circulando por el arcén y con la señal de emergencia.
    - wrong: No, está prevista para vías urbanas y carreteras convencionales.
  explanation: >-
    La rueda de uso temporal sirve para llegar a un taller por cualquier vía, pero agarra menos y tiene
    sus propios límites, que hay que respetar. La velocidad máxima suele ir marcada en ella:
    normalmente, 80 km/h.
  sources: [RGVeh anexo XII.1.c]

- id: mantenimiento-015
  section: Reventones y repuestos
  text: ¿Debe llevar extintor un turismo de uso particular?
  options:
    - wrong: No, salvo que circule por autopistas o autovías.
    - wrong: Sí, es parte de su dotación, como el chaleco.
    - right: No, salvo que forme un conjunto con un remolque.
  explanation: >-
    El Reglamento General de Vehículos exige extintor a los autobuses, a los vehículos de mercancías y
    mixtos de más de 3.500 kg de masa máxima autorizada y a los conjuntos de vehículos no especiales. Un
    turismo no lo necesita en ninguna vía, pero con un remolque enganchado forma un conjunto.
  sources: [RGVeh anexo XII.1, RGVeh anexo XII.2, LSV anexo I.24]
  frequent: true

- id: mantenimiento-016
  section: Reventones y repuestos
  text: Además de la rueda de repuesto o su alternativa, ¿qué debe llevar obligatoriamente un turismo?
  options:
    - wrong: Un juego de lámparas de recambio y un chaleco reflectante.
    - right: La señal luminosa V-16 y un chaleco reflectante.
    - wrong: La señal luminosa V-16, un botiquín y unas cadenas.
  explanation: >-
    La dotación de un turismo es la baliza V-16, un chaleco de alta visibilidad y la rueda de repuesto o
    un sistema alternativo. Las lámparas de recambio, el botiquín y las cadenas pueden ser útiles, pero
    no forman parte de ella.
  sources: [RGVeh anexo XII.1]
  frequent: true

- id: mantenimiento-017
  section: Los frenos
  text: En un turismo, el freno de servicio, que se acciona con el pedal, actúa sobre...
  options:
    - right: todas las ruedas.
    - wrong: las ruedas delanteras únicamente.
    - wrong: las ruedas motrices únicamente.
  explanation: >-
    El freno de servicio es el que se usa al circular y frena las cuatro ruedas, aunque las delanteras
    trabajan más. El que suele actuar sobre un solo eje es el de estacionamiento, o de mano, que
    mantiene inmóvil el coche aparcado.

- id: mantenimiento-018
  section: Los frenos
  text: Si un turismo baja una pendiente con el motor apagado, ¿frena igual que con el motor en marcha?
  options:
    - wrong: Sí, el sistema de frenado no depende del motor.
    - wrong: Sí, si se mantiene el contacto puesto.
    - right: No, porque el servofreno deja de ayudar.
  explanation: >-
    El servofreno multiplica la fuerza del pie gracias al motor. Con el motor apagado su ayuda se agota
    tras unas pocas frenadas y el pedal se vuelve muy duro. Nunca se debe circular así.

- id: mantenimiento-019
  section: Los frenos
  text: Si al frenar se oye un chirrido metálico día tras día, lo más probable es que...
  options:
    - wrong: haya entrado aire en el circuito.
    - right: las pastillas estén desgastadas.
    - wrong: el líquido de frenos haya absorbido humedad.
  explanation: >-
    Cuando se acaba el material de las pastillas, su parte metálica roza el disco y chirría: lo correcto es
    cambiarlas antes, a los primeros signos de desgaste. El aire o la humedad en el líquido no hacen ruido; se
    notan en que el pedal se ablanda o se hunde.

- id: mantenimiento-020
  section: Los frenos
  text: Como orientación, el líquido de frenos de un turismo se sustituye...
  options:
    - right: cada dos años, aproximadamente.
    - wrong: cada diez años, aproximadamente.
    - wrong: cada seis años, aproximadamente.
  explanation: >-
    El líquido absorbe humedad y con el tiempo hierve con más facilidad, lo que puede dejar el coche sin
    frenos en una bajada. Se vigila su nivel a menudo y se cambia cuando diga el fabricante, por lo
    común cada dos años.

- id: mantenimiento-022
  section: Frenadas de emergencia
  text: Si al frenar bruscamente un turismo sin ABS se bloquean las ruedas, ¿qué debe hacer?
  options:
    - right: Aflojar el pedal hasta que vuelvan a girar.
    - wrong: Mantener el pedal a fondo y esquivar con el volante.
    - wrong: Accionar además el freno de estacionamiento.
  explanation: >-
    Una rueda bloqueada resbala: la frenada suele alargarse y el coche sigue recto aunque se gire el
    volante. Hay que aflojar el pedal lo justo para que ruede y seguir frenando. Mantenerlo a fondo es
    lo correcto con ABS.

- id: mantenimiento-023
  section: Frenadas de emergencia
  text: Durante una frenada a fondo con un turismo provisto de ABS, ¿puede girar el volante para esquivar un obstáculo?
  options:
    - wrong: No, la dirección queda bloqueada mientras actúa el ABS.
    - wrong: No, salvo que suelte antes el pedal del freno.
    - right: Sí, porque las ruedas siguen girando.
  explanation: >-
    Esa es la gran ventaja del ABS: al impedir que las ruedas se bloqueen, permite frenar y dirigir a la
    vez, sin soltar el pedal. El coche que sigue recto con el volante girado es el que lleva las ruedas
    bloqueadas.

- id: mantenimiento-024
  section: Frenadas de emergencia
  text: Si los frenos de su turismo dejan de responder en una bajada, ¿qué debe hacer?
  options:
    - wrong: Poner punto muerto y accionar poco a poco el freno de mano.
    - right: Soltar el acelerador y reducir a marchas más cortas.
    - wrong: Soltar el acelerador y pasar a marchas más largas.
  explanation: >-
    Sin acelerar y en una marcha corta, el motor retiene el coche. Conviene además pisar y soltar varias veces
    el pedal, por si recupera presión, y ayudarse poco a poco del freno de mano. En punto muerto se pierde la
    retención del motor, y en una marcha larga es muy escasa.
  frequent: true

- id: mantenimiento-025
  section: Suspensión y transmisión
  text: Si un turismo se inclina mucho en las curvas y se balancea tras los baches, ¿qué debe revisarse?
  options:
    - right: Los amortiguadores.
    - wrong: El equilibrado de las ruedas.
    - wrong: El sistema de transmisión.
  explanation: >-
    Los amortiguadores frenan el vaivén de los muelles. Gastados, la carrocería se balancea, los faros
    oscilan, los neumáticos se desgastan de forma irregular y crece el riesgo de aquaplaning. Una rueda
    desequilibrada produce vibraciones, no balanceo.

- id: mantenimiento-026
  section: Suspensión y transmisión
  text: Si el volante vibra a cierta velocidad, sin frenar y sobre buen pavimento, la causa más probable es...
  options:
    - wrong: un nivel bajo de líquido de frenos.
    - wrong: el desgaste del embrague.
    - right: el desequilibrio de las ruedas.
  explanation: >-
    Si el peso de una rueda no está bien repartido, por ejemplo por una llanta abollada, al girar deprisa hace
    temblar la dirección. En el taller se equilibra con pequeños contrapesos. Ni el líquido de frenos ni el
    embrague actúan sobre el volante.

- id: mantenimiento-027
  section: Suspensión y transmisión
  text: ¿Qué relación de marchas proporciona más fuerza para subir una pendiente pronunciada?
  options:
    - right: Una baja o corta, como la segunda.
    - wrong: Una alta o larga, como la quinta.
    - wrong: Una intermedia, como la cuarta.
  explanation: >-
    La caja de cambios intercambia fuerza por velocidad. Las marchas cortas dan mucha fuerza y poca
    velocidad, y sirven para salir, subir y retener. Las largas dan velocidad con poca fuerza, y son
    para llanear.

- id: mantenimiento-029
  section: Motor y niveles
  text: Con el turismo en llano y el motor parado y frío, la varilla del aceite sale así. ¿Qué debe hacer?
  picture:
    name: car-dipstick
    alt: Varilla con las marcas MIN y MAX. El aceite moja la punta y no llega a la marca MIN.
  options:
    - wrong: Nada, basta con que el aceite moje la punta.
    - wrong: Añadir aceite hasta rebasar la marca de máximo.
    - right: Añadir aceite hasta que quede entre las dos marcas.
  explanation: >-
    El aceite no alcanza el mínimo, y con tan poco el motor se engrasa mal y puede averiarse. Se rellena
    poco a poco hasta dejarlo entre las marcas. Pasar del máximo también es perjudicial.

- id: mantenimiento-031
  section: Testigos y humos
  text: ¿Qué debe hacer si este testigo se enciende en rojo mientras circula?
  picture:
    name: car-lamp-coolant
    alt: Testigo rojo con un termómetro sobre unas ondas.
  options:
    - wrong: Detenerse y abrir enseguida el tapón del refrigerante.
    - right: Detenerse, parar el motor y esperar a que se enfríe.
    - wrong: Acelerar para que entre más aire en el radiador.
  explanation: >-
    El termómetro rojo avisa de que el motor está demasiado caliente, a menudo por falta de
    refrigerante, que es agua con anticongelante. Seguir puede destrozarlo. El tapón se abre en frío: en
    caliente el líquido sale hirviendo.

- id: mantenimiento-032
  section: Testigos y humos
  text: Si por el escape de un turismo sale humo negro y el consumo de carburante ha aumentado, conviene revisar...
  options:
    - wrong: el circuito de refrigeración.
    - wrong: el nivel de aceite y la batería.
    - right: el filtro de aire y la alimentación.
  explanation: >-
    El humo negro es carburante mal quemado: sobra combustible o falta aire, muchas veces por un filtro
    sucio. El aceite quemado da humo azulado, y el refrigerante que entra en el motor, humo blanco y
    espeso.

- id: mantenimiento-034
  section: Estado de los neumáticos
  text: ¿Qué elementos de un turismo precisan una vigilancia más frecuente por parte del conductor?
  options:
    - wrong: Los amortiguadores.
    - wrong: Los frenos.
    - right: Los neumáticos.
  explanation: >-
    Los neumáticos son el único contacto con el suelo, pierden aire por sí solos y se dañan con cualquier
    bordillo: mirarlos a menudo evita reventones. Los frenos y los amortiguadores, los otros dos elementos
    clave para la seguridad, se revisan a intervalos más largos.

- id: mantenimiento-035
  section: Reventones y repuestos
  text: Un turismo que arrastra un remolque, ¿debe llevar una rueda de repuesto para el remolque?
  options:
    - wrong: Sí, si el remolque supera los 750 kg de masa máxima autorizada.
    - right: No.
    - wrong: Sí, si sus ruedas son de distinta medida que las del turismo.
  explanation: >-
    La rueda de repuesto, o un sistema alternativo, se exige para el turismo, pero no para su remolque, pese
    lo que pese y lleve las ruedas que lleve. Lo que se añade a la dotación al formar un conjunto de vehículos
    es el extintor.
  sources: [RGVeh anexo XII.1.c, RGVeh anexo XII.2]

- id: mantenimiento-036
  section: Reventones y repuestos
  text: Según el Reglamento General de Vehículos, ¿es obligatorio llevar un botiquín de primeros auxilios?
  options:
    - right: No, ni siquiera en los autobuses.
    - wrong: No, salvo en los autobuses.
    - wrong: Sí.
  explanation: >-
    El botiquín es aconsejable, pero ese reglamento no lo incluye en la dotación de los turismos, los camiones
    ni los autobuses. Lo que exige a un autobús es la baliza V-16, un chaleco reflectante y un extintor.
  sources: [RGVeh anexo XII.1, RGVeh anexo XII.2]

- id: mantenimiento-037
  section: Los frenos
  text: En un freno de tambor, ¿qué gira junto con la rueda?
  options:
    - wrong: Las zapatas, pero no el tambor.
    - right: El tambor, pero no las zapatas.
    - wrong: El tambor y las zapatas.
  explanation: >-
    El tambor va unido a la rueda y gira con ella. Las zapatas están sujetas a un plato fijo: al frenar se
    abren y rozan el interior del tambor. Si girasen con él no habría rozamiento, y el vehículo no frenaría.
