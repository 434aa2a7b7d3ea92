- id: alcohol-drogas-001
  section: Efectos del alcohol
  text: Al adelantar, ¿cómo apreciará un conductor que ha bebido la distancia y la velocidad del vehículo que viene de frente?
  options:
    - right: Calculará mal las dos.
    - wrong: Calculará bien las dos, aunque reaccionará más tarde.
    - wrong: Calculará mal su velocidad, pero bien su distancia.
  explanation: >-
    El alcohol no solo retrasa la reacción: también altera la percepción. Se calculan mal las distancias,
    la velocidad propia y la de los demás, y por eso se inician adelantamientos o cruces para los que no
    hay tiempo.

- id: estado-conductor-038
  section: Medicamentos
  text: Si toma una cerveza mientras sigue un tratamiento con antihistamínicos para la alergia...
  options:
    - wrong: sus efectos pueden compensarse.
    - right: la somnolencia puede multiplicarse.
    - wrong: la tasa de alcohol puede duplicarse.
  explanation: >-
    Muchos antihistamínicos ya dan sueño por sí solos, y el alcohol refuerza ese efecto en lugar de
    contrarrestarlo. La mezcla no sube la tasa, pero puede impedir conducir con seguridad aunque esta
    quede muy por debajo del límite.

- id: alcohol-drogas-003
  section: Tasas de alcohol
  text: Con diez años de permiso, conduce un camión de 3.500 kg de masa máxima autorizada con mercancía propia no peligrosa. ¿Cuál es su tasa máxima de alcohol en aire espirado?
  options:
    - right: 0,25 miligramos por litro.
    - wrong: 0,15 miligramos por litro.
    - wrong: 0,30 miligramos por litro.
  explanation: >-
    La masa máxima autorizada es lo más que puede pesar el vehículo cargado. La tasa reducida se aplica a
    los de mercancías que superan los 3.500 kg; con 3.500 justos, o menos, rige la general, igual que en
    un turismo.
  sources: [RGC art. 20]

- id: alcohol-drogas-004
  section: Tasas de alcohol
  text: ¿Cuál de estos conductores, todos adultos y con más de dos años de permiso, no puede superar 0,15 mg/l de alcohol en aire espirado?
  options:
    - wrong: El de un turismo particular de nueve plazas.
    - right: El de un camión de 7.500 kg de masa máxima autorizada.
    - wrong: El de un turismo particular que arrastra un remolque ligero.
  explanation: >-
    La tasa reducida rige en los vehículos de mercancías de más de 3.500 kg y en los de viajeros de más
    de nueve plazas. Un turismo particular, es decir, un coche de hasta nueve plazas, tiene la general
    aunque lleve un remolque ligero (de hasta 750 kg).
  sources: [RGC art. 20]

- id: alcohol-drogas-005
  section: Tasas de alcohol
  text: El conductor de un taxi o de una ambulancia en servicio no puede circular con una tasa de alcohol en sangre superior a...
  options:
    - wrong: 0,15 gramos por litro.
    - wrong: 0 gramos por litro.
    - right: 0,3 gramos por litro.
  explanation: >-
    Los vehículos de servicio público y los de urgencia tienen la tasa reducida, como los de transporte
    escolar o de mercancías peligrosas: 0,3 g/l en sangre. La cifra de 0,15 es la de aire, en miligramos,
    y la tasa cero es la de los menores.
  sources: [RGC art. 20]
  frequent: true

- id: alcohol-drogas-006
  section: Tasas de alcohol
  text: ¿Puede un ciclista adulto circular después de haber bebido alcohol?
  options:
    - right: Sí, si no supera 0,25 mg/l en aire, aunque no es aconsejable.
    - wrong: Sí, si no supera 0,50 mg/l en aire, al no precisar permiso.
    - wrong: No; los ciclistas tienen tasa cero, aunque sean adultos.
  explanation: >-
    Un ciclista es un conductor, y tiene la tasa general: 0,25 mg/l en aire o 0,5 g/l en sangre. Que no
    necesite permiso no le da un límite más alto. La tasa cero es la de los menores de edad, vayan en el
    vehículo que vayan.
  sources: [RGC art. 20, LSV art. 14.1]

- id: alcohol-drogas-007
  section: Tasas de alcohol
  text: Quien obtiene su primer permiso de conducción a los 20 años, ¿durante cuánto tiempo tiene una tasa máxima de 0,3 g/l de alcohol en sangre?
  options:
    - wrong: Durante un año.
    - right: Durante dos años.
    - wrong: Durante tres años.
  explanation: >-
    La tasa reducida dura los dos años siguientes a la obtención del primer permiso, sea de la clase que
    sea. Es fácil confundirla con la placa L de conductor novel, que se lleva un solo año: al quitarla
    aún queda otro año con el límite más bajo.
  sources: [RGC art. 20]

