- id: seguridad-vehiculo-012
  section: Cómo se coloca el cinturón
  text: ¿Cuál de estos ocupantes lleva bien colocado el cinturón de seguridad?
  picture:
    name: car-belts-numbered
    alt: Tres ocupantes de frente. En el 1, la banda diagonal sale de debajo del brazo. En el 2 pasa por el hombro y la banda horizontal cruza el vientre. En el 3 pasa por el hombro y la horizontal va sobre las caderas.
  options:
    - wrong: El número 1.
    - wrong: El número 2.
    - right: El número 3.
  explanation: >-
    El cinturón debe apoyarse en huesos fuertes: la banda diagonal, en la clavícula, entre el cuello y
    el hombro, y la inferior, en las caderas. Bajo el brazo o sobre el vientre puede causar graves
    lesiones internas.
  frequent: true

- id: seguridad-vehiculo-001
  section: El cinturón de seguridad
  text: En un turismo provisto de cinturones en todas las plazas, ¿quiénes deben llevarlo abrochado en vía urbana?
  options:
    - wrong: El conductor y el acompañante delantero.
    - right: El conductor y todos los pasajeros.
    - wrong: El conductor y los pasajeros menores de edad.
  explanation: >-
    El cinturón es obligatorio en todas las plazas que lo tengan, delanteras y traseras, tanto en ciudad
    como en carretera. Ni la edad ni lo corto del trayecto libran de él.
  sources: [RGC art. 117.1]
  frequent: true

- id: seguridad-vehiculo-018
  section: El reposacabezas
  text: ¿Cuál de estos reposacabezas está bien regulado?
  picture:
    name: car-head-restraints-numbered
    alt: Tres ocupantes de perfil. El reposacabezas 1 está a la altura de la cabeza y casi la toca; el 2, a la altura del cuello; el 3, a la altura de la cabeza y muy separado de ella.
  options:
    - right: El número 1.
    - wrong: El número 2.
    - wrong: El número 3.
  explanation: >-
    El centro del reposacabezas debe quedar a la altura de los ojos, con el borde superior hacia la
    coronilla, y muy cerca de la cabeza. Si está bajo, el cuello se dobla por encima; si está lejos, la
    frena demasiado tarde.
  frequent: true

- id: seguridad-vehiculo-002
  section: El cinturón de seguridad
  text: En un autobús provisto de cinturones, ¿deben los pasajeros utilizar el cinturón o un sistema de retención infantil?
  options:
    - right: Sí, a partir de los tres años de edad.
    - wrong: Sí, sea cual sea su edad.
    - wrong: No, salvo los que viajan en la primera fila.
  explanation: >-
    En los vehículos de más de nueve plazas van sujetos el conductor y los pasajeros de tres años o más, en
    cualquier fila. Los niños de hasta 135 cm usan una silla o, si no la hay, el cinturón, siempre que sea
    adecuado a su talla y peso. A los menores de tres años no se les exige.
  sources: [RGC art. 117.1, RGC art. 117.2]

- id: seguridad-vehiculo-003
  section: El cinturón de seguridad
  text: En un choque frontal, un pasajero del asiento posterior que no lleva el cinturón...
  options:
    - wrong: corre poco riesgo, porque lo frena el respaldo delantero.
    - wrong: puede lesionarse él, pero no a los demás ocupantes.
    - right: puede golpear mortalmente a quien viaja delante.
  explanation: >-
    El cuerpo sigue avanzando a la velocidad que llevaba el coche y choca contra el asiento delantero
    con una fuerza enorme, que puede aplastar a su ocupante. Detrás, el cinturón es tan necesario como
    delante.

- id: seguridad-vehiculo-004
  section: El cinturón de seguridad
  text: Utilizar correctamente el cinturón de seguridad reduce el riesgo de morir en un accidente...
  options:
    - right: a la mitad, aproximadamente.
    - wrong: en una décima parte, aproximadamente.
    - wrong: en las plazas delanteras, pero no en las posteriores.
  explanation: >-
    Sin cinturón, la probabilidad de morir es más o menos el doble, en cualquier asiento. El cinturón evita
    salir despedido y frena el cuerpo antes de que golpee el interior del coche. Es más eficaz en los choques
    frontales, y sigue salvando vidas a velocidad alta.

