- id: accidentes-029
  section: Socorrer al herido
  text: Un motorista accidentado está consciente, respira bien y dice que el casco de protección le agobia. ¿Debe quitárselo usted?
  options:
    - wrong: Sí, porque está consciente y lo pide.
    - right: No, debe dejárselo puesto y abrirle la pantalla.
    - wrong: Sí, si puede mover bien los brazos y las piernas.
  explanation: >-
    Estar consciente o mover las extremidades no descarta una fractura en el cuello. Mientras el herido
    respire bien, el casco se deja puesto hasta que lleguen los sanitarios; se le abre la pantalla y se
    le tranquiliza.
  frequent: true

- id: accidentes-025
  section: Proteger y avisar
  text: ¿En qué orden debe actuar quien llega el primero a este accidente, en el que hay heridos?
  picture:
    name: road-crash-scene
    alt: Dos turismos han chocado y ocupan un carril de una carretera de doble sentido. Una motocicleta naranja se acerca por detrás.
  options:
    - right: Proteger la zona, avisar al 112 y socorrer a los heridos.
    - wrong: Socorrer a los heridos, avisar al 112 y proteger la zona.
    - wrong: Avisar al 112, socorrer a los heridos y proteger la zona.
  explanation: >-
    Es la conducta PAS: proteger, avisar y socorrer. Si se atiende a los heridos o se telefonea sin
    haber señalizado antes el lugar, otro vehículo puede arrollar a las víctimas y a quien las ayuda.
  frequent: true

- id: accidentes-016
  section: Si te caes
  text: Si se cae de la motocicleta y se desliza por el asfalto, debe...
  options:
    - wrong: sujetarse al manillar para no separarse de la moto.
    - right: relajar el cuerpo y no levantarse hasta haberse detenido.
    - wrong: intentar ponerse de pie cuanto antes, aunque siga deslizándose.
  explanation: >-
    Deslizarse relajado sobre una zona amplia, como la espalda, reparte el roce; si se puede, hay que
    apartarse de los obstáculos. Quien intenta levantarse en movimiento sale dando vueltas, y quien se
    agarra a la moto puede quedar atrapado debajo de ella.
  frequent: true

- id: accidentes-001
  section: Por qué hay accidentes
  text: ¿Qué factor de riesgo está presente en la mayor parte de los accidentes de tráfico?
  options:
    - wrong: El estado de la vía y su entorno.
    - wrong: El vehículo.
    - right: El factor humano.
  explanation: >-
    Los errores y las imprudencias de las personas, como distraerse, correr o beber, están detrás de
    entre el 70 y el 90 % de los accidentes. La vía y el tiempo influyen bastante menos, y los fallos
    del vehículo son la causa menos frecuente.
  frequent: true

- id: accidentes-002
  section: Por qué hay accidentes
  text: ¿Podría evitarse la mayoría de los accidentes de tráfico?
  options:
    - wrong: No, porque son sucesos fortuitos que no se pueden prever.
    - wrong: No, porque casi todos se deben a fallos mecánicos o de la vía.
    - right: Sí, porque sus principales causas dependen de quien conduce.
  explanation: >-
    Un accidente rara vez es cuestión de mala suerte: detrás suele haber velocidad, alcohol, cansancio,
    una distracción o una prioridad que no se respeta, riesgos que cada conductor puede eliminar. La vía
    y los fallos mecánicos pesan mucho menos que la conducta.
  frequent: true

- id: accidentes-003
  section: Por qué hay accidentes
  text: Los accidentes debidos al factor vehículo disminuyen, sobre todo...
  options:
    - right: con un buen mantenimiento.
    - wrong: circulando por vías en buen estado.
    - wrong: llevando un equipamiento con protecciones.
  explanation: >-
    Los fallos del vehículo suelen venir de neumáticos, frenos o luces descuidados, y se previenen
    revisándolos a tiempo. El equipamiento reduce las lesiones y una buena carretera quita otros
    riesgos, pero no impiden que la moto falle.
  frequent: true

