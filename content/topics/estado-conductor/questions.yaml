- id: estado-conductor-044
  section: Fatiga
  text: ¿Qué debe hacer si se nota muy cansado cuando le quedan 40 kilómetros para llegar?
  options:
    - wrong: Tomar un café y continuar.
    - right: Parar en un lugar seguro y descansar.
    - wrong: Aminorar la velocidad y continuar hasta el destino.
  explanation: >-
    Lo único que quita la fatiga es el descanso. El café y el aire en la cara despejan apenas un
    momento, y rodar más despacio no devuelve la atención perdida. Aguantar por estar cerca del destino
    es arriesgado: la fatiga puede pasar a sueño sin más aviso.
  frequent: true

- id: estado-conductor-007
  section: Cómo actúa el alcohol
  text: ¿Puede el alcohol empeorar la conducción aunque no se supere la tasa permitida?
  options:
    - right: Sí, la única tasa segura es cero.
    - wrong: No, hasta esa tasa es seguro.
    - wrong: No, salvo que se mezcle con medicamentos o drogas.
  explanation: >-
    El límite legal marca cuándo se sanciona, no cuándo empieza el peligro. Con cantidades pequeñas,
    también de cerveza o de vino, y sin otras sustancias, ya empeoran los reflejos y el cálculo de las
    distancias, por mucha experiencia o costumbre que se tenga.
  frequent: true

- id: estado-conductor-035
  section: Medicamentos, salud y emociones
  text: ¿Puede afectar a la conducción un antigripal o un producto de herbolario que se vende sin receta?
  options:
    - right: Sí, algunos dan sueño o restan reflejos.
    - wrong: No, a la dosis del prospecto.
    - wrong: No, salvo que se tome con alcohol o con otro fármaco.
  explanation: >-
    Que un producto se venda sin receta o sea de origen natural no lo hace inofensivo. Algunos
    antigripales, analgésicos y plantas relajantes adormecen por sí solos, incluso en la dosis normal,
    por lo que conviene leer el prospecto y preguntar en la farmacia.
  frequent: true

- id: estado-conductor-001
  section: Tasas de alcohol
  text: Un motorista de 30 años, con ocho de permiso, no puede circular con una tasa de alcohol en sangre superior a...
  options:
    - right: 0,5 gramos por litro.
    - wrong: 0,25 gramos por litro.
    - wrong: 0,2 gramos por litro.
  explanation: >-
    El límite general en sangre es de 0,5 gramos por litro, igual en moto que en turismo. La cifra de
    0,25 corresponde al aire espirado y se expresa en miligramos, y la rebaja a 0,2 de la que tanto se ha
    hablado no está en vigor.
  sources: [RGC art. 20]
  frequent: true

- id: estado-conductor-002
  section: Tasas de alcohol
  text: Como norma general, ¿cuál es la tasa máxima de alcohol en aire espirado para un motorista adulto con más de dos años de permiso?
  options:
    - wrong: 0,50 miligramos por litro.
    - wrong: 0,15 miligramos por litro.
    - right: 0,25 miligramos por litro.
  explanation: >-
    En el etilómetro, el límite general es de 0,25 miligramos por litro de aire, que equivale a 0,5
    gramos por litro de sangre. Conviene fijarse en la unidad. El límite de 0,15 es el de los dos
    primeros años de permiso y el de ciertos vehículos profesionales.
  sources: [RGC art. 20]
  frequent: true

- id: estado-conductor-003
  section: Tasas de alcohol
  text: Tiene 17 años y el permiso A1 desde hace diez meses. ¿Con qué tasa máxima de alcohol en aire espirado puede conducir?
  options:
    - wrong: Con 0,15 miligramos por litro.
    - right: Con 0 miligramos por litro.
    - wrong: Con 0,10 miligramos por litro.
  explanation: >-
    Un menor de edad no puede circular con nada de alcohol, ni en aire ni en sangre. Hasta marzo de 2022
    se le aplicaba la tasa de 0,15 de los dos primeros años de permiso, que ahora solo vale para quien ya
    ha cumplido los 18.
  sources: [LSV art. 14.1]
  reform: true
  frequent: true

- id: estado-conductor-004
  section: Tasas de alcohol
  text: Tiene 22 años y obtuvo el A2, su primer permiso, hace seis meses. ¿Puede conducir con 0,20 mg/l de alcohol en aire espirado?
  options:
    - right: No, porque su límite es de 0,15 mg/l.
    - wrong: Sí, porque no llega al límite de 0,25 mg/l.
    - wrong: No, porque su límite es de 0 mg/l el primer año.
  explanation: >-
    Durante los dos años siguientes a la obtención del permiso no se aplica la tasa general, sino la
    reducida: 0,15 mg/l en aire espirado, o 0,3 g/l en sangre. La tasa cero no depende de ser novel, sino
    de ser menor de edad.
  sources: [RGC art. 20]