- id: seguridad-vehiculo-007
  section: El cinturón de seguridad
  text: Circular sin el cinturón de seguridad, o llevándolo de forma inadecuada, supone para el conductor una infracción...
  options:
    - wrong: leve, sin pérdida de puntos.
    - right: grave, con pérdida de 4 puntos.
    - wrong: muy grave, con pérdida de 6 puntos.
  explanation: >-
    No usar el cinturón, o usarlo mal, es una infracción grave que resta 4 puntos al conductor. Se
    sanciona igual que no llevar el casco o el sistema de retención infantil cuando son obligatorios.
  sources: [LSV art. 76.h, LSV anexo II.15]

- id: seguridad-vehiculo-008
  section: Quién puede ir sin cinturón
  text: ¿Debe llevar abrochado el cinturón el conductor de un turismo que circula por poblado?
  options:
    - right: Sí, excepto al efectuar la marcha atrás o la maniobra de estacionamiento.
    - wrong: Sí, excepto en las calles de plataforma única o limitadas a 30 km/h o menos.
    - wrong: No, dentro de poblado es aconsejable, pero no obligatorio.
  explanation: >-
    El conductor puede quitárselo mientras da marcha atrás o aparca, porque necesita girar el cuerpo. La
    exención no alcanza a los pasajeros, y no hay ninguna para las calles de velocidad reducida.
  sources: [RGC art. 117.1, RGC art. 119.1.a]
  frequent: true

- id: seguridad-vehiculo-009
  section: Quién puede ir sin cinturón
  text: Una mujer embarazada, ¿puede viajar en un turismo sin el cinturón de seguridad?
  options:
    - wrong: Sí, a partir del sexto mes de embarazo.
    - wrong: No, salvo que ocupe un asiento posterior y el trayecto transcurra por poblado.
    - right: No, salvo que tenga un certificado de exención por razones médicas graves.
  explanation: >-
    El embarazo no exime del cinturón, que protege a la madre y al feto. Como cualquier persona, solo
    queda exenta con un certificado por razones médicas graves o discapacidad, que debe mostrar si un
    agente lo pide.
  sources: [RGC art. 117.1, RGC art. 119.1.b]
  frequent: true

- id: seguridad-vehiculo-010
  section: Quién puede ir sin cinturón
  text: Un taxista de servicio, ¿está obligado a llevar el cinturón cuando circula por poblado?
  options:
    - right: Sí.
      was: Sí, igual que en carretera.
    - wrong: No, salvo que lleve clientes.
    - wrong: No, dentro de poblado está exento.
  explanation: >-
    Desde el 1 de octubre de 2026 los taxistas deben llevar el cinturón en todas las vías, con clientes
    o sin ellos. La exención que tenían en poblado se ha suprimido, aunque muchos test antiguos la
    siguen dando por buena.
  sources: [RGC art. 117.1, RGC art. 119.2]
  reform: true
  frequent: true

- id: seguridad-vehiculo-011
  section: Quién puede ir sin cinturón
  text: ¿Quién puede circular sin cinturón de seguridad dentro de poblado?
  options:
    - wrong: El repartidor que efectúa paradas frecuentes para cargar y descargar.
    - right: El conductor de un vehículo en servicio de urgencia.
    - wrong: El profesor de autoescuela durante una clase práctica.
  explanation: >-
    Conductores y pasajeros de vehículos en servicio de urgencia están exentos en poblado, pero no en
    autopistas, autovías ni carreteras. Repartidores y profesores también lo estaban, y dejaron de
    estarlo el 1 de octubre de 2026.
  sources: [RGC art. 119.2]
  reform: true

- id: seguridad-vehiculo-013
  section: Cómo se coloca el cinturón
  text: ¿Qué favorece el «efecto submarino» que muestra la imagen?
  picture:
    name: car-belt-sliding
    alt: Ocupante de perfil que resbala hacia delante en su asiento; la banda inferior del cinturón le queda sobre el vientre.
  options:
    - right: Llevar el respaldo muy reclinado o el cinturón flojo.
    - wrong: Llevar el respaldo casi vertical y el cinturón ceñido.
    - wrong: Llevar el reposacabezas demasiado alto.
  explanation: >-
    Si el cuerpo va tumbado o el cinturón tiene holgura, en un choque la cadera se cuela bajo la banda
    inferior, que se clava en el vientre, y las piernas golpean el salpicadero. Se evita con el respaldo casi
    vertical y el cinturón bien ajustado.
  frequent: true

