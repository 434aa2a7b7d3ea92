- id: estado-conductor-001
  section: Tasas de alcohol
  text: Un motorista de 30 años, con ocho de permiso, no puede circular con una tasa de alcohol en sangre superior a...
  options:
    - right: 0,5 gramos por litro.
    - wrong: 0,25 gramos por litro.
    - wrong: 0,2 gramos por litro.
  explanation: >-
    El límite general en sangre es de 0,5 gramos por litro, igual en moto que en turismo. La cifra de
    0,25 corresponde al aire espirado y se expresa en miligramos, y la rebaja a 0,2 de la que tanto se
    ha hablado no está en vigor.
  sources: [RGC art. 20]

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

- id: estado-conductor-003
  section: Tasas de alcohol
  text: Tiene 17 años y el permiso A1 desde hace diez meses. ¿Con qué tasa máxima de alcohol en aire espirado puede conducir?
  options:
    - wrong: Con 0,15 miligramos por litro.
    - right: Con 0 miligramos por litro.
    - wrong: Con 0,10 miligramos por litro.
  explanation: >-
    Un menor de edad no puede circular con nada de alcohol, ni en aire ni en sangre. Hasta marzo de 2022
    se le aplicaba la tasa de 0,15 de los dos primeros años de permiso, que ahora solo vale para quien
    ya ha cumplido los 18.
  sources: [LSV art. 14.1]
  reform: true

- id: estado-conductor-004
  section: Tasas de alcohol
  text: Tiene 22 años y obtuvo el A2, su primer permiso, hace seis meses. ¿Puede conducir con 0,20 mg/l de alcohol en aire espirado?
  options:
    - right: No, porque su límite es de 0,15 mg/l.
    - wrong: Sí, porque no llega al límite de 0,25 mg/l.
    - wrong: Sí, porque su límite es de 0,3 mg/l.
  explanation: >-
    Durante los dos años siguientes a la obtención del permiso no se aplica la tasa general, sino la
    reducida. En aire espirado es de 0,15 mg/l; la cifra de 0,3 es su equivalente en sangre y se mide en
    gramos por litro.
  sources: [RGC art. 20]

- id: estado-conductor-005
  section: Tasas de alcohol
  text: La tasa cero de alcohol de los conductores menores de edad se aplica...
  options:
    - right: a cualquier vehículo, incluida la bicicleta.
    - wrong: a las motocicletas, pero no a los ciclomotores.
    - wrong: solo durante su primer año de permiso.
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

- id: estado-conductor-007
  section: Cómo actúa el alcohol
  text: ¿Puede el alcohol empeorar la conducción aunque no se supere la tasa permitida?
  options:
    - right: Sí, la única tasa segura es cero.
    - wrong: No, los efectos empiezan al rebasar el límite.
    - wrong: Sí, pero no si procede de la cerveza o del vino.
  explanation: >-
    El límite legal marca cuándo se sanciona, no cuándo empieza el peligro. Con cantidades pequeñas ya
    empeoran los reflejos y el cálculo de las distancias, y el alcohol de la cerveza o del vino es el
    mismo que el de un licor.

- id: estado-conductor-008
  section: Cómo actúa el alcohol
  text: Un motorista que ha bebido ve un obstáculo y frena. ¿Qué distancia aumenta por culpa del alcohol?
  options:
    - wrong: La de frenado, pero no la de reacción.
    - right: La de reacción y, con ella, la de detención.
    - wrong: La de reacción, pero no la de detención.
  explanation: >-
    Quien ha bebido tarda más en empezar a frenar, y durante ese tiempo la moto sigue avanzando. Como la
    distancia de detención es la suma de la de reacción y la de frenado, al crecer la primera crece
    también el total.

- id: estado-conductor-009
  section: Cómo actúa el alcohol
  text: ¿Por qué el alcohol resulta todavía más peligroso en una motocicleta que en un turismo?
  options:
    - wrong: Porque en moto pasa antes a la sangre.
    - right: Porque altera el equilibrio y la coordinación.
    - wrong: Porque se elimina más despacio.
  explanation: >-
    La moto depende del equilibrio de su conductor y de que coordine con finura manos y pies, y el
    alcohol deteriora ambas cosas. La tasa y el ritmo de eliminación son los mismos en un vehículo que
    en otro.

