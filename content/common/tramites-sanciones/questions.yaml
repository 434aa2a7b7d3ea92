- id: tramites-sanciones-007
  section: Los puntos
  text: ¿Cuántos puntos resta no detenerse ante un semáforo en rojo o una señal de stop?
  options:
    - wrong: Seis puntos.
    - right: Cuatro puntos.
    - wrong: Tres puntos.
  explanation: >-
    Saltarse un semáforo en rojo, un stop o un ceda el paso resta cuatro puntos, igual que no usar el
    cinturón o no guardar la distancia de seguridad. Los seis son para conductas como conducir con
    drogas o con el móvil en la mano.
  sources: [LSV anexo II.10, LSV anexo II.14, LSV anexo II.15]

- id: tramites-sanciones-014
  section: Señales en los vehículos
  text: En este turismo, visto por detrás, ¿dónde debe colocar la placa L un conductor novel?
  picture:
    name: doc-car-rear-numbered
    alt: "Un turismo visto por detrás, con tres lugares numerados en la luna trasera: el 1 a la izquierda, el 2 en el centro y el 3 a la derecha."
  options:
    - wrong: En el lugar 3.
    - wrong: En el 1, el 2 o el 3, indistintamente.
    - right: En el lugar 1.
  explanation: >-
    En un turismo, la L va en la parte posterior izquierda, en un sitio visible, durante el primer año
    del primer permiso. Poder ponerla en cualquier lugar visible de la parte de atrás es una excepción
    pensada para vehículos como las motocicletas.
  sources: [RGVeh anexo XI.V-13]
  frequent: true

- id: tramites-sanciones-001
  section: La ITV
  text: Tras la primera, ¿con qué frecuencia debe pasar la inspección técnica un turismo de uso particular?
  options:
    - wrong: Cada dos años, sea cual sea su antigüedad.
    - right: Cada dos años hasta los diez, y después cada año.
    - wrong: Cada año hasta los diez, y después cada seis meses.
  explanation: >-
    El turismo, que es el coche corriente, pasa la ITV a los cuatro, seis, ocho y diez años de su
    matriculación, y desde entonces todos los años. Mantener siempre los dos años es la regla de las
    motocicletas.
  sources: [ITV art. 6.1]
  frequent: true

- id: tramites-sanciones-003
  section: Qué es cada vehículo
  text: ¿Cuántas plazas puede tener como máximo un turismo?
  options:
    - right: Nueve, incluida la del conductor.
    - wrong: Nueve, además de la del conductor.
    - wrong: Siete, incluida la del conductor.
  explanation: >-
    Un turismo es un automóvil para personas con ocho plazas como máximo además de la del conductor,
    nueve en total. Es también el tope del permiso B, que por eso basta para un taxi. Con diez o más, el
    vehículo es un autobús.
  sources: [LSV anexo I.15, LSV anexo I.16, RGCond art. 4.2]

- id: tramites-sanciones-013
  section: Qué es cada vehículo
  text: ¿Cuál de estas personas tiene la consideración de peatón?
  options:
    - wrong: La que lleva a pie una motocicleta de dos ruedas.
    - right: La que lleva a pie un ciclomotor de dos ruedas.
    - wrong: La que guía a pie un rebaño por la vía.
  explanation: >-
    Quien lleva a pie una bicicleta o un ciclomotor de dos ruedas es peatón, igual que quien va al paso
    en silla de ruedas, con o sin motor. La excepción no alcanza a quien empuja una motocicleta, que
    sigue siendo conductor, y también es conductor quien tiene animales a su cargo.
  sources: [LSV anexo I.4, LSV anexo I.1]

- id: tramites-sanciones-020
  section: Qué es cada vehículo
  text: Durante una clase práctica en un turismo de autoescuela, ¿quién tiene la consideración de conductor?
  options:
    - wrong: El alumno, que es quien maneja el volante y los pedales.
    - wrong: El alumno y el profesor, indistintamente.
    - right: El profesor, que está a cargo de los mandos adicionales.
  explanation: >-
    Los coches de autoescuela tienen un segundo juego de pedales, los mandos adicionales. La ley
    considera conductor a quien está a cargo de ellos, el profesor, aunque el volante lo lleve el
    alumno.
  sources: [LSV anexo I.1]

