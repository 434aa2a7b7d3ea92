- id: fatiga-distracciones-001
  section: El teléfono móvil
  text: ¿Puede coger el móvil para leer un mensaje mientras espera ante un semáforo en rojo?
  options:
    - wrong: Sí, si lo deja antes de que el semáforo cambie a verde.
    - wrong: Sí, en punto muerto y con el freno de mano puesto.
    - right: No.
      was: No; durante esa detención sigue conduciendo.
  explanation: >-
    Esperar en un semáforo o en un atasco forma parte de la conducción, así que el móvil sigue prohibido
    aunque el vehículo no se mueva o esté frenado. Para usarlo con la mano hay que estacionar en un lugar
    permitido.
  sources: [RGC art. 18.2, LSV art. 76.g]
  frequent: true

- id: fatiga-distracciones-002
  section: El sueño
  text: ¿Qué medida es eficaz si empieza a dar cabezadas en una autovía?
  options:
    - right: Salir a un área de descanso y dormir un rato.
    - wrong: Detenerse en el arcén y dormir unos minutos.
    - wrong: Parar a tomar un café y seguir con la ventanilla bajada.
  explanation: >-
    El sueño solo se quita durmiendo, y hay que hacerlo en un lugar seguro, fuera de la vía. El arcén no
    es un sitio para descansar: otro vehículo puede embestir al que está parado. El café y el aire
    fresco despejan solo unos instantes.
  frequent: true

- id: fatiga-distracciones-003
  section: La fatiga y sus síntomas
  text: ¿Cuál de estos signos avisa de que un conductor está fatigado?
  options:
    - wrong: Parpadea menos y mira más los espejos.
    - right: Parpadea más a menudo y ve borroso.
    - wrong: Cambia menos de postura en el asiento.
  explanation: >-
    Los ojos son de los primeros en avisar: pesan, se parpadea más y la vista se nubla; con sueño, los
    faros deslumbran más. También aparecen bostezos, rigidez en la nuca y la necesidad de moverse y
    recolocarse continuamente en el asiento.
  frequent: true

- id: fatiga-distracciones-004
  section: La fatiga y sus síntomas
  text: Cuando aparece la fatiga, la conducción suele volverse...
  options:
    - wrong: más activa, con más miradas a los espejos retrovisores.
    - wrong: más prudente, porque se acepta un riesgo menor.
    - right: más pasiva, con menos correcciones de la dirección.
  explanation: >-
    El conductor cansado actúa como un autómata: mira menos los espejos, corrige menos la trayectoria con
    el volante y lo hace tarde. Tampoco es más prudente: con tal de llegar, acepta riesgos que descansado
    evitaría.

- id: fatiga-distracciones-005
  section: La fatiga y sus síntomas
  text: ¿Qué disminuye en un conductor fatigado?
  options:
    - right: La capacidad de mantener la atención.
    - wrong: El tiempo de reacción.
    - wrong: La distancia de detención.
  explanation: >-
    La fatiga reduce la atención, y con ello multiplica las distracciones y los errores; también se ve y
    se oye peor. El tiempo de reacción y la distancia necesaria para detenerse no disminuyen, sino que
    aumentan, porque se tarda más en responder.

- id: fatiga-distracciones-006
  section: Cómo evitar la fatiga
  text: La causa principal de la fatiga al volante es...
  options:
    - wrong: circular con lluvia, niebla o viento fuerte.
    - right: conducir mucho tiempo sin descansar lo suficiente.
    - wrong: conducir de noche o por una ruta desconocida.
  explanation: >-
    Lo que más cansa es acumular horas de conducción sin pausas, o con pausas demasiado cortas. El mal
    tiempo, la noche o una ruta desconocida adelantan la fatiga, pero esta llega igualmente en un día
    despejado y por una vía familiar.
  frequent: true

- id: fatiga-distracciones-007
  section: Cómo evitar la fatiga
  text: Mantener una velocidad elevada durante mucho tiempo...
  options:
    - wrong: retrasa la fatiga, porque obliga a estar alerta.
    - wrong: favorece la agresividad, pero retrasa la fatiga.
    - right: favorece la fatiga y la agresividad.
  explanation: >-
    Cuanto más deprisa se circula, más información hay que atender por segundo y mayor es la tensión. Ese
    esfuerzo sostenido agota antes y vuelve al conductor más irritable, aunque el viaje dure algo menos.