- id: accidentes-004
  section: Por qué hay accidentes
  text: ¿Afectan los costes de los accidentes de tráfico a quien nunca ha sufrido uno?
  options:
    - wrong: No, los asumen por completo las aseguradoras.
    - wrong: No, recaen en las víctimas y en sus familias.
    - right: Sí.
      was: Sí, los soporta toda la sociedad.
  explanation: >-
    La sanidad, los rescates, los juzgados y las pensiones los paga toda la sociedad, no solo las
    aseguradoras o las víctimas. A eso se suman los costes humanos, que ningún seguro repone: años de
    vida perdidos, capacidad de trabajo y sufrimiento.
  frequent: true

- id: accidentes-101
  section: Por qué hay accidentes
  text: Se calcula que el factor humano interviene en un porcentaje de los accidentes situado entre...
  options:
    - wrong: el 10 y el 35 %.
    - wrong: el 40 y el 60 %.
    - right: el 70 y el 90 %.
  explanation: >-
    Los errores y las imprudencias aparecen en entre el 70 y el 90 % de los accidentes. Del 10 al 35 %
    corresponde a la vía y su entorno, y del 4 al 13 %, al vehículo. Suman más de cien porque en un
    mismo accidente pueden coincidir varios factores.

- id: accidentes-103
  section: Por qué hay accidentes
  text: La capacidad productiva que se pierde por las secuelas de un accidente se cuenta entre los costes...
  options:
    - wrong: materiales.
    - right: humanos.
    - wrong: administrativos.
  explanation: >-
    Los costes humanos son las vidas perdidas, la capacidad productiva que desaparece y el sufrimiento
    físico y psicológico. Aunque pueda medirse en dinero, no es un coste material, como los daños de la
    moto, ni administrativo, como el trabajo de policías y juzgados.

- id: accidentes-107
  section: Por qué hay accidentes
  text: ¿Cuál es la causa principal de las colisiones por alcance?
  options:
    - wrong: Llevar en mal estado el sistema de frenado.
    - wrong: Circular con el pavimento mojado.
    - right: Circular demasiado cerca del vehículo de delante.
  explanation: >-
    Un alcance es un golpe contra la parte trasera del vehículo que va delante. Casi siempre ocurre
    porque faltaba distancia para reaccionar y frenar. Unos frenos gastados o el suelo mojado lo
    facilitan, pero explican muchos menos casos.

- id: accidentes-118
  section: Por qué hay accidentes
  text: ¿Es el mal tiempo un factor de riesgo de accidente?
  options:
    - wrong: Sí, y forma parte del factor vehículo.
    - right: Sí, y forma parte del factor vía y entorno.
    - wrong: No, porque no depende del conductor.
  explanation: >-
    Es factor de riesgo todo lo que hace más probable un accidente, dependa o no de quien conduce. La
    lluvia, la niebla, el hielo y el viento pertenecen a la vía y su entorno, y se compensan con menos
    velocidad y más distancia.
  frequent: true

- id: accidentes-005
  section: Dónde, cuándo y a quién
  text: ¿En qué vías se registra el mayor número de fallecidos por accidente de tráfico?
  options:
    - wrong: En las autopistas y autovías.
    - right: En las carreteras convencionales.
    - wrong: En las vías urbanas.
  explanation: >-
    Las carreteras convencionales combinan velocidades altas con cruces, curvas y tráfico de frente. En
    autopistas y autovías se corre más, pero los sentidos van separados; en ciudad hay más accidentes,
    aunque suelen ser menos graves.
  frequent: true

- id: accidentes-006
  section: Dónde, cuándo y a quién
  text: Los atropellos de peatones son...
  options:
    - right: más frecuentes en poblado y más graves fuera de él.
    - wrong: más frecuentes fuera de poblado y más graves en él.
    - wrong: más frecuentes y también más graves en poblado.
  explanation: >-
    En ciudad, peatones y vehículos se cruzan sin cesar, y por eso allí ocurren casi todos los
    atropellos. En carretera hay muchos menos, pero la velocidad del impacto hace mucho más probable que
    el peatón muera.

- id: accidentes-007
  section: Dónde, cuándo y a quién
  text: En un día laborable, ¿cuándo suelen producirse más accidentes de tráfico?
  options:
    - wrong: De madrugada, con las vías casi vacías.
    - wrong: A media mañana, durante las horas de reparto.
    - right: En las horas de entrada y salida del trabajo.
  explanation: >-
    En un laborable, las horas punta reúnen mucho tráfico y prisas, y a la vuelta del trabajo se añade
    el cansancio. Si la pregunta es general y no habla de días laborables, el examen espera otra
    respuesta: los fines de semana y los festivos, sobre todo de madrugada.
  frequent: true

