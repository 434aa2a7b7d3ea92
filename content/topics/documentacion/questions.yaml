- id: documentacion-001
  section: Los tres documentos
  text: Además de su permiso de conducción, ¿qué documentos debe llevar cuando conduce una motocicleta?
  options:
    - wrong: La tarjeta ITV y el justificante de compra del vehículo.
    - right: El permiso de circulación y la tarjeta ITV.
    - wrong: El permiso de circulación y el recibo del impuesto municipal.
  explanation: >-
    Son el permiso de circulación, físico o digital, y la tarjeta de inspección técnica; los agentes
    pueden pedir además el informe de la última ITV. El seguro lo consultan en un fichero, y su recibo
    sirve de prueba si esa consulta falla. El del impuesto no se exige.
  sources: [LSV art. 59.1, LSV art. 59.2, RGVeh art. 26.1, ITV art. 10.3, RSeguro art. 14.2]
  frequent: true

- id: documentacion-007
  section: Qué dice cada papel
  text: Para poder llevar un acompañante en la motocicleta, ¿dónde exige la norma que conste esa posibilidad?
  options:
    - wrong: En el permiso de conducción.
    - right: En el permiso de circulación.
    - wrong: En la póliza del seguro obligatorio.
  explanation: >-
    Solo se puede llevar pasajero si así consta en el permiso de circulación, que indica las plazas de
    la moto. El permiso de conducción dice qué vehículos puede conducir una persona, pero no cuántos
    ocupantes admite cada uno.
  sources: [RGC art. 12.1]
  frequent: true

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
  frequent: true

- id: documentacion-002
  section: Los tres documentos
  text: ¿Debe llevar la tarjeta de inspección técnica una motocicleta nueva, que aún no ha tenido que pasar la ITV?
  options:
    - right: Sí.
      was: Sí, desde el primer día.
    - wrong: No, hasta que pase la primera inspección.
    - wrong: No, basta con el permiso de circulación.
  explanation: >-
    La tarjeta ITV no es un simple justificante de las inspecciones: describe las características
    técnicas de la moto y la acompaña desde que se matricula. Hay que llevarla en todas las vías, aunque
    aún no tenga anotada ninguna inspección.
  sources: [LSV art. 59.2, LSV art. 67.2, RGVeh art. 26.1.b]

- id: documentacion-003
  section: Los tres documentos
  text: Conduce la motocicleta de un amigo y un agente de la autoridad le pide el permiso de circulación. Está obligado a mostrarlo...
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
    - wrong: No.
  explanation: >-
    Los dos documentos del vehículo pueden sustituirse por fotocopias cotejadas, que son aquellas cuya
    coincidencia con el original se ha comprobado oficialmente. Una fotocopia simple no sirve, por muy
    bien que se lea.
  sources: [RGVeh art. 26.2]

- id: documentacion-005
  section: Los tres documentos
  text: En España, ¿puede acreditar su permiso de conducción con el teléfono móvil?
  options:
    - right: Sí, con el permiso digital de la aplicación oficial.
    - wrong: Sí, con una fotografía de las dos caras del permiso.
    - wrong: No, hay que mostrar la tarjeta física.
  explanation: >-
    Desde marzo de 2022, la ley permite acreditar en formato físico o digital tanto el permiso de
    conducción como el de circulación. El formato digital es el que muestra la aplicación oficial miDGT;
    una fotografía guardada en el móvil no lo sustituye.
  sources: [LSV art. 59.1]
  reform: true

- id: documentacion-106
  section: Los tres documentos
  text: ¿Pueden pedirle los agentes los informes de las inspecciones técnicas que ha pasado su motocicleta?
  options:
    - wrong: Sí, los de todas las inspecciones.
    - right: Sí, pero solo el de la última inspección.
    - wrong: No, salvo que no lleve el distintivo V-19.
  explanation: >-
    Los agentes de tráfico pueden requerir el informe de la última inspección, aunque la moto lleve
    puesta la pegatina V-19. Por eso conviene guardarlo con los demás papeles. Los informes anteriores
    no hacen falta.
  sources: [ITV art. 10.3]

- id: documentacion-107
  section: Los tres documentos
  text: Con carácter general, ¿cómo comprueban los agentes que una motocicleta tiene el seguro obligatorio en vigor?
  options:
    - wrong: Examinando la póliza original que lleva el conductor.
    - wrong: Leyendo la anotación de la tarjeta de inspección técnica.
    - right: Consultando un fichero de vehículos asegurados.
  explanation: >-
    Los agentes consultan el Fichero Informativo de Vehículos Asegurados (FIVA), y por eso los test
    responden que no hace falta llevar la póliza ni el recibo. Si la consulta falla, el seguro se
    acredita con el recibo en curso, así que conviene tenerlo a mano.
  sources: [RSeguro art. 14.2]
  frequent: true

