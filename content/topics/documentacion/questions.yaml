- id: documentacion-001
  section: Los tres documentos
  text: Además de su permiso de conducción, ¿qué documentos debe llevar cuando conduce una motocicleta?
  options:
    - wrong: La tarjeta ITV y el recibo del seguro obligatorio.
    - right: El permiso de circulación y la tarjeta ITV.
    - wrong: El permiso de circulación y el recibo del impuesto municipal.
  explanation: >-
    Los documentos de la moto que hay que llevar y mostrar a los agentes son dos: el permiso de
    circulación y la tarjeta de inspección técnica. El seguro y el impuesto deben estar pagados, pero
    sus recibos pueden quedarse en casa.
  sources: [LSV art. 59.2, RGVeh art. 26.1]

- id: documentacion-002
  section: Los tres documentos
  text: Su motocicleta es nueva y todavía no ha tenido que pasar la ITV. ¿Debe llevar la tarjeta de inspección técnica?
  options:
    - right: Sí, desde el primer día.
    - wrong: No, hasta que pase la primera inspección.
    - wrong: Sí, salvo que circule dentro de poblado.
  explanation: >-
    La tarjeta ITV no es un simple justificante de las inspecciones: describe las características
    técnicas de la moto y la acompaña desde que se matricula. Hay que llevarla en todas las vías, aunque
    aún no tenga anotada ninguna inspección.
  sources: [LSV art. 59.2, LSV art. 67.2, RGVeh art. 26.1.b]

- id: documentacion-003
  section: Los tres documentos
  text: Conduce la motocicleta de un amigo y un agente le pide el permiso de circulación. Está obligado a mostrarlo...
  options:
    - wrong: su amigo, por ser el titular.
    - wrong: quien figure como tomador del seguro.
    - right: usted, por ser quien conduce en ese momento.
  explanation: >-
    Llevar los documentos del vehículo y enseñarlos a los agentes es un deber del conductor, sea suya la
    moto o no. Por eso, quien toma prestada una motocicleta debe llevarse también su permiso de
    circulación y su tarjeta ITV.
  sources: [LSV art. 59.2, RGVeh art. 26.1.a]

- id: documentacion-004
  section: Los tres documentos
  text: ¿Puede llevar fotocopias del permiso de circulación y de la tarjeta ITV en lugar de los originales?
  options:
    - wrong: Sí, basta con que se lean con claridad.
    - right: Sí, siempre que estén debidamente cotejadas.
    - wrong: No, las fotocopias no valen aunque estén cotejadas.
  explanation: >-
    Los dos documentos del vehículo pueden sustituirse por fotocopias cotejadas, que son aquellas cuya
    coincidencia con el original se ha comprobado oficialmente. Una fotocopia simple no sirve, por muy
    bien que se lea.
  sources: [RGVeh art. 26.2]

- id: documentacion-005
  section: Los tres documentos
  text: En un control en España le piden el permiso de conducción. ¿Puede acreditarlo con el teléfono móvil?
  options:
    - right: Sí, con el permiso digital de la aplicación oficial.
    - wrong: Sí, con una fotografía de las dos caras del permiso.
    - wrong: No, hay que mostrar la tarjeta física.
  explanation: >-
    Desde marzo de 2022, la ley permite acreditar el permiso en formato físico o digital, así que la
    tarjeta ya no es la única forma. El permiso digital es el que muestra la aplicación oficial miDGT;
    una fotografía guardada en el móvil no lo sustituye.
  sources: [LSV art. 59.1]
  reform: true

- id: documentacion-006
  section: Los tres documentos
  text: Su motocicleta está asegurada. Para circular por España, ¿es obligatorio llevar el recibo del seguro?
  options:
    - right: No, los agentes pueden consultar el seguro en un fichero.
    - wrong: Sí, junto con el permiso de circulación.
    - wrong: No, salvo que circule por vías interurbanas.
  explanation: >-
    Lo obligatorio es tener el seguro en vigor. Las aseguradoras comunican sus contratos a un fichero de
    vehículos asegurados que los agentes consultan, de modo que el recibo no está entre los documentos
    que hay que llevar, ni en ciudad ni en carretera.
  sources: [LSV art. 59.2, Seguro art. 2.2]