- id: seguridad-vehiculo-014
  section: Cómo se coloca el cinturón
  text: ¿Es aconsejable conducir sentado sobre un cojín o una toalla?
  options:
    - wrong: Sí, si el cinturón queda bien abrochado.
    - right: No, el cuerpo puede resbalar bajo el cinturón.
    - wrong: Sí, si así ve mejor por encima del volante.
  explanation: >-
    Los cojines, las toallas y las fundas sueltas resbalan sobre el asiento en un choque y facilitan el efecto
    submarino. Ocurre aunque el cinturón vaya bien abrochado. Para ir más alto se regula el asiento.
  frequent: true

- id: seguridad-vehiculo-015
  section: Cómo se coloca el cinturón
  text: ¿Pierde eficacia el cinturón si se lleva sobre un abrigo grueso o aflojado con una pinza?
  options:
    - right: Sí, en los dos casos, porque queda con holgura.
    - wrong: Sí con la pinza; el abrigo, en cambio, amortigua el golpe.
    - wrong: No, porque se tensa por completo en el momento del choque.
  explanation: >-
    El cinturón debe ir ceñido al cuerpo y sin retorcer. Con una pinza o con ropa voluminosa queda un
    hueco, y el cuerpo avanza demasiado antes de ser retenido. El tensor que llevan muchos coches no
    compensa esa holgura.
  frequent: true

- id: seguridad-vehiculo-017
  section: Cómo se coloca el cinturón
  text: Tras un choque fuerte, ¿qué debe hacerse con los cinturones que iban abrochados, aunque parezcan intactos?
  options:
    - right: Hacerlos revisar con sus anclajes y sustituirlos.
    - wrong: Seguir usándolos mientras la hebilla cierre bien.
    - wrong: Sustituir las hebillas y conservar las cintas.
  explanation: >-
    Al retener un cuerpo, la cinta se estira y el mecanismo y los anclajes pueden dañarse sin que se vea.
    Podrían no resistir otro golpe, aunque abrochen con normalidad. Sin choque de por medio, también conviene
    revisarlos de vez en cuando.

- id: seguridad-vehiculo-019
  section: El reposacabezas
  text: La función principal del reposacabezas es...
  options:
    - wrong: permitir apoyar la cabeza para retrasar la fatiga.
    - right: evitar el latigazo cervical en los alcances.
    - wrong: evitar el efecto submarino en los choques frontales.
  explanation: >-
    Cuando un coche recibe un golpe por detrás, el asiento empuja el tronco y la cabeza se queda atrás, lo que
    lesiona el cuello: es el latigazo cervical, que causa rigidez, dolor de cabeza y mareos. El reposacabezas
    la sujeta. Es un elemento de seguridad, no de descanso.
  frequent: true

- id: seguridad-vehiculo-020
  section: El reposacabezas
  text: ¿Qué separación debe quedar entre la cabeza y el reposacabezas?
  options:
    - wrong: Unos 10 centímetros.
    - wrong: Entre 15 y 20 centímetros.
    - right: Como máximo, 4 centímetros.
  explanation: >-
    Cuanto menos recorrido tenga la cabeza hacia atrás, menos sufre el cuello: por eso se aconseja no
    superar los 4 cm. Con un hueco mayor, el cuello ya se ha doblado cuando el reposacabezas llega a
    sujetarla.

- id: seguridad-vehiculo-021
  section: El reposacabezas
  text: ¿Es necesario regular el reposacabezas de los asientos posteriores?
  options:
    - right: Sí, si van ocupados, según la estatura de cada pasajero.
    - wrong: No, basta con regular los de los asientos delanteros.
    - wrong: No, detrás conviene llevarlo bajado para ver mejor por el espejo.
  explanation: >-
    El cuello corre el mismo riesgo detrás que delante, y un reposacabezas bajo protege poco o incluso
    agrava la lesión. Cada ocupante debe ponerlo antes de salir con el centro a la altura de sus ojos.
  frequent: true

- id: seguridad-vehiculo-022
  section: El airbag
  text: En un turismo provisto de airbag, ¿es necesario utilizar el cinturón de seguridad?
  options:
    - wrong: No, salvo en vías interurbanas.
    - right: Sí, sin él el airbag puede causar lesiones.
    - wrong: No, el cinturón puede restar eficacia al airbag.
  explanation: >-
    El airbag evita golpes contra el volante o el parabrisas, pero está calculado para un cuerpo que el
    cinturón ya ha frenado. Sin cinturón, el ocupante choca con la bolsa mientras se infla a gran velocidad y
    puede sufrir lesiones graves. El cinturón sigue siendo obligatorio.
  sources: [RGC art. 117.1]
  frequent: true