- id: accidentes-008
  section: Dónde, cuándo y a quién
  text: ¿Qué explica mejor que los accidentes de tráfico sean una de las principales causas de muerte entre los jóvenes?
  options:
    - wrong: Su tiempo de reacción y su falta de reflejos.
    - right: Su inexperiencia y su tendencia a asumir riesgos.
    - wrong: La antigüedad o el mal estado de sus vehículos.
  explanation: >-
    Los jóvenes suelen tener buenos reflejos, pero les falta práctica para reconocer el peligro a tiempo
    y tienden a sobrestimar su habilidad. Pesa mucho más esa forma de conducir que el vehículo que
    lleven, y por ella se les considera un grupo vulnerable.
  frequent: true

- id: accidentes-009
  section: Dónde, cuándo y a quién
  text: ¿Se considera a los motoristas un grupo vulnerable en el tráfico?
  options:
    - right: Sí.
      was: Sí, igual que a los peatones y a los ciclistas.
    - wrong: No, porque viajan en un vehículo de motor.
    - wrong: No, salvo mientras son conductores noveles.
  explanation: >-
    Lo son, igual que los peatones y los ciclistas. El motorista no lleva carrocería que absorba el
    golpe, y eso no cambia por tener motor ni con los años de experiencia. De hecho, mueren más
    motoristas que ciclistas o usuarios de ciclomotor.

- id: accidentes-104
  section: Dónde, cuándo y a quién
  text: De estas causas, ¿cuál provoca más muertes entre los jóvenes de 15 a 29 años?
  options:
    - wrong: Las enfermedades infecciosas.
    - wrong: Los ahogamientos.
    - right: Los accidentes de tráfico.
  explanation: >-
    El tráfico está entre las primeras causas de muerte de los jóvenes, muy por delante de las
    infecciones y los ahogamientos. El puesto exacto cambia con el año y el país, pero los test suelen
    dar por buena la respuesta de que es «la primera causa».
  frequent: true

- id: accidentes-105
  section: Dónde, cuándo y a quién
  text: En seguridad vial, se llama grupos vulnerables o de riesgo a los formados por quienes...
  options:
    - right: son más propensos a sufrir accidentes o a salir heridos de ellos.
    - wrong: cometen más infracciones o han perdido más puntos.
    - wrong: recorren más kilómetros al año por motivos de trabajo.
  explanation: >-
    Son los usuarios más expuestos por su edad o por su forma de desplazarse: niños, jóvenes, mayores,
    peatones, ciclistas y quienes van en ciclomotor o en moto. Ser vulnerable no significa tener la
    culpa ni cometer más infracciones.

- id: accidentes-106
  section: Dónde, cuándo y a quién
  text: En carretera, ¿en qué tramos se produce un mayor número de accidentes?
  options:
    - wrong: En las curvas cerradas.
    - right: En las rectas.
    - wrong: En los cambios de rasante.
  explanation: >-
    Las rectas forman la mayor parte del recorrido y parecen fáciles: en ellas se corre más, se adelanta
    y baja la atención. Una curva o un cambio de rasante son puntos más delicados, pero suman menos
    accidentes.
  frequent: true

- id: accidentes-010
  section: Los riesgos de la moto
  text: En comparación con un turismo, una motocicleta de dos ruedas es...
  options:
    - right: menos visible y menos estable.
    - wrong: menos visible y más estable.
    - wrong: más visible y menos estable.
  explanation: >-
    Su silueta estrecha se oculta con facilidad tras otro vehículo o tras un montante del parabrisas, y
    con dos ruedas basta una pérdida de adherencia para caer. Ser más ágil que un turismo no la hace más
    estable.
  frequent: true

- id: accidentes-011
  section: Los riesgos de la moto
  text: En un choque con un turismo, ¿corre un motorista con casco de protección y traje integral el mismo riesgo de lesión que el otro conductor?
  options:
    - wrong: Sí.
    - wrong: Sí, cuando el choque se produce a velocidad de ciudad.
    - right: No, el riesgo del motorista sigue siendo mucho mayor.
  explanation: >-
    El equipo reduce mucho las lesiones, pero no sustituye a la carrocería, el cinturón y los airbags de
    un turismo. El motorista recibe el golpe en su cuerpo y suele salir despedido, también a velocidades
    de ciudad.
  frequent: true

