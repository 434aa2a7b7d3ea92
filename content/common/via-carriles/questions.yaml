- id: via-carriles-001
  section: El arcén
  text: En una retención en una autovía, ¿puede avanzar con su turismo por el arcén para tomar una salida cercana?
  options:
    - wrong: Sí, sin sobrepasar los 30 km/h.
    - right: No; debe seguir en su carril hasta llegar a ella.
    - wrong: Sí, con la señal de emergencia encendida.
  explanation: >-
    Un turismo solo circula por el arcén por una emergencia, como una avería, y ni un atasco ni una salida
    cercana lo son. Los 30 km/h corresponden a los tramos de arcén habilitados para motocicletas, que no
    sirven para los coches.
  sources: [RGC art. 31.1, RGC art. 36.1, RGC art. 36.3]
  frequent: true

- id: via-carriles-018
  section: Por la derecha
  text: En un cambio de rasante como este, en una carretera de doble sentido sin marcas viales, ¿por dónde debe circular?
  picture:
    name: road-crest
    alt: Una loma vista de lado. Un turismo azul sube por una ladera y otro por la opuesta; la cima impide que se vean.
  options:
    - wrong: Por la derecha, lo más cerca posible del eje de la calzada.
    - wrong: Por el arcén derecho, si es posible, hasta recuperar la visibilidad.
    - right: Por la derecha, lo más cerca posible del borde de la calzada.
  explanation: >-
    Un cambio de rasante es el punto donde cambia la pendiente; en lo alto de una cuesta oculta a quien
    viene de frente. Como en cualquier vía, pero aquí con más motivo, hay que ceñirse al borde derecho,
    sin salir al arcén, y dejar completamente libre la otra mitad de la calzada.
  sources: [RGC art. 29.1, RGC art. 30.1]
  frequent: true

- id: via-carriles-009
  section: El arcén
  text: ¿Qué debe hacer si, por una avería, su turismo no pasa de 40 km/h en una autopista y perturba gravemente la circulación?
  options:
    - right: Circular por el arcén derecho y abandonarla por la primera salida.
    - wrong: Circular por el arcén derecho hasta la salida más próxima a su destino.
    - wrong: Seguir por el carril derecho, con precaución, hasta un área de servicio.
  explanation: >-
    Un vehículo de hasta 3.500 kg que por una emergencia va tan despacio debe pasar al arcén derecho, si
    es transitable y suficiente. En autopista o autovía tiene además que salir por la primera salida,
    aunque no le convenga.
  sources: [RGC art. 36.1, RGC art. 38.2]
  frequent: true

- id: via-carriles-007
  section: El arcén
  text: En una carretera con arcén transitable y suficiente, ¿qué vehículos están obligados a circular por él?
  options:
    - wrong: Los ciclomotores y las motocicletas de hasta 125 centímetros cúbicos.
    - right: Los ciclomotores y los vehículos especiales de hasta 3.500 kg.
    - wrong: Los ciclomotores y los vehículos especiales de más de 3.500 kg.
  explanation: >-
    Van por el arcén derecho los ciclos, los ciclomotores, los carros, los vehículos para personas de
    movilidad reducida y los especiales, como un tractor, de hasta 3.500 kg de masa máxima autorizada. Los
    especiales más pesados y todas las motos van por la calzada.
  sources: [RGC art. 36.1, RGC art. 30.1]
  frequent: true

- id: via-carriles-002
  section: Qué carril usar
  text: Fuera de poblado, ¿qué carriles de esta autopista puede utilizar el camión, de más de 3.500 kg de masa máxima autorizada?
  picture:
    name: road-lorry-three-lanes
    alt: "Autopista con tres carriles en el mismo sentido: el 1 es el izquierdo, el 2 el central y el 3 el derecho, por el que va un camión."
  options:
    - wrong: Únicamente el 3, sin poder salir de él.
    - wrong: El 3 y, para adelantar, el 2 o el 1.
    - right: El 3 y, si las circunstancias lo aconsejan, el 2.
  explanation: >-
    Con tres o más carriles, los camiones y furgones que pueden pesar más de 3.500 kg cargados van por el
    derecho y pueden usar el de al lado sin entorpecer a quien les sigue. Los demás carriles los tienen
    prohibidos, también para adelantar.
  sources: [RGC art. 31.2]