- id: estado-conductor-010
  section: Cómo actúa el alcohol
  text: Bajo los efectos del alcohol, el campo visual del conductor...
  options:
    - wrong: se amplía, porque las pupilas se dilatan.
    - right: se estrecha y capta peor los laterales.
    - wrong: no cambia, aunque vea borroso.
  explanation: >-
    El alcohol produce el llamado efecto túnel: se percibe lo que hay delante, pero se pierde
    información de los lados. Así es fácil no ver a un peatón o a un vehículo que se acerca a un cruce.
    No se trata solo de ver menos nítido.

- id: estado-conductor-011
  section: Cómo actúa el alcohol
  text: Tras un par de copas, un motorista se nota más seguro y hábil que de costumbre. ¿A qué se debe?
  options:
    - wrong: A que una dosis pequeña mejora los reflejos.
    - wrong: A que ya ha eliminado el alcohol.
    - right: A una falsa confianza causada por el alcohol.
  explanation: >-
    El alcohol desinhibe y hace que uno sobrevalore su capacidad justo cuando esta ha disminuido.
    Ninguna dosis mejora los reflejos: esa sensación de seguridad es un síntoma más, y lleva a aceptar
    riesgos que sin beber se evitarían.

- id: estado-conductor-012
  section: Cómo actúa el alcohol
  text: La gráfica muestra cómo evoluciona la alcoholemia. ¿Cuándo suele alcanzarse el punto 2?
  picture:
    name: driver-alcohol-curve
    alt: Gráfica de la tasa de alcohol a lo largo del tiempo. El punto 1 está en una subida empinada; el 2, en lo más alto, y el 3, en una bajada larga y suave.
  options:
    - right: De 30 a 90 minutos tras la última copa.
    - wrong: En el momento de terminar la última copa.
    - wrong: De tres a cuatro horas tras la última copa.
  explanation: >-
    El alcohol tarda en pasar del aparato digestivo a la sangre, por lo que la tasa sigue subiendo
    después de dejar de beber y llega al máximo alrededor de una hora más tarde. Esperar unos minutos
    puede significar salir en el peor momento.

- id: estado-conductor-013
  section: Cómo actúa el alcohol
  text: En esta curva de alcoholemia, ¿qué ocurre en el tramo del punto 3?
  picture:
    name: driver-alcohol-curve
    alt: Gráfica de la tasa de alcohol a lo largo del tiempo. El punto 1 está en una subida empinada; el 2, en lo más alto, y el 3, en una bajada larga y suave.
  options:
    - wrong: El alcohol sigue en la sangre, pero ya no afecta.
    - wrong: El cuerpo absorbe más alcohol del que elimina.
    - right: El hígado elimina el alcohol poco a poco.
  explanation: >-
    Pasado el máximo empieza la fase de eliminación, que dura horas porque el hígado trabaja a un ritmo
    lento y casi constante. Que la tasa baje no significa que ya se pueda conducir: mientras queda
    alcohol, sigue habiendo efectos.

- id: estado-conductor-014
  section: Cómo actúa el alcohol
  text: Ha bebido durante una cena. ¿Bajará antes su tasa de alcohol si toma café, bebe agua o hace ejercicio?
  options:
    - wrong: Sí, con el café, porque es un estimulante.
    - wrong: Sí, porque casi todo se expulsa al sudar y orinar.
    - right: No, solo baja con el paso del tiempo.
  explanation: >-
    Casi todo el alcohol lo elimina el hígado, a un ritmo que estos trucos no aceleran; por el sudor y
    la orina sale muy poco. El café puede hacer que uno se note más despejado, pero la tasa sigue siendo
    la misma.

- id: estado-conductor-015
  section: Cómo actúa el alcohol
  text: Bebió mucho anoche y ha dormido cinco horas. ¿Puede dar positivo al coger la moto por la mañana?
  options:
    - wrong: No, durante el sueño se elimina mucho más deprisa.
    - right: Sí, dormir no acelera la eliminación.
    - wrong: No, si desayuna bien antes de salir.
  explanation: >-
    Tras un consumo elevado, el cuerpo necesita muchas horas para eliminar el alcohol, tanto si se
    duerme como si no. Es posible levantarse con una tasa superior a la permitida, y el desayuno no
    retira el que ya está en la sangre.