- id: fatiga-distracciones-008
  section: Cómo evitar la fatiga
  text: En un mismo viaje, ¿a quién le aparece antes la fatiga, por lo general?
  options:
    - right: Al conductor novel, que aún no ha automatizado sus movimientos.
    - wrong: Al conductor experto, que se aburre antes por falta de estímulos.
    - wrong: A los dos a la vez, porque recorren la misma distancia.
  explanation: >-
    Quien tiene poca experiencia debe pensar cada maniobra y conduce más tenso, así que gasta más energía
    y se cansa antes. Le conviene planear etapas más cortas y descansar con más frecuencia.

- id: fatiga-distracciones-009
  section: Cómo evitar la fatiga
  text: Para retrasar la fatiga en un viaje largo en turismo, el habitáculo debe ir...
  options:
    - wrong: bien caldeado, para relajar los músculos.
    - right: bien ventilado y a una temperatura moderada.
    - wrong: a una temperatura moderada y con el aire en recirculación.
  explanation: >-
    El habitáculo es el espacio donde van los ocupantes. Si el aire no se renueva o hace calor, la fatiga
    y el sueño llegan antes. La recirculación mueve siempre el mismo aire, y debe usarse solo a ratos.

- id: fatiga-distracciones-011
  section: Cómo evitar la fatiga
  text: En un viaje largo, ¿cuánto conviene que dure cada descanso?
  options:
    - right: De 20 a 30 minutos, saliendo del vehículo.
    - wrong: Unos 5 minutos, estirando las piernas.
    - wrong: Unas dos horas, aprovechando para comer bien.
  explanation: >-
    Para recuperarse hacen falta de 20 a 30 minutos, que se aprovechan para caminar, estirarse y beber
    agua. Una pausa muy breve apenas sirve, y una comida abundante da sueño. Las dos horas son el tiempo
    máximo entre descansos.

- id: fatiga-distracciones-012
  section: Cómo evitar la fatiga
  text: ¿Por qué fatiga más una carretera con el firme en mal estado?
  options:
    - wrong: Porque es monótona y ofrece pocos estímulos.
    - right: Porque produce vibraciones y exige más atención.
    - wrong: Porque disminuye el tiempo de reacción y da sueño.
  explanation: >-
    Los baches sacuden el cuerpo y obligan a vigilar el suelo y a corregir sin parar, lo que cansa física
    y mentalmente. La monotonía es el problema contrario, propio de las vías rectas y en buen estado.

- id: fatiga-distracciones-013
  section: Cómo evitar la fatiga
  text: ¿Qué ropa y calzado son los más adecuados para conducir un turismo?
  options:
    - wrong: Ropa ceñida y calzado de suela gruesa y rígida.
    - wrong: Ropa de abrigo y calzado abierto, que no oprima el pie.
    - right: Ropa cómoda y calzado ligero, flexible y sujeto al pie.
  explanation: >-
    En un coche se manejan los pedales con los pies, y hay que notarlos bien. Una suela gruesa quita
    tacto, y las chanclas o los tacones se enganchan. La ropa apretada o muy gruesa limita los
    movimientos y adelanta el cansancio.

- id: fatiga-distracciones-014
  section: Cómo evitar la fatiga
  text: ¿Cómo influye el calor excesivo en el conductor?
  options:
    - right: Aumenta su tiempo de reacción y su agresividad.
    - wrong: Disminuye su tiempo de reacción y le da sueño.
    - wrong: Le da sueño, pero lo vuelve más tolerante.
  explanation: >-
    Con mucho calor se reacciona más tarde, se cometen más errores, llegan antes la fatiga y el sueño y
    uno se irrita con facilidad. Conviene ventilar o usar el aire acondicionado, beber agua y parar más a
    menudo.

- id: estado-conductor-049
  section: El sueño
  text: ¿Es posible dormirse unos segundos mientras se conduce sin llegar a darse cuenta?
  options:
    - wrong: No; al despertar se nota un sobresalto que lo delata.
    - right: Sí, es lo que se llama un microsueño.
    - wrong: No, mientras se conduzca de día.
  explanation: >-
    Los microsueños duran unos segundos y suelen pasar inadvertidos, pero en ese tiempo el vehículo
    recorre decenas de metros sin control. Ocurren también de día, y no siempre acaban con un
    sobresalto.