- id: tramites-sanciones-002
  section: El permiso B
  text: ¿Autoriza el permiso de la clase B a conducir un camión?
  options:
    - wrong: Sí, si su masa en vacío no excede de 3.500 kg.
    - wrong: No, para un camión se precisa al menos el permiso C1.
    - right: Sí, si su masa máxima autorizada no excede de 3.500 kg.
  explanation: >-
    El B no depende del nombre del vehículo, sino de su masa máxima autorizada (MMA), que es lo más que
    puede pesar cargado. Hasta 3.500 kg sirve para turismos, furgonetas y camiones ligeros. Lo que pese
    vacío no cuenta.
  sources: [RGCond art. 4.2, LSV anexo I.37]
  frequent: true

- id: tramites-sanciones-004
  section: El permiso B
  text: Con el permiso de la clase B, y sin ninguna prueba adicional, ¿puede enganchar un remolque a una furgoneta de 3.500 kg de MMA?
  options:
    - wrong: Sí, si la MMA del remolque no excede de 1.500 kg.
    - right: Sí, si la MMA del remolque no excede de 750 kg.
    - wrong: No.
  explanation: >-
    A cualquier automóvil del permiso B se le puede añadir un remolque ligero, el que no pasa de 750 kg
    de masa máxima autorizada (MMA), aunque juntos superen los 3.500 kg. Con uno mayor, este conjunto
    exigiría el permiso B+E.
  sources: [RGCond art. 4.2, LSV anexo I.21]
  frequent: true

- id: tramites-sanciones-009
  section: Vigencia del permiso
  text: ¿Qué debe solicitar a la Jefatura de Tráfico si extravía su permiso de conducción en vigor?
  options:
    - right: Un duplicado.
    - wrong: Una prórroga de su vigencia.
    - wrong: Un canje por otro nuevo.
  explanation: >-
    Si el permiso se pierde, se deteriora o lo roban, se pide un duplicado, y si luego aparece el
    original hay que devolverlo. La prórroga es la renovación de un permiso que caduca, y el canje sirve
    para cambiar uno extranjero o militar.
  sources: [RGCond art. 11.1, RGCond art. 11.3]

- id: maniobras-028
  section: Los puntos
  text: Adelantar a un ciclista sin dejar la separación mínima obligatoria supone perder...
  options:
    - right: 6 puntos.
    - wrong: 4 puntos.
    - wrong: 3 puntos.
  explanation: >-
    Desde marzo de 2022, adelantar a ciclistas poniéndolos en peligro, entorpeciéndolos o sin dejar 1,5
    metros resta 6 puntos. No hace falta que haya contacto ni caída, y da igual que se conduzca una moto
    o un coche.
  sources: [LSV anexo II.12]
  reform: true

- id: tramites-sanciones-006
  section: Los puntos
  text: ¿Puede un conductor perder más de ocho puntos por las infracciones cometidas en un solo día?
  options:
    - right: No, salvo que cometa determinadas infracciones muy graves.
    - wrong: No, aunque cometa varias infracciones muy graves de cualquier tipo.
    - wrong: Sí, si comete tres o más infracciones graves.
  explanation: >-
    Como norma general, en un día se pierden ocho puntos como máximo. El tope desaparece con ciertas
    infracciones muy graves, como conducir con alcohol o drogas, de forma temeraria o en sentido
    contrario: entonces se restan todos los que correspondan.
  sources: [LSV art. 64.4, LSV art. 77]

- id: permisos-039
  section: Recuperar los puntos
  text: Si le notifican que su permiso ha perdido la vigencia por agotar todos los puntos y sigue conduciendo, comete...
  options:
    - wrong: una infracción muy grave, aunque cause un accidente.
    - right: un delito, aunque no cause un accidente.
    - wrong: un delito si causa un accidente, y una infracción si no.
  explanation: >-
    Conducir con un permiso que ha perdido su vigencia por la pérdida total de los puntos es un delito,
    que puede castigarse con prisión. No se queda en una multa de tráfico, y no hace falta que haya un
    accidente ni otra infracción.
  sources: [CP art. 384]

- id: permisos-047
  section: Recuperar los puntos
  text: Ha perdido parte de sus doce puntos por una infracción muy grave. ¿Cuánto tiempo sin nuevas sanciones debe pasar para recuperarlos?
  options:
    - wrong: Tres años.
    - wrong: Un año.
    - right: Dos años.
  explanation: >-
    Desde marzo de 2022 el plazo es siempre de dos años sin sanciones firmes que resten puntos, sea cual
    sea la gravedad de la infracción. Antes había que esperar tres si era muy grave.
  sources: [LSV art. 65.1]
  reform: true