- id: estado-conductor-016
  section: Cómo actúa el alcohol
  text: Con la misma cantidad de alcohol, la tasa en sangre sube antes y llega más alto si se bebe...
  options:
    - wrong: durante una comida abundante.
    - wrong: despacio y con pausas.
    - right: con el estómago vacío.
  explanation: >-
    En ayunas, el alcohol pasa a la sangre casi sin obstáculos y el máximo llega antes y es más alto.
    Comer o espaciar las copas hace más lenta la absorción, aunque no la impide ni convierte en seguro
    conducir después.

- id: estado-conductor-018
  section: Cómo actúa el alcohol
  text: ¿Protege de los accidentes estar acostumbrado a conducir después de beber?
  options:
    - right: No, repetirlo hace más probable acabar sufriendo uno.
    - wrong: Sí, porque la costumbre conserva los reflejos.
    - wrong: Sí, en los trayectos cortos y conocidos.
  explanation: >-
    El bebedor habitual nota menos los síntomas, pero su capacidad para conducir también empeora. Cada
    viaje con alcohol es una nueva ocasión de accidente, incluso en un recorrido corto que se conoce de
    memoria.

- id: estado-conductor-019
  section: Controles y sanciones
  text: En un control preventivo, un agente le pide que sople en el etilómetro. Si no ha bebido, ¿está obligado a hacerlo?
  options:
    - right: Sí, siempre que se lo requieran.
    - wrong: No, salvo que presente síntomas.
    - wrong: No, salvo que haya cometido una infracción.
  explanation: >-
    Los controles preventivos pueden afectar a cualquier conductor. Tener síntomas, cometer una
    infracción o verse implicado en un accidente son otros motivos para hacer la prueba, pero en un
    control no hace falta ninguno de ellos.
  sources: [LSV art. 14.2, RGC art. 21.d]

- id: estado-conductor-020
  section: Controles y sanciones
  text: Si la primera prueba de alcohol en aire espirado da positivo, ¿cuánto tiempo debe pasar como mínimo hasta la segunda?
  options:
    - wrong: 30 minutos.
    - wrong: 5 minutos.
    - right: 10 minutos.
  explanation: >-
    La segunda prueba se hace como garantía para el conductor, que tiene derecho a comprobar, por sí
    mismo o mediante un acompañante o testigo, que entre ambas pasan al menos 10 minutos. No puede
    exigir una espera de media hora.
  sources: [RGC art. 23.1, RGC art. 23.2]

- id: estado-conductor-021
  section: Controles y sanciones
  text: Da positivo en el etilómetro y no está conforme. ¿Puede pedir un análisis de sangre para contrastar el resultado?
  options:
    - right: Sí, y lo pagará usted si resulta positivo.
    - wrong: No, eso tiene que ordenarlo un juez.
    - wrong: Sí, y es gratuito sea cual sea el resultado.
  explanation: >-
    El propio conductor puede solicitar la prueba de contraste, sin orden judicial. Debe depositar antes
    su importe, que se le devuelve si el análisis es negativo y se destina a pagarlo si confirma el
    positivo.
  sources: [LSV art. 14.5, RGC art. 23.3, RGC art. 23.4]

- id: estado-conductor-023
  section: Controles y sanciones
  text: Conducir una motocicleta es delito en todo caso cuando la tasa de alcohol en aire espirado supera...
  options:
    - wrong: 0,50 mg/l.
    - right: 0,60 mg/l.
    - wrong: 0,25 mg/l.
  explanation: >-
    Por encima de 0,60 mg/l en aire, o de 1,2 g/l en sangre, basta la cifra para que haya delito.
    Superar 0,25 mg/l es una infracción muy grave, y 0,50 mg/l es el umbral por encima del cual, como
    norma general, se pierden más puntos.
  sources: [CP art. 379.2, LSV art. 77.c, LSV anexo II.1]