- id: estado-conductor-005
  section: Tasas de alcohol
  text: La tasa cero de alcohol de los conductores menores de edad se aplica...
  options:
    - right: a cualquier vehículo, incluida la bicicleta.
    - wrong: a los vehículos con motor, pero no a la bicicleta.
    - wrong: al primer año de permiso, y después sube a 0,15 mg/l.
  explanation: >-
    La tasa cero depende de la edad, no del vehículo ni de la antigüedad del permiso. Hasta cumplir los
    18 años no se puede circular con alcohol en motocicleta, en ciclomotor, en patinete ni en bicicleta.
  sources: [LSV art. 14.1]
  reform: true

- id: estado-conductor-006
  section: Tasas de alcohol
  text: Obtuvo el A1, su primer permiso, con 17 años y hoy cumple 18. ¿Qué tasa máxima de alcohol en sangre se le aplica ahora?
  options:
    - wrong: 0 g/l, hasta cumplir dos años de permiso.
    - wrong: 0,5 g/l, por ser ya un conductor mayor de edad.
    - right: 0,3 g/l, hasta cumplir dos años de permiso.
  explanation: >-
    La tasa cero termina con la mayoría de edad, pero no se pasa directamente a la general. Mientras no
    hayan transcurrido dos años desde la obtención del permiso, el límite es de 0,3 g/l en sangre, o de
    0,15 mg/l en aire espirado.
  sources: [LSV art. 14.1, RGC art. 20]
  reform: true

- id: estado-conductor-101
  section: Tasas de alcohol
  text: Tiene 25 años, el permiso de la clase A2 desde hace cuatro y el B desde hace un mes. ¿Cuál es su tasa máxima de alcohol en aire al conducir su motocicleta?
  options:
    - right: 0,25 mg/l, porque ya pasaron sus dos primeros años de permiso.
    - wrong: 0,15 mg/l, hasta que el permiso B cumpla dos años.
    - wrong: 0,15 mg/l, hasta que el permiso B cumpla un año.
  explanation: >-
    La tasa reducida dura los dos años siguientes a la obtención del permiso que habilita para conducir,
    y con el A2 ya han pasado. Sacar después otra clase no reinicia el plazo: los test lo cuentan siempre
    desde el primer permiso.
  sources: [RGC art. 20]

- id: estado-conductor-008
  section: Cómo actúa el alcohol
  text: Al frenar ante un obstáculo, ¿qué distancia aumenta si el conductor ha ingerido alcohol?
  options:
    - wrong: La de frenado; la de reacción disminuye.
    - right: La de reacción y, con ella, la de detención.
    - wrong: La de reacción, sin que varíe la de detención.
  explanation: >-
    Quien ha bebido pierde equilibrio y coordinación y tarda más en empezar a frenar, y durante ese
    tiempo la moto sigue avanzando. Como la distancia de detención es la suma de la de reacción y la de
    frenado, al crecer la primera crece también el total.
  frequent: true

- id: estado-conductor-010
  section: Cómo actúa el alcohol
  text: Bajo los efectos del alcohol, el campo visual del conductor...
  options:
    - wrong: conserva su amplitud, con menos nitidez.
    - right: se estrecha y capta peor los laterales.
    - wrong: se ensancha y pierde detalle.
  explanation: >-
    El alcohol produce el llamado efecto túnel: se percibe lo que hay delante, pero se pierde información
    de los lados. Así es fácil no ver a un peatón o a un vehículo que se acerca a un cruce. No se trata
    solo de ver menos nítido.

- id: estado-conductor-102
  section: Cómo actúa el alcohol
  text: ¿Cómo influye el alcohol en la sensibilidad a la luz y en la atención del conductor?
  options:
    - right: Facilita el deslumbramiento y las distracciones.
    - wrong: Distrae más, pero deslumbra menos.
    - wrong: Deslumbra más, sin afectar a la atención.
  explanation: >-
    Con alcohol, el ojo se adapta peor a los cambios de luz: los faros ciegan más y se tarda más en
    recuperar la visión. Además cuesta mantener la atención y repartirla entre varias cosas, de modo que
    uno se distrae con más facilidad.