- id: estado-conductor-050
  section: El sueño
  text: La somnolencia aparece con más facilidad al circular por...
  options:
    - right: una vía recta y monótona, con poco tráfico.
    - wrong: una carretera de montaña, con curvas continuas.
    - wrong: una vía urbana saturada, con muchos semáforos.
  explanation: >-
    Cuando el paisaje no cambia y apenas hay que actuar sobre los mandos, el cerebro recibe pocos
    estímulos y se adormece, más aún con calor. Las curvas y los cruces pueden cansar, pero obligan a
    mantenerse activo.

- id: fatiga-distracciones-015
  section: El sueño
  text: Los accidentes relacionados con el sueño, ¿se producen únicamente de noche?
  options:
    - right: No; también de día, sobre todo a primera hora de la tarde.
    - wrong: Sí; de día, la luz mantiene despierto al conductor.
    - wrong: No; de día son frecuentes sobre todo a media mañana.
  explanation: >-
    La madrugada es el peor momento, pero hay un segundo bajón después de comer, y quien ha dormido mal
    puede adormecerse a cualquier hora. La luz del sol no lo evita. A media mañana, en cambio, el cuerpo
    suele estar más alerta.

- id: fatiga-distracciones-016
  section: El sueño
  text: Un conductor somnoliento, que todavía no se ha dormido, tiende a...
  options:
    - wrong: decidir tarde y extremar la prudencia.
    - right: decidir tarde y aceptar más riesgos.
    - wrong: decidir antes, aunque con más errores.
  explanation: >-
    Muchos accidentes por sueño ocurren antes de quedarse dormido. Con somnolencia, los movimientos son
    lentos y torpes, las decisiones llegan tarde y con más errores, y las ganas de llegar hacen aceptar
    más riesgos.
  frequent: true

- id: fatiga-distracciones-017
  section: El sueño
  text: ¿Puede tener somnolencia al conducir quien ha pasado ocho horas en la cama, pero despertándose muchas veces?
  options:
    - wrong: No, salvo que haya tomado alcohol o un somnífero.
    - wrong: No, porque ha superado el mínimo de siete horas.
    - right: Sí; el sueño fragmentado no repara igual.
  explanation: >-
    La mayoría de las personas necesita entre siete y nueve horas, pero importa también la calidad. Un
    sueño interrumpido no permite descansar, y al día siguiente se nota como si se hubiera dormido poco.

- id: fatiga-distracciones-018
  section: El sueño
  text: ¿Aumenta el riesgo de somnolencia salir de viaje a una hora a la que normalmente se duerme?
  options:
    - right: Sí, porque altera el horario habitual de sueño.
      was: Sí, porque altera su horario habitual de sueño.
    - wrong: No, porque con poco tráfico se conduce más descansado.
    - wrong: No, si se toma un café antes de salir.
  explanation: >-
    El cuerpo tiende a dormirse a sus horas de costumbre, aunque se haya tomado café, y una vía vacía
    añade monotonía. Por lo mismo, quienes trabajan a turnos tienen más riesgo de dormirse al volante.

- id: fatiga-distracciones-019
  section: El sueño
  text: ¿Sirve el café para combatir el sueño al volante?
  options:
    - wrong: Lo elimina, si se toma bien cargado o se repite la dosis.
    - right: Lo disimula un rato, pero luego puede volver de golpe.
    - wrong: Puede sustituir a una siesta, pero tarda en hacer efecto.
  explanation: >-
    El café y las bebidas energéticas despejan durante poco tiempo y no sustituyen al descanso. Al pasar
    su efecto se produce un rebote: el sueño acumulado reaparece de repente, quizá en plena marcha.

- id: fatiga-distracciones-020
  section: El sueño
  text: La apnea del sueño es un riesgo para la conducción porque...
  options:
    - wrong: puede cortar la respiración y marear al conducir.
    - wrong: reduce la visión de noche y facilita el deslumbramiento.
    - right: impide descansar de noche y causa somnolencia de día.
  explanation: >-
    Quien tiene apnea deja de respirar unos instantes muchas veces mientras duerme, y se levanta sin
    haber descansado. De día se adormece con facilidad y su riesgo de accidente es mucho mayor, por lo
    que debe tratarse.