- id: seguridad-vehiculo-024
  section: El airbag
  text: En un golpe lateral, ¿qué airbag protege especialmente la cabeza de los ocupantes?
  options:
    - right: El de cortina.
    - wrong: El frontal.
    - wrong: El de rodilla.
  explanation: >-
    El airbag de cortina se despliega desde el techo y cubre las ventanillas. El lateral, que suele
    salir del asiento, protege el tórax. El frontal y el de rodilla están pensados para los choques de
    frente.

- id: seguridad-vehiculo-026
  section: Niños a bordo
  text: ¿Qué menores deben utilizar obligatoriamente un sistema de retención infantil en un turismo?
  options:
    - wrong: Los que no han cumplido 12 años, sea cual sea su estatura.
    - right: Los de estatura igual o inferior a 135 centímetros.
    - wrong: Los de estatura igual o inferior a 150 centímetros.
  explanation: >-
    Lo que decide es la estatura, no la edad: hasta 135 cm, incluidos, hace falta una silla o un
    elevador homologado. Seguir usándolo hasta los 150 cm es aconsejable, pero no obligatorio.
  sources: [RGC art. 117.1, RGC art. 117.3]
  frequent: true

- id: seguridad-vehiculo-027
  section: Niños a bordo
  text: Un niño de 120 centímetros, con su sistema de retención, ¿puede ocupar el asiento delantero de un turismo de cinco plazas?
  options:
    - wrong: Sí, si la silla está homologada, aunque queden libres los asientos posteriores.
    - wrong: No, salvo que el trayecto sea urbano y se haya desactivado antes el airbag frontal del acompañante.
    - right: No, salvo que detrás vayan otros menores como él en todos los asientos o no quepan todas las sillas.
  explanation: >-
    Los menores de hasta 135 cm viajan detrás. Solo pueden ir delante, con su silla, si no hay asientos
    traseros, si todos están ocupados por otros menores de esa talla o si no es posible instalar en
    ellos todas las sillas.
  sources: [RGC art. 117.3]
  frequent: true

- id: seguridad-vehiculo-029
  section: Niños a bordo
  text: En un turismo biplaza con airbag frontal de acompañante, ¿puede llevar a un bebé como muestra la imagen?
  picture:
    name: car-child-seat-front
    alt: Asiento delantero con una silla infantil orientada hacia atrás. Su respaldo queda junto al salpicadero, donde se lee «airbag».
  options:
    - wrong: Sí, con el airbag activado, si se retrasa el asiento.
    - right: Sí, únicamente si el airbag ha sido desactivado.
    - wrong: No, delante la silla debe ir orientada hacia el frente.
  explanation: >-
    Al inflarse, el airbag golpearía el respaldo de la silla, justo donde va la cabeza del bebé. Por eso una
    silla orientada hacia atrás solo puede ir en el asiento delantero con el airbag frontal desactivado. Suele
    hacerse a mano, con un interruptor.
  sources: [RGC art. 117.3]
  frequent: true

- id: seguridad-vehiculo-030
  section: Niños a bordo
  text: ¿Puede una niña de diez años y 142 centímetros viajar en un turismo sujeta solo con el cinturón de seguridad?
  options:
    - right: Sí, pero es aconsejable que use un elevador hasta los 150 centímetros.
    - wrong: Sí, pero tiene prohibido ocupar el asiento delantero hasta cumplir los 12 años.
    - wrong: No, precisa un sistema de retención hasta los 12 años.
  explanation: >-
    Por encima de 135 cm la norma permite usar el cinturón de adulto, en cualquier asiento y a cualquier
    edad. Aun así, hasta los 150 cm un elevador ayuda a que las bandas pasen por la clavícula y las
    caderas.
  sources: [RGC art. 117.1]
  frequent: true

- id: seguridad-vehiculo-031
  section: Niños a bordo
  text: Si puede instalarse correctamente en las tres, ¿en cuál de estas plazas va más protegida una silla infantil?
  picture:
    name: car-seats-numbered
    alt: Turismo visto desde arriba. El 1 es el asiento del acompañante; el 2, el central trasero; el 3, el trasero derecho.
  options:
    - wrong: En la número 1.
    - right: En la número 2.
    - wrong: En la número 3.
  explanation: >-
    La plaza central trasera es la más alejada de las puertas y, por tanto, de un golpe lateral. La
    trasera derecha es cómoda para bajar al niño por la acera, pero queda más expuesta. Delante solo
    puede ir por excepción.