- id: estado-conductor-011
  section: Cómo actúa el alcohol
  text: ¿A qué se debe que, tras un par de copas, un conductor se note más seguro y hábil que de costumbre?
  options:
    - wrong: A que una dosis pequeña puede agilizar los reflejos.
    - wrong: A que el alcohol estimula el sistema nervioso.
    - right: A una falsa confianza causada por el alcohol.
  explanation: >-
    El alcohol no es un estimulante, sino un depresor: desinhibe y hace que uno sobrevalore su capacidad
    justo cuando esta ha disminuido. Ninguna dosis mejora los reflejos; esa seguridad es un síntoma más,
    y lleva a aceptar riesgos.

- id: estado-conductor-103
  section: Cómo actúa el alcohol
  text: En esta curva de alcoholemia, ¿a partir de cuándo afecta el alcohol a la conducción?
  picture:
    name: driver-alcohol-curve
    alt: Gráfica de la tasa de alcohol a lo largo del tiempo. El punto 1 está en una subida empinada; el 2, en lo más alto, y el 3, en una bajada larga y suave.
  options:
    - wrong: Desde el punto 2, cerca de una hora después.
    - wrong: Desde el tramo 3, horas después.
    - right: Desde el tramo 1, nada más beber.
  explanation: >-
    El alcohol empieza a pasar a la sangre y a actuar casi de inmediato. Lo que tarda cerca de una hora
    es el máximo, no el comienzo de los efectos, y estos continúan durante las horas que dura la
    eliminación.

- id: estado-conductor-012
  section: Cómo actúa el alcohol
  text: En esta curva de alcoholemia, ¿cuándo suele alcanzarse el punto 2?
  picture:
    name: driver-alcohol-curve
    alt: Gráfica de la tasa de alcohol a lo largo del tiempo. El punto 1 está en una subida empinada; el 2, en lo más alto, y el 3, en una bajada larga y suave.
  options:
    - right: De 30 a 90 minutos tras la última copa.
    - wrong: De 5 a 10 minutos tras la última copa.
    - wrong: De dos a tres horas tras la última copa.
  explanation: >-
    El alcohol tarda en pasar del aparato digestivo a la sangre, por lo que la tasa sigue subiendo
    después de dejar de beber y llega al máximo alrededor de una hora más tarde. Esperar unos minutos
    puede significar salir en el peor momento.
  frequent: true

- id: estado-conductor-014
  section: Cómo actúa el alcohol
  text: ¿Baja antes la tasa de alcohol si se toma café, se bebe agua o se hace ejercicio?
  options:
    - wrong: Sí; el ejercicio y el agua ayudan a expulsarlo por el sudor y la orina.
    - wrong: Sí, sobre todo con un café bien cargado.
    - right: No, solo baja con el paso del tiempo.
  explanation: >-
    Casi todo el alcohol lo elimina el hígado, a un ritmo que no aceleran estos trucos ni el sueño; por
    el sudor y la orina sale muy poco. El café puede hacer que uno se note más despejado, pero la tasa
    sigue siendo la misma.
  frequent: true

- id: estado-conductor-016
  section: Cómo actúa el alcohol
  text: Con la misma cantidad de alcohol, la tasa en sangre sube antes y llega más alto si se bebe...
  options:
    - wrong: junto con alimentos ricos en grasa.
    - wrong: repartida a lo largo de varias horas.
    - right: con el estómago vacío.
  explanation: >-
    En ayunas, el alcohol pasa a la sangre casi sin obstáculos y el máximo llega antes y es más alto.
    Comer o espaciar las copas hace más lenta la absorción, aunque no la impide ni convierte en seguro
    conducir después.

- id: estado-conductor-018
  section: Cómo actúa el alcohol
  text: ¿Protege de los accidentes estar acostumbrado a beber antes de conducir?
  options:
    - right: No.
      was: No, repetirlo hace más probable acabar sufriendo uno.
    - wrong: Sí, en parte, porque la tolerancia conserva sus reflejos.
    - wrong: Sí, si es un trayecto corto o conocido.
  explanation: >-
    El bebedor habitual nota menos los síntomas, pero su capacidad para conducir también empeora. Cada
    viaje con alcohol, aunque sea corto, es una nueva ocasión de accidente, y quien lo repite tiene
    muchas probabilidades de sufrirlo tarde o temprano.