- id: documentacion-007
  section: Qué dice cada papel
  text: Para poder llevar un pasajero en la motocicleta, ¿dónde exige la norma que conste esa posibilidad?
  options:
    - wrong: En el permiso de conducción.
    - right: En el permiso de circulación.
    - wrong: En la póliza del seguro obligatorio.
  explanation: >-
    Solo se puede llevar pasajero si así consta en el permiso de circulación, que indica las plazas de
    la moto. El permiso de conducción dice qué vehículos puede conducir una persona, pero no cuántos
    ocupantes admite cada uno.
  sources: [RGC art. 12.1]

- id: documentacion-008
  section: Qué dice cada papel
  text: Las características técnicas de una motocicleta y las reformas que se le hayan autorizado se anotan en...
  options:
    - wrong: el permiso de circulación.
    - wrong: el libro de mantenimiento.
    - right: la tarjeta ITV.
  explanation: >-
    La tarjeta de inspección técnica, o ficha técnica, describe cómo es el vehículo y recoge sus
    reformas autorizadas y sus inspecciones. El permiso de circulación identifica la moto y a su
    titular, y el libro de mantenimiento no es un documento oficial.
  sources: [LSV art. 67.2]

- id: documentacion-009
  section: Qué dice cada papel
  text: El documento que autoriza a una motocicleta a circular e indica quién es su titular es...
  options:
    - wrong: la tarjeta de inspección técnica.
    - wrong: el permiso de conducción.
    - right: el permiso de circulación.
  explanation: >-
    El permiso de circulación es la autorización del vehículo: figura a nombre de un único titular y se
    renueva cuando este cambia. El de conducción autoriza a la persona, y la tarjeta de inspección
    técnica recoge las características de la moto.
  sources: [LSV art. 66.1, LSV art. 66.2, LSV art. 59.3]

- id: documentacion-010
  section: El titular y sus trámites
  text: El titular de una motocicleta cambia de domicilio. ¿De qué plazo dispone para comunicarlo a Tráfico?
  options:
    - wrong: De diez días.
    - right: De quince días.
    - wrong: De treinta días.
  explanation: >-
    Cualquier cambio en los datos del Registro de Vehículos, como el domicilio, se comunica en quince
    días desde que se produce. Los plazos de diez y de treinta días son los del vendedor y el comprador
    cuando la moto cambia de manos.
  sources: [RGVeh art. 30.2, LSV art. 60.1]

- id: documentacion-011
  section: El titular y sus trámites
  text: Compra una motocicleta usada a un particular. Debe solicitar el permiso de circulación a su nombre en un plazo de...
  options:
    - wrong: dos meses desde la compra.
    - right: treinta días desde la compra.
    - wrong: quince días desde la compra.
  explanation: >-
    El comprador tiene treinta días desde la adquisición para pedir que se renueve el permiso de
    circulación. Si los deja pasar, se ordena inmovilizar la moto y se inicia un procedimiento
    sancionador. Los quince días son para comunicar otros cambios de datos.
  sources: [RGVeh art. 32.3]

- id: documentacion-013
  section: El titular y sus trámites
  text: Una motocicleta que usa a diario alguien distinto de su titular tiene la ITV caducada. ¿Quién responde de esa infracción?
  options:
    - wrong: El conductor habitual.
    - wrong: Los dos, a partes iguales.
    - right: El titular.
  explanation: >-
    El titular responde de las infracciones relativas a la documentación del vehículo, a sus
    inspecciones periódicas y a su estado de conservación cuando afecta a la seguridad. Que otra persona
    conduzca la moto todos los días no le traslada esa responsabilidad.
  sources: [LSV art. 82.f, ITV art. 4.2]

- id: documentacion-014
  section: Cuándo toca la ITV
  text: Una motocicleta de uso particular debe pasar su primera ITV periódica cuando, desde su primera matriculación, cumple...
  options:
    - right: cuatro años.
    - wrong: tres años.
    - wrong: cinco años.
  explanation: >-
    Las motocicletas particulares están exentas de la inspección periódica hasta los cuatro años de
    antigüedad, y después la pasan cada dos. Los tres años son el plazo de los ciclomotores de dos
    ruedas.
  sources: [ITV art. 6.1]

- id: documentacion-015
  section: Cuándo toca la ITV
  text: Compró de segunda mano, en septiembre de 2026, la motocicleta de este documento. ¿Cuándo le corresponde la primera ITV periódica?
  picture:
    name: doc-registration-dates
    alt: Permiso de circulación simplificado de una motocicleta particular. Primera matriculación, 14 de mayo de 2024. Fecha de expedición, 22 de septiembre de 2026.
  options:
    - wrong: En mayo de 2027.
    - right: En mayo de 2028.
    - wrong: En septiembre de 2030.
  explanation: >-
    Los cuatro años se cuentan desde la primera matriculación, que fue en mayo de 2024, así que se
    cumplen en mayo de 2028. Ni el cambio de dueño ni la expedición de un permiso de circulación nuevo
    reinician el plazo.
  sources: [ITV art. 6.1]