- id: accidentes-012
  section: Los riesgos de la moto
  text: ¿Puede ser un factor de riesgo la gran capacidad de aceleración de una motocicleta?
  options:
    - wrong: No, porque permite alejarse antes de los demás vehículos.
    - wrong: Sí, porque alarga el tiempo de reacción del motorista.
    - right: Sí, porque sorprende a los demás conductores.
  explanation: >-
    Una moto que acelera con fuerza aparece en un instante donde otro conductor acababa de mirar sin ver
    a nadie. El tiempo de reacción no cambia, porque depende de la persona. Conviene acelerar de forma
    progresiva y previsible.

- id: accidentes-013
  section: Los riesgos de la moto
  text: Cuando una motocicleta choca con otro vehículo, ¿qué tipo de colisión es más habitual?
  options:
    - wrong: El alcance a la moto cuando está detenida.
    - right: La frontal o frontolateral.
    - wrong: El roce al circular en paralelo.
  explanation: >-
    El caso típico es el del vehículo que gira o sale de un cruce sin ver la moto y le corta el paso.
    Los alcances y los roces ocurren menos. Otra cosa es el accidente mortal más frecuente en carretera,
    que es la salida de la vía, muchas veces sin otro vehículo implicado.

- id: accidentes-108
  section: Los riesgos de la moto
  text: En las vías interurbanas, ¿en qué tipo de accidente fallecen más motoristas?
  options:
    - right: En las salidas de la vía.
    - wrong: En las colisiones por alcance.
    - wrong: En los choques con animales.
  explanation: >-
    La salida de la vía, a menudo en una curva tomada demasiado deprisa y sin otro vehículo implicado,
    es el accidente mortal más frecuente. Tras caer, el motorista puede golpearse con barreras, postes o
    árboles. Los alcances y los animales causan muchas menos muertes.

- id: accidentes-119
  section: Los riesgos de la moto
  text: Para prevenir colisiones con una motocicleta, los conductores de los demás vehículos deben...
  options:
    - wrong: advertirle su presencia con señales acústicas al acercarse.
    - wrong: seguirla más de cerca que a un turismo, para no perderla de vista.
    - right: respetar su prioridad y evitar circular en paralelo a ella.
  explanation: >-
    Muchos choques se evitan cediendo el paso a la moto cuando le corresponde y dejándole espacio,
    detrás y a los lados, porque puede desviarse de pronto para esquivar un bache. Seguirla de cerca
    expone a arrollar al motorista, y un bocinazo puede sobresaltarlo.

- id: accidentes-120
  section: Los riesgos de la moto
  text: Por lo general, los accidentes con víctimas en los que interviene una motocicleta son más numerosos...
  options:
    - right: en las vías urbanas, aunque los más graves ocurren fuera de ellas.
    - wrong: en las carreteras convencionales, donde también son más graves.
    - wrong: en las autopistas y autovías, aunque allí suelen ser leves.
  explanation: >-
    En ciudad hay muchas motos y muchos cruces, y por eso se registran más accidentes. En carretera hay
    menos, pero la velocidad los hace más graves: la mayoría de los motoristas fallecidos pierde la vida
    en vías interurbanas.

- id: accidentes-017
  section: Si te caes
  text: Tras una caída leve en la que no se ha hecho daño, el motor arranca con normalidad. ¿Basta con eso para reanudar la marcha?
  options:
    - right: No, antes hay que revisar frenos, dirección y fugas.
    - wrong: Sí, si no se enciende un testigo de avería.
    - wrong: No, antes debe autorizarlo un agente de tráfico.
  explanation: >-
    Una caída puede doblar una maneta, desalinear la dirección o abrir una fuga sin que se encienda
    ningún testigo. Se revisa la moto en un lugar seguro y, si todo está bien, se continúa sin necesidad
    de autorización.