- id: estado-conductor-015
  section: Cómo sube y baja la tasa
  text: ¿Puede dar positivo por la mañana quien bebió mucho por la noche y ha dormido cinco horas?
  options:
    - wrong: No, salvo que se note mareado o con resaca.
    - right: Sí.
      was: Sí, dormir no acelera la eliminación.
    - wrong: No; cinco horas de sueño suelen bastar para eliminarlo.
  explanation: >-
    Tras un consumo elevado, el cuerpo necesita muchas horas para eliminar el alcohol, y durmiendo lo
    hace incluso más despacio. Es posible levantarse despejado y con una tasa superior a la permitida.

- id: estado-conductor-017
  section: Cómo sube y baja la tasa
  text: Si dos personas de 55 y 90 kg beben lo mismo en iguales condiciones, ¿cuál alcanzará normalmente una tasa más alta?
  options:
    - wrong: La de 90 kg.
    - right: La de 55 kg.
      was: El que pesa menos.
    - wrong: Las dos tendrán la misma.
  explanation: >-
    En un cuerpo más pequeño el alcohol se reparte en menos líquido y queda más concentrado. Por eso la
    misma bebida no produce la misma tasa en todo el mundo, y no sirve guiarse por lo que aguanta otra
    persona.

- id: alcohol-drogas-008
  section: Cómo sube y baja la tasa
  text: ¿Puede saber con exactitud su tasa de alcoholemia contando las copas que ha tomado?
  options:
    - wrong: Sí, conociendo su graduación y el propio peso.
    - right: No.
      was: No; varía de una persona a otra, e incluso de un día a otro.
    - wrong: Sí, con una tabla de equivalencias entre bebidas.
  explanation: >-
    Además de la cantidad, influyen el peso, el sexo, lo que se haya comido, la rapidez al beber y el
    estado de ese día. Las tablas dan solo una aproximación: la única forma de asegurarse de no dar
    positivo es no beber.
  frequent: true

- id: alcohol-drogas-009
  section: Cómo sube y baja la tasa
  text: ¿A qué conductores suele afectar más una misma cantidad de alcohol?
  options:
    - wrong: A los adultos de entre 30 y 50 años.
    - wrong: A los mayores de 65 años; los menores lo toleran mejor.
    - right: A los menores de 18 años y a los mayores de 65.
  explanation: >-
    Los más jóvenes y los mayores son más sensibles al alcohol. También afecta más a quien está cansado y
    a quien tiene poca experiencia, porque aún no ha automatizado los movimientos de la conducción.

- id: alcohol-drogas-010
  section: Las pruebas
  text: Quien conduce una bicicleta o un patinete eléctrico, ¿está obligado a someterse a las pruebas de alcohol y de drogas?
  options:
    - right: Sí, a las dos, como los demás conductores.
    - wrong: Sí a la de alcohol; a la de drogas, no.
    - wrong: No, salvo que se vea implicado en un accidente.
  explanation: >-
    La obligación alcanza al conductor de cualquier vehículo, necesite permiso o no, y vale para el
    alcohol y para las drogas. No hace falta que haya un accidente: también pueden pedírselas en un
    control preventivo.
  sources: [LSV art. 14.2, RGC art. 21, RGC art. 28.1.b]
  frequent: true

- id: alcohol-drogas-011
  section: Las pruebas
  text: ¿Está obligado un peatón a someterse a la prueba de alcoholemia?
  options:
    - wrong: No, salvo que presente síntomas evidentes de estar bajo los efectos del alcohol.
    - right: No, salvo que esté implicado en un accidente o haya cometido una infracción.
    - wrong: Sí, si se lo piden en un control preventivo, igual que los conductores.
  explanation: >-
    Los controles preventivos son para los conductores. Los demás usuarios de la vía, como los peatones,
    deben hacer la prueba en dos casos: si están implicados en un accidente de tráfico o si han cometido
    una infracción.
  sources: [LSV art. 14.2, RGC art. 21]

- id: alcohol-drogas-012
  section: Las pruebas
  text: ¿Debe someterse a una segunda prueba de aire espirado el conductor que no alcanza la tasa máxima en la primera?
  options:
    - right: No, salvo que presente síntomas evidentes de estar bajo la influencia del alcohol.
    - wrong: No, salvo que sea conductor novel o profesional.
    - wrong: Sí; se efectúan dos pruebas, con diez minutos entre ellas, para mayor garantía.
  explanation: >-
    La segunda prueba se practica en dos casos: cuando la primera supera el límite y cuando, sin
    alcanzarlo, la persona muestra síntomas evidentes de ir bebida. Con un resultado negativo y sin
    síntomas, no se repite.
  sources: [RGC art. 23.1]