- id: tramites-sanciones-008
  section: Recuperar los puntos
  text: Un conductor no profesional pierde por primera vez todos sus puntos. Para obtener de nuevo el permiso debe...
  options:
    - wrong: esperar tres meses y superar un curso y una prueba.
    - wrong: esperar dos años, sin necesidad de curso ni de prueba.
    - right: esperar seis meses y superar un curso y una prueba.
  explanation: >-
    Deben pasar seis meses desde la notificación, y hay que superar un curso de sensibilización y
    reeducación vial y después una prueba. El nuevo permiso tiene ocho puntos. Los tres meses son el
    plazo de los conductores profesionales.
  sources: [LSV art. 71.1, LSV art. 71.2, LSV art. 63.2.b]

- id: tramites-sanciones-016
  section: Multas y responsables
  text: ¿Está obligado el titular de un vehículo a identificar a quien lo conducía al cometerse una infracción, si Tráfico se lo pide?
  options:
    - wrong: No, salvo que la infracción reste puntos.
    - right: Sí, y negarse es una infracción muy grave.
    - wrong: No, puede optar por no contestar y pagar él la multa.
  explanation: >-
    El titular debe decir con veracidad quién conducía, reste o no puntos la infracción, para que
    responda su autor. Si no lo hace comete una infracción muy grave, con una multa del doble o el
    triple de la original.
  sources: [LSV art. 11.1.a, LSV art. 77.j, LSV art. 80.2.b]

- id: tramites-sanciones-018
  section: Multas y responsables
  text: Le notifican una multa de 200 euros por una infracción grave que resta puntos. Si la paga en los veinte días naturales siguientes...
  options:
    - right: abona 100 euros y pierde igualmente los puntos.
    - wrong: abona 100 euros y pierde la mitad de los puntos.
    - wrong: abona 140 euros y pierde igualmente los puntos.
  explanation: >-
    El pago voluntario en veinte días naturales rebaja la multa un 50 %, a cambio de renunciar a
    presentar alegaciones. La rebaja afecta solo al dinero: la sanción queda firme y los puntos se
    restan enteros.
  sources: [LSV art. 94, LSV art. 80.1, LSV art. 64.1]

- id: documentacion-012
  section: Los documentos
  text: ¿Qué debe hacer ante Tráfico quien vende su vehículo a otro particular?
  options:
    - right: Notificar la venta en diez días.
    - wrong: Notificar la venta en treinta días.
    - wrong: Nada, el trámite corresponde al comprador.
  explanation: >-
    Cada parte tiene su trámite: el vendedor notifica la venta en diez días y el comprador pide el nuevo
    permiso de circulación en treinta. Quien vende y no avisa sigue siendo considerado titular mientras
    el vehículo no se inscriba a nombre de otro.
  sources: [RGVeh art. 32.1, RGVeh art. 32.3]

- id: tramites-sanciones-019
  section: Los documentos
  text: Para poder circular, un patinete eléctrico considerado vehículo de movilidad personal debe...
  options:
    - wrong: tener un permiso de circulación y una placa de matrícula de ciclomotor.
    - right: estar inscrito en el registro de vehículos y exhibir su etiqueta identificativa.
    - wrong: llevar el marcado del fabricante, sin necesidad de inscribirse en un registro.
  explanation: >-
    Los vehículos de movilidad personal necesitan ahora un certificado de circulación, estar inscritos
    en el Registro Nacional de Vehículos y mostrar su etiqueta identificativa, además de un seguro. No
    tienen permiso de circulación ni se matriculan como ciclomotores.
  sources: [RGVeh art. 22 bis]
  reform: true

- id: tramites-sanciones-021
  section: Los documentos
  text: ¿Qué documento acredita que un turismo reúne las condiciones técnicas para circular y ha superado sus inspecciones?
  options:
    - right: La tarjeta de inspección técnica.
    - wrong: El permiso de circulación.
    - wrong: El libro de revisiones del taller.
  explanation: >-
    La tarjeta ITV, o ficha técnica, recoge las características del vehículo, acredita que es apto para
    circular y lleva anotadas sus inspecciones. El permiso de circulación acredita que está matriculado
    y quién es su titular, y el libro del taller no es oficial.
  sources: [RGVeh art. 25.2, LSV art. 67.2, ITV art. 18.1]
  frequent: true