- id: estado-conductor-019
  section: Controles y sanciones
  text: En un control preventivo, ¿está obligado a soplar en el etilómetro un conductor que no ha bebido?
  options:
    - right: Sí.
      was: Sí, siempre que se lo requieran.
    - wrong: No, salvo que presente síntomas.
    - wrong: No, salvo que haya cometido una infracción.
  explanation: >-
    Los controles preventivos obligan a cualquier conductor al que se le pida la prueba. Tener síntomas,
    cometer una infracción o verse implicado en un accidente son otros motivos para hacer la prueba,
    pero en un control no hace falta ninguno de ellos.
  sources: [LSV art. 14.2, RGC art. 21.d]

- id: estado-conductor-023
  section: Controles y sanciones
  text: Conducir una motocicleta es delito en todo caso cuando la tasa de alcohol en aire espirado supera...
  options:
    - wrong: 0,50 mg/l.
    - right: 0,60 mg/l.
    - wrong: 0,25 mg/l.
  explanation: >-
    Por encima de 0,60 mg/l en aire, o de 1,2 g/l en sangre, basta la cifra para que haya delito. Superar
    0,25 mg/l es una infracción muy grave, y 0,50 mg/l es el umbral por encima del cual, como norma
    general, se pierden más puntos.
  sources: [CP art. 379.2, LSV art. 77.c, LSV anexo II.1]

- id: estado-conductor-024
  section: Controles y sanciones
  text: Un motorista circula en zigzag, claramente afectado por la bebida, y da 0,50 mg/l en aire. ¿Puede haber cometido un delito?
  options:
    - wrong: No, porque no supera los 0,60 mg/l.
    - wrong: Sí, porque basta con superar los 0,25 mg/l.
    - right: Sí, por conducir bajo la influencia del alcohol.
  explanation: >-
    Hay dos formas de cometer este delito: superar 0,60 mg/l o conducir influido por el alcohol o las
    drogas, sea cual sea la tasa. Un positivo más bajo, sin que se pruebe esa influencia, se queda en
    infracción muy grave.
  sources: [CP art. 379.2]
  frequent: true

- id: estado-conductor-027
  section: Controles y sanciones
  text: En un control preventivo, las pruebas de detección de drogas son obligatorias para...
  options:
    - right: todo conductor requerido, tenga o no síntomas.
    - wrong: quien presente síntomas o haya infringido una norma, y nadie más.
    - wrong: los conductores noveles o profesionales; el resto puede negarse.
  explanation: >-
    Las pruebas de drogas obligan en los mismos casos que las de alcohol, incluidos los controles
    preventivos. Son independientes entre sí: el agente puede pedirlas aunque el conductor parezca estar
    bien y haya dado cero en el etilómetro.
  sources: [LSV art. 14.2, RGC art. 28.1.b, RGC art. 28.1.d]
  frequent: true

- id: estado-conductor-029
  section: Drogas
  text: ¿Puede conducir quien ha fumado cannabis y ya no nota sus efectos, si la droga sigue en su organismo?
  options:
    - right: No, está prohibida su mera presencia.
    - wrong: Sí, por debajo de la tasa máxima fijada para esa droga.
    - wrong: Sí, pasadas 24 horas desde el consumo.
  explanation: >-
    Para las drogas no existe una tasa permitida ni un plazo de espera. Circular con ellas en el
    organismo ya es una infracción muy grave, se noten o no sus efectos; si además influyen en la
    conducción, es un delito.
  sources: [LSV art. 14.1, LSV art. 77.c, CP art. 379.2]

- id: estado-conductor-104
  section: Drogas
  text: ¿Qué efecto tienen en común muchas drogas, sean depresoras, estimulantes o alucinógenas?
  options:
    - right: Alteran la percepción del tiempo y del espacio.
    - wrong: Producen somnolencia y relajación de los músculos.
    - wrong: Aumentan la percepción del riesgo y la prudencia.
  explanation: >-
    Aunque unas adormecen y otras excitan, muchas hacen calcular mal tiempos, distancias y velocidades, y
    ninguna es segura para conducir. La percepción del riesgo no aumenta, sino que disminuye: se ve menos
    peligro del que hay.
  frequent: true

- id: estado-conductor-031
  section: Drogas
  text: El conductor que ha consumido cocaína tiende a comportarse de forma...
  options:
    - wrong: pasiva y somnolienta.
    - wrong: temerosa e indecisa.
    - right: impulsiva y competitiva.
  explanation: >-
    La cocaína es un estimulante que provoca euforia y exceso de confianza. Quien la toma cree conducir
    mejor, pero valora peor el riesgo, se pica con otros conductores y decide sin pensar. La lentitud es
    típica de las sustancias depresoras.