- id: estado-conductor-021
  section: Las pruebas
  text: ¿Puede un conductor que da positivo en el etilómetro pedir un análisis de sangre para contrastar el resultado?
  options:
    - right: Sí, y lo pagará él si resulta positivo.
      was: Sí, y lo pagará usted si resulta positivo.
    - wrong: No; ese análisis tiene que ordenarlo un juez.
    - wrong: Sí, y lo pagará la Administración aunque resulte positivo.
  explanation: >-
    El propio conductor puede solicitar la prueba de contraste, sin orden judicial. Debe depositar antes
    su importe, que se le devuelve si el análisis es negativo y se destina a pagarlo si confirma el
    positivo.
  sources: [LSV art. 14.5, RGC art. 23.3, RGC art. 23.4]

- id: estado-conductor-026
  section: Las pruebas
  text: ¿Cómo comprueban normalmente los agentes, en un control, si un conductor ha tomado drogas?
  options:
    - wrong: Con una muestra de orina.
    - right: Con una muestra de saliva.
    - wrong: Con el aire espirado.
  explanation: >-
    Se hace una prueba de saliva con un dispositivo autorizado y después se analiza una muestra, también
    de saliva. El aire espirado sirve para medir el alcohol, y los análisis clínicos quedan para el
    contraste o para casos justificados.
  sources: [LSV art. 14.3, LSV art. 14.5]

- id: estado-conductor-022
  section: Sanciones y delitos
  text: El conductor de un turismo que, requerido por un agente, se niega a realizar las pruebas de alcoholemia...
  options:
    - wrong: comete una infracción grave, con multa de 200 euros.
    - right: puede ser condenado por un delito.
    - wrong: puede ser multado, pero no comete delito.
  explanation: >-
    Negarse no libra de nada, haya síntomas o no: es un delito, con prisión de seis meses a un año y
    privación del derecho a conducir. Cuando no se castiga como delito, es una infracción muy grave, con
    1.000 euros y 6 puntos.
  sources: [CP art. 383, LSV art. 77.d, LSV art. 80.2.a, LSV anexo II.3]

- id: estado-conductor-025
  section: Sanciones y delitos
  text: Si da positivo en las pruebas de alcoholemia, ¿pueden los agentes inmovilizar su vehículo?
  options:
    - wrong: No, solo pueden denunciarle.
    - right: Sí, salvo que se haga cargo otra persona habilitada.
    - wrong: No, salvo que la tasa sea constitutiva de delito.
  explanation: >-
    Un positivo basta para inmovilizar el vehículo, aunque no llegue a ser delito, y también la negativa
    a hacer la prueba. Se evita si puede llevárselo otra persona habilitada, y se levanta en cuanto
    desaparece la causa, es decir, al volver a estar dentro de la tasa.
  sources: [RGC art. 25, LSV art. 104.1.d]

- id: alcohol-drogas-014
  section: Sanciones y delitos
  text: El delito de conducir un turismo bajo la influencia del alcohol o de las drogas, ¿puede castigarse con prisión?
  options:
    - right: Sí, de tres a seis meses, o bien con multa o trabajos comunitarios.
    - wrong: Sí, de uno a cuatro años, o bien con multa o trabajos comunitarios.
    - wrong: No; se castiga con multa y con la privación del derecho a conducir.
  explanation: >-
    El juez elige entre prisión de tres a seis meses, multa o trabajos en beneficio de la comunidad,
    aunque no haya habido accidente. Añade siempre la privación del derecho a conducir, por más de un año
    y hasta cuatro.
  sources: [CP art. 379]

- id: alcohol-drogas-015
  section: Sanciones y delitos
  text: ¿Qué sanción corresponde al conductor que da positivo en cocaína, sin que se aprecie influencia en su conducción?
  options:
    - wrong: 500 euros y 4 puntos.
    - right: 1.000 euros y 6 puntos.
    - wrong: 1.000 euros, sin pérdida de puntos.
  explanation: >-
    La mera presencia de drogas es una infracción muy grave, con 1.000 euros y 6 puntos, sea cual sea la
    cantidad. Los 500 euros y 4 puntos son el tramo más bajo del alcohol. Si la droga influyera en la
    conducción, sería un delito.
  sources: [LSV art. 77.c, LSV art. 80.2.a, LSV anexo II.2]