- id: documentacion-019
  section: La ITV
  text: ¿Qué debe hacer tras una reforma de importancia en una motocicleta que tiene la ITV en vigor?
  options:
    - wrong: Declarar la reforma en la próxima ITV periódica.
    - wrong: Llevar la factura del taller con la documentación.
    - right: Someterla a una inspección para legalizar la reforma.
  explanation: >-
    Una reforma de importancia cambia las características con las que se aprobó la moto, por lo que
    exige una inspección propia y queda anotada en la tarjeta ITV. No vale esperar a la inspección
    periódica, y la factura del taller no legaliza nada.
  sources: [RGVeh art. 7.2, ITV art. 5.2, ITV art. 6.7.b, LSV art. 67.2]
  frequent: true

- id: tramites-sanciones-010
  section: El seguro obligatorio
  text: En un choque entre dos turismos resultan heridos ambos conductores, y solo uno es culpable. El seguro obligatorio del culpable indemniza...
  options:
    - wrong: al otro conductor y también al culpable.
    - right: al otro conductor, pero no al culpable.
    - wrong: al culpable, pero no al otro conductor.
  explanation: >-
    El seguro obligatorio paga los daños causados a los demás, y el conductor inocente es uno de ellos.
    Las lesiones de quien causa el accidente quedan fuera, igual que los daños de su vehículo: solo las
    cubre un seguro voluntario.
  sources: [Seguro art. 1.1, Seguro art. 5.1, Seguro art. 5.2]
  frequent: true

- id: tramites-sanciones-022
  section: El seguro obligatorio
  text: ¿Cuál de estos vehículos debe tener su propio seguro obligatorio?
  options:
    - wrong: Un remolque de 500 kg de masa máxima autorizada.
    - right: Un ciclomotor de 49 cm³.
    - wrong: Una bicicleta con pedaleo asistido hasta 25 km/h.
  explanation: >-
    Los ciclomotores necesitan seguro, igual que las motocicletas y los turismos, por pequeño que sea su
    motor. Están exentos los remolques que no pasan de 750 kg y las bicicletas cuyo motor solo ayuda a
    pedalear hasta 25 km/h.
  sources: [Seguro art. 2.1, Seguro art. 2.8.b]

- id: documentacion-039
  section: Matrículas y remolques
  text: Si le prestan una motocicleta para que la conduzca, ¿quién debe comprobar que nada dificulta la lectura de la matrícula?
  options:
    - wrong: El titular de la motocicleta.
    - wrong: El tomador del seguro.
    - right: Usted, por ser el conductor.
  explanation: >-
    Todo conductor debe verificar que la matrícula se lee sin obstáculos, como barro, correas o bultos,
    aunque la moto no sea suya. No hacerlo es una infracción grave. El titular responde de otras cosas,
    como pasar la ITV.
  sources: [LSV art. 10.2, LSV art. 76.p]

- id: tramites-sanciones-011
  section: Matrículas y remolques
  text: ¿Necesita un remolque su propia matrícula y su propio permiso de circulación?
  options:
    - wrong: Sí, sea cual sea su masa máxima autorizada.
    - wrong: No, le bastan los del vehículo que lo arrastra.
    - right: Sí, si su masa máxima autorizada supera los 750 kg.
  explanation: >-
    Los remolques de más de 750 kg de masa máxima autorizada, que es lo más que pueden pesar cargados,
    se matriculan y tienen permiso de circulación y seguro propios. Los ligeros, de hasta 750 kg, no,
    aunque sí tienen tarjeta ITV.
  sources: [RGVeh art. 25.1, RGVeh art. 26.1, Seguro art. 2.8.b]
  frequent: true

- id: tramites-sanciones-012
  section: Matrículas y remolques
  text: ¿Qué placas de matrícula debe llevar en su parte posterior un remolque ligero arrastrado por un turismo?
  options:
    - right: Una sola, con la matrícula del turismo.
    - wrong: Una sola, con una matrícula propia.
    - wrong: Dos, la suya propia y la del turismo.
  explanation: >-
    El remolque ligero, de hasta 750 kg de masa máxima autorizada, no se matricula: repite la matrícula
    del vehículo que lo arrastra, en el centro o a la izquierda. Las dos placas son para los remolques
    de más de 750 kg.
  sources: [RGVeh anexo XVIII.III.4, LSV anexo I.21]