- id: documentacion-008
  section: Qué dice cada papel
  text: Las reformas que se hayan autorizado en una motocicleta se anotan, junto a sus características técnicas completas, en...
  options:
    - wrong: el permiso de circulación.
    - wrong: el libro de mantenimiento.
    - right: la tarjeta ITV.
  explanation: >-
    La tarjeta de inspección técnica, o ficha técnica, describe el vehículo con detalle y recoge sus
    reformas y sus inspecciones. El permiso de circulación solo trae algunas características, como la
    cilindrada o las plazas, y el libro de mantenimiento no es un documento oficial.
  sources: [LSV art. 67.2]

- id: documentacion-009
  section: Qué dice cada papel
  text: El documento que autoriza a una motocicleta a circular e indica quién es su titular es...
  options:
    - wrong: la tarjeta de inspección técnica.
    - wrong: el permiso de conducción.
    - right: el permiso de circulación.
  explanation: >-
    El permiso de circulación es la autorización del vehículo. Figura a nombre de un único titular e
    incluye algunas características, como la marca, la cilindrada y las plazas. El de conducción
    autoriza a la persona, y la tarjeta ITV da la descripción técnica completa.
  sources: [LSV art. 66.1, LSV art. 66.2, LSV art. 59.3]
  frequent: true

- id: documentacion-102
  section: Qué dice cada papel
  text: ¿Dónde figura la fecha desde la que se cuenta el plazo de la primera inspección técnica de una motocicleta?
  options:
    - right: En el permiso de circulación.
    - wrong: En el distintivo V-19.
    - wrong: En la factura de compra.
  explanation: >-
    El plazo corre desde la primera matriculación, que figura en el permiso de circulación, y no desde
    la compra. La pegatina V-19 y las anotaciones de la tarjeta ITV indican las inspecciones siguientes,
    pero no existen hasta que se supera la primera.
  sources: [ITV art. 6.1, ITV art. 12.1]
  frequent: true

- id: documentacion-108
  section: Qué dice cada papel
  text: ¿Figuran características de la motocicleta en su permiso de circulación?
  options:
    - right: Sí, pero solo algunas, como la marca y las plazas.
    - wrong: No, figuran únicamente en la tarjeta de inspección técnica.
    - wrong: Sí, todas, junto con el resultado de cada inspección.
  explanation: >-
    Además del titular y la matrícula, el permiso de circulación recoge los datos básicos del vehículo:
    marca, modelo, cilindrada, potencia y plazas. La descripción completa y el resultado de las
    inspecciones están en la tarjeta ITV.
  sources: [RGC art. 12.1, LSV art. 67.2, ITV art. 18.1]

- id: documentacion-110
  section: Qué dice cada papel
  text: Una vez superada la inspección técnica, ¿en qué documento se anota hasta qué día es válida?
  options:
    - wrong: En el permiso de conducción.
    - wrong: En el libro de mantenimiento.
    - right: En la tarjeta ITV.
  explanation: >-
    La estación anota en la tarjeta ITV el resultado, la fecha de la inspección y el día hasta el que
    vale. El libro de mantenimiento recoge las revisiones del taller, que no sustituyen a la ITV, y el
    permiso de conducción no dice nada del vehículo.
  sources: [ITV art. 18.1]

- id: documentacion-013
  section: El titular y sus trámites
  text: ¿Quién responde de que tenga la ITV caducada un vehículo que usa a diario alguien distinto de su titular?
  options:
    - wrong: El conductor habitual.
    - wrong: Los dos, a partes iguales.
    - right: El titular.
  explanation: >-
    El titular responde de las infracciones relativas a la documentación del vehículo, a sus
    inspecciones periódicas y a su estado de conservación cuando afecta a la seguridad. Que otra persona
    lo conduzca todos los días no le traslada esa responsabilidad.
  sources: [LSV art. 82.f, ITV art. 4.2]
  frequent: true

- id: documentacion-014
  section: Cuándo toca la ITV
  text: Una motocicleta de uso particular debe pasar su primera inspección técnica periódica cuando, desde su primera matriculación, cumple...
  options:
    - right: cuatro años.
    - wrong: tres años.
    - wrong: cinco años.
  explanation: >-
    Las motocicletas particulares están exentas de la inspección periódica hasta los cuatro años de
    antigüedad, y después la pasan cada dos. Los tres años son el plazo de los ciclomotores de dos
    ruedas.
  sources: [ITV art. 6.1]
  frequent: true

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
  text: ¿Con qué frecuencia debe pasar la inspección técnica periódica una motocicleta particular de doce años de antigüedad?
  options:
    - wrong: Cada año.
    - right: Cada dos años.
    - wrong: Cada seis meses.
  explanation: >-
    A partir de los cuatro años, una motocicleta particular pasa la inspección cada dos, y esa
    frecuencia no aumenta con la edad. Es un error común aplicarle la regla de los turismos, cuya
    inspección sí acaba siendo anual.
  sources: [ITV art. 6.1]
  frequent: true

