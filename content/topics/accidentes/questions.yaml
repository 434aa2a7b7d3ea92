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

- id: accidentes-002
  section: Por qué hay accidentes
  text: ¿Podría evitarse la mayoría de los accidentes de tráfico?
  options:
    - wrong: No, porque son sucesos fortuitos que no se pueden prever.
    - wrong: No, salvo que se mejoren las carreteras y su señalización.
    - right: Sí, porque sus principales causas dependen de quien conduce.
  explanation: >-
    Un accidente rara vez es cuestión de mala suerte: detrás suele haber velocidad, alcohol, cansancio o
    una distracción, riesgos que cada conductor puede eliminar. Mejorar las carreteras ayuda, pero la
    vía pesa mucho menos que la conducta.

- id: accidentes-003
  section: Por qué hay accidentes
  text: Los accidentes debidos al factor vehículo se reducen, sobre todo...
  options:
    - right: con un buen mantenimiento.
    - wrong: circulando por vías en buen estado.
    - wrong: llevando un equipamiento con protecciones.
  explanation: >-
    Los fallos del vehículo suelen venir de neumáticos, frenos o luces descuidados, y se previenen
    revisándolos a tiempo. El equipamiento reduce las lesiones y una buena carretera quita otros
    riesgos, pero no impiden que la moto falle.

- id: accidentes-004
  section: Por qué hay accidentes
  text: ¿Afectan los costes de los accidentes de tráfico a quien nunca ha sufrido uno?
  options:
    - wrong: No, los asumen por completo las aseguradoras.
    - wrong: No, recaen en las víctimas y en sus familias.
    - right: Sí, los soporta toda la sociedad.
  explanation: >-
    La sanidad, los rescates, los juzgados y las pensiones se pagan entre todos. A eso se suman los
    costes humanos, que ningún seguro repone: años de vida perdidos, capacidad de trabajo y sufrimiento.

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
    En las horas punta coinciden mucho tráfico y prisas, y a la vuelta del trabajo se añade el
    cansancio. Los accidentes de madrugada suelen ser graves, pero son muchos menos porque apenas
    circulan vehículos.

- id: accidentes-008
  section: Dónde, cuándo y a quién
  text: Los accidentes de tráfico son una de las principales causas de muerte entre los jóvenes. ¿Qué lo explica mejor?
  options:
    - wrong: Su mayor tiempo de reacción cuando surge un imprevisto.
    - right: Su inexperiencia y su tendencia a asumir riesgos.
    - wrong: La antigüedad y el mal estado de los vehículos que usan.
  explanation: >-
    Los jóvenes suelen tener buenos reflejos, pero les falta práctica para reconocer el peligro a tiempo
    y tienden a sobrestimar su habilidad. Pesa mucho más esa forma de conducir que el vehículo que
    lleven.

- id: accidentes-009
  section: Dónde, cuándo y a quién
  text: ¿Se considera a los motoristas un grupo vulnerable en el tráfico?
  options:
    - right: Sí, igual que a los peatones y a los ciclistas.
    - wrong: No, porque viajan en un vehículo de motor.
    - wrong: Sí, pero solo mientras son conductores noveles.
  explanation: >-
    Es vulnerable quien tiene más probabilidad de salir malparado de un accidente. El motorista no lleva
    carrocería que absorba el golpe, y eso no cambia por tener motor ni con los años de experiencia.

- id: accidentes-010
  section: Los riesgos de la moto
  text: En comparación con un turismo, una motocicleta de dos ruedas es...
  options:
    - right: menos visible y menos estable.
    - wrong: menos visible, pero más estable.
    - wrong: menos estable, pero más visible.
  explanation: >-
    Su silueta estrecha se oculta con facilidad tras otro vehículo o tras un montante del parabrisas, y
    con dos ruedas basta una pérdida de adherencia para caer. Ser más ágil que un turismo no la hace más
    estable.