- id: estado-conductor-024
  section: Controles y sanciones
  text: Un motorista circula en zigzag, claramente afectado por la bebida, y da 0,50 mg/l en aire. ¿Puede haber cometido un delito?
  options:
    - wrong: No, porque no supera los 0,60 mg/l.
    - wrong: No, salvo que cause un accidente.
    - right: Sí, por conducir bajo la influencia del alcohol.
  explanation: >-
    Hay dos formas de cometer este delito: superar 0,60 mg/l o conducir influido por el alcohol o las
    drogas, sea cual sea la tasa. Si se prueba que la bebida afectaba a la conducción, no hace falta que
    haya ocurrido un accidente.
  sources: [CP art. 379.2]

- id: estado-conductor-025
  section: Controles y sanciones
  text: Si da positivo en las pruebas de alcoholemia, ¿pueden los agentes inmovilizar su motocicleta?
  options:
    - wrong: No, salvo que la tasa constituya un delito.
    - right: Sí, salvo que se haga cargo otra persona habilitada.
    - wrong: No, si paga la multa en el acto.
  explanation: >-
    Un resultado positivo basta para inmovilizar el vehículo, aunque no llegue a ser delito, porque se
    trata de impedir que ese conductor siga circulando. Pagar no lo evita; sí puede llevarse la moto
    otra persona con permiso y en condiciones.
  sources: [RGC art. 25.1, LSV art. 104.1.d]

- id: estado-conductor-026
  section: Controles y sanciones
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

- id: estado-conductor-027
  section: Controles y sanciones
  text: En un control preventivo, las pruebas de detección de drogas son obligatorias para...
  options:
    - right: todo conductor requerido, tenga o no síntomas.
    - wrong: quien muestre síntomas, y nadie más.
    - wrong: quien dé positivo en alcohol, y nadie más.
  explanation: >-
    Las pruebas de drogas obligan en los mismos casos que las de alcohol, incluidos los controles
    preventivos. Son independientes entre sí: el agente puede pedirlas aunque el conductor parezca estar
    bien y haya dado cero en el etilómetro.
  sources: [LSV art. 14.2, RGC art. 28.1.b, RGC art. 28.1.d]

- id: estado-conductor-028
  section: Controles y sanciones
  text: Cuando no llega a ser delito, conducir con presencia de drogas en el organismo se sanciona con...
  options:
    - wrong: 500 euros y la pérdida de 4 puntos.
    - wrong: 200 euros y la pérdida de 3 puntos.
    - right: 1.000 euros y la pérdida de 6 puntos.
  explanation: >-
    Es una infracción muy grave con una multa mayor que la habitual: 1.000 euros y 6 puntos, sin
    escalones según la cantidad. Los 500 euros y 4 puntos corresponden al tramo más bajo de los
    positivos por alcohol.
  sources: [LSV art. 77.c, LSV art. 80.1, LSV art. 80.2.a, LSV anexo II.1, LSV anexo II.2]

- id: estado-conductor-029
  section: Drogas
  text: Fumó cannabis en una fiesta. Ya no nota sus efectos, pero la droga sigue en su organismo. ¿Puede conducir?
  options:
    - right: No, está prohibida su mera presencia.
    - wrong: Sí, si no supera la tasa permitida.
    - wrong: Sí, porque lo que se prohíbe es tener síntomas.
  explanation: >-
    Para las drogas no existe una tasa permitida como la del alcohol. Circular con ellas en el organismo
    ya es una infracción muy grave, se noten o no sus efectos; si además influyen en la conducción, es
    un delito.
  sources: [LSV art. 14.1, LSV art. 77.c, CP art. 379.2]

- id: estado-conductor-030
  section: Drogas
  text: ¿Qué efecto es característico del cannabis en un conductor?
  options:
    - right: Retrasa las reacciones y altera el cálculo de distancias.
    - wrong: Mejora la concentración, porque relaja.
    - wrong: Quita el sueño y oculta el cansancio durante horas.
  explanation: >-
    El cannabis adormece, hace reaccionar más tarde y cambia la percepción del tiempo, las distancias y
    los colores. La relajación que produce no es concentración, y ocultar el cansancio es propio de los
    estimulantes.

- id: estado-conductor-031
  section: Drogas
  text: El conductor que ha consumido cocaína tiende a comportarse de forma...
  options:
    - wrong: lenta, insegura y adormilada.
    - wrong: más atenta y más precisa.
    - right: impulsiva y competitiva.
  explanation: >-
    La cocaína es un estimulante que provoca euforia y exceso de confianza. Quien la toma cree conducir
    mejor, pero valora peor el riesgo, se pica con otros conductores y decide sin pensar. La lentitud es
    típica de las sustancias depresoras.