- id: fatiga-distracciones-021
  section: Distracciones
  text: ¿Qué efecto tiene una distracción cuando surge un imprevisto?
  options:
    - right: Aumenta la distancia de reacción.
    - wrong: Aumenta la distancia de frenado.
    - wrong: Disminuye el tiempo de reacción.
  explanation: >-
    El conductor distraído descubre el peligro más tarde, y hasta que pisa el freno recorre más metros.
    La distancia de frenado empieza después, y depende de la velocidad, del vehículo y del firme.
    Distrae cualquier cosa que aparte la vista, como mirarse en el espejo o consultar un mapa.
  frequent: true

- id: fatiga-distracciones-022
  section: Distracciones
  text: A 120 km/h, ¿qué distancia se recorre al apartar la vista de la vía tres segundos?
  options:
    - wrong: Unos 35 metros.
    - right: Unos 100 metros.
    - wrong: Unos 60 metros.
  explanation: >-
    A 120 km/h se avanzan unos 33 metros cada segundo, así que en tres se recorre un campo de fútbol a
    ciegas. Manejar la radio está entre las distracciones más comunes: conviene dejarla lista antes de
    salir.

- id: fatiga-distracciones-023
  section: Distracciones
  text: ¿Qué accidentes son los más característicos de una distracción?
  options:
    - wrong: Los vuelcos por derrape sobre pavimento deslizante.
    - wrong: Los choques frontales durante un adelantamiento.
    - right: Las salidas de la vía, los alcances y los atropellos.
  explanation: >-
    Quien no atiende se desvía de su trayectoria, no ve que el de delante frena o descubre tarde a un
    peatón. Un alcance es eso, chocar por detrás. Con el móvil, lo más típico es lo primero: irse del
    carril o salirse de la vía.
  frequent: true

- id: fatiga-distracciones-024
  section: Distracciones
  text: Fumar mientras se conduce un turismo...
  options:
    - right: distrae, porque ocupa una mano y el humo irrita los ojos.
    - wrong: ayuda a mantener la atención, aunque ocupa una mano.
    - wrong: distrae al encender el cigarrillo; una vez encendido, ya no.
  explanation: >-
    Buscar el tabaco, encenderlo, sostenerlo y vigilar la ceniza quitan atención y una mano del volante
    durante minutos, y el humo molesta a la vista. Los manuales calculan que los fumadores sufren cerca
    del doble de accidentes. Comer y beber también distraen.
  frequent: true

- id: fatiga-distracciones-025
  section: Distracciones
  text: ¿Qué debe hacer si entra una avispa en su turismo mientras circula?
  options:
    - wrong: Bajar las ventanillas y vigilarla hasta que salga.
    - right: Parar en un lugar seguro y hacerla salir.
    - wrong: Aminorar y espantarla con una mano o con un papel.
  explanation: >-
    El peligro no es tanto la picadura como los manotazos y dejar de mirar la vía. Hay que mantener la
    calma y buscar un sitio donde parar sin riesgo. Vigilar al insecto en marcha ya es una distracción.

- id: fatiga-distracciones-027
  section: Distracciones
  text: ¿Cuál de estas causas de distracción es externa al conductor?
  options:
    - right: Una valla publicitaria o un accidente en el otro sentido.
    - wrong: La fatiga acumulada después de varias horas de viaje.
    - wrong: La preocupación por un problema familiar o de trabajo.
  explanation: >-
    Son externas las que vienen del entorno: la publicidad, el paisaje, un exceso de señales o un
    accidente que invita a mirar. La fatiga y las preocupaciones son internas, porque nacen del estado
    del propio conductor.
  frequent: true

- id: fatiga-distracciones-028
  section: El teléfono móvil
  text: ¿Está permitido hablar por teléfono mientras se conduce un turismo?
  options:
    - wrong: Sí, si se usa un auricular y el otro oído queda libre.
    - right: Sí, si no se emplean las manos ni auriculares.
    - wrong: No.
  explanation: >-
    La prohibición tiene una excepción: que la comunicación se haga sin usar las manos y sin cascos ni
    auriculares, por ejemplo con el altavoz del manos libres del coche. Un auricular está prohibido
    aunque sea uno solo. Sujetar el móvil con el hombro tampoco vale, y estorba para girar el volante.
  sources: [RGC art. 18.2.b, LSV art. 13.3]
  frequent: true