- id: accidentes-011
  section: Los riesgos de la moto
  text: Una motocicleta y un turismo chocan. Si el motorista lleva casco y protecciones, ¿corre el mismo riesgo de lesión que el otro conductor?
  options:
    - wrong: Sí, el equipo compensa la falta de carrocería.
    - wrong: Sí, si el choque se produce en poblado.
    - right: No, el riesgo del motorista sigue siendo mucho mayor.
  explanation: >-
    El equipo reduce mucho las lesiones, pero no sustituye a la carrocería, el cinturón y los airbags de
    un turismo. El motorista recibe el golpe en su cuerpo y suele salir despedido, también a velocidades
    de ciudad.

- id: accidentes-012
  section: Los riesgos de la moto
  text: ¿Puede ser un factor de riesgo la gran capacidad de aceleración de una motocicleta?
  options:
    - wrong: No, porque permite alejarse antes de los demás vehículos.
    - wrong: No, salvo que el pavimento esté mojado.
    - right: Sí, porque sorprende a los demás conductores.
  explanation: >-
    Una moto que acelera con fuerza aparece en un instante donde otro conductor acababa de mirar sin ver
    a nadie. Ese riesgo existe también con el asfalto seco, así que conviene acelerar de forma
    progresiva y previsible.

- id: accidentes-013
  section: Los riesgos de la moto
  text: Cuando una motocicleta choca con otro vehículo, ¿qué tipo de colisión es más habitual?
  options:
    - wrong: El alcance a la moto cuando está detenida.
    - right: La frontal o frontolateral.
    - wrong: El roce al circular en paralelo.
  explanation: >-
    El caso típico es el del vehículo que gira o sale de un cruce sin ver la moto y le corta el paso, de
    modo que esta choca de frente. Los alcances a una moto detenida y los roces también ocurren, pero
    menos.

- id: accidentes-015
  section: Los riesgos de la moto
  text: Se acerca a un cruce detrás de un turismo que frena y se arrima a la derecha, sin intermitente. ¿Qué debe hacer con su motocicleta?
  options:
    - wrong: Ponerse a su derecha para que su conductor le vea.
    - wrong: Avisar con el claxon y pasar junto al bordillo.
    - right: Quedarse detrás, por si gira a la derecha.
  explanation: >-
    Frenar y arrimarse antes de un cruce anuncia un giro, aunque falte el intermitente. Al lado del
    coche la moto no se ve mejor: entra en su ángulo muerto y queda justo en la trayectoria que este va
    a seguir.

- id: accidentes-016
  section: Si te caes
  text: Si se cae de la motocicleta y se desliza por el asfalto, debe...
  options:
    - wrong: sujetarse al manillar para no separarse de la moto.
    - right: relajar el cuerpo y no levantarse hasta haberse detenido.
    - wrong: intentar ponerse de pie cuanto antes, aunque siga deslizándose.
  explanation: >-
    Deslizarse relajado sobre una zona amplia, como la espalda, reparte el roce. Quien intenta
    levantarse en movimiento sale dando vueltas, y quien se agarra a la moto puede quedar atrapado
    debajo de ella.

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
  text: Presencia un accidente con heridos en el que no está implicado y al que aún no ha llegado nadie. ¿Está obligado a ayudar?
  options:
    - wrong: No, esa obligación es de los implicados.
    - right: Sí, debe auxiliar a las víctimas o pedir auxilio.
    - wrong: Sí, pero solo si sabe primeros auxilios.
  explanation: >-
    El deber de auxilio alcanza a quien se ve implicado en un accidente, a quien lo presencia y a quien
    tiene conocimiento de él. No hace falta formación sanitaria: proteger el lugar y llamar al 112 ya es
    ayudar.
  sources: [LSV art. 51.1, RGC art. 129.1]