- id: via-carriles-004
  section: Quién puede ir por autopistas y autovías
  text: ¿Pueden los ciclistas circular por el arcén de la vía que indica esta señal?
  picture:
    name: sign-s-1a
    alt: Señal rectangular azul con la palabra «Autovía» sobre dos calzadas de dos carriles.
  options:
    - wrong: No.
    - right: Sí, si son mayores de 14 años y ninguna señal lo prohíbe.
    - wrong: Sí, a cualquier edad, cuando les acompaña un adulto.
  explanation: >-
    Es una autovía. Los ciclistas mayores de 14 años pueden ir por su arcén, salvo que una señal lo
    prohíba; ir con un adulto no rebaja esa edad. La excepción no vale para las autopistas ni para los
    ciclomotores.
  sources: [RGC art. 38.1, Señal S-1a]
  frequent: true

- id: via-carriles-015
  section: Clases de vías
  text: ¿Qué es una travesía?
  options:
    - wrong: Una calle que cruza o atraviesa otra más importante.
    - wrong: Una carretera que rodea un poblado sin entrar en él.
    - right: Un tramo de carretera que discurre por poblado.
  explanation: >-
    La travesía es la propia carretera a su paso por una población. Las demás vías del poblado son vías
    urbanas. La carretera que lo rodea es una variante y, si el tramo tiene acceso a una, deja de
    considerarse travesía.
  sources: [LSV anexo I.71, LSV anexo I.73]

- id: via-carriles-005
  section: Quién puede ir por autopistas y autovías
  text: ¿Cuál de estos vehículos puede circular por la vía que comienza en esta señal?
  picture:
    name: sign-s-1
    alt: Señal rectangular azul con dos calzadas blancas que pasan bajo un puente.
  options:
    - wrong: Un ciclomotor, por el arcén.
    - wrong: Una bicicleta conducida por un adulto, por el arcén.
    - right: Un turismo con remolque, por la calzada.
  explanation: >-
    Es una autopista, reservada a los automóviles, con remolque o sin él. No admite, ni por el arcén,
    ciclomotores, bicicletas, patinetes, carros, animales ni vehículos para personas de movilidad
    reducida. El permiso a los ciclistas es solo para autovías. Tampoco es para un vehículo que no alcance
    los 60 km/h en llano.
  sources: [RGC art. 38.1, RGC art. 38.3, RGC art. 49.1, RGC art. 128, Señal S-1]
  frequent: true

- id: via-carriles-003
  section: Qué carril usar
  text: En una autovía interurbana de tres carriles por sentido, ¿puede un turismo con remolque adelantar por el carril situado más a la izquierda?
  options:
    - right: Sí, si el conjunto no mide más de 7 metros.
    - wrong: Sí, si el conjunto no mide más de 10 metros.
    - wrong: No.
  explanation: >-
    El coche y su remolque forman un conjunto de vehículos. Si mide más de 7 metros, debe quedarse en los
    dos carriles de la derecha; si no, puede usarlos todos. Los 10 metros pertenecen a otra regla, la de
    dejar 50 metros de separación.
  sources: [RGC art. 31.2, RGC art. 54.2]

- id: via-carriles-006
  section: Quién puede ir por autopistas y autovías
  text: En una autopista, ¿está permitido hacer autostop?
  options:
    - right: No, ni siquiera en las explanadas de los peajes.
    - wrong: No, salvo en las explanadas de los peajes.
    - wrong: Sí, desde el arcén y con chaleco reflectante.
  explanation: >-
    Los peatones no pueden circular por autopistas ni autovías, ni pedir que los lleven en ningún tramo de
    ellas. La prohibición incluye las explanadas de los peajes, aunque allí los vehículos vayan despacio,
    y el chaleco no la levanta. Tampoco se puede parar allí para recoger a nadie.
  sources: [RGC art. 125.1, RGC art. 94.1.g]
  frequent: true