- id: estado-conductor-057
  section: El teléfono móvil
  text: ¿Puede distraerle una conversación por un sistema de manos libres permitido?
  options:
    - wrong: No, porque no obliga a apartar la vista ni las manos.
    - right: Sí.
      was: Sí, porque ocupa parte de su atención.
    - wrong: No, salvo que la conversación sea larga o tensa.
  explanation: >-
    Que un sistema sea legal no significa que sea inofensivo. Al conversar, la mente se va de la vía
    aunque los ojos y las manos sigan en su sitio: se pasan por alto señales y se reacciona más tarde.
    Ocurre igual al charlar o discutir con un pasajero.
  frequent: true

- id: fatiga-distracciones-029
  section: El teléfono móvil
  text: En una autopista y sin manos libres, ¿dónde puede atender una llamada?
  options:
    - right: En un área de servicio o de descanso, tras estacionar.
    - wrong: En el arcén, con la señal de emergencia encendida.
    - wrong: En el carril de deceleración de la próxima salida.
  explanation: >-
    Una llamada no es una emergencia, y en autopista está prohibido parar fuera de las zonas
    habilitadas, también en el arcén. Hay que dejarla sonar y devolverla con el vehículo estacionado en
    un lugar seguro. El propio timbre ya distrae: es mejor silenciarlo antes de salir.
  sources: [RGC art. 18.2, RGC art. 94.1.g]

- id: permisos-045
  section: El teléfono móvil
  text: ¿Cuál de estas conductas resta seis puntos al conductor de una motocicleta en marcha?
  options:
    - wrong: Llevar el móvil encajado dentro del casco.
    - wrong: Escuchar música con auriculares.
    - right: Usar el teléfono móvil sujetándolo con la mano.
  explanation: >-
    Desde marzo de 2022, usar el móvil sujetándolo con la mano resta seis puntos. Llevarlo encajado entre
    el casco y la cabeza o conducir con auriculares también está prohibido, pero resta tres.
  sources: [LSV anexo II.8, LSV anexo II.20]
  reform: true
  frequent: true

- id: fatiga-distracciones-030
  section: El teléfono móvil
  text: ¿Puede escribir un mensaje mientras conduce si lleva el móvil fijado en un soporte?
  options:
    - wrong: No; es una infracción muy grave que resta 6 puntos.
    - wrong: Sí; lo que se prohíbe es sujetarlo con la mano.
    - right: No; es una infracción grave que resta 3 puntos.
  explanation: >-
    Manejar el móvil con la mano está prohibido aunque vaya en un soporte: es una infracción grave, con
    200 euros y 3 puntos. Los 6 puntos se pierden al usarlo sujetándolo con la mano, que también es
    infracción grave.
  sources: [LSV art. 76.g, LSV art. 80.1, LSV anexo II.8, LSV anexo II.20]
  reform: true

- id: estado-conductor-056
  section: Navegador y pantallas
  text: ¿Cuándo puede teclear un nuevo destino en un navegador fijado en un soporte?
  options:
    - wrong: En marcha, ya que no lo sujeta con la mano.
    - wrong: Mientras espera ante un semáforo en rojo.
    - right: Tras estacionar en un lugar seguro.
  explanation: >-
    El soporte permite consultar el navegador, pero manejarlo con la mano mientras se conduce es una
    infracción grave, también durante la espera en un semáforo. La ruta se programa antes de salir, y
    para cambiarla hay que estacionar.
  sources: [LSV art. 13.3, LSV art. 76.g]
  frequent: true

- id: estado-conductor-058
  section: Navegador y pantallas
  text: Con el vehículo en movimiento, ¿cuál de estos usos de una pantalla está permitido al conductor?
  options:
    - right: Seguir la ruta en el GPS.
    - wrong: Leer mensajes, sin tocar el aparato.
    - wrong: Consultar el tráfico en una página de internet.
  explanation: >-
    Usar en marcha pantallas con acceso a internet o reproductores de vídeo es incompatible con la
    atención permanente que exige la conducción, se toquen o no. El GPS es una de las excepciones, pero
    mirarlo también distrae: debe bastar con un vistazo.
  sources: [RGC art. 18.1]