- id: accidentes-018
  section: La obligación de ayudar
  text: ¿Está obligado a ayudar quien presencia, sin estar implicado, un accidente con heridos al que aún no ha llegado nadie?
  options:
    - wrong: No, salvo que sea sanitario o sepa primeros auxilios.
    - right: Sí, debe auxiliar a las víctimas o pedir auxilio.
    - wrong: Sí, debe trasladar a los heridos al hospital más próximo.
  explanation: >-
    El deber de auxilio alcanza a quien se ve implicado en un accidente, a quien lo presencia y a quien
    tiene conocimiento de él. No hace falta formación sanitaria: proteger el lugar y llamar al 112 ya es
    ayudar. El traslado se deja a los sanitarios.
  sources: [LSV art. 51.1, RGC art. 129.1]
  frequent: true

- id: accidentes-019
  section: La obligación de ayudar
  text: Si no le indican nada, ¿debe detenerse al pasar junto a un accidente que ya atienden los agentes y una ambulancia?
  options:
    - right: No, debe seguir sin entorpecer.
    - wrong: Sí, para preguntar si necesitan su colaboración.
    - wrong: No, pero debe llamar al 112.
  explanation: >-
    Quien no está implicado no tiene que detenerse ni dar aviso si los agentes ya han llegado o si es
    evidente que su ayuda no hace falta. Pararse, o frenar para mirar, estorba a los equipos de
    emergencia y puede causar otro accidente.
  sources: [RGC art. 129.3]

- id: accidentes-026
  section: Proteger y avisar
  text: ¿Dónde debe dejar su vehículo si se detiene para ayudar en un accidente en carretera?
  options:
    - wrong: Cruzado en el carril, como barrera que proteja a los heridos.
    - right: Donde no cree un nuevo peligro, a ser posible fuera de la calzada.
    - wrong: Lo más cerca posible de los heridos, en la calzada o en el arcén.
  explanation: >-
    Quien se detiene a ayudar debe hacerlo sin añadir otro peligro. Un vehículo cruzado en el carril o
    pegado a las víctimas es un obstáculo más: si recibe un golpe, puede salir lanzado contra los
    heridos o contra quienes los atienden.
  sources: [RGC art. 129.2.a, RGC art. 129.3]

- id: accidentes-030
  section: Socorrer al herido
  text: Como norma general, no se retira el casco de protección a un motorista herido porque al hacerlo se puede...
  options:
    - right: agravar una lesión de la columna cervical.
    - wrong: provocar una bajada brusca de la tensión.
    - wrong: acelerar la pérdida de calor del cuerpo.
  explanation: >-
    Al tirar del casco se mueve el cuello y, si hay una vértebra rota, la médula puede dañarse y causar
    una parálisis o la muerte. Solo se retira cuando hace falta para que el herido respire: para
    reanimarlo o porque se ahoga con un vómito.
  frequent: true

- id: accidentes-031
  section: Socorrer al herido
  text: ¿En cuál de estos casos está justificado quitar el casco a un motorista accidentado antes de que lleguen los sanitarios?
  options:
    - wrong: Cuando está inconsciente, aunque respire bien.
    - wrong: Cuando se queja de un fuerte dolor en el cuello.
    - right: Cuando no respira y hay que reanimarlo.
  explanation: >-
    Si no respira, o solo boquea, el aire importa más que el riesgo para el cuello. Se retira, a ser
    posible, entre dos personas, y las compresiones empiezan sin esperar a que esté fuera. También se
    quita si impide despejar un vómito. Estar inconsciente no basta.

- id: accidentes-033
  section: Socorrer al herido
  text: ¿Se le puede tomar el pulso a un motorista accidentado sin quitarle el casco?
  options:
    - wrong: No, porque el casco tapa los puntos donde se toma.
    - right: Sí, en el cuello, sobre la arteria carótida.
    - wrong: Sí, en la sien, metiendo los dedos bajo el casco.
  explanation: >-
    La carótida se palpa a un lado de la nuez, incluso con un casco integral, así que el pulso nunca es
    motivo para quitarlo. Aun así, quien no es sanitario no debe entretenerse en buscarlo: si el herido
    no responde ni respira con normalidad, se empieza a reanimar.
  frequent: true

- id: accidentes-116
  section: Socorrer al herido
  text: Como norma general, ¿conviene cambiar de sitio a un motorista herido mientras llega la ambulancia?
  options:
    - wrong: Sí, para acostarlo en una superficie más blanda.
    - wrong: Sí, cuando lo pide él mismo.
    - right: No.
      was: No, salvo que allí corra un peligro inmediato.
  explanation: >-
    Tras una caída de moto hay que contar con una lesión de columna, que cualquier movimiento puede
    agravar. Se protege el lugar y se deja al herido donde está. Solo un peligro inmediato, como el
    fuego o un atropello que no pueda evitarse, justifica llevárselo.