- id: accidentes-019
  section: La obligación de ayudar
  text: Pasa junto a un accidente que ya atienden los agentes y una ambulancia. Si no le indican nada, ¿debe detenerse?
  options:
    - right: No, debe seguir sin entorpecer.
    - wrong: Sí, para preguntar si necesitan su colaboración.
    - wrong: Sí, siempre que vea que hay heridos.
  explanation: >-
    Quien no está implicado no tiene que detenerse si los agentes ya han llegado o si es evidente que su
    ayuda no hace falta. Pararse, o frenar para mirar, estorba a los equipos de emergencia y puede
    causar otro accidente.
  sources: [RGC art. 129.3]

- id: accidentes-021
  section: La obligación de ayudar
  text: Un motorista causa un atropello con un herido grave y huye al ver que otras personas ya lo atienden. ¿Comete un delito por marcharse?
  options:
    - wrong: No, porque el herido no ha quedado desamparado.
    - wrong: No, salvo que el herido acabe muriendo después.
    - right: Sí, el de abandono del lugar del accidente.
  explanation: >-
    Irse voluntariamente, sin correr peligro, tras causar un accidente con fallecidos o con lesiones
    importantes es delito aunque la víctima esté atendida. El causante debe quedarse, avisar y esperar a
    los agentes.
  sources: [CP art. 382 bis.1, RGC art. 129.2.e]

- id: accidentes-022
  section: La obligación de ayudar
  text: En un accidente con un herido grave, ¿se pueden mover los vehículos antes de que lleguen los agentes?
  options:
    - right: Solo si lo exige la seguridad de los heridos o del tráfico.
    - wrong: Sí, siempre que antes se hagan fotografías de su posición.
    - wrong: No, aunque pongan en peligro a los heridos.
  explanation: >-
    Con muertos o heridos graves hay que conservar la posición de los vehículos y las huellas, que
    sirven para aclarar responsabilidades, y unas fotos no eximen de ello. Pero la seguridad de los
    heridos y de la circulación está por encima de las pruebas.
  sources: [RGC art. 129.2.c]

- id: accidentes-025
  section: Proteger y avisar
  text: Es el primero en llegar al accidente de la imagen, en el que hay heridos. ¿En qué orden debe actuar?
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

- id: accidentes-026
  section: Proteger y avisar
  text: Se detiene para ayudar en un accidente ocurrido en carretera. ¿Dónde debe dejar su motocicleta?
  options:
    - wrong: Atravesada en el carril, para cortar el paso al resto del tráfico.
    - right: Donde no cree un nuevo peligro, a ser posible fuera de la calzada.
    - wrong: En la calzada, lo más cerca posible de los heridos.
  explanation: >-
    Quien se detiene a ayudar debe hacerlo sin añadir otro peligro. Una moto cruzada en el carril se ve
    mal y no frena a un coche: si recibe un golpe, puede salir lanzada contra los heridos o contra
    quienes los atienden.
  sources: [RGC art. 129.2.a, RGC art. 129.3]

- id: accidentes-027
  section: Proteger y avisar
  text: Una motocicleta accidentada ha quedado en el suelo con el motor en marcha y pierde gasolina. Lo primero que conviene hacer con ella es...
  options:
    - right: quitar el contacto.
    - wrong: echar agua sobre la gasolina.
    - wrong: levantarla y ponerla sobre el caballete.
  explanation: >-
    Con gasolina derramada, una chispa basta para provocar un incendio: se para el motor, se quita el
    contacto y se impide que alguien fume cerca. El agua solo extiende el combustible, y mover la moto
    en marcha añade riesgo.

- id: accidentes-028
  section: Proteger y avisar
  text: Al llamar al 112 por un accidente, ¿qué información es la más importante?
  options:
    - right: El lugar exacto y el número y estado de los heridos.
    - wrong: Las matrículas y las aseguradoras de los vehículos.
    - wrong: El nombre de los heridos y el teléfono de sus familiares.
  explanation: >-
    Con la vía, el punto kilométrico y el sentido, la ayuda llega sin rodeos; con el número y el estado
    de las víctimas se decide qué medios enviar. Los nombres, las matrículas y los seguros pueden
    esperar.