- id: fatiga-distracciones-031
  section: Navegador y pantallas
  text: ¿En cuál de las posiciones de la imagen conviene fijar el navegador de un turismo?
  picture:
    name: driver-navigator-numbered
    alt: El puesto de conducción de un coche. El 1 está en el parabrisas, justo encima del volante; el 2, en el centro del salpicadero, bajo el parabrisas; el 3, frente al acompañante, sobre una tapa rotulada «airbag».
  options:
    - wrong: En la 1.
    - wrong: En la 3.
    - right: En la 2.
  explanation: >-
    El navegador debe verse de un vistazo, bien sujeto, sin tapar la vía y fuera de la zona en la que se
    despliega un airbag. Delante del conductor oculta parte de la calzada, y sobre la tapa del airbag
    saldría disparado en un choque.
  sources: [RGC art. 18.1]

- id: fatiga-distracciones-032
  section: Navegador y pantallas
  text: El navegador le indica que gire a la izquierda en un cruce donde encuentra esta señal. ¿Qué debe hacer?
  picture:
    name: sign-r-303
    alt: Señal circular de borde rojo con una flecha negra que dobla a la izquierda, tachada por una barra roja.
  options:
    - right: Continuar sin girar a la izquierda y esperar otra ruta.
    - wrong: Girar, porque la señal prohíbe únicamente cambiar de sentido.
    - wrong: Cambiar de sentido en el cruce y girar después a la derecha.
  explanation: >-
    El navegador es una ayuda y puede estar desactualizado: mandan las señales y el criterio del
    conductor. Esta prohíbe girar a la izquierda y también cambiar de sentido. Basta con seguir, y el
    aparato calculará otra ruta.
  sources: [Señal R-303]

- id: fatiga-distracciones-033
  section: Navegador y pantallas
  text: Si el navegador y el velocímetro de su vehículo marcan velocidades distintas, ¿por cuál debe guiarse?
  options:
    - wrong: Por el navegador.
    - right: Por el velocímetro.
    - wrong: Por el que marque menos.
  explanation: >-
    La referencia es el velocímetro, el indicador de velocidad del propio vehículo. El navegador la
    calcula con retraso y puede perder la señal, por ejemplo en un túnel. Tampoco hay que fiarse de los
    límites que muestra: valen los de la vía.

- id: fatiga-distracciones-035
  section: Enfermedades y alergias
  text: ¿Puede conducir una persona que padece una enfermedad crónica?
  options:
    - right: Sí, en muchos casos, si la tiene controlada y sigue el consejo médico.
    - wrong: Sí, si suspende la medicación los días en que vaya a conducir.
    - wrong: No.
  explanation: >-
    Muchas enfermedades crónicas permiten conducir. Hay que conocer bien la dolencia y los efectos de su
    tratamiento, evitar lo que desencadena las crisis y hacer caso al médico. Dejar la medicación por
    cuenta propia aumenta el riesgo.
  frequent: true

- id: fatiga-distracciones-036
  section: Enfermedades y alergias
  text: ¿Qué debe hacer un conductor diabético que nota en marcha sudor frío, temblor y mareo?
  options:
    - wrong: Tomar algo de azúcar sin detenerse y continuar a menor velocidad.
    - right: Parar cuanto antes en un lugar seguro y no seguir hasta recuperarse.
    - wrong: Continuar hasta el centro de salud más próximo, con la señal de emergencia.
  explanation: >-
    Son avisos de una bajada de azúcar, que puede acabar en un desmayo. Durante una crisis, o en la fase
    aguda de cualquier enfermedad, no se conduce: primero se para, después se toma el remedio y, si hace
    falta, se pide ayuda.

- id: fatiga-distracciones-037
  section: Enfermedades y alergias
  text: ¿Qué grupo de enfermedades supone, por lo general, más riesgo para la conducción?
  options:
    - wrong: Los trastornos digestivos y renales.
    - wrong: Las enfermedades de los huesos y las articulaciones.
    - right: Los trastornos neurológicos y mentales.
  explanation: >-
    Las enfermedades neurológicas, como la epilepsia o las demencias, y los trastornos mentales afectan
    directamente a la consciencia, la atención y las decisiones. Las demás también pueden influir, pero
    suelen hacerlo menos.

- id: fatiga-distracciones-038
  section: Enfermedades y alergias
  text: ¿Está prohibido conducir con una dolencia leve, como un catarro o un dolor de cabeza?
  options:
    - right: No, salvo que impida controlar el vehículo con seguridad.
    - wrong: No, porque una dolencia leve no altera la atención ni los reflejos.
    - wrong: Sí, mientras duren los síntomas o se tome medicación.
  explanation: >-
    Una dolencia leve no prohíbe conducir, pero resta atención y pide más prudencia: trayectos cortos,
    más distancia y cuidado con los medicamentos. El límite es que el conductor debe estar siempre en
    condiciones de controlar su vehículo.
  sources: [RGC art. 17.1]