- id: via-carriles-008
  section: El arcén
  text: ¿Por dónde debe circular un ciclomotor si el arcén derecho de la carretera no es transitable?
  options:
    - wrong: Por el centro del carril derecho, como un turismo.
    - wrong: Por el arcén izquierdo, cuando esté en buen estado.
    - right: Por la parte imprescindible de la calzada, a la derecha.
  explanation: >-
    Cuando el arcén no existe, no es transitable o no basta, quienes están obligados a usarlo ocupan solo
    la parte de la calzada que necesitan, junto al borde derecho. Por el arcén izquierdo irían en sentido
    contrario.
  sources: [RGC art. 36.1, RGC art. 29.1]
  frequent: true

- id: via-carriles-010
  section: Carril bus y carril VAO
  text: ¿Puede un turismo ocupado solo por su conductor utilizar el carril que indica esta señal?
  picture:
    name: sign-s-51b
    alt: Señal azul con un coche visto de frente, dos ocupantes y el texto «2+», sobre un carril.
  options:
    - wrong: No; deben viajar al menos dos personas, sin excepciones.
    - wrong: Sí, si los demás carriles están detenidos por una retención.
    - right: Sí, si ostenta la tarjeta de estacionamiento por movilidad reducida.
  explanation: >-
    Es un carril VAO, que aquí exige a un turismo dos ocupantes, haya o no atasco. Basta el conductor si
    lleva la señal V-15, de persona con discapacidad, o, desde octubre de 2026, la tarjeta de
    estacionamiento por movilidad reducida. Una motocicleta no necesita ni pasajero ni tarjeta.
  sources: [RGC art. 35.2.a, RGC art. 35.2.d, Señal S-51b]
  reform: true

- id: via-carriles-011
  section: Carril bus y carril VAO
  text: Con el número de ocupantes exigido, ¿cuál de estos vehículos puede utilizar un carril para vehículos con alta ocupación (VAO)?
  options:
    - wrong: Una furgoneta.
    - right: Un vehículo mixto adaptable.
    - wrong: Un camión de hasta 3.500 kg.
  explanation: >-
    El carril VAO admite motocicletas, turismos y mixtos adaptables, que son los que pueden cambiar carga
    por asientos, y también autobuses si el tramo lo prevé. Furgonetas y camiones quedan fuera, por poco
    que pesen y lleven a quien lleven.
  sources: [RGC art. 35.2.a]

- id: via-carriles-013
  section: Carriles reversibles y con conos
  text: Si no hay otras señales, ¿cómo debe circular un turismo por el carril adicional circunstancial de la imagen?
  picture:
    name: road-extra-lane
    alt: Carretera con dos filas de conos que forman un carril central, por el que va un turismo azul. Otros dos turismos circulan a los lados, pisando los arcenes.
  options:
    - right: Entre 60 y 80 km/h y con la luz de cruce, también de día.
    - wrong: Entre 45 y 90 km/h y con la luz de cruce, también de día.
    - wrong: Entre 60 y 80 km/h y, de día, sin necesidad de alumbrado.
  explanation: >-
    El carril adicional se monta con conos en el centro de la calzada, y los otros dos se desplazan hacia
    los arcenes. En los tres se va entre 60 y 80 km/h, y no entre 45 y 90 como en el resto de la
    carretera, con la luz de cruce de día y de noche.
  sources: [RGC art. 42.1]

- id: via-carriles-014
  section: Las partes de la vía
  text: En esta autovía, ¿qué número señala la mediana?
  picture:
    name: road-parts-numbered
    alt: Vía de dos calzadas. El 1 está sobre los carriles de un sentido; el 2, en la franja verde entre las dos calzadas; el 3, en la franja exterior, tras la línea de borde.
  options:
    - wrong: El 1.
    - right: El 2.
    - wrong: El 3.
  explanation: >-
    La mediana es la franja que separa las dos calzadas y por la que no se circula. La calzada es la parte
    formada por los carriles, y el arcén, la franja pegada a su borde.
  sources: [LSV anexo I.55, LSV anexo I.61, RGC art. 44.1]