- id: estado-conductor-032
  section: Drogas
  text: ¿Qué peligro tiene tomar anfetaminas para aguantar un viaje largo en moto?
  options:
    - wrong: Dan mucho sueño desde el primer momento.
    - wrong: Vuelven al conductor lento e indeciso.
    - right: Ocultan el cansancio, que luego aparece de golpe.
  explanation: >-
    Las anfetaminas no descansan el cuerpo: tapan la fatiga con euforia. Cuando pasa el efecto, el
    agotamiento acumulado llega de repente y puede sorprender en plena marcha. Mientras dura, se conduce
    con más riesgo, no con más cautela.

- id: estado-conductor-033
  section: Drogas
  text: De noche, un conductor que ha tomado éxtasis...
  options:
    - wrong: ve mejor, porque tiene las pupilas dilatadas.
    - wrong: ve con normalidad, aunque oye peor.
    - right: se deslumbra más y puede sufrir ilusiones ópticas.
  explanation: >-
    El éxtasis aumenta la sensibilidad a la luz y altera la percepción, con destellos o imágenes
    engañosas. Las pupilas dilatadas no ayudan: hacen que los faros cieguen más. También dificulta la
    concentración y deja un fuerte agotamiento.

- id: estado-conductor-035
  section: Medicamentos, salud y emociones
  text: ¿Puede afectar a la conducción un antigripal o un producto de herbolario que se vende sin receta?
  options:
    - right: Sí, algunos dan sueño o restan reflejos.
    - wrong: No, si se respeta la dosis del prospecto.
    - wrong: No, los que afectan exigen receta.
  explanation: >-
    Que un producto se venda sin receta o sea de origen natural no lo hace inofensivo. Algunos
    antigripales, analgésicos y plantas relajantes adormecen incluso en la dosis normal, por lo que
    conviene leer el prospecto y preguntar en la farmacia.

- id: estado-conductor-036
  section: Medicamentos, salud y emociones
  text: Va a empezar un tratamiento con un medicamento nuevo y usa la moto a diario. ¿Qué debe hacer?
  options:
    - right: Preguntar al médico si puede conducir.
    - wrong: Tomar media dosis los días en que tenga que conducir.
    - wrong: Guiarse por cómo le sentó a un conocido.
  explanation: >-
    El médico o el farmacéutico pueden indicar si el fármaco afecta a la conducción, y el prospecto
    también lo advierte. El efecto cambia de una persona a otra, y variar la dosis por cuenta propia
    pone en riesgo la salud y la seguridad.

- id: estado-conductor-037
  section: Medicamentos, salud y emociones
  text: Un tranquilizante recetado por su médico le deja adormilado. ¿Le está permitido conducir en ese estado?
  options:
    - right: No, aunque se lo hayan recetado.
    - wrong: Sí, si lleva consigo la receta.
    - wrong: Sí, por vías urbanas y a velocidad reducida.
  explanation: >-
    Un medicamento prescrito solo es compatible con la conducción si se está en condiciones de llevar el
    vehículo con diligencia y sin distracción. Si altera el estado físico o mental necesario para
    circular sin peligro, la receta no sirve de excusa.
  sources: [LSV art. 14.1, RGC art. 27.1]

- id: estado-conductor-038
  section: Medicamentos, salud y emociones
  text: Si toma una cerveza mientras sigue un tratamiento con antihistamínicos para la alergia...
  options:
    - wrong: los efectos de ambos se compensan.
    - right: la somnolencia puede multiplicarse.
    - wrong: no hay riesgo mientras no supere la tasa legal.
  explanation: >-
    Muchos antihistamínicos ya dan sueño por sí solos, y el alcohol refuerza ese efecto en lugar de
    contrarrestarlo. La mezcla puede impedir conducir con seguridad aunque la tasa de alcohol quede muy
    por debajo del límite.