- id: accidentes-029
  section: Socorrer al herido
  text: Un motorista accidentado está consciente, respira bien y dice que el casco le agobia. ¿Debe quitárselo usted?
  options:
    - wrong: Sí, porque está consciente y lo pide.
    - right: No, debe dejárselo puesto y abrirle la pantalla.
    - wrong: Sí, si puede mover bien los brazos y las piernas.
  explanation: >-
    Estar consciente o mover las extremidades no descarta una fractura en el cuello. Mientras el herido
    respire bien, el casco se deja puesto hasta que lleguen los sanitarios; se le abre la pantalla y se
    le tranquiliza.

- id: accidentes-030
  section: Socorrer al herido
  text: Como norma general, no se retira el casco a un motorista herido porque al hacerlo se puede...
  options:
    - right: agravar una lesión de la columna cervical.
    - wrong: provocar una bajada de tensión.
    - wrong: alterar una prueba del accidente.
  explanation: >-
    Al tirar del casco se mueve el cuello y, si hay una vértebra rota, la médula puede dañarse y causar
    una parálisis o la muerte. El motivo es proteger la columna, no conservar pruebas ni mantener la
    tensión.

- id: accidentes-031
  section: Socorrer al herido
  text: ¿En qué caso está justificado quitar el casco a un motorista accidentado antes de que lleguen los sanitarios?
  options:
    - wrong: Siempre que esté inconsciente, aunque respire bien.
    - wrong: Cuando se queja de un fuerte dolor en el cuello.
    - right: Cuando no respira y hay que reanimarlo.
  explanation: >-
    Si el herido no respira, abrir la vía aérea es más urgente que el riesgo para el cuello. Se hace, a
    ser posible, entre dos personas: una sujeta la cabeza y otra retira el casco. Estar inconsciente no
    basta, y el dolor de cuello aconseja no tocarlo.

- id: accidentes-033
  section: Socorrer al herido
  text: ¿Se le puede tomar el pulso a un motorista accidentado sin quitarle el casco?
  options:
    - wrong: No, porque el casco tapa los puntos donde se toma.
    - right: Sí, en el cuello, sobre la arteria carótida.
    - wrong: Sí, pero solo si el casco es abierto.
  explanation: >-
    El pulso carotídeo se palpa con los dedos índice y corazón a un lado de la nuez, una zona que queda
    accesible incluso con un casco integral. Buscar el pulso nunca es motivo para retirar el casco.

- id: accidentes-035
  section: Socorrer al herido
  text: Si no se sospecha una lesión de columna, ¿para qué herido está indicada la postura de la imagen?
  picture:
    name: aid-recovery-position
    alt: Una persona tumbada de lado, con una mano bajo la mejilla y la pierna de arriba doblada hacia delante.
  options:
    - wrong: Para el que está inconsciente y ha dejado de respirar.
    - right: Para el que está inconsciente y respira con normalidad.
    - wrong: Para el que está consciente y tiene una pierna rota.
  explanation: >-
    La posición lateral de seguridad evita que la lengua o un vómito ahoguen a una persona inconsciente
    que respira. Si no respira, se la coloca boca arriba para reanimarla; con una fractura, lo indicado
    es no moverla.

- id: accidentes-037
  section: Hemorragias, heridas y quemaduras
  text: Un herido sangra de forma abundante por un corte en el antebrazo. ¿Qué debe hacer en primer lugar?
  options:
    - wrong: Colocar un torniquete por encima del codo.
    - wrong: Lavar la herida con agua y desinfectarla con alcohol.
    - right: Presionar sobre la herida con gasas o un paño limpio.
  explanation: >-
    La presión directa, firme y continua detiene la mayoría de las hemorragias. Si las gasas se empapan,
    se ponen otras encima sin retirar las primeras. Lavar no corta el sangrado, y el torniquete no es la
    primera medida ante un corte.