- id: estado-conductor-033
  section: Drogas
  text: De noche, un conductor que ha tomado éxtasis...
  options:
    - wrong: ve mejor en la oscuridad, aunque calcula peor las distancias.
    - wrong: tolera mejor los faros y pierde visión lateral.
    - right: se deslumbra más y puede sufrir ilusiones ópticas.
  explanation: >-
    El éxtasis aumenta la sensibilidad a la luz y altera la percepción, con destellos o imágenes
    engañosas. Las pupilas dilatadas no ayudan: hacen que los faros cieguen más. También dificulta la
    concentración y deja un fuerte agotamiento.

- id: estado-conductor-105
  section: Drogas
  text: Mientras duran los efectos del éxtasis, el conductor suele experimentar...
  options:
    - right: dificultad para concentrarse.
    - wrong: un gran agotamiento físico.
    - wrong: relajación muscular y sueño.
  explanation: >-
    El éxtasis es un estimulante: mientras actúa hay euforia y no se nota el cansancio, pero cuesta
    mantener la atención y concentrarse. El agotamiento y el sueño llegan después, cuando el efecto
    desaparece.

- id: estado-conductor-036
  section: Medicamentos, salud y emociones
  text: ¿Qué debe hacer un conductor que empieza un tratamiento con un medicamento nuevo?
  options:
    - right: Preguntar al médico si puede conducir.
    - wrong: Reducir o saltarse la dosis si va a conducir.
    - wrong: Probar en un trayecto corto si puede conducir.
  explanation: >-
    El médico o el farmacéutico pueden indicar si el fármaco afecta a la conducción, y el prospecto
    también lo advierte. Probarlo conduciendo es peligroso, porque uno puede no notar sus efectos, y
    también lo es variar la dosis por cuenta propia.
  frequent: true

- id: estado-conductor-106
  section: Medicamentos, salud y emociones
  text: ¿Afecta un mismo medicamento, a igual dosis, del mismo modo a todos los conductores?
  options:
    - wrong: Sí, si tienen un peso parecido o el mismo sexo.
    - wrong: Sí, a igualdad de peso corporal.
    - right: No; influyen la edad, la costumbre y el estado físico.
  explanation: >-
    La misma pastilla puede dejar igual a una persona y adormecer a otra, según su edad, lo habituada que
    esté, su cansancio o lo demás que tome. El peso es solo un factor más, y no sirve guiarse por cómo le
    sentó a un conocido.

- id: estado-conductor-107
  section: Medicamentos, salud y emociones
  text: Los analgésicos, ¿pueden disminuir la capacidad para conducir?
  options:
    - right: "Sí, pero no todos: algunos dan sueño o restan concentración."
    - wrong: No; al quitar el dolor, mejoran la atención y los reflejos.
    - wrong: No, salvo que se mezclen con alcohol.
  explanation: >-
    Los analgésicos son los medicamentos contra el dolor. Algunos, sobre todo los más potentes, causan
    por sí solos somnolencia, mareo o falta de concentración. Tomarlos sin control, o en más dosis de la
    indicada, aumenta el riesgo de accidente.
  frequent: true

- id: estado-conductor-108
  section: Medicamentos, salud y emociones
  text: Los efectos de un ansiolítico o tranquilizante sobre la conducción pueden parecerse a los...
  options:
    - wrong: 'de la cafeína: nerviosismo y falta de sueño.'
    - right: 'del alcohol: somnolencia y reacciones lentas.'
    - wrong: 'de un descanso: menos tensión y mejores reflejos.'
  explanation: >-
    Los tranquilizantes frenan el sistema nervioso, igual que el alcohol, y pueden ser tan peligrosos
    como él. Calmar los nervios no mejora los reflejos. Tener receta no autoriza a circular si el
    medicamento impide hacerlo con seguridad.
  sources: [LSV art. 14.1, RGC art. 27.1]

- id: estado-conductor-039
  section: Medicamentos, salud y emociones
  text: ¿Puede afectar a la conducción un fuerte resfriado, aunque no se tome medicación?
  options:
    - right: Sí, el malestar adormece y resta atención.
    - wrong: No; el riesgo del resfriado está en los medicamentos.
    - wrong: Sí, el malestar disminuye el tiempo de reacción.
  explanation: >-
    Una enfermedad leve también cuenta, haya fiebre o no. El resfriado produce somnolencia, aumenta el
    tiempo de reacción y dificulta la concentración, y con cada estornudo se recorren bastantes metros
    sin ver la vía. Si el malestar es fuerte, es mejor dejar la moto.