- id: documentacion-017
  section: Cuándo toca la ITV
  text: Una motocicleta de 125 centímetros cúbicos que solo se utiliza en ciudad, ¿tiene que pasar la inspección técnica periódica?
  options:
    - right: Sí, con los mismos plazos que una de más cilindrada.
    - wrong: Sí, con los mismos plazos que un ciclomotor de dos ruedas.
    - wrong: No, están exentas las que no superan esa cilindrada.
  explanation: >-
    La inspección es obligatoria para circular por cualquier vía pública, también en ciudad, y sus
    plazos no dependen de la cilindrada de la motocicleta. Una 125 no es un ciclomotor: pasa la primera
    a los cuatro años y las siguientes, cada dos.
  sources: [ITV art. 4.1, ITV art. 6.1]
  frequent: true

- id: documentacion-021
  section: Cuándo toca la ITV
  text: ¿Qué harán los agentes si comprueban que su motocicleta circula con la ITV caducada?
  options:
    - right: Formular denuncia y dar diez días para pasarla.
    - wrong: Formular denuncia y dar dos meses para pasarla.
    - wrong: Dar un mes para pasarla, sin denuncia.
  explanation: >-
    Además de denunciar, conceden diez días para pasar la inspección; los dos meses son para reparar los
    defectos hallados en ella. El examen da también por cierto que un vehículo sin la ITV puede ser
    inmovilizado, algo que la ley prevé si sus deficiencias son un riesgo especialmente grave.
  sources: [ITV art. 6.9, LSV art. 76.o, LSV art. 104.1.b]

- id: documentacion-023
  section: El resultado de la ITV
  text: ¿Puede seguir circulando con su motocicleta si en la ITV solo le encuentran defectos leves?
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
  text: Si el resultado de la inspección técnica es desfavorable, la motocicleta...
  options:
    - right: solo puede circular para ir al taller y volver a inspección.
    - wrong: puede circular con normalidad durante dos meses.
    - wrong: debe salir de la estación en una grúa.
  explanation: >-
    El resultado desfavorable indica algún defecto grave: la moto puede ir por sus propios medios al
    taller y regresar a la ITV, pero no usarse con normalidad. Los dos meses son el plazo para volver, y
    la grúa se exige cuando el resultado es negativo.
  sources: [ITV art. 9.4, ITV art. 11.2, ITV art. 11.3]
  frequent: true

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

- id: documentacion-105
  section: El resultado de la ITV
  text: ¿Qué indican el mes perforado y el año en este distintivo de su motocicleta?
  picture:
    name: doc-itv-sticker
    alt: Pegatina amarilla de la ITV con el número 29. Tiene doce casillas con los meses en números romanos, y la sexta está perforada.
  options:
    - right: Que debe pasar la próxima inspección en junio de 2029.
    - wrong: Que debe pasar la próxima inspección en mayo de 2029.
    - wrong: Que pasó su última inspección en junio de 2029.
  explanation: >-
    La pegatina de la ITV no dice cuándo se pasó la inspección, sino cuándo toca la siguiente. La cifra
    grande es el año, y el agujero marca el mes: aquí ocupa la casilla del VI, junio. El día exacto
    figura en la tarjeta ITV.
  sources: [RGVeh anexo XI.V-19, ITV art. 18.1]

- id: documentacion-028
  section: El seguro obligatorio
  text: Como norma general, la obligación de contratar el seguro de una motocicleta y mantenerlo en vigor es de...
  options:
    - right: su propietario.
    - wrong: su conductor habitual.
    - wrong: cada persona que la conduzca.
  explanation: >-
    La ley del seguro se lo exige al propietario, conduzca él o no. Muchos test dicen «el titular», que
    suele ser la misma persona y es quien responde de la ITV. Otro interesado puede contratarlo en su
    lugar, pero usar la moto a diario no convierte a nadie en el obligado.
  sources: [Seguro art. 2.1]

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
  text: ¿Qué daños paga el seguro obligatorio de su motocicleta si usted causa un accidente?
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
  text: Su acompañante resulta herido en una caída de la que usted es responsable. ¿Cubre sus lesiones el seguro obligatorio de la motocicleta?
  options:
    - wrong: Sí, salvo que sea familiar suyo.
    - right: Sí, aunque sea familiar suyo.
    - wrong: No, hace falta un seguro de ocupantes.
  explanation: >-
    El pasajero es un perjudicado más, y el seguro obligatorio paga sus lesiones sin necesidad de otra
    póliza. Quien queda excluido es el conductor causante. El parentesco excluye los daños en los bienes
    de la familia, pero no las lesiones.
  sources: [Seguro art. 1.1, Seguro art. 5.1, Seguro art. 5.2]