- id: seguridad-vehiculo-033
  section: Niños a bordo
  text: El sistema de retención infantil debe estar homologado y elegirse según...
  options:
    - right: la talla y el peso del niño.
    - wrong: la edad que tenga el niño.
    - wrong: la masa y la potencia del vehículo.
  explanation: >-
    Dos niños de la misma edad pueden tener cuerpos muy distintos, así que la silla debe adaptarse a su
    talla y a su peso. Se instala siguiendo las instrucciones de su fabricante, con el cinturón o con
    los anclajes Isofix.
  sources: [RGC art. 117.3, RGC art. 117.4]

- id: seguridad-vehiculo-036
  section: Seguridad activa y pasiva
  text: ¿Cuáles de estos elementos de un turismo son de seguridad pasiva?
  options:
    - right: El cinturón, el airbag y el reposacabezas.
    - wrong: Los frenos, la dirección y el alumbrado.
    - wrong: El ABS, el airbag y los neumáticos.
  explanation: >-
    La seguridad pasiva no evita el accidente: reduce las lesiones cuando ya se ha producido. Frenos,
    ABS, dirección, luces y neumáticos ayudan a que no ocurra, y por eso son seguridad activa.
  frequent: true

- id: seguridad-vehiculo-037
  section: Seguridad activa y pasiva
  text: Para proteger a los ocupantes en un choque, la carrocería de un turismo se diseña de modo que...
  options:
    - wrong: se mantenga rígida por delante y por detrás, y rechace el golpe.
    - right: se deforme por delante y por detrás, y conserve el habitáculo.
    - wrong: se deforme sobre todo el habitáculo, para absorber el golpe.
  explanation: >-
    El morro y la parte trasera se arrugan de forma controlada para absorber la energía del choque,
    mientras el habitáculo, donde van las personas, resiste. Un coche rígido del todo pasaría el golpe
    entero a sus ocupantes.

- id: seguridad-vehiculo-038
  section: Ayudas a la conducción
  text: ¿Qué indica este testigo si parpadea en una curva?
  picture:
    name: car-lamp-stability
    alt: Testigo amarillo con un coche que deja dos huellas onduladas.
  options:
    - right: Que el control de estabilidad corrige un derrape.
    - wrong: Que el asistente de carril ha detectado que pisa una línea.
    - wrong: Que la presión de inflado de un neumático es insuficiente.
  explanation: >-
    El control de estabilidad (ESC o ESP) frena ruedas por separado y quita fuerza al motor para que el
    coche siga la trayectoria que marca el volante. Si parpadea, se está al límite de la adherencia y
    hay que aminorar.

- id: seguridad-vehiculo-039
  section: Ayudas a la conducción
  text: ¿Puede prestar menos atención a la vía el conductor de un turismo provisto de sistemas avanzados de ayuda (ADAS)?
  options:
    - wrong: Sí, en autopistas y autovías con las marcas viales en buen estado.
    - right: No.
      was: No, son ayudas y el control sigue correspondiendo al conductor.
    - wrong: Sí, de día y con buen tiempo, cuando los sensores funcionan mejor.
  explanation: >-
    Los sistemas avanzados de ayuda a la conducción (ADAS) avisan o intervienen ante algunos peligros,
    pero pueden fallar con lluvia, suciedad o marcas borradas. La atención permanente es obligatoria con
    ellos o sin ellos.
  sources: [RGC art. 18.1]

- id: seguridad-vehiculo-040
  section: Ayudas a la conducción
  text: ¿Qué hace el asistente inteligente de velocidad (ISA)?
  options:
    - wrong: Mantiene la distancia de seguridad con el vehículo que precede.
    - wrong: Avisa de los lugares en los que hay radares.
    - right: Reconoce el límite de la vía y ayuda a no rebasarlo.
  explanation: >-
    El ISA lee las señales con una cámara, situada tras el espejo interior, o consulta un mapa, y avisa o
    limita la aceleración cuando se supera el límite. El conductor puede anularlo y sigue siendo el
    responsable. La distancia la regula el control de crucero adaptativo.

- id: seguridad-vehiculo-041
  section: Casco y equipo del motorista
  text: En un ciclomotor que circula por una vía interurbana, ¿qué debe llevar el acompañante?
  options:
    - wrong: Casco de protección; lo demás se exige solo al conductor.
    - right: Casco de protección, guantes y calzado cerrado.
    - wrong: Casco de protección, chaqueta con protecciones y botas.
  explanation: >-
    Desde el 1 de octubre de 2026, conductor y pasajero de ciclomotores y motos deben llevar calzado
    cerrado en todas las vías y guantes en las interurbanas, además del casco. La chaqueta y las botas
    son muy aconsejables, pero no obligatorias.
  sources: [RGC art. 118.1]
  reform: true