- id: fatiga-distracciones-039
  section: Enfermedades y alergias
  text: Si es alérgico al polen, al conducir un turismo en primavera le conviene...
  options:
    - wrong: abrir las ventanillas, para que se renueve el aire.
    - right: cerrar las ventanillas y no poner fuerte la ventilación.
    - wrong: cerrar las ventanillas y poner la ventilación al máximo.
  explanation: >-
    Con las ventanillas abiertas entra el polen, y un chorro fuerte de aire lo remueve y lo lanza a la
    cara. Ayuda también llevar limpio el interior, usar gafas de sol y cambiar en primavera el filtro de
    polen del coche.
  frequent: true

- id: fatiga-distracciones-040
  section: Emociones y edad
  text: Si un conductor con depresión toma antidepresivos, ¿desaparece el riesgo al volante?
  options:
    - wrong: Sí.
    - wrong: No, y hay que reducir o suspender la dosis para conducir.
    - right: No; pueden dar somnolencia, y hay que consultar al especialista.
      was: No; pueden dar somnolencia, y debe consultar a su especialista.
  explanation: >-
    La depresión produce distracciones, inseguridad y sueño, y sus medicamentos pueden añadir somnolencia
    o visión borrosa, sobre todo al principio. El especialista dirá si se puede conducir; el tratamiento
    nunca se interrumpe por cuenta propia.
  frequent: true

- id: fatiga-distracciones-042
  section: Emociones y edad
  text: ¿Qué situaciones resultan más difíciles a los conductores de edad avanzada?
  options:
    - wrong: Las rutinarias, como los trayectos cortos que ya conocen.
    - right: Las complejas, como incorporarse a una vía rápida con tráfico.
    - wrong: Las que exigen circular despacio, como una calle tranquila.
  explanation: >-
    Con la edad se tarda más en procesar la información y en decidir. Por eso cuestan más las situaciones
    con muchas cosas que atender en poco tiempo: incorporaciones, cruces, giros a la izquierda y
    adelantamientos.
  frequent: true

- id: fatiga-distracciones-043
  section: Emociones y edad
  text: Con la edad avanzada, por lo general...
  options:
    - wrong: disminuyen la vista, el oído y el tiempo de reacción.
    - wrong: disminuye la vista, pero se toleran mejor los deslumbramientos.
    - right: disminuyen la vista y el oído, y aumenta el tiempo de reacción.
  explanation: >-
    Con los años se ve y se oye peor, los faros deslumbran más, es más fácil distraerse y se tarda más
    en reaccionar, es decir, el tiempo de reacción aumenta. Por eso hay reconocimientos médicos
    periódicos para renovar el permiso.
  frequent: true

- id: fatiga-distracciones-044
  section: Navegador y pantallas
  text: ¿Cuál de estos dispositivos está permitido llevar en un vehículo?
  options:
    - wrong: Un detector de radares, mientras vaya desconectado.
    - right: Un avisador que informa de la posición de los radares.
    - wrong: Un inhibidor de radares, mientras vaya desconectado.
  explanation: >-
    El avisador, como el de muchos navegadores, solo consulta una lista de posiciones y es legal. El
    detector capta la señal del radar y el inhibidor la interfiere: está prohibido llevarlos, aunque no se
    usen. Restan 3 y 6 puntos, respectivamente.
  sources: [RGC art. 18.3, LSV anexo II.5, LSV anexo II.21]
  reform: true

- id: fatiga-distracciones-045
  section: Emociones y edad
  text: ¿Cómo puede afectar un estrés prolongado a las decisiones del conductor?
  options:
    - wrong: Las hace más rápidas y también más acertadas.
    - right: Las hace más lentas y con más errores.
    - wrong: Las hace más lentas, pero más prudentes.
  explanation: >-
    La tensión mantenida agota: el conductor se distrae con facilidad, tarda más en decidir y se
    equivoca más. Que vaya con prisa no significa que decida mejor, y tampoco gana en prudencia, porque
    el estrés lo vuelve más temerario.