- id: estado-conductor-109
  section: Medicamentos, salud y emociones
  text: ¿Qué riesgo supone para un conductor alérgico una serie de estornudos?
  options:
    - right: Pierde la concentración y deja de ver la vía unos segundos.
    - wrong: Es pequeño, porque se estornuda sin llegar a cerrar los ojos.
    - wrong: Pierde oído unos segundos, sin dejar de ver la vía.
  explanation: >-
    Al estornudar se cierran los ojos y se sacude el cuerpo, y con varios estornudos seguidos se recorren
    muchos metros sin atender a la vía. La alergia es un riesgo por sí misma, aparte del sueño que pueda
    dar su tratamiento.

- id: estado-conductor-110
  section: Medicamentos, salud y emociones
  text: Si padece una enfermedad, ¿cuándo conviene preguntar al médico si puede conducir?
  options:
    - wrong: Si precisa medicación; en otro caso, no hace falta.
    - right: Tanto si es crónica como si es pasajera.
    - wrong: Si es crónica; las pasajeras no influyen.
  explanation: >-
    Una dolencia pasajera, como una gripe o un vértigo, puede restar tanta capacidad como una crónica,
    haya tratamiento o no. El médico dirá qué precauciones tomar; en la fase aguda, cuando los síntomas
    son más fuertes, no se debe conducir.

- id: estado-conductor-040
  section: Medicamentos, salud y emociones
  text: ¿Cómo suele influir una depresión en la conducción?
  options:
    - wrong: Aumenta la prudencia y suaviza las maniobras.
    - right: Reduce la atención y hace más lentas las decisiones.
    - wrong: Reduce el tiempo de reacción y mejora la concentración.
  explanation: >-
    Quien sufre una depresión tiende a quedarse absorto en sus pensamientos, pasa por alto señales o
    peligros y decide con más lentitud. También puede estar más irritable y ansioso. Su tratamiento
    puede dar sueño, así que debe consultar al médico si puede conducir.

- id: estado-conductor-111
  section: Medicamentos, salud y emociones
  text: Un nivel alto de estrés hace que la conducción sea...
  options:
    - right: más temeraria, y que la fatiga aparezca antes.
    - wrong: más temeraria, y que la fatiga se retrase.
    - wrong: más atenta, y que la fatiga se retrase.
  explanation: >-
    El estrés vuelve al conductor impaciente y agresivo: corre más, se acerca demasiado y respeta menos
    las normas. Esa tensión continua no lo mantiene más atento, sino que lo distrae y lo agota, y acaba
    decidiendo más despacio y con más errores.
  frequent: true

- id: estado-conductor-041
  section: Medicamentos, salud y emociones
  text: ¿Es aconsejable ponerse a conducir estando muy alterado por una discusión?
  options:
    - right: No.
      was: No, es mejor calmarse antes.
    - wrong: Sí, si conoce la ruta.
    - wrong: Sí, porque conducir ayuda a relajarse.
  explanation: >-
    El enfado ocupa la mente, empeora la concentración y empuja a una conducción más brusca e
    imprudente, también en una ruta conocida. Conducir no relaja: hay que calmarse antes de salir y, si
    la discusión surge en marcha, parar.

- id: estado-conductor-042
  section: Fatiga
  text: ¿Cuál de estos factores alarga el tiempo de reacción de un conductor?
  options:
    - wrong: Circular sobre pavimento mojado.
    - wrong: Llevar los neumáticos muy desgastados.
    - right: Haber tomado una comida copiosa.
  explanation: >-
    El tiempo de reacción depende de la persona: lo alargan una digestión pesada, la fatiga, el alcohol,
    las drogas o la edad avanzada. El firme mojado y los neumáticos gastados aumentan la distancia de
    frenado, que empieza cuando ya se ha reaccionado.
  frequent: true

- id: estado-conductor-043
  section: Fatiga
  text: Cuando un motorista está fatigado, sus movimientos sobre los mandos se vuelven...
  options:
    - wrong: más bruscos, porque disminuye su tiempo de reacción.
    - right: más lentos y menos precisos.
    - wrong: más lentos, pero igual de precisos.
  explanation: >-
    La fatiga reduce la atención y la precisión, y hace que se tarde más en responder: el tiempo de
    reacción aumenta, no disminuye. En moto eso se traduce en frenadas tardías, cambios de marcha torpes
    y curvas mal trazadas.
  frequent: true

- id: estado-conductor-045
  section: Fatiga
  text: En un viaje largo, aunque no note cansancio, conviene hacer un descanso al menos cada...
  options:
    - right: dos horas o unos 200 kilómetros.
    - wrong: cuatro horas o unos 400 kilómetros.
    - wrong: tres horas o unos 300 kilómetros.
  explanation: >-
    La fatiga empieza antes de que se note, así que conviene descansar de 20 a 30 minutos al menos cada
    dos horas o 200 kilómetros. Tres o cuatro horas seguidas son demasiadas; en moto, con viento, frío o
    calor, suele ser buena idea parar incluso antes.