- id: documentacion-016
  section: Cuándo toca la ITV
  text: Su motocicleta, de uso particular, tiene doce años de antigüedad. ¿Con qué frecuencia debe pasar la ITV?
  options:
    - wrong: Cada año.
    - right: Cada dos años.
    - wrong: Cada seis meses.
  explanation: >-
    A partir de los cuatro años, una motocicleta particular pasa la inspección cada dos, y esa
    frecuencia no aumenta con la edad. Es un error común aplicarle la regla de los turismos, cuya
    inspección sí acaba siendo anual.
  sources: [ITV art. 6.1]

- id: documentacion-017
  section: Cuándo toca la ITV
  text: Una motocicleta de 125 cm³ que solo se utiliza en ciudad, ¿tiene que pasar la ITV periódica?
  options:
    - right: Sí, con los mismos plazos que una de más cilindrada.
    - wrong: Sí, pero con los plazos de un ciclomotor.
    - wrong: No, salvo que salga a vías interurbanas.
  explanation: >-
    La inspección es obligatoria para circular por cualquier vía pública, también en ciudad, y sus
    plazos no dependen de la cilindrada de la motocicleta. Una 125 no es un ciclomotor: pasa la primera
    a los cuatro años y las siguientes, cada dos.
  sources: [ITV art. 4.1, ITV art. 6.1]

- id: documentacion-018
  section: Cuándo toca la ITV
  text: En comparación con una motocicleta, un ciclomotor de dos ruedas de uso particular pasa su primera ITV...
  options:
    - wrong: un año después.
    - wrong: con la misma antigüedad.
    - right: un año antes.
  explanation: >-
    El ciclomotor de dos ruedas pasa la primera inspección a los tres años de su matriculación, y la
    motocicleta, a los cuatro. Ser menos potente no le da más plazo. En lo que coinciden es en las
    siguientes, que son cada dos años.
  sources: [ITV art. 6.1]

- id: documentacion-020
  section: Cuándo toca la ITV
  text: Un accidente causa daños importantes en la dirección y los frenos de su motocicleta. Una vez reparada, ¿puede volver a circular sin más trámite?
  options:
    - right: No, antes debe superar una inspección técnica.
    - wrong: Sí, mientras siga en vigor su última ITV periódica.
    - wrong: No, antes debe obtener un permiso de circulación nuevo.
  explanation: >-
    Cuando un daño importante puede afectar a la dirección, la suspensión, la transmisión o los frenos,
    la moto debe presentarse a inspección antes de volver a circular, aunque la ITV anterior no haya
    caducado. La propone el agente que hace el atestado y la ordena Tráfico. El permiso de circulación
    no cambia.
  sources: [ITV art. 6.7.a, ITV art. 5.6]

- id: documentacion-021
  section: Cuándo toca la ITV
  text: Unos agentes comprueban que su motocicleta circula con la ITV caducada. ¿Qué harán?
  options:
    - right: Formular denuncia y dar diez días para pasarla.
    - wrong: Formular denuncia y dar dos meses para pasarla.
    - wrong: Dar un mes para pasarla, sin denuncia.
  explanation: >-
    Circular con la ITV caducada es una infracción, y además de denunciarla los agentes conceden diez
    días para pasar la inspección. Si no se acredita, Tráfico inicia la baja del vehículo. Los dos meses
    son para reparar los defectos encontrados en una inspección.
  sources: [ITV art. 6.9, LSV art. 76.o]

- id: documentacion-022
  section: El resultado de la ITV
  text: ¿Qué indica el distintivo V-19 que se coloca en una motocicleta?
  options:
    - wrong: Que tiene seguro y cuándo vence la póliza.
    - wrong: Qué clasificación ambiental tiene por sus emisiones.
    - right: Que ha superado la ITV y cuándo debe pasar la próxima.
  explanation: >-
    El V-19 es la pegatina que se entrega al superar la inspección periódica y señala la fecha de la
    siguiente. Si la moto no tiene parabrisas, se pone en un sitio bien visible. La clasificación por
    emisiones la muestra otra pegatina, el distintivo ambiental.
  sources: [RGVeh anexo XI.V-19, ITV art. 12.1]