- id: accidentes-117
  section: Socorrer al herido
  text: ¿Puede dar un analgésico a un herido consciente y con fuertes dolores mientras llega la ambulancia?
  options:
    - right: No.
      was: No, no debe ingerir medicamentos ni bebidas.
    - wrong: Sí, si se vende sin receta.
    - wrong: Sí, con unos sorbos de agua.
  explanation: >-
    A un accidentado no se le da nada por la boca. Puede tener lesiones internas, vomitar o necesitar
    una operación, y un calmante oculta síntomas que los sanitarios deben valorar. Lo que sí ayuda es
    abrigarlo y tranquilizarlo.

- id: accidentes-035
  section: Si está inconsciente
  text: Si no se sospecha una lesión de columna, ¿para qué herido está indicada la postura de la imagen?
  picture:
    name: aid-recovery-position
    alt: Una persona tumbada de lado, con una mano bajo la mejilla y la pierna de arriba doblada hacia delante.
  options:
    - wrong: Para el que está inconsciente y ha dejado de respirar.
    - right: Para el que está inconsciente y respira con normalidad.
    - wrong: Para el que está consciente y tiene una pierna rota.
  explanation: >-
    La posición lateral de seguridad evita que la lengua o un vómito ahoguen a una persona inconsciente.
    Hay que seguir vigilándola: si deja de respirar o solo boquea, se la pone boca arriba para
    reanimarla. Con una fractura, lo indicado es no moverla.

- id: accidentes-110
  section: Si está inconsciente
  text: Un herido que no lleva casco está inconsciente y boca arriba. Para que la lengua no le impida respirar, hay que...
  options:
    - wrong: ponerle una prenda doblada bajo la cabeza.
    - wrong: sujetarle la lengua con los dedos.
    - right: elevarle el mentón con suavidad.
  explanation: >-
    Al perder la consciencia, la lengua cae hacia atrás y tapa la garganta. Elevar el mentón, moviendo
    el cuello lo menos posible, abre el paso del aire. Una almohada dobla el cuello y lo cierra más, y
    los dedos pueden provocar un vómito.

- id: accidentes-111
  section: Si está inconsciente
  text: Un motorista inconsciente, tendido boca arriba y con el casco puesto, empieza a vomitar. ¿Qué debe hacer?
  options:
    - right: Girarlo de lado en bloque y despejarle la boca.
    - wrong: Girarle solo la cabeza, sin moverle el tronco.
    - wrong: Abrirle la visera y mantenerlo boca arriba.
  explanation: >-
    Boca arriba puede ahogarse en muy poco tiempo. Se le gira de lado con la cabeza, el cuello y el
    tronco alineados, mejor entre varios, y si el casco impide despejarle la boca, se le quita. Girar
    solo la cabeza retuerce el cuello.

- id: accidentes-109
  section: Si no respira
  text: Un motorista accidentado no responde y solo da bocanadas aisladas y ruidosas. Tras avisar al 112, debe...
  options:
    - wrong: colocarlo en posición lateral de seguridad.
    - right: iniciar la reanimación cardiopulmonar.
    - wrong: vigilarlo y reanimarlo cuando cesen las bocanadas.
  explanation: >-
    Boquear no es respirar: es un signo de parada cardiaca, y hay que empezar las compresiones de
    inmediato. La posición lateral es para quien respira con normalidad, y esperar a que cesen las
    bocanadas hace perder minutos decisivos.

- id: accidentes-113
  section: Si no respira
  text: ¿Puede utilizar un desfibrilador automático quien no es sanitario?
  options:
    - wrong: No, debe reservarlo para el personal de la ambulancia.
    - wrong: Sí, después de diez minutos de compresiones sin resultado.
    - right: Sí, siguiendo las instrucciones del aparato y del 112.
  explanation: >-
    El desfibrilador se enciende en cuanto llega, porque su eficacia cae con cada minuto. Explica con
    una voz cómo pegar los parches y solo da la descarga si hace falta. Nadie toca al herido durante la
    descarga, y después se sigue comprimiendo.