- id: estado-conductor-039
  section: Medicamentos, salud y emociones
  text: Tiene un fuerte resfriado y no toma ninguna medicación. ¿Puede verse afectada su forma de conducir?
  options:
    - right: Sí, el malestar adormece y resta atención.
    - wrong: No, el riesgo está en los medicamentos.
    - wrong: No, salvo que tenga fiebre alta.
  explanation: >-
    Una enfermedad leve también cuenta, haya fiebre o no. El resfriado produce somnolencia y dificulta
    la concentración, y con cada estornudo se recorren bastantes metros sin ver la vía. Si el malestar
    es fuerte, es mejor dejar la moto.

- id: estado-conductor-040
  section: Medicamentos, salud y emociones
  text: ¿Cómo suele influir una depresión en la conducción?
  options:
    - wrong: La hace más segura, porque se va más despacio.
    - right: Reduce la atención y hace más lentas las decisiones.
    - wrong: No influye, al no ser una dolencia física.
  explanation: >-
    Quien sufre una depresión tiende a quedarse absorto en sus pensamientos, pasa por alto señales o
    peligros y decide con más lentitud. Además, su tratamiento puede dar sueño, así que debe consultar
    al médico si puede conducir.

- id: estado-conductor-041
  section: Medicamentos, salud y emociones
  text: Acaba de tener una fuerte discusión y está muy alterado. ¿Es aconsejable salir en moto para relajarse?
  options:
    - right: No, es mejor calmarse antes.
    - wrong: Sí, porque la tensión mejora los reflejos.
    - wrong: Sí, si elige una carretera con poco tráfico.
  explanation: >-
    El enfado y el estrés ocupan la mente, empeoran la concentración y empujan a una conducción más
    brusca e imprudente, también en una carretera vacía. Además, la tensión hace que el cansancio llegue
    antes.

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

- id: estado-conductor-043
  section: Fatiga
  text: Cuando un motorista está fatigado, sus movimientos sobre los mandos se vuelven...
  options:
    - wrong: más rápidos, porque baja su tiempo de reacción.
    - right: más lentos y menos precisos.
    - wrong: más suaves y regulares.
  explanation: >-
    La fatiga reduce la atención y la precisión, y hace que se tarde más en responder: el tiempo de
    reacción aumenta, no disminuye. En moto eso se traduce en frenadas tardías, cambios de marcha torpes
    y curvas mal trazadas.

- id: estado-conductor-044
  section: Fatiga
  text: Le quedan 40 kilómetros para llegar y se nota muy cansado. ¿Qué debe hacer?
  options:
    - wrong: Levantar la pantalla del casco para despejarse.
    - right: Parar en un lugar seguro y descansar.
    - wrong: Seguir más despacio, pegado a la derecha.
  explanation: >-
    Lo único que quita la fatiga es el descanso. El aire en la cara despeja apenas un momento, y rodar
    más despacio no devuelve la atención perdida. Estar cerca del destino invita a aguantar justo cuando
    más cansancio se acumula.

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
  text: En ruta, nota los ojos pesados, el cuello rígido y necesita cambiar de postura a cada rato. ¿Es motivo para hacer una parada?
  options:
    - wrong: No, son molestias sin relación con la fatiga.
    - wrong: No, si lleva menos de dos horas conduciendo.
    - right: Sí, son avisos de que la fatiga ya ha aparecido.
  explanation: >-
    Los ojos cansados, la rigidez, los cambios continuos de postura y la irritabilidad son síntomas
    típicos de fatiga. Hay que parar en cuanto aparecen, sin esperar a que se cumpla el tiempo previsto
    entre descansos.

- id: estado-conductor-047
  section: Fatiga
  text: En un viaje con lluvia, viento y tráfico denso, los descansos deben ser...
  options:
    - right: más frecuentes, porque la fatiga llega antes.
    - wrong: menos frecuentes, porque la tensión evita la fatiga.
    - wrong: los mismos, porque la fatiga depende de los kilómetros.
  explanation: >-
    El tráfico intenso, la lluvia o el viento exigen atención y esfuerzo continuos, y agotan antes; en
    esos casos hay que descansar más a menudo. La tensión no evita el cansancio, sino que lo acelera,
    aunque se hayan hecho pocos kilómetros.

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