- id: documentacion-104
  section: Qué paga el seguro
  text: ¿Paga el seguro obligatorio un ordenador que transportaba en su motocicleta y se rompe en una caída de la que usted es responsable?
  options:
    - wrong: Sí, si iba dentro de un baúl homologado.
    - wrong: Sí, cuando el ordenador es de otra persona.
    - right: No.
      was: No, las cosas transportadas están excluidas.
  explanation: >-
    El seguro obligatorio no cubre los daños de la moto asegurada ni los de las cosas que transporta,
    sean de quien sean y vayan donde vayan. Para tenerlos cubiertos hace falta una garantía voluntaria.
  sources: [Seguro art. 5.2]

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
    quede iluminada. Los test añaden que va centrada, en el eje de la moto.
  sources: [RGVeh art. 49.1, RGVeh anexo XVIII.III.2]
  frequent: true

- id: documentacion-037
  section: La matrícula
  text: Una motocicleta con sidecar debe llevar...
  options:
    - wrong: dos placas de matrícula, una delante y otra detrás.
    - wrong: dos placas traseras, una en la moto y otra en el sidecar.
    - right: una sola placa de matrícula, en la parte posterior.
  explanation: >-
    El sidecar no cambia la regla: una única placa, detrás. Los test suelen situarla entre las dos
    ruedas posteriores y lo más alta posible, aunque el reglamento actual no entra en ese detalle.
    Llevar una delante y otra detrás es lo que se exige a los turismos.
  sources: [RGVeh anexo XVIII.III.2, RGVeh anexo XVIII.III.1]

- id: documentacion-103
  section: La matrícula
  text: ¿Cuántas placas de matrícula debe llevar un triciclo de motor?
  options:
    - wrong: Dos, una en la parte anterior y otra en la posterior.
    - right: Una, en la parte posterior.
    - wrong: Una, en la parte anterior o en la posterior, indistintamente.
  explanation: >-
    Los vehículos de tres ruedas llevan una sola placa, detrás y en posición vertical o casi vertical,
    igual que las motocicletas y los ciclomotores. No se puede elegir el sitio, y las dos placas son
    cosa de los turismos.
  sources: [RGVeh anexo XVIII.III.2]

- id: documentacion-109
  section: La matrícula
  text: Además de la placa de matrícula posterior, ¿puede llevar un cuatriciclo otra en la parte delantera?
  options:
    - wrong: Sí, y es obligatoria si el cuatriciclo es pesado.
    - right: Sí, pero no es obligatoria.
    - wrong: No, solo se le permite la posterior.
  explanation: >-
    A los cuatriciclos, ligeros o pesados, se les exige una sola placa, detrás, y pueden añadir otra
    igual delante si su titular quiere. Esa opción no existe para las motocicletas ni para los vehículos
    de tres ruedas.
  sources: [RGVeh anexo XVIII.III.2]

- id: documentacion-041
  section: Qué llevar en la moto
  text: ¿Es obligatorio llevar la baliza V-16 conectada en una motocicleta?
  options:
    - wrong: Sí, cuando circule por vías interurbanas.
    - right: No, ni la baliza ni los triángulos.
    - wrong: Sí.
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

- id: documentacion-101
  section: Qué llevar en la moto
  text: ¿Debe ir provista de rueda de repuesto una motocicleta?
  options:
    - wrong: Sí, si sus dos ruedas son del mismo tamaño.
    - wrong: Sí, cuando lleva sidecar.
    - right: No.
      was: No, sea cual sea su modelo.
  explanation: >-
    Ninguna motocicleta está obligada a llevar rueda de repuesto, tenga o no sidecar y sean como sean
    sus ruedas. Esa rueda, o un sistema que la sustituya, forma parte de la dotación de los turismos.
  sources: [RGVeh anexo XII]
  frequent: true

- id: documentacion-111
  section: Cuándo toca la ITV
  text: ¿Pasa un ciclomotor de dos ruedas su primera inspección técnica periódica con la misma antigüedad que una motocicleta?
  options:
    - wrong: Sí, los dos la pasan a los cuatro años.
    - right: No, la pasa a los tres años.
    - wrong: No, la pasa a los cinco años.
  explanation: >-
    El ciclomotor de dos ruedas va a su primera ITV un año antes que la motocicleta: a los tres años de
    su matriculación, y no a los cuatro. A partir de ahí coinciden, porque ambos la pasan cada dos años.
  sources: [ITV art. 6.1]