- id: seguridad-vehiculo-042
  section: Casco y equipo del motorista
  text: ¿Deben utilizar casco de protección los ocupantes de un cuadriciclo?
  options:
    - right: Sí, salvo que tenga estructura de autoprotección y cinturones, y así conste en su documentación.
    - wrong: Sí, salvo que circulen por vías urbanas y el vehículo no pueda superar por construcción los 45 km/h.
    - wrong: No, los vehículos de cuatro ruedas están exentos, lleven o no cinturones.
  explanation: >-
    El casco se exige en todas las vías en motos, ciclomotores, vehículos de tres ruedas, cuadriciclos y
    quads. Si la tarjeta de inspección técnica recoge una estructura de autoprotección y cinturones, se
    usa el cinturón en su lugar.
  sources: [RGC art. 118.1]
  frequent: true

- id: seguridad-vehiculo-043
  section: Casco y equipo del motorista
  text: Al elegir un casco de protección, conviene que tenga...
  options:
    - wrong: cierre hermético y visera ahumada.
    - wrong: algo de holgura, para que circule el aire.
    - right: orificios de ventilación y visera antivaho.
  explanation: >-
    La ventilación y una pantalla con tratamiento antivaho evitan que el aliento la empañe y quite
    visión; un cierre hermético lo empeora, y una pantalla ahumada no sirve de noche. El casco debe
    quedar ajustado, porque uno holgado se mueve o se sale.

- id: equipamiento-003
  section: Casco y equipo del motorista
  text: Si el pasajero de una motocicleta, mayor de edad, viaja sin casco, ¿quién es el responsable de la infracción?
  options:
    - wrong: El pasajero, por ser mayor de edad.
    - wrong: El titular de la motocicleta.
    - right: El conductor.
      was: Usted, como conductor.
  explanation: >-
    Aunque lo normal es que responda quien comete la infracción, la ley hace una excepción con el casco:
    si el pasajero no lo lleva, responde el conductor. Da igual la edad del pasajero o de quién sea la
    moto.
  sources: [LSV art. 82.a]

- id: seguridad-vehiculo-044
  section: Espejos y visibilidad
  text: Con carácter general, ¿qué espejos retrovisores debe llevar un turismo?
  options:
    - wrong: Los dos exteriores; el interior es opcional.
    - right: El exterior izquierdo y el interior.
    - wrong: El interior y los dos exteriores.
  explanation: >-
    En un turismo son obligatorios el retrovisor interior y el exterior izquierdo. El derecho, aunque casi
    todos lo traen, es opcional mientras el interior permita ver bien hacia atrás. La misma regla siguen los
    cuadriciclos con carrocería.
  sources: [RGVeh anexo III.2, RGVeh anexo III.3]
  frequent: true

- id: seguridad-vehiculo-045
  section: Espejos y visibilidad
  text: ¿Es obligatorio el espejo retrovisor exterior derecho en un turismo?
  options:
    - wrong: Sí, en cuanto pueda superar los 100 km/h.
    - wrong: No, salvo que el turismo tenga más de cinco plazas.
    - right: No, salvo que el interior no permita ver bien hacia atrás.
  explanation: >-
    El derecho pasa a ser obligatorio cuando la carrocería o la carga impiden ver por el interior, y
    también si se ponen cortinillas o láminas en las ventanillas posteriores. La regla de los 100 km/h
    es de las motocicletas, y las plazas no influyen.
  sources: [RGVeh anexo III.2, RGC art. 19.1]
  frequent: true

- id: seguridad-vehiculo-046
  section: Espejos y visibilidad
  text: ¿Está permitido circular con cortinillas contra el sol en las ventanillas posteriores?
  options:
    - right: Sí, si el vehículo lleva dos espejos retrovisores exteriores.
    - wrong: Sí, si el vehículo lleva el espejo interior y el exterior izquierdo.
    - wrong: No.
  explanation: >-
    Las cortinillas y las láminas contra el sol quitan visión hacia atrás, así que solo se admiten en
    las ventanillas posteriores y con un retrovisor exterior a cada lado. El interior no suple al
    derecho.
  sources: [RGC art. 19.1]
  frequent: true