- id: alcohol-drogas-016
  section: Drogas
  text: ¿Está permitido conducir con presencia en el organismo de una sustancia considerada droga?
  options:
    - wrong: No, aunque se trate de un tratamiento recetado y se esté en condiciones de conducir.
    - wrong: Sí, si la cantidad es pequeña y no se aprecia influencia en la conducción.
    - right: No, salvo que se use por prescripción médica, como tratamiento, y se esté en condiciones.
  explanation: >-
    No hay una cantidad permitida. La ley solo exceptúa lo recetado como tratamiento, y solo si se puede
    conducir con diligencia, precaución y sin distracción. Si el examen pregunta por una droga concreta,
    como las anfetaminas, espera la regla sin más: está prohibido, y un tratamiento no basta como
    excusa.
  sources: [LSV art. 14.1]

- id: alcohol-drogas-017
  section: Drogas
  text: ¿Mejoran las drogas estimulantes la capacidad para conducir?
  options:
    - right: No; dan una falsa sensación de control y se perciben menos los riesgos.
    - wrong: Sí, mientras dura su efecto; el peligro empieza cuando este desaparece.
    - wrong: Sí, en dosis pequeñas, porque quitan el sueño.
  explanation: >-
    Ninguna droga hace conducir mejor, en ninguna dosis. Con cocaína o anfetaminas uno se siente
    despierto y capaz, pero se distrae y arriesga más, y pone en peligro a sus pasajeros y a todos los
    demás. Incluso sin alcohol, las drogas están detrás de muchos de los accidentes más graves.
  frequent: true

- id: estado-conductor-030
  section: Drogas
  text: ¿Qué efecto es característico del cannabis en un conductor?
  options:
    - right: Retrasa las reacciones y altera el cálculo de distancias.
    - wrong: Vuelve la conducción agresiva y muy competitiva.
    - wrong: Quita el sueño y oculta el cansancio durante varias horas.
  explanation: >-
    El cannabis adormece, hace reaccionar más tarde y cambia la percepción del tiempo, las distancias y
    los colores. Competir con los demás y no notar el cansancio es propio de los estimulantes, como la
    cocaína o las anfetaminas.
  frequent: true

- id: estado-conductor-032
  section: Drogas
  text: ¿Qué peligro tiene tomar anfetaminas para aguantar un viaje largo?
  options:
    - wrong: Relajan los músculos y adormecen poco a poco.
    - wrong: Vuelven al conductor lento, indeciso y demasiado cauto.
    - right: Ocultan el cansancio, que luego aparece de golpe.
  explanation: >-
    Las anfetaminas no descansan el cuerpo: tapan la fatiga con euforia. Cuando pasa el efecto, el
    agotamiento acumulado llega de repente y puede sorprender en plena marcha. Mientras dura, se conduce
    con más riesgo, no con más cautela.

- id: estado-conductor-034
  section: Drogas
  text: ¿Qué sustancias se caracterizan por hacer que el conductor vea u oiga cosas que no existen?
  options:
    - wrong: Los depresores, como los tranquilizantes.
    - right: Los alucinógenos, como el LSD.
    - wrong: Los opiáceos, como la morfina.
  explanation: >-
    Los alucinógenos deforman la realidad, el tiempo y el espacio, de modo que el conductor puede
    esquivar un obstáculo imaginario y no ver uno real. Los tranquilizantes y los opiáceos también son
    peligrosos, pero sobre todo porque adormecen.

- id: alcohol-drogas-018
  section: Drogas
  text: La duración máxima de los efectos del LSD, incompatibles con la conducción, es de...
  options:
    - wrong: unas dos horas.
    - right: unas doce horas.
    - wrong: unas cuatro horas.
  explanation: >-
    El LSD es un alucinógeno de efecto muy largo: puede prolongarse unas doce horas, con alucinaciones,
    pérdida de coordinación y reacciones de pánico. Esperar un rato después de tomarlo no permite
    conducir.

- id: alcohol-drogas-019
  section: Drogas
  text: Si un conductor mezcla alcohol con una droga estimulante, como la cocaína, los efectos...
  options:
    - wrong: se compensan, aunque la tasa no baja.
    - wrong: se retrasan y resultan más suaves.
    - right: se potencian y resultan imprevisibles.
  explanation: >-
    Un estimulante puede tapar la sensación de embriaguez, pero no baja la tasa ni devuelve los reflejos.
    La mezcla multiplica los efectos de forma difícil de prever, y lleva a conducir muy afectado creyendo
    estar bien.