- id: tramites-sanciones-015
  section: Señales en los vehículos
  text: ¿Qué indica esta señal en la parte posterior de un vehículo?
  picture:
    name: doc-slow-vehicle-plate
    alt: Placa triangular con las puntas recortadas, de color rojo anaranjado y con el borde rojo más oscuro.
  options:
    - right: Que, por construcción, no puede sobrepasar los 40 km/h.
    - wrong: Que, por construcción, no puede sobrepasar los 60 km/h.
    - wrong: Que tiene una longitud superior a los 12 metros.
  explanation: >-
    Es la señal de vehículo lento, habitual en los tractores: no puede pasar de 40 km/h, así que se le
    alcanza muy deprisa. La de vehículo largo, para más de 12 metros, es un rectángulo amarillo con el
    borde rojo.
  sources: [RGVeh anexo XI.V-5, RGVeh anexo XI.V-6]

- id: tramites-sanciones-024
  section: Vigencia del permiso
  text: Si en su permiso consta que debe usar gafas o lentes de contacto, ¿cuándo está obligado a conducir con ellas?
  options:
    - right: En cualquier trayecto, de día y de noche.
    - wrong: De noche y cuando disminuya la visibilidad.
    - wrong: En vías interurbanas; en poblado basta con llevarlas a mano.
  explanation: >-
    Las adaptaciones y restricciones anotadas en el permiso, mediante códigos, obligan siempre que se
    conduce. La de usar gafas o lentes de contacto no depende de la hora, de la vía ni de lo corto que sea
    el trayecto.
  sources: [RGCond art. 3.1, RGCond anexo I]

- id: tramites-sanciones-025
  section: La ITV
  text: Un camión de 3.000 kg de MMA y siete años de antigüedad debe pasar la inspección técnica periódica...
  options:
    - wrong: cada dos años.
    - right: cada año.
    - wrong: cada seis meses.
  explanation: >-
    Los vehículos de mercancías de hasta 3.500 kg, sean camiones o furgonetas, pasan la ITV cada dos
    años hasta los seis, cada año de los seis a los diez y, después, cada seis meses. Con siete años, el
    que sigue yendo cada dos es el turismo.
  sources: [ITV art. 6.1]

- id: tramites-sanciones-026
  section: El permiso B
  text: ¿Qué se precisa para conducir un tractor agrícola que puede superar los 45 km/h por construcción?
  options:
    - right: El permiso de la clase B, sin más.
    - wrong: La licencia para vehículos agrícolas, sin más.
    - wrong: El permiso de la clase C, si pasa de 3.500 kg de MMA.
  explanation: >-
    El permiso B autoriza a conducir los vehículos especiales agrícolas, con o sin remolque y pesen lo
    que pesen. La licencia agrícola vale para muchos de ellos, pero no si pasan de 45 km/h o de las
    masas y dimensiones ordinarias. El permiso C, el de los camiones, no hace falta.
  sources: [RGCond art. 5.9]

- id: tramites-sanciones-027
  section: Qué es cada vehículo
  text: Según la ley de tráfico, un vehículo es todo aparato apto para circular por las vías...
  options:
    - wrong: siempre que esté provisto de motor.
    - wrong: siempre que deba estar matriculado.
    - right: tenga o no tenga motor.
  explanation: >-
    Para ser un vehículo basta con ser apto para circular por las vías o terrenos a los que se aplica la
    ley. Lo son una bicicleta, un carro o un remolque ligero, que no tienen motor ni matrícula propia.
    Los vehículos de motor son solo una parte de ellos.
  sources: [LSV anexo I.6]

- id: tramites-sanciones-028
  section: Señales en los vehículos
  text: La placa V-24 identifica a los vehículos destinados...
  options:
    - wrong: al transporte de mercancías peligrosas.
    - right: al servicio de auxilio en vías públicas.
    - wrong: al acompañamiento de transportes especiales.
  explanation: >-
    La V-24 es la placa de las grúas y los demás vehículos de auxilio en carretera, que asisten a los
    averiados o accidentados. Va delante o detrás, según el vehículo. Las mercancías peligrosas y el
    acompañamiento de transportes especiales tienen sus propias señales.
  sources: [RGVeh anexo XI.V-24]

- id: tramites-sanciones-029
  section: Señales en los vehículos
  text: ¿Qué indica esta placa en un vehículo?
  picture:
    name: doc-public-service-plate
    alt: Placa rectangular blanca con las letras SP en negro.
  options:
    - wrong: Que tiene prioridad de paso.
    - wrong: Que se destina a un servicio particular.
    - right: Que presta un servicio público.
  explanation: >-
    Las letras SP significan servicio público, como el de un taxi. La placa va delante y detrás, junto a
    la matrícula, y no da ninguna prioridad de paso. Los vehículos particulares no llevan una placa que
    los distinga.
  sources: [RGVeh anexo XI.V-9]