- id: documentacion-023
  section: El resultado de la ITV
  text: En la ITV solo encuentran defectos leves en su motocicleta. ¿Puede seguir circulando con ella?
  options:
    - wrong: Sí, pero debe volver a la ITV tras repararlos.
    - right: Sí, y debe repararlos, pero sin volver a inspección.
    - wrong: No, salvo para llevarla al taller.
  explanation: >-
    Con defectos leves el resultado es favorable y la moto circula con normalidad. Hay que repararlos en
    dos meses como máximo, pero no se exige otra inspección para comprobarlo. Volver a la estación es
    obligatorio con defectos graves o muy graves.
  sources: [ITV art. 9.4, ITV art. 11.1]

- id: documentacion-024
  section: El resultado de la ITV
  text: Si el resultado de la ITV es desfavorable, la motocicleta...
  options:
    - right: solo puede circular para ir al taller y volver a inspección.
    - wrong: puede circular con normalidad durante dos meses.
    - wrong: debe salir de la estación en una grúa.
  explanation: >-
    El resultado desfavorable indica algún defecto grave: la moto puede ir por sus propios medios al
    taller y regresar a la ITV, pero no usarse con normalidad. Los dos meses son el plazo para volver, y
    la grúa se exige cuando el resultado es negativo.
  sources: [ITV art. 9.4, ITV art. 11.2, ITV art. 11.3]

- id: documentacion-025
  section: El resultado de la ITV
  text: La ITV detecta un defecto muy grave en su motocicleta y el resultado es negativo. ¿Cómo puede llevarla al taller?
  options:
    - wrong: Conduciéndola, si va al taller más cercano.
    - wrong: Conduciéndola despacio, con el informe de la inspección.
    - right: Transportada en una grúa u otro vehículo.
  explanation: >-
    Un defecto muy grave supone un riesgo directo e inmediato, así que la moto no puede circular ni
    siquiera hasta el taller: debe trasladarse por medios ajenos. Llevarla rodando solo se permite
    cuando el resultado es desfavorable.
  sources: [ITV art. 9.2.c, ITV art. 9.4, ITV art. 11.3]

- id: documentacion-026
  section: El resultado de la ITV
  text: Tras una ITV desfavorable, el plazo máximo para reparar la motocicleta y presentarla de nuevo a inspección es de...
  options:
    - wrong: quince días.
    - wrong: un mes.
    - right: dos meses.
  explanation: >-
    Hay dos meses, contados desde la primera inspección desfavorable, para corregir los defectos y
    volver. Quien se presenta más tarde debe pasar otra vez la inspección completa y, además, puede ser
    sancionado.
  sources: [ITV art. 11.2, ITV art. 11.4]

- id: documentacion-027
  section: El seguro obligatorio
  text: Su motocicleta está en perfecto estado, pero no tiene seguro. ¿Puede obtener un resultado favorable en la ITV?
  options:
    - right: No, mientras no se acredite que está asegurada.
    - wrong: Sí, porque la inspección se limita a su estado técnico.
    - wrong: No, salvo que llegue a la estación en una grúa.
  explanation: >-
    La estación comprueba el seguro obligatorio en cada inspección, y el resultado no puede ser
    favorable hasta que se acredite. Da igual que la moto no tenga ningún defecto o que haya llegado sin
    circular.
  sources: [LSV art. 78.2, ITV art. 8.3]

- id: documentacion-028
  section: El seguro obligatorio
  text: Como norma general, la obligación de contratar el seguro de una motocicleta y mantenerlo en vigor es de...
  options:
    - right: su propietario.
    - wrong: su conductor habitual.
    - wrong: cada persona que la conduzca.
  explanation: >-
    El seguro se contrata por cada vehículo y la ley se lo exige al propietario, conduzca él o no. Otra
    persona interesada puede contratarlo en su lugar, pero usar la moto, aunque sea a diario, no
    convierte a nadie en el obligado.
  sources: [Seguro art. 2.1]

- id: documentacion-029
  section: El seguro obligatorio
  text: Va a dejar su motocicleta todo el invierno en el garaje, sin darla de baja. ¿Debe mantenerla asegurada?
  options:
    - wrong: No, por estar en un recinto privado.
    - right: Sí, aunque no circule con ella.
    - wrong: Sí, salvo que no supere los 125 cm³.
  explanation: >-
    Mientras la moto siga dada de alta, su propietario debe mantener el seguro en vigor, circule o no y
    tenga la cilindrada que tenga. Para quedar exento no basta con guardarla: hay que darla de baja,
    temporal o definitiva, y no utilizarla.
  sources: [Seguro art. 2.1, Seguro art. 2.8.a]