- id: accidentes-038
  section: Hemorragias, heridas y quemaduras
  text: Ha tenido que poner un torniquete para detener una hemorragia muy grave en una pierna. Mientras llega la ambulancia, debe...
  options:
    - right: anotar la hora y dejarlo a la vista.
    - wrong: quitarlo en cuanto deje de salir sangre.
    - wrong: cambiarlo por una venda a los cinco minutos.
  explanation: >-
    Los sanitarios necesitan ver el torniquete y saber cuánto tiempo lleva puesto, y son ellos quienes lo
    retiran. Si la herida deja de sangrar es porque está funcionando: al quitarlo o cambiarlo por una venda,
    la hemorragia volvería.

- id: accidentes-039
  section: Hemorragias, heridas y quemaduras
  text: Tras un fuerte golpe en la cabeza, un motorista sangra por la nariz y por un oído. ¿Conviene taponar esas hemorragias?
  options:
    - wrong: Sí, con gasas, para que no pierda más sangre.
    - right: No, hay que dejar que la sangre salga.
    - wrong: Sí, y además echarle la cabeza hacia atrás.
  explanation: >-
    Ese sangrado puede indicar una fractura de cráneo, y taponarlo retendría la sangre dentro. Se deja
    que salga, sin moverle la cabeza, y se informa al 112. Echarla hacia atrás pondría además en riesgo
    el cuello.

- id: accidentes-040
  section: Hemorragias, heridas y quemaduras
  text: Su pasajero se ha quemado con el tubo de escape y tiene tela pegada a la piel. ¿Qué debe hacer?
  options:
    - right: Enfriar la zona con agua, sin despegar la tela.
    - wrong: Retirar la tela con cuidado y enfriar la zona con hielo.
    - wrong: Aplicar una pomada y cubrir la zona con algodón.
  explanation: >-
    El agua fresca y abundante frena el daño y calma el dolor. La ropa adherida se deja, porque al tirar
    de ella se arranca la piel. El hielo lesiona aún más el tejido, y las pomadas y el algodón
    dificultan la cura.

- id: accidentes-041
  section: Hemorragias, heridas y quemaduras
  text: Si un herido tiene un trozo de metal clavado en el muslo, hay que...
  options:
    - wrong: extraerlo despacio y taponar la herida.
    - right: dejarlo donde está y evitar que se mueva.
    - wrong: presionar sobre él para cortar la hemorragia.
  explanation: >-
    El propio objeto hace de tapón, y sacarlo puede desencadenar una hemorragia grave. Se sujeta con
    gasas o paños colocados alrededor, sin apretar sobre él, y se deja que lo extraigan en el hospital.

- id: accidentes-042
  section: Averías y golpes sin heridos
  text: Tras un golpe sin heridos en una carretera, ¿está permitido rellenar el parte de accidente en el arcén?
  options:
    - wrong: Sí, si los conductores llevan el chaleco reflectante.
    - wrong: Sí, si los vehículos no invaden la calzada.
    - right: No, debe hacerse en un lugar seguro fuera de la vía.
  explanation: >-
    Está prohibido rellenar el parte en la plataforma de circulación, que incluye los carriles y los
    arcenes. El chaleco ayuda a ser visto, pero no convierte el arcén en un lugar seguro ni levanta la
    prohibición.
  sources: [RGC art. 130.5, RGC art. 130.3]
  reform: true

- id: accidentes-043
  section: Averías y golpes sin heridos
  text: En una autovía, su motocicleta se avería y necesita asistencia, pero aún puede circular con seguridad. Debe...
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
  text: Circulando en su motocicleta, ve un turismo con una baliza V-16 que destella en amarillo sobre el techo. ¿Qué indica?
  options:
    - right: Que ha quedado inmovilizado o ha perdido su carga.
    - wrong: Que circula despacio y puede ser adelantado.
    - wrong: Que es un vehículo prioritario.
  explanation: >-
    La V-16 avisa de que un vehículo ha quedado inmovilizado o de que su carga ha caído a la calzada.
    Desde 2026 sustituye a los triángulos, de modo que no hay que contar con otro aviso en el
    suelo. No señala un vehículo lento ni da prioridad.
  sources: [RGVeh anexo XI.V-16, RGC art. 130.4]
  reform: true