- id: accidentes-037
  section: Hemorragias, heridas y quemaduras
  text: ¿Qué debe hacerse en primer lugar si un herido sangra de forma abundante por un corte en el antebrazo?
  options:
    - wrong: Hacer un torniquete con una venda o un pañuelo.
    - wrong: Lavar la herida con agua o con un desinfectante.
    - right: Presionar sobre la herida con gasas o un paño limpio.
  explanation: >-
    La presión directa, firme y continua detiene la mayoría de las hemorragias, y lavar no corta el
    sangrado. El torniquete no es la primera medida ante un corte, pero se pone sin demora si la presión
    no basta y peligra la vida.
  frequent: true

- id: accidentes-039
  section: Hemorragias, heridas y quemaduras
  text: Tras un fuerte golpe en la cabeza, un motorista sangra por la nariz y por un oído. ¿Conviene taponar esas hemorragias?
  options:
    - wrong: Sí, con gasas o un paño limpio.
    - right: No, hay que dejar que la sangre salga.
    - wrong: No, hay que echarle la cabeza hacia atrás.
  explanation: >-
    Ese sangrado puede indicar una fractura de cráneo, y taponarlo retendría la sangre dentro. Se deja
    que salga, sin moverle la cabeza, y se informa al 112. Echarla hacia atrás pondría además en riesgo
    el cuello.

- id: accidentes-040
  section: Hemorragias, heridas y quemaduras
  text: Su acompañante se ha quemado con el tubo de escape y tiene tela pegada a la piel. ¿Qué debe hacer?
  options:
    - right: Enfriar la zona con agua, sin despegar la tela.
    - wrong: Retirar la tela con cuidado y enfriar la zona con hielo.
    - wrong: Aplicar una pomada y cubrir la zona con algodón.
  explanation: >-
    El agua corriente y fresca, durante 20 minutos, frena el daño y calma el dolor. La ropa adherida se
    deja, porque al tirar de ella se arranca la piel. Después se cubre con una gasa húmeda, sin apretar.
    El hielo lesiona aún más el tejido, y las pomadas y el algodón dificultan la cura.

- id: accidentes-114
  section: Hemorragias, heridas y quemaduras
  text: La presión no detiene la grave hemorragia de este herido y hay que ponerle un torniquete. ¿Dónde se coloca?
  picture:
    name: aid-tourniquet-numbered
    alt: Una persona tendida con una herida en el muslo. El punto 1 está en el muslo, entre la cadera y la herida; el 2, sobre la herida; y el 3, pasada la rodilla.
  options:
    - right: En el punto 1.
    - wrong: En el punto 2.
    - wrong: En el punto 3.
  explanation: >-
    El torniquete va entre la herida y el corazón, de 5 a 7 centímetros por encima de ella y nunca sobre
    una articulación. Puesto sobre la propia herida o más abajo, no corta la sangre que llega por la
    arteria.

- id: accidentes-115
  section: Hemorragias, heridas y quemaduras
  text: Ante una hemorragia en un brazo o en una pierna, ¿se debe hacer un torniquete?
  options:
    - wrong: Sí, en cuanto la sangre empape la primera gasa.
    - right: No, salvo que sea muy grave y la presión no la detenga.
    - wrong: No, aunque sea muy grave, porque se perdería la extremidad.
  explanation: >-
    Casi todas las hemorragias ceden con presión directa, y sobre una gasa empapada se pone otra. El
    torniquete es el último recurso, pero si la presión falla o hay una amputación se coloca sin
    esperar: desangrarse es cuestión de minutos.

- id: accidentes-042
  section: Averías y golpes sin heridos
  text: Tras un golpe sin heridos en una carretera, ¿está permitido rellenar el parte de accidente en el arcén?
  options:
    - wrong: Sí, si los conductores llevan el chaleco reflectante.
    - wrong: Sí, con la señal de emergencia encendida.
    - right: No, debe hacerse en un lugar seguro fuera de la vía.
  explanation: >-
    Está prohibido rellenar el parte en la plataforma de circulación, que incluye los carriles y los
    arcenes. El chaleco y las luces ayudan a ser visto, pero no convierten el arcén en un lugar seguro
    ni levantan la prohibición.
  sources: [RGC art. 130.5, RGC art. 130.3]
  reform: true