- id: estado-conductor-049
  section: Sueño
  text: ¿Es posible dormirse unos segundos sobre la moto sin llegar a darse cuenta?
  options:
    - wrong: No, tener que guardar el equilibrio lo impide.
    - right: Sí, es lo que se llama un microsueño.
    - wrong: No, si se ha tomado café.
  explanation: >-
    Los microsueños duran unos segundos y suelen pasar inadvertidos, pero en ese tiempo la moto recorre
    decenas de metros sin control. Ni el equilibrio ni el café los evitan: el café solo disimula un rato
    la falta de sueño.

- id: estado-conductor-050
  section: Sueño
  text: La somnolencia aparece con más facilidad al circular por...
  options:
    - right: una vía recta y monótona, con poco tráfico.
    - wrong: una carretera de curvas variadas.
    - wrong: una zona urbana con cruces y semáforos.
  explanation: >-
    Cuando el paisaje no cambia y apenas hay que actuar sobre los mandos, el cerebro recibe pocos
    estímulos y se adormece, más aún con calor. Las curvas y los cruces pueden cansar, pero obligan a
    mantenerse activo.

- id: estado-conductor-051
  section: Distracciones
  text: La mayoría de las distracciones al conducir tienen su origen en...
  options:
    - wrong: la publicidad y el paisaje.
    - wrong: el exceso de señales en la vía.
    - right: el estado y la conducta del conductor.
  explanation: >-
    El entorno también distrae, pero lo más frecuente es que la causa esté en la propia persona: el
    móvil, las preocupaciones, las prisas o el cansancio. Por eso la mayoría de las distracciones se
    pueden evitar.

- id: estado-conductor-052
  section: Distracciones
  text: ¿Puede conducir su motocicleta escuchando música con un auricular bajo el casco?
  options:
    - wrong: Sí, si deja libre el otro oído.
    - right: No, en ningún tipo de vía.
    - wrong: Sí, si es inalámbrico.
  explanation: >-
    Está prohibido conducir con auriculares conectados a un móvil o a un reproductor, sean uno o dos,
    con cable o sin él, porque aíslan y restan atención. Un auricular suelto no es un intercomunicador
    integrado en el casco.
  sources: [RGC art. 18.2, LSV art. 13.3]

- id: estado-conductor-053
  section: Distracciones
  text: ¿Está permitido oír las indicaciones del navegador por un dispositivo inalámbrico homologado e integrado en el casco?
  options:
    - wrong: No, se considera un auricular prohibido.
    - wrong: No, salvo en las prácticas de la autoescuela.
    - right: Sí, siempre que no afecte a la seguridad.
  explanation: >-
    Los dispositivos inalámbricos certificados u homologados e integrados en el casco son una excepción
    a la prohibición de los auriculares. Cualquier motorista puede usarlos para navegación o
    intercomunicación, si no comprometen la seguridad.
  sources: [RGC art. 18.2.a, LSV art. 13.3]
  reform: true

- id: estado-conductor-054
  section: Distracciones
  text: Según el Reglamento General de Circulación, ¿para qué puede usarse en marcha un dispositivo inalámbrico homologado integrado en el casco?
  options:
    - wrong: Para música y radio, a un volumen moderado.
    - wrong: Para llamar a emergencias, y nada más.
    - right: Solo para intercomunicación o navegación.
  explanation: >-
    La excepción cubre exclusivamente dos fines: comunicarse, por ejemplo con el pasajero o con otros
    motoristas, y recibir las indicaciones de la ruta. Escuchar música o la radio no figura entre ellos,
    aunque el aparato lo haga posible.
  sources: [RGC art. 18.2.a]
  reform: true

- id: estado-conductor-055
  section: Distracciones
  text: Para hablar sin soltar el manillar, un motorista se encaja el móvil entre el casco y la cabeza. ¿Es correcto?
  options:
    - wrong: Sí, porque mantiene las manos libres.
    - right: No, es una infracción grave.
    - wrong: No es aconsejable, pero no está prohibido.
  explanation: >-
    Desde marzo de 2022, la ley cita expresamente como infracción grave, con pérdida de puntos, usar el
    móvil ajustado entre el casco y la cabeza. Tener las manos libres no lo convierte en un dispositivo
    autorizado.
  sources: [LSV art. 76.g, LSV anexo II.20]
  reform: true