- id: documentacion-030
  section: El seguro obligatorio
  text: ¿Qué consecuencias puede tener circular con una motocicleta que carece del seguro obligatorio?
  options:
    - wrong: Una multa, pero se puede continuar el viaje.
    - right: Una multa y la inmovilización del vehículo.
    - wrong: Una multa y la pérdida de seis puntos.
  explanation: >-
    Un vehículo sin seguro tiene prohibido circular, por lo que los agentes pueden inmovilizarlo y queda
    en depósito o precintado a costa del propietario. La multa va de 601 a 3.005 euros, pero esta
    infracción no resta puntos.
  sources: [Seguro art. 3.1, LSV art. 104.1.e, LSV anexo II]

- id: documentacion-031
  section: Qué paga el seguro
  text: Usted causa un accidente con su motocicleta, que solo tiene el seguro obligatorio. ¿Qué daños paga este seguro?
  options:
    - right: Las lesiones y los daños materiales causados a terceros.
    - wrong: Las lesiones de terceros, pero no sus daños materiales.
    - wrong: Los daños a terceros y la reparación de su motocicleta.
  explanation: >-
    El seguro obligatorio cubre la responsabilidad civil, es decir, los daños causados a otras personas
    y a sus bienes, hasta los límites legales. La moto asegurada y lo que transporta quedan fuera: para
    eso hace falta una cobertura voluntaria.
  sources: [Seguro art. 1.1, Seguro art. 2.1, Seguro art. 5.2]

- id: documentacion-032
  section: Qué paga el seguro
  text: Se cae de su motocicleta por un despiste y se rompe un brazo. ¿Le indemniza el seguro obligatorio de la moto?
  options:
    - wrong: Sí, porque cubre a todos los ocupantes del vehículo.
    - wrong: Sí, siempre que llevara puesto el casco.
    - right: No, nunca cubre al conductor que causa el accidente.
  explanation: >-
    Las lesiones del conductor causante del accidente están excluidas del seguro obligatorio, lleve o no
    casco y sea o no el dueño de la moto. Para tenerlas cubiertas hay que contratar una garantía
    voluntaria, el llamado seguro del conductor.
  sources: [Seguro art. 5.1, Seguro art. 2.5]

- id: documentacion-033
  section: Qué paga el seguro
  text: Su pasajero resulta herido en una caída de la que usted es responsable. ¿Cubre sus lesiones el seguro obligatorio de la motocicleta?
  options:
    - wrong: Sí, salvo que sea familiar suyo.
    - right: Sí, aunque sea familiar suyo.
    - wrong: No, hace falta un seguro de ocupantes.
  explanation: >-
    El pasajero es un perjudicado más, y el seguro obligatorio paga sus lesiones sin necesidad de otra
    póliza. Quien queda excluido es el conductor causante. El parentesco excluye los daños en los bienes
    de la familia, pero no las lesiones.
  sources: [Seguro art. 1.1, Seguro art. 5.1, Seguro art. 5.2]

- id: documentacion-034
  section: Qué paga el seguro
  text: Al aparcar su motocicleta abolla el coche de su padre. ¿Paga esa reparación el seguro obligatorio de la moto?
  options:
    - wrong: Sí, como la de cualquier otro vehículo.
    - wrong: No, porque no cubre los golpes dados al aparcar.
    - right: No, porque excluye los bienes de los parientes cercanos.
  explanation: >-
    El seguro obligatorio no cubre los bienes del conductor, del propietario, del tomador ni del
    asegurado, ni tampoco los de sus cónyuges y parientes hasta el tercer grado. Si el coche fuera de un
    desconocido, sí pagaría el golpe dado al aparcar.
  sources: [Seguro art. 5.2]

- id: documentacion-035
  section: Qué paga el seguro
  text: Un motorista causa un accidente por conducir bajo la influencia del alcohol. Su aseguradora...
  options:
    - wrong: puede negarse a pagar a las víctimas.
    - wrong: paga a las víctimas y no puede exigirle que lo devuelva.
    - right: paga a las víctimas y puede reclamarle ese dinero.
  explanation: >-
    Las víctimas cobran igualmente, porque el seguro obligatorio existe para protegerlas. Después, la
    aseguradora puede exigir lo pagado a quien causó el daño por conducir bajo la influencia del alcohol
    o las drogas: es el derecho de repetición.
  sources: [Seguro art. 6, Seguro art. 10.a]