- id: via-carriles-017
  section: Por la derecha
  text: En una vía dividida en tres calzadas, como esta, ¿en qué sentido se circula por ellas como norma general?
  picture:
    name: road-three-carriageways
    alt: Avenida con tres calzadas separadas por franjas con árboles. La 2 es la central; la 1 y la 3, las laterales.
  options:
    - wrong: Por la 2, en un solo sentido; por la 1 y la 3, en los dos.
    - right: Por la 2, en uno o en los dos sentidos; por la 1 y la 3, en uno solo.
    - wrong: Por cada una de las tres, en los dos sentidos.
  explanation: >-
    La calzada central puede ser de doble sentido o de sentido único, según las señales. Las laterales son
    de un solo sentido, a menos que la autoridad establezca y señalice otra cosa.
  sources: [RGC art. 44.2]

- id: via-carriles-019
  section: Las partes de la vía
  text: ¿Qué es un apartadero?
  options:
    - right: Un ensanchamiento donde detener el vehículo dejando libre el paso.
    - wrong: Un carril añadido en las subidas para el tráfico lento.
    - wrong: Una zona de la calzada protegida del tráfico, para los peatones.
  explanation: >-
    El apartadero es un ensanchamiento junto a la calzada que permite apartar el vehículo en una
    emergencia sin cortar la circulación. No es un carril para circular. La zona para peatones situada en
    la calzada se llama refugio.
  sources: [Señal S-34, LSV anexo I.60]

- id: uso-via-001
  section: Las partes de la vía
  text: El arcén de una carretera forma parte de...
  options:
    - right: la plataforma, pero no de la calzada.
    - wrong: la calzada, como un carril más.
    - wrong: la zona peatonal de la vía.
  explanation: >-
    La calzada se compone de carriles, y el arcén es la franja que queda junto a ella; los dos juntos
    forman la plataforma. Por eso, cuando la norma manda circular por la calzada, deja fuera el arcén.
  sources: [LSV anexo I.54, LSV anexo I.55, LSV anexo I.61]

- id: uso-via-021
  section: Carriles reversibles y con conos
  text: Las marcas que delimitan el carril central de esta carretera indican que se trata de un carril...
  picture:
    name: mark-reversible-lane
    alt: Carretera de tres carriles. El central tiene una doble línea discontinua a cada lado.
  options:
    - right: reversible, que puede abrirse a un sentido o al otro.
    - wrong: de adelantamiento, abierto a la vez a ambos sentidos.
    - wrong: reservado a vehículos con alta ocupación.
  explanation: >-
    La doble línea discontinua a ambos lados identifica un carril reversible. Su sentido se regula con
    semáforos de carril u otros medios, así que no se puede entrar en él para adelantar cuando está abierto
    al sentido contrario.
  sources: [RGC art. 40.1]

- id: uso-via-006
  section: Qué carril usar
  text: En una avenida urbana con tres carriles señalizados para su sentido, una vez elegido uno, únicamente debe abandonarlo para...
  options:
    - wrong: girar, ya que en poblado no se puede adelantar.
    - right: preparar un giro, adelantar, parar o estacionar.
    - wrong: volver al carril derecho en cuanto quede libre.
  explanation: >-
    En poblado se escoge carril según el destino y se permanece en él, salvo para preparar un cambio de
    dirección, adelantar, parar o estacionar. No hay obligación de regresar al derecho, como ocurre fuera de
    poblado.
  sources: [RGC art. 33]

- id: uso-via-008
  section: Qué carril usar
  text: Al aplicar las normas de utilización de carriles en una calle que tiene, para su sentido, dos de uso general y un carril bus, se cuentan...
  options:
    - wrong: tres, porque todos están en la calzada.
    - right: dos, porque el reservado no cuenta.
    - wrong: tres si la línea del carril bus es discontinua.
  explanation: >-
    En el cómputo no entran los carriles reservados a determinados vehículos o maniobras, sea cual sea la
    línea que los separe. El carril bus está en la calzada, pero a estos efectos la calle tiene dos carriles
    en ese sentido.
  sources: [RGC art. 34]

- id: uso-via-025
  section: Carriles reversibles y con conos
  text: ¿Puede una motocicleta con remolque usar un carril abierto por obras en sentido contrario al habitual?
  options:
    - right: Sí, salvo prohibición expresa.
    - wrong: No; con remolque está prohibido usarlo.
    - wrong: No; por obras se reserva a los turismos.
  explanation: >-
    Si el motivo son las obras, pueden usar el carril todos los vehículos autorizados a circular por esa
    vía, a menos que se prohíba expresamente. La limitación a motocicletas y turismos sin remolque es para
    el carril que se abre por fluidez del tráfico.
  sources: [RGC art. 41.1]