- id: alcohol-drogas-020
  section: Medicamentos
  text: ¿Qué indica este símbolo en el envase de un medicamento?
  picture:
    name: driver-medicine-box
    alt: Una caja de medicamento con un triángulo de borde rojo que contiene un coche negro.
  options:
    - right: Que puede afectar a la conducción y conviene leer el prospecto.
    - wrong: Que está prohibido conducir mientras dure el tratamiento.
    - wrong: Que se puede conducir sin riesgo si se respeta la dosis.
  explanation: >-
    El triángulo rojo con un coche es un aviso, no una prohibición: el medicamento puede disminuir la
    capacidad para conducir. El prospecto explica de qué modo, y el médico o el farmacéutico dirán qué
    precauciones tomar.

- id: alcohol-drogas-021
  section: Medicamentos
  text: ¿Qué medicamentos pueden disminuir la capacidad para conducir?
  options:
    - wrong: Los que se venden con receta; los de venta libre, como los antigripales, son seguros.
    - right: Algunos, como los somníferos, los antidepresivos o ciertos analgésicos.
    - wrong: Los somníferos o los tranquilizantes; los analgésicos y los colirios no influyen.
  explanation: >-
    No todos los medicamentos afectan, pero sí muchos de uso corriente: somníferos, tranquilizantes,
    antidepresivos, antihistamínicos y analgésicos potentes. Algunos se venden sin receta, y hasta un
    colirio puede nublar la vista.
  frequent: true

- id: alcohol-drogas-022
  section: Medicamentos
  text: Si un medicamento puede afectar a la conducción, ¿cuándo suele ser mayor el riesgo?
  options:
    - wrong: Tras varias semanas con la misma dosis.
    - wrong: Al final del tratamiento o en la última toma.
    - right: Al empezar el tratamiento o al cambiar la dosis.
  explanation: >-
    Los primeros días el cuerpo aún no se ha adaptado y no se sabe cómo va a sentar el medicamento, y lo
    mismo ocurre al cambiar la dosis. Es entonces cuando más conviene evitar conducir o extremar la
    precaución.

- id: alcohol-drogas-023
  section: Medicamentos
  text: ¿Producen la misma somnolencia todos los antihistamínicos que se toman contra la alergia?
  options:
    - right: No; los más modernos suelen dar menos sueño.
    - wrong: No; los más modernos suelen dar más sueño.
    - wrong: Sí; el sueño depende de la dosis, no del tipo.
  explanation: >-
    Los antihistamínicos antiguos, o de primera generación, adormecen mucho; los más recientes, bastante
    menos. Por eso conviene decirle al médico que se conduce, para que elija el más adecuado, y no
    mezclarlos con alcohol.

- id: alcohol-drogas-024
  section: Medicamentos
  text: ¿Es prudente conducir tras tomar, para un dolor de espalda, un relajante muscular recetado a un familiar?
  options:
    - wrong: Sí, si el prospecto indica que sirve para ese dolor.
    - right: No; automedicarse aumenta el riesgo de accidente.
    - wrong: Sí, tomando la mitad de la dosis.
  explanation: >-
    Los relajantes musculares suelen dar sueño y restar fuerza y reflejos, incluso en dosis bajas, y no
    sientan igual a todo el mundo. Tomar medicamentos por cuenta propia es una de las formas más comunes
    de conducir afectado sin saberlo.

- id: alcohol-drogas-025
  section: Medicamentos
  text: Un somnífero tomado al acostarse, ¿puede afectar a la conducción a la mañana siguiente?
  options:
    - wrong: No, salvo que se tome con alcohol o en dosis doble.
    - wrong: No, si se ha dormido al menos seis horas.
    - right: Sí.
      was: Sí, incluso sin que el conductor lo note.
  explanation: >-
    Muchas pastillas para dormir siguen actuando horas después de levantarse, y dejan somnolencia y
    reflejos lentos de los que uno no siempre es consciente, aunque se tome la dosis normal. Quien las
    toma debe preguntar al médico si puede conducir por la mañana.

- id: alcohol-drogas-026
  section: Cómo sube y baja la tasa
  text: Si un hombre y una mujer del mismo peso beben lo mismo en iguales condiciones, la tasa de alcoholemia suele ser...
  options:
    - wrong: más alta en el hombre.
    - wrong: la misma en los dos.
    - right: más alta en la mujer.
  explanation: >-
    El alcohol se reparte por el agua del cuerpo, y las mujeres suelen tener una proporción menor de agua.
    Por eso, con el mismo peso y la misma bebida, tienden a alcanzar una tasa más alta. El límite legal es
    el mismo para todos.