- id: seguridad-vehiculo-047
  section: Espejos y visibilidad
  text: ¿Pueden colocarse vidrios tintados o coloreados en un turismo?
  options:
    - wrong: Sí, homologados o no, si lleva dos retrovisores exteriores.
    - right: Sí, pero únicamente si están homologados.
    - wrong: No, los vidrios deben ser incoloros.
  explanation: >-
    Los vidrios tintados no homologados están prohibidos siempre, se lleven los espejos que se lleven.
    Tampoco pueden ponerse láminas o adhesivos que impidan al conductor ver con claridad toda la vía.
  sources: [RGC art. 19.1, RGC art. 19.2]

- id: seguridad-vehiculo-049
  section: Espejos y visibilidad
  text: ¿Cuándo deben reglarse los espejos retrovisores de un turismo?
  options:
    - right: Con el vehículo inmovilizado en llano, después de ajustar el asiento.
    - wrong: Con el vehículo inmovilizado en llano, antes de ajustar el asiento.
    - wrong: En marcha y en un tramo recto, para ver el tráfico real.
  explanation: >-
    Lo que muestran los espejos depende de dónde queden los ojos, así que primero se coloca el asiento y
    después se orientan, siempre antes de salir. Hacerlo en marcha es una distracción peligrosa.

- id: seguridad-vehiculo-050
  section: Espejos y visibilidad
  text: Durante la marcha, los espejos retrovisores deben consultarse...
  options:
    - wrong: con frecuencia y mediante miradas detenidas.
    - right: con frecuencia y mediante miradas breves.
    - wrong: pocas veces y mediante miradas detenidas.
  explanation: >-
    Los vistazos rápidos y repetidos permiten saber siempre qué hay detrás y a los lados sin perder de
    vista lo de delante. Una mirada larga supone recorrer muchos metros a ciegas.
  frequent: true

- id: seguridad-vehiculo-051
  section: El puesto de conducción
  text: ¿Cuál de estos conductores lleva bien regulado el asiento?
  picture:
    name: car-seats-reach-numbered
    alt: Tres conductores de perfil. El 1 va pegado al volante, con las piernas muy dobladas; el 2, con brazos y piernas algo flexionados; el 3, reclinado y con brazos y piernas estirados.
  options:
    - wrong: El número 1.
    - right: El número 2.
    - wrong: El número 3.
  explanation: >-
    Las piernas deben quedar algo flexionadas incluso con los pedales pisados a fondo, y los codos, un
    poco doblados. Pegado al volante se maniobra mal y el airbag puede lesionar; estirado y tumbado
    faltan fuerza y sujeción.
  frequent: true

- id: seguridad-vehiculo-052
  section: El puesto de conducción
  text: ¿En cuál de las imágenes se sujeta correctamente el volante para circular?
  picture:
    name: car-wheel-hands-numbered
    alt: Tres volantes. En el 1 las dos manos van juntas arriba; en el 2, una a cada lado; en el 3, juntas abajo.
  options:
    - wrong: En la número 1.
    - right: En la número 2.
    - wrong: En la número 3.
  explanation: >-
    Se conduce con las dos manos, una a cada lado y por fuera del aro, como las agujas de un reloj a las nueve
    y cuarto (también se enseña las diez y diez). Juntas, arriba o abajo, no permiten un giro rápido y
    preciso. Tampoco deben cruzarse los brazos en las curvas.

- id: seguridad-vehiculo-053
  section: El puesto de conducción
  text: Con el asiento bien regulado, si el conductor apoya la espalda y estira los brazos, sobre la parte alta del volante deben quedar...
  options:
    - right: las muñecas.
    - wrong: las puntas de los dedos.
    - wrong: los codos.
  explanation: >-
    Si las muñecas descansan sobre la parte alta del aro sin despegar los hombros del respaldo, al coger
    el volante los codos quedan algo flexionados. Llegar solo con los dedos indica que se va demasiado
    lejos.

- id: seguridad-vehiculo-055
  section: Espejos y visibilidad
  text: ¿Qué espejos retrovisores son obligatorios en un ciclomotor de dos ruedas?
  options:
    - wrong: El izquierdo y el derecho.
    - wrong: Uno cualquiera de los dos, a elección del conductor.
    - right: El izquierdo; el derecho es opcional.
  explanation: >-
    A un ciclomotor de dos ruedas le basta con un espejo, pero tiene que ser el izquierdo, el lado por el que
    lo adelantan. Los dos se exigen a las motocicletas que pueden superar los 100 km/h.
  sources: [RGVeh anexo III.3]
  frequent: true