- id: accidentes-043
  section: Averías y golpes sin heridos
  text: En una autovía, su motocicleta se avería y precisa asistencia, pero aún puede circular con seguridad. Debe...
  options:
    - wrong: detenerse de inmediato en el arcén y esperar a la grúa.
    - right: ir por el arcén derecho hasta la primera salida.
    - wrong: seguir despacio por el carril derecho hasta un taller.
  explanation: >-
    El vehículo que necesita auxilio y todavía puede avanzar debe dejar cuanto antes los carriles y
    dirigirse por el arcén derecho a la primera salida disponible. Detenerse en el arcén queda para
    cuando eso no sea posible.
  sources: [RGC art. 130.2]
  reform: true

- id: accidentes-044
  section: Averías y golpes sin heridos
  text: Su motocicleta ha quedado inmovilizada en el arcén de una autopista. Como norma general, ¿dónde debe esperar a la grúa?
  options:
    - right: En un lugar seguro, fuera de la calzada y del arcén.
    - wrong: En el arcén, junto a la moto y con el chaleco puesto.
    - wrong: En el arcén, 50 metros antes, avisando al tráfico.
  explanation: >-
    Si existe un lugar seguro fuera de la plataforma, por ejemplo tras la barrera, hay que ir a él,
    alejándose por el lado contrario al tráfico. No se debe caminar ni permanecer en los carriles ni en
    el arcén, tampoco con chaleco.
  sources: [RGC art. 130.3]
  reform: true

- id: accidentes-045
  section: Averías y golpes sin heridos
  text: ¿Qué indica un turismo con una baliza V-16 que destella en amarillo sobre el techo?
  options:
    - right: Que ha quedado inmovilizado o ha perdido su carga.
    - wrong: Que circula despacio y puede ser adelantado.
    - wrong: Que es un vehículo prioritario.
  explanation: >-
    La V-16 avisa de que un vehículo ha quedado inmovilizado o de que su carga ha caído a la calzada.
    Desde 2026 sustituye a los triángulos, de modo que no hay que contar con otro aviso en el suelo. No
    señala un vehículo lento ni da prioridad.
  sources: [RGVeh anexo XI.V-16, RGC art. 130.4]
  reform: true

- id: accidentes-121
  section: Los riesgos de la moto
  text: En ciudad, un camión que circula por el carril contiguo, a su izquierda, se acerca a un cruce donde podría girar a la derecha. ¿Dónde conviene que sitúe usted su motocicleta?
  options:
    - wrong: Junto a la puerta de la cabina, para quedar cerca de su conductor.
    - right: Por detrás del camión, a distancia.
    - wrong: A la altura de sus ruedas traseras, manteniendo la misma velocidad.
  explanation: >-
    El costado derecho de un camión, cabina incluida, es su mayor ángulo muerto, y al girar sus ruedas
    traseras se cierran hacia el bordillo. Estar cerca del conductor no significa que este vea la moto:
    lo seguro es quedarse atrás y no circular en paralelo.

- id: accidentes-122
  section: Los riesgos de la moto
  text: Sigue de frente en su motocicleta, con prioridad, y un turismo que viene en sentido contrario espera para girar a su izquierda. ¿Qué es lo más seguro?
  options:
    - wrong: Acelerar un poco, para dejar libre el cruce cuanto antes.
    - wrong: Mantener el ritmo y arrimarse al eje, para dejar claro que va a pasar.
    - right: Cortar gas y llevar los frenos preparados.
  explanation: >-
    El vehículo que gira sin haber visto la moto, o creyéndola más lejana, causa muchas colisiones
    frontolaterales. La prioridad no protege del golpe: conviene llegar más despacio y listo para
    frenar. Acelerar o acercarse al turismo deja menos margen si arranca.

- id: accidentes-123
  section: Dónde, cuándo y a quién
  text: Por lo general, el riesgo de sufrir un accidente grave es mayor...
  options:
    - wrong: en las madrugadas de los días laborables.
    - wrong: en las mañanas de los fines de semana y los festivos.
    - right: en las madrugadas de los fines de semana y los festivos.
  explanation: >-
    En las noches de ocio se juntan el alcohol, el sueño, la velocidad y muchos conductores jóvenes. Es
    la respuesta que espera el examen cuando pregunta en general. Si habla de un día laborable, las
    peores horas son las de entrada y salida del trabajo.