- id: documentacion-036
  section: La matrícula
  text: ¿Cómo debe ir colocada la placa de matrícula de una motocicleta?
  options:
    - wrong: Detrás, con cualquier inclinación si está iluminada.
    - right: Detrás, en posición vertical o casi vertical.
    - wrong: Delante o detrás, donde resulte más visible.
  explanation: >-
    La motocicleta lleva una única placa, en la parte posterior y en posición vertical o casi vertical,
    para que pueda leerse desde atrás. No se puede elegir otro sitio ni tumbarla bajo el colín, aunque
    quede iluminada.
  sources: [RGVeh art. 49.1, RGVeh anexo XVIII.III.2]

- id: documentacion-037
  section: La matrícula
  text: Una motocicleta con sidecar debe llevar...
  options:
    - wrong: dos placas de matrícula, una delante y otra detrás.
    - wrong: dos placas traseras, una en la moto y otra en el sidecar.
    - right: una sola placa de matrícula, en la parte posterior.
  explanation: >-
    El sidecar forma parte de la motocicleta y no cambia la regla: una única placa, detrás, igual que en
    los ciclomotores y los vehículos de tres ruedas. Llevar una delante y otra detrás es lo que se exige
    a los turismos.
  sources: [RGVeh anexo XVIII.III.2, RGVeh anexo XVIII.III.1]

- id: documentacion-038
  section: La matrícula
  text: ¿Está permitido llevar en la placa de matrícula una pegatina como la estrella de la imagen?
  picture:
    name: doc-plate-star
    alt: Matrícula trasera de una motocicleta con una estrella roja pegada en una esquina. La estrella no toca los números ni las letras.
  options:
    - wrong: Sí, porque no tapa ningún carácter.
    - right: No, la placa no admite adornos.
    - wrong: No, salvo que sea reflectante.
  explanation: >-
    Está prohibido colocar, inscribir o pintar en la placa adornos o signos distintos de los
    reglamentarios. No importa que la pegatina sea pequeña o reflectante, ni que deje a la vista todos
    los números y las letras.
  sources: [RGVeh art. 49.4]

- id: documentacion-040
  section: Qué llevar en la moto
  text: ¿Cuál de estos accesorios forma parte de la dotación obligatoria de una motocicleta?
  options:
    - right: Un chaleco reflectante de alta visibilidad.
    - wrong: Un juego de lámparas de repuesto.
    - wrong: Dos triángulos de preseñalización.
  explanation: >-
    Desde el 1 de octubre de 2026, el chaleco figura en la dotación de la moto, y el conductor debe
    ponérselo si se baja y ocupa la calzada o el arcén de una vía interurbana. Antes no se le exigía
    ningún accesorio. Lámparas y triángulos siguen sin ser obligatorios.
  sources: [RGC art. 118.4, RGVeh anexo XII]
  reform: true

- id: documentacion-041
  section: Qué llevar en la moto
  text: Desde 2026, los turismos deben llevar la baliza V-16 conectada. ¿Es obligatorio llevarla también en una motocicleta?
  options:
    - wrong: Sí, cuando circule por vías interurbanas.
    - right: No, ni la baliza ni los triángulos.
    - wrong: No, pero en su lugar debe llevar un triángulo.
  explanation: >-
    La baliza V-16 ha sustituido a los triángulos en turismos, furgonetas, camiones y autobuses, pero
    las motocicletas no están entre los vehículos obligados a llevarla. Tampoco necesitan triángulos.
    Llevar una baliza en la moto es voluntario.
  sources: [RGVeh art. 19, RGVeh anexo XII]
  reform: true

- id: documentacion-042
  section: Qué llevar en la moto
  text: Llevar en la motocicleta un botiquín y unas herramientas básicas es...
  options:
    - right: voluntario en cualquier tipo de vía.
    - wrong: obligatorio fuera de poblado.
    - wrong: obligatorio cuando se lleva sidecar.
  explanation: >-
    La norma no exige a las motocicletas, con o sin sidecar, botiquín, herramientas, rueda de repuesto
    ni extintor, circulen por donde circulen. En un viaje pueden ser muy útiles, pero que algo sea
    aconsejable no lo hace obligatorio.
  sources: [RGVeh art. 19, RGVeh anexo XII]