- id: estado-conductor-046
  section: Fatiga
  text: ¿Es motivo para hacer una parada notar los ojos pesados, el cuello rígido y la necesidad de cambiar de postura?
  options:
    - wrong: No; basta con corregir la postura en marcha.
    - wrong: Sí, pero puede esperar a cumplir las dos horas de conducción.
    - right: Sí, son avisos de que la fatiga ya ha aparecido.
  explanation: >-
    Los ojos cansados, la rigidez, los cambios continuos de postura y la irritabilidad son síntomas
    típicos de fatiga. Hay que parar en cuanto aparecen, sin esperar a que se cumpla el tiempo previsto
    entre descansos.

- id: estado-conductor-047
  section: Fatiga
  text: En un viaje con lluvia y viento por una vía saturada, los descansos deben ser...
  options:
    - right: más frecuentes, porque la fatiga llega antes.
    - wrong: menos frecuentes, porque se circula a menor velocidad.
    - wrong: igual de frecuentes, aunque algo más largos.
  explanation: >-
    El tráfico intenso, la lluvia o el viento exigen atención y esfuerzo continuos, y agotan antes; en
    esos casos hay que descansar más a menudo, aunque se vaya despacio y se hayan hecho pocos kilómetros.

- id: estado-conductor-112
  section: Fatiga
  text: ¿Cuál de estas circunstancias adelanta la aparición de la fatiga?
  options:
    - wrong: Comer poco cada vez y beber agua o zumos.
    - right: Ingerir alcohol o estar en baja forma física.
    - wrong: Hacer paradas frecuentes o llevar ropa holgada.
  explanation: >-
    El alcohol, las comidas copiosas y la poca resistencia física hacen que el cansancio llegue antes y
    restan seguridad. Comer ligero, beber agua y parar a menudo son precisamente las formas de
    retrasarlo.
  frequent: true

- id: estado-conductor-048
  section: Sueño
  text: ¿En qué franjas del día es mayor el riesgo de quedarse dormido conduciendo?
  options:
    - wrong: De 9 a 11 y de 18 a 20 horas.
    - wrong: De 11 a 13 y de 20 a 22 horas.
    - right: De 3 a 5 y de 14 a 16 horas.
  explanation: >-
    El reloj interno del cuerpo baja el nivel de alerta de madrugada y, de nuevo, a primera hora de la
    tarde. El sueño no es solo un peligro nocturno: después de comer también conviene evitar los
    trayectos largos.

- id: estado-conductor-113
  section: Sueño
  text: Con somnolencia, el tiempo de reacción del conductor...
  options:
    - right: aumenta, aunque no llegue a dormirse.
    - wrong: disminuye, igual que su atención.
    - wrong: no varía hasta que aparecen los microsueños.
  explanation: >-
    El sueño hace más lentas las respuestas mucho antes de cerrar los ojos. Que el tiempo de reacción
    aumente es malo: significa que se tarda más en frenar o en esquivar. Lo que disminuye es la capacidad
    de reacción.

- id: estado-conductor-051
  section: Distracciones
  text: La mayoría de las distracciones al conducir tienen su origen en...
  options:
    - wrong: los elementos del entorno, como la publicidad.
    - wrong: el diseño y la señalización de la vía.
    - right: el estado y la conducta del conductor.
  explanation: >-
    El entorno también distrae, pero lo más frecuente es que la causa esté en la propia persona: sobre
    todo el móvil, y también las preocupaciones, las prisas o el cansancio. Por eso la mayoría de las
    distracciones se pueden evitar.
  frequent: true

- id: estado-conductor-114
  section: Distracciones
  text: ¿Favorece las distracciones circular por un recorrido muy conocido?
  options:
    - wrong: No; lo que distrae es un recorrido nuevo o mal señalizado.
    - wrong: No; conocer la vía deja más atención para el tráfico.
    - right: Sí, y también lo hace un tráfico demasiado complejo.
  explanation: >-
    La atención falla por los dos extremos. En una vía muy familiar se conduce de memoria y la mente se
    va a otra parte; con un tráfico muy complejo hay más información de la que se puede atender, y algo
    se escapa.