- id: seguridad-vehiculo-056
  section: Espejos y visibilidad
  text: Si un turismo está obligado a llevar el retrovisor exterior derecho, ¿puede sustituirlo por un espejo interior panorámico?
  options:
    - right: No.
    - wrong: Sí, si el espejo panorámico está homologado.
    - wrong: Sí, si conserva el retrovisor exterior izquierdo.
  explanation: >-
    Ningún espejo interior, por ancho que sea, sustituye a uno exterior obligatorio. El derecho se exige
    precisamente cuando la carrocería, la carga o unas cortinillas impiden ver bien hacia atrás desde dentro.
  sources: [RGVeh anexo III.2, RGC art. 19.1]
  frequent: true

- id: seguridad-vehiculo-057
  section: El airbag
  text: En un turismo con airbag, ¿qué separación mínima se aconseja entre el pecho del conductor y el volante?
  options:
    - wrong: Unos 10 centímetros.
    - right: Unos 25 centímetros.
    - wrong: Unos 50 centímetros.
  explanation: >-
    La bolsa sale del volante a gran velocidad y necesita unos 25 cm para inflarse antes de recibir el cuerpo;
    más cerca, lo golpea. No hace falta alejarse medio metro: muchos conductores no llegarían bien a los
    mandos. Es un consejo, no una norma.

- id: seguridad-vehiculo-058
  section: Ayudas a la conducción
  text: El sistema de ayuda a la conducción conocido como AEBS...
  options:
    - right: frena por sí solo si hay riesgo de alcance y el conductor no reacciona.
    - wrong: frena por sí solo, pero únicamente cuando el choque ya es inevitable.
    - wrong: impide que las ruedas se bloqueen cuando el conductor frena a fondo.
  explanation: >-
    AEBS son las siglas del frenado automático de emergencia. Primero avisa y, si el conductor no responde,
    frena a tiempo de intentar evitar el choque; si no lo logra, reduce su gravedad. El que impide el bloqueo
    de las ruedas es el ABS.

- id: seguridad-vehiculo-059
  section: Ayudas a la conducción
  text: El sistema de ayuda LDW está pensado para avisar al conductor cuando el vehículo...
  options:
    - wrong: cambia de carril con el indicador de dirección encendido.
    - wrong: abandona el carril en una maniobra voluntaria para esquivar un obstáculo.
    - right: se sale del carril de forma involuntaria.
  explanation: >-
    El LDW es el aviso de salida de carril: una cámara sigue las líneas y alerta si se pisan por despiste o
    por sueño. No está hecho para las maniobras voluntarias. La versión que además corrige la dirección es el
    mantenimiento de carril (LKA), que tampoco detiene el coche.

- id: seguridad-vehiculo-060
  section: Ayudas a la conducción
  text: ¿De qué avisa el sistema de ayuda RCTA?
  options:
    - wrong: De los vehículos que llegan por los lados al entrar de frente en un cruce.
    - right: De los vehículos que van a cruzar por detrás al salir marcha atrás.
    - wrong: De los vehículos que siguen demasiado cerca al circular por autopista.
  explanation: >-
    El RCTA es la alerta de tráfico cruzado trasero. Al salir marcha atrás de un aparcamiento, sus radares
    detectan a quien se acerca por los lados y avisan; en algunos coches también frenan. No actúa al circular
    hacia delante.

- id: seguridad-vehiculo-061
  section: Ayudas a la conducción
  text: ¿Qué hace el aviso de frenada de emergencia (EBD)?
  options:
    - wrong: Hace sonar una alarma cuando el conductor debe frenar.
    - wrong: Hace sonar el claxon para alertar a los peatones.
    - right: Hace parpadear las luces de frenado para alertar a quien va detrás.
  explanation: >-
    Cuando el conductor frena muy fuerte, las luces de frenado destellan para que quienes lo siguen reaccionen
    antes. El sistema no detecta obstáculos ni frena: eso lo hace el AEBS. Los test lo llaman EBD, aunque en
    los catálogos de coches esas siglas suelen nombrar otra cosa, el reparto electrónico de la frenada.

- id: seguridad-vehiculo-062
  section: Ayudas a la conducción
  text: Cuando el sistema de información de ángulo muerto detecta un vehículo al lado...
  options:
    - right: avisa al conductor, sin actuar sobre los mandos.
    - wrong: avisa al conductor y bloquea el giro del volante hacia ese lado.
    - wrong: aminora la velocidad hasta que ese vehículo haya pasado.
  explanation: >-
    Este sistema solo informa, normalmente con una luz en el espejo de ese lado: no frena ni mueve el volante.
    Renunciar al cambio de carril es cosa del conductor, que debe seguir mirando los espejos y por encima del
    hombro.