- id: uso-via-039
  section: Atascos y nieve
  text: En esta retención en una autopista de tres carriles, el carril de emergencia debe formarse en...
  picture:
    name: road-corridor-three-lanes
    alt: "Atasco en tres carriles, con una ambulancia detrás. Pasos marcados: el 1 entre las filas izquierda y central, el 2 entre la central y la derecha y el 3 por el arcén derecho."
  options:
    - right: la posición 1, entre el carril izquierdo y el central.
    - wrong: la posición 2, entre el carril central y el derecho.
    - wrong: la posición 3, a lo largo del arcén derecho.
  explanation: >-
    Con tres o más carriles, el pasillo se abre entre el situado más a la izquierda y el contiguo. Los
    vehículos del izquierdo se pegan a la izquierda y todos los demás, a la derecha. Pese a su nombre, el
    carril de emergencia no es el arcén.
  sources: [RGC art. 32.1]
  reform: true

- id: via-carriles-021
  section: Carril bus y carril VAO
  text: Un turismo con el distintivo ambiental 0, ocupado solo por su conductor, ¿puede utilizar un carril para vehículos con alta ocupación (VAO)?
  options:
    - wrong: Sí, en todo momento.
    - wrong: No; el distintivo ambiental no lo permite en ningún caso.
    - right: Sí, cuando lo indiquen los paneles de mensaje variable.
  explanation: >-
    El distintivo no basta por sí solo. Un turismo con etiqueta 0, ECO, C o B puede entrar con solo su
    conductor cuando los paneles del acceso admiten esa etiqueta; si no, necesita los ocupantes exigidos.
    Así lo fija la resolución de la DGT de 2026.
  sources: [RGC art. 35.2.b, RGC art. 35.2.d]

- id: via-carriles-022
  section: Carriles reversibles y con conos
  text: Junto a un carril habilitado en sentido contrario al habitual, ¿cuándo deben circular entre 60 y 80 km/h quienes siguen en el sentido normal?
  options:
    - right: Cuando les queda un solo carril para su sentido.
    - wrong: En todos los casos, tengan los carriles que tengan.
    - wrong: En ningún caso; ese límite es solo para el carril habilitado.
  explanation: >-
    Con un solo carril, pegado a los conos, rigen las mismas velocidades que en el carril habilitado: de
    60 a 80 km/h, si no hay señalizadas otras inferiores. Con más de uno se mantienen los límites normales
    de la vía.
  sources: [RGC art. 41.1]

- id: via-carriles-023
  section: Carriles reversibles y con conos
  text: Como norma general, ¿puede un turismo con remolque utilizar un carril adicional circunstancial?
  options:
    - wrong: No; está reservado a motocicletas y turismos sin remolque.
    - right: Sí.
    - wrong: No, salvo que el remolque sea ligero.
  explanation: >-
    La norma del carril adicional, el que se gana con conos aprovechando los arcenes, fija la velocidad
    y el alumbrado, pero no excluye expresamente a ningún vehículo, y el examen lo da por permitido. El
    que se cierra a los turismos con remolque es otro: el abierto en sentido contrario al habitual para
    dar fluidez.
  sources: [RGC art. 42.1, RGC art. 41.1]

- id: via-carriles-024
  section: Qué carril usar
  text: En una travesía con dos carriles para su sentido, delimitados por marcas viales, ¿por cuál debe circular un turismo?
  options:
    - wrong: Por el derecho, y por el izquierdo solo para adelantar.
    - wrong: Por el izquierdo si va de paso, y por el derecho si se queda en el poblado.
    - right: Por el que mejor convenga a su destino, sin ser un obstáculo.
  explanation: >-
    La travesía es un tramo de carretera, pero está en poblado, así que con dos o más carriles pintados se
    elige el más conveniente, como en una calle. Ir por el derecho es la regla fuera de poblado y en
    autopistas y autovías.
  sources: [RGC art. 33, LSV anexo I.71]