- id: estado-conductor-052
  section: Distracciones
  text: ¿Puede conducir su motocicleta escuchando música con un auricular bajo el casco?
  options:
    - wrong: Sí, con el otro oído libre.
    - right: No.
      was: No, en ningún tipo de vía.
    - wrong: Sí, cuando es inalámbrico.
  explanation: >-
    Está prohibido conducir con auriculares conectados a un móvil o a un reproductor, sean uno o dos, con
    cable o sin él, porque aíslan y restan atención. Un auricular suelto no es un intercomunicador
    integrado en el casco.
  sources: [RGC art. 18.2, LSV art. 13.3]

- id: estado-conductor-054
  section: Distracciones
  text: Según el Reglamento General de Circulación, ¿para qué puede usarse en marcha un dispositivo inalámbrico homologado integrado en el casco?
  options:
    - wrong: Para oír música a volumen moderado.
    - wrong: Para cualquier uso que no precise las manos.
    - right: Solo para intercomunicación o navegación.
  explanation: >-
    La excepción cubre exclusivamente dos fines: comunicarse, por ejemplo con el pasajero o con otros
    motoristas, y recibir las indicaciones de la ruta. Escuchar música o la radio no figura entre ellos,
    aunque el aparato lo haga posible.
  sources: [RGC art. 18.2.a]
  reform: true

- id: estado-conductor-116
  section: Distracciones
  text: ¿Está permitido hablar por un teléfono móvil ajustado entre el casco y la cabeza mientras se conduce una motocicleta?
  options:
    - wrong: Sí, porque las dos manos siguen en el manillar.
    - wrong: Sí, cuando la llamada se ha iniciado antes de arrancar.
    - right: No, es una infracción grave que resta puntos.
  explanation: >-
    Desde marzo de 2022 la ley cita expresamente el móvil encajado en el casco: es una infracción grave
    y resta tres puntos, se marque cuando se marque. Tener las manos libres no lo convierte en un
    dispositivo homologado e integrado en el casco.
  sources: [LSV art. 76.g, LSV anexo II.20]
  reform: true

- id: estado-conductor-117
  section: Cómo actúa el alcohol
  text: ¿Por qué el alcohol resulta aún más peligroso al conducir una motocicleta que al conducir un turismo?
  options:
    - right: Porque altera el equilibrio y la coordinación.
    - wrong: Porque el aire de la marcha acelera su paso a la sangre.
    - wrong: Porque las vibraciones del motor retrasan su eliminación.
  explanation: >-
    Una moto se sostiene y se dirige con el cuerpo, y exige coordinar manos y pies: justo lo que el
    alcohol deteriora desde las primeras copas. Ni el aire ni las vibraciones cambian el ritmo al que se
    absorbe o se elimina.

- id: estado-conductor-118
  section: Medicamentos, salud y emociones
  text: Durante la fase aguda de una enfermedad, por ejemplo una gripe con fiebre alta, lo aconsejable es...
  options:
    - wrong: conducir después de tomar un medicamento que alivie los síntomas.
    - right: no conducir hasta que mejore.
    - wrong: conducir solo por recorridos conocidos y a menos velocidad.
  explanation: >-
    En la fase aguda los síntomas son más intensos y disminuyen la atención, los reflejos y el
    equilibrio, también en un trayecto conocido. Medicarse para poder salir no lo resuelve: muchos
    antigripales añaden somnolencia.

- id: estado-conductor-119
  section: Drogas
  text: Un motorista que ha fumado hachís o marihuana ve encenderse las luces de frenado del vehículo de delante. Lo previsible es que...
  options:
    - wrong: frene antes de lo normal, porque la droga agudiza los sentidos.
    - wrong: reaccione como siempre, mientras no haya ingerido también alcohol.
    - right: reaccione tarde y calcule mal la distancia.
  explanation: >-
    El hachís y la marihuana son cannabis, que por sí solo alarga el tiempo de reacción, da sueño y
    altera la percepción de distancias y colores. La sensación de percibir mejor es engañosa. Con
    alcohol, los efectos se agravan.

- id: estado-conductor-020
  section: Controles y sanciones
  text: Si la primera prueba de alcohol en aire espirado da positivo, ¿cuánto tiempo debe pasar como mínimo hasta la segunda?
  options:
    - wrong: 30 minutos.
    - wrong: 5 minutos.
    - right: 10 minutos.
  explanation: >-
    Tras un positivo se hace una segunda prueba, como garantía para el conductor. Este tiene derecho a
    comprobar, por sí mismo o mediante un acompañante o testigo, que entre ambas pasan al menos 10
    minutos. No puede exigir una espera de media hora.
  sources: [RGC art. 23.1, RGC art. 23.2]
