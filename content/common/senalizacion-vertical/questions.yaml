- id: senalizacion-vertical-001
  section: Velocidad
  text: En una carretera con prioridad, la limitación que impone esta señal rige...
  picture:
    name: sign-r-301
    alt: Señal circular blanca con borde rojo y el número 50.
  options:
    - wrong: hasta la próxima intersección, en todo caso.
    - right: hasta una señal de fin o de otra velocidad máxima.
    - wrong: a lo largo del kilómetro siguiente a la señal.
  explanation: >-
    El límite empieza en la señal y dura hasta otra de velocidad máxima, de fin de limitación o de fin
    de prohibiciones. No caduca con la distancia, y en una vía con prioridad tampoco lo anulan los
    cruces. En una vía sin prioridad, acaba al salir del cruce con una prioritaria.
  sources: [Señal R-301]
  frequent: true

- id: senalizacion-vertical-002
  section: Prioridad
  text: Como norma general, ¿es obligatorio detenerse por completo ante esta señal si se ve con claridad que no se acerca nadie?
  picture:
    name: sign-r-2
    alt: Señal octogonal roja con la palabra «STOP».
  options:
    - right: Sí.
      was: Sí, salvo que un agente o un semáforo le dé paso.
    - wrong: No, basta con pasar muy despacio.
    - wrong: No, salvo que haya pintada una línea de detención.
  explanation: >-
    El stop exige detenerse aunque no venga nadie y aunque no haya línea. Solo deja de hacerse si da
    paso una señal de más rango, como un agente o la luz verde circular de un semáforo. El amarillo
    intermitente y la flecha verde de un carril no lo anulan.
  sources: [Señal R-2, RGC art. 133.1, RGC anexo I.4.2.d, RGC anexo I.4.3.b]
  frequent: true

- id: senalizacion-vertical-003
  section: Parada y estacionamiento
  text: ¿Puede inmovilizar su turismo un momento tras esta señal para que suba un acompañante?
  picture:
    name: sign-r-307
    alt: Señal circular azul con borde rojo y un aspa roja.
  options:
    - wrong: Sí, si tarda menos de dos minutos.
    - wrong: No, ni tampoco en el otro lado de la calzada.
    - right: No, en ese lado de la calzada no se puede parar.
  explanation: >-
    El aspa prohíbe tanto la parada como el estacionamiento, de modo que no vale ni un instante. Afecta
    solo al lado de la calzada donde está. La que permite parar lleva una única diagonal.
  sources: [Señal R-307, Señal R-308]
  frequent: true

- id: senalizacion-vertical-004
  section: Velocidad
  text: Con estas dos señales en el mismo poste, ¿dónde termina la prohibición de circular a más de 50 km/h?
  picture:
    name: sign-limit-under-bend
    alt: Un poste con una señal triangular de curva a la derecha y, debajo, otra de velocidad máxima de 50.
  options:
    - right: Donde termina el peligro señalado.
    - wrong: En una señal de fin de limitación de velocidad.
    - wrong: En la primera intersección que encuentre.
  explanation: >-
    Cuando un límite de velocidad comparte poste o panel con una señal de peligro, acaba con ese
    peligro, aquí la curva, sin esperar a una señal de fin. Solo ocurre con la velocidad: una
    prohibición de estacionar, por ejemplo, seguiría hasta la próxima intersección.
  sources: [Señal R-301, Señal R-308]
  frequent: true

- id: senalizacion-vertical-005
  section: Velocidad
  text: Colocada junto al nombre de la población, ¿se aplica esta limitación de velocidad a todo el poblado?
  picture:
    name: sign-limit-at-town
    alt: El cartel de entrada a una población y, a su lado, una señal de velocidad máxima de 30.
  options:
    - wrong: No, únicamente a la travesía.
    - right: Sí, excepto donde otras señales indiquen algo distinto.
    - wrong: Sí, aunque dentro haya señales con un límite superior.
  explanation: >-
    Una señal de reglamentación situada al lado o en la vertical del nombre del poblado vale para todas sus
    calles, no solo para la travesía. Cede en los tramos donde otras señales establezcan una regla
    diferente.
  sources: [RGC art. 145.3]
  frequent: true

- id: senalizacion-vertical-006
  section: Velocidad
  text: En una carretera convencional con esta señal, un turismo que adelanta a un tractor puede llegar, como máximo, a...
  picture:
    name: sign-r-301
    alt: Señal circular blanca con borde rojo y el número 50.
  options:
    - wrong: 70 km/h, mientras dure la maniobra.
    - wrong: 90 km/h, el límite genérico de la vía.
    - right: 50 km/h, igual que si no adelantara.
  explanation: >-
    La cifra de la señal no puede superarse en ningún momento, tampoco para adelantar, y prevalece sobre el
    límite genérico. El margen de 20 km/h se suprimió en 2022 y nunca sirvió para los límites señalizados.
  sources: [Señal R-301]
  frequent: true

- id: senalizacion-vertical-008
  section: Velocidad
  text: Esta señal indica el final de un tramo en el que...
  picture:
    name: sign-s-8
    alt: Señal cuadrada azul con el número 70, cruzada por una franja roja.
  options:
    - wrong: era obligatorio circular, por lo menos, a 70 km/h.
    - right: se aconsejaba no sobrepasar los 70 km/h.
    - wrong: estaba prohibido sobrepasar los 70 km/h.
  explanation: >-
    El cuadrado azul es un consejo, y la franja roja le pone fin. El fin de una velocidad mínima es redondo
    y azul, y el de una máxima, redondo y blanco con barras negras.
  sources: [Señal S-8, Señal R-506, Señal R-501]

- id: senalizacion-vertical-009
  section: Formas y colores
  text: ¿Debe respetar esta limitación de velocidad si no hay nadie trabajando en el tramo?
  picture:
    name: sign-limit-at-works
    alt: Un poste con una señal triangular de obras y otra circular con el número 60, las dos con fondo amarillo y borde rojo.
  options:
    - wrong: No, solo rige durante la jornada de trabajo.
    - wrong: No, el fondo amarillo la convierte en un consejo.
    - right: Sí.
      was: Sí, obliga igual que con fondo blanco.
  explanation: >-
    El fondo amarillo indica que la señal está puesta por obras, pero no cambia su significado. Obliga
    haya operarios o no, porque el peligro sigue ahí. Por eso las obras deben estar señalizadas de día y
    de noche y, de noche, balizadas con luces.
  sources: [RGC anexo I.5.2.5, Señal R-301, RGC art. 148]
  frequent: true

- id: senalizacion-vertical-010
  section: Formas y colores
  text: Una señal de peligro o de prohibición con el fondo naranja indica que ha sido colocada...
  options:
    - right: por una circunstancia temporal distinta de las obras.
    - wrong: por obras o tareas de conservación de la vía.
    - wrong: para los vehículos que llevan mercancías peligrosas.
  explanation: >-
    El catálogo de 2025 reserva el naranja a la señalización circunstancial que cambia el uso normal de la
    vía por causas que no son obras. Las obras y las tareas de conservación usan el amarillo.
  sources: [RGC anexo I.5.2.6, RGC anexo I.5.2.5]
  reform: true

- id: senalizacion-vertical-011
  section: Prioridad
  text: Tras esta señal, ¿debe ceder el paso a los vehículos que se incorporan por la derecha?
  picture:
    name: sign-p-1c
    alt: Señal triangular con borde rojo y una flecha gruesa a la que se une, en oblicuo, un trazo fino por la derecha.
  options:
    - wrong: Sí, por la regla general de prioridad de la derecha.
    - right: No, pero debe facilitarles la maniobra en lo posible.
    - wrong: No, ni tiene por qué facilitarles la maniobra.
  explanation: >-
    La flecha gruesa es la vía propia, que conserva la prioridad: ceden los que llegan por el trazo fino.
    Aun así, todo conductor debe facilitar la incorporación en la medida de lo posible.
  sources: [Señal P-1c, RGC art. 73.1]

- id: senalizacion-vertical-012
  section: Prioridad
  text: Esta señal advierte de un tramo con varios...
  picture:
    name: sign-p-1e
    alt: Señal triangular con borde rojo y una flecha gruesa con un trazo fino a cada lado, a distinta altura.
  options:
    - wrong: cruces en los que tiene prioridad quien llega por la derecha.
    - wrong: apartaderos, situados de forma alterna a uno y otro lado.
    - right: accesos directos, cuyos usuarios deben ceder el paso.
  explanation: >-
    Es la nueva señal de tramo con accesos directos, como caminos o entradas a fincas. La prioridad es de
    quien va por la vía principal, la flecha gruesa. El cruce con prioridad de la derecha se anuncia con un
    aspa.
  sources: [Señal P-1e, Señal P-2]
  reform: true

- id: senalizacion-vertical-013
  section: Peligros del trazado y del firme
  text: ¿Qué anuncia esta señal?
  picture:
    name: sign-p-13b
    alt: Señal triangular con borde rojo y un trazo negro que sube y se dobla a la izquierda.
  options:
    - right: Una curva peligrosa hacia la izquierda.
    - wrong: Varias curvas peligrosas, la primera a la izquierda.
    - wrong: Un giro obligatorio hacia la izquierda.
  explanation: >-
    Un trazo con una sola curvatura anuncia una única curva peligrosa; cuando son varias, el dibujo hace un
    zigzag. Un triángulo avisa y no obliga a girar: eso lo haría un círculo azul.
  sources: [Señal P-13b, Señal P-14b]

- id: senalizacion-vertical-015
  section: Peligros del trazado y del firme
  text: Esta señal avisa de que, más adelante,...
  picture:
    name: sign-p-17a
    alt: "Señal triangular con borde rojo y dos trazos verticales: el izquierdo es recto y el derecho se acerca a él."
  options:
    - wrong: desaparece el carril derecho, sin que cambie la anchura de los demás.
    - wrong: la calzada se estrecha por el lado izquierdo.
    - right: la calzada o el arcén se estrechan por la derecha.
  explanation: >-
    El trazo que se mete hacia dentro marca el lado del estrechamiento, que puede afectar a la calzada o al
    arcén. Si solo se pierde un carril y los demás no se estrechan, se usa la señal azul de final de
    carril.
  sources: [Señal P-17a, Señal S-52]
  frequent: true

- id: senalizacion-vertical-016
  section: Personas y animales
  text: Donde está colocada esta señal, sin ningún panel, ¿tiene prioridad el ganado que va a cruzar la carretera por la que usted sigue de frente?
  picture:
    name: sign-p-23
    alt: Señal triangular con borde rojo y una vaca.
  options:
    - right: No, solo advierte de que suele cruzar por ahí.
    - wrong: Sí, porque la señal indica siempre una cañada.
    - wrong: Sí, si va en rebaño y lo conduce una persona.
  explanation: >-
    Por sí sola, la señal avisa del paso frecuente de animales domésticos, y la prioridad sigue siendo de
    los vehículos, que deben moderar la velocidad. Para que sea una cañada hace falta un panel con esa
    palabra.
  sources: [Señal P-23, RGC art. 66.1, RGC art. 66.2]
  frequent: true

- id: senalizacion-vertical-017
  section: Personas y animales
  text: En el lugar que anuncian esta señal y su panel, la prioridad de paso es...
  picture:
    name: sign-drove-road
    alt: Una señal triangular con una vaca y, debajo, un panel con la palabra «CAÑADA».
  options:
    - wrong: de los vehículos, como en el resto de la vía.
    - right: de los animales que crucen la calzada.
    - wrong: de quien llegue antes al punto de cruce.
  explanation: >-
    Una cañada es un camino de ganado. Cuando está señalizada así, los conductores pierden su prioridad
    habitual sobre los animales y deben dejarlos pasar, sin que importe quién llegó primero.
  sources: [RGC art. 66.1.a, RGC art. 66.2]

- id: senalizacion-vertical-018
  section: Peligros del trazado y del firme
  text: Esta señal advierte de una zona en la que son frecuentes...
  picture:
    name: sign-p-29
    alt: Señal triangular con borde rojo y una manga a franjas sujeta a un mástil.
  options:
    - wrong: los vuelos de aeronaves a baja altura.
    - wrong: los vientos fuertes de frente.
    - right: los vientos fuertes de costado.
  explanation: >-
    La manga hinchada anuncia viento fuerte transversal, que empuja el vehículo hacia un lado. Aunque se
    ven mangas en los aeródromos, los vuelos a baja altura se anuncian con un avión.
  sources: [Señal P-29, Señal P-12]
  frequent: true

- id: senalizacion-vertical-019
  section: Peligros del trazado y del firme
  text: ¿Con qué debe contar después de esta señal?
  picture:
    name: sign-p-32
    alt: Señal triangular con borde rojo y un coche volcado sobre un costado.
  options:
    - right: Con vehículos que obstruyen la calzada.
    - wrong: Con un escalón lateral que puede causar un vuelco.
    - wrong: Con un tramo donde suele haber congestión.
  explanation: >-
    El coche volcado significa obstrucción en la calzada: hay vehículos que la ocupan por una avería, un
    accidente u otra causa. La congestión se dibuja con una fila de coches, y el escalón, con un coche
    sobre un desnivel.
  sources: [Señal P-32, Señal P-31, Señal P-30]

- id: senalizacion-vertical-020
  section: Peligros del trazado y del firme
  text: ¿Obliga esta señal a colocar las cadenas?
  picture:
    name: sign-p-34
    alt: Señal triangular con borde rojo y un copo de nieve.
  options:
    - wrong: Sí, durante toda la época invernal.
    - right: No, advierte de que es frecuente el hielo o la nieve.
    - wrong: Sí, salvo que lleve neumáticos especiales de nieve.
  explanation: >-
    Es una señal de peligro: avisa de un tramo donde en invierno suele haber hielo o nieve, pero no
    impone nada. La obligación de llevar cadenas, o neumáticos especiales de nieve, se indica con un
    círculo azul con una rueda.
  sources: [Señal P-34, Señal R-412]

- id: senalizacion-vertical-021
  section: Cruces y pasos a nivel
  text: Esta señal indica peligro por la proximidad de un...
  picture:
    name: sign-p-7
    alt: Señal triangular con borde rojo y una valla negra.
  options:
    - wrong: paso a nivel que carece de barreras o semibarreras.
    - wrong: tramo de carretera cerrado con vallas por obras.
    - right: paso a nivel con barreras o semibarreras.
  explanation: >-
    La valla representa las barreras o semibarreras de un paso a nivel. Cuando el paso no las tiene, la
    señal muestra un tren. Las obras se anuncian con un operario sobre fondo amarillo.
  sources: [Señal P-7, Señal P-8]

- id: senalizacion-vertical-022
  section: Personas y animales
  text: Esta señal anuncia un lugar frecuentado por...
  picture:
    name: sign-p-21b
    alt: Señal triangular con borde rojo y dos personas, una de ellas con bastón.
  options:
    - right: personas con dificultades motrices o sensoriales.
    - wrong: excursionistas que caminan por el arcén.
    - wrong: escolares que van acompañados de un adulto.
  explanation: >-
    Es una señal de 2025 que avisa de personas que pueden moverse despacio, o no ver ni oír bien los
    vehículos. Los lugares frecuentados por niños se señalan con dos pequeños que corren.
  sources: [Señal P-21b, Señal P-21a]
  reform: true

- id: senalizacion-vertical-023
  section: Personas y animales
  text: ¿A qué se aproxima si ve esta señal?
  picture:
    name: sign-p-20c
    alt: Señal triangular con borde rojo, un peatón y un ciclista sobre unas bandas.
  options:
    - wrong: A una senda para peatones y ciclistas, paralela a la vía.
    - right: A un paso para peatones unido a otro para ciclistas.
    - wrong: A un paso en el que los ciclistas deben cruzar a pie.
  explanation: >-
    Las bandas indican un lugar de cruce: un paso para peatones adosado a uno para ciclistas o compartido
    con él. No obliga a nadie a desmontar. La senda ciclopeatonal tiene una señal cuadrada verde.
  sources: [Señal P-20c, Señal S-33]
  reform: true

- id: senalizacion-vertical-025
  section: Personas y animales
  text: Tras esta señal, la vía puede ser atravesada por...
  picture:
    name: sign-p-24a
    alt: Señal triangular con borde rojo y un animal robusto, de hocico largo y patas cortas.
  options:
    - right: animales en libertad, muchos de ellos jabalíes.
    - wrong: ganado porcino de las granjas cercanas.
    - wrong: animales que tienen prioridad por ir por una cañada.
  explanation: >-
    Es la variante de 2025 de la señal de animales en libertad, para lugares donde buena parte de ellos son
    jabalíes. El ganado, de cualquier especie, se representa con una vaca, y la cañada necesita además un
    panel.
  sources: [Señal P-24a, Señal P-23]
  reform: true

- id: senalizacion-vertical-026
  section: Cruces y pasos a nivel
  text: ¿Qué ocurre en el tramo que anuncia esta señal?
  picture:
    name: sign-p-35
    alt: Señal triangular con borde rojo y dos coches de los que salen dos flechas que se cruzan.
  options:
    - wrong: Que está prohibido cambiar de carril hasta la bifurcación.
    - right: Que muchos vehículos cambian de carril y se cruzan.
    - wrong: Que la circulación se desvía a la calzada contraria.
  explanation: >-
    Es la nueva señal de trenzado: entre una confluencia y una bifurcación, unos vehículos entran y otros
    buscan la salida, y sus trayectorias se cruzan. Avisa del riesgo de colisión, sin prohibir el cambio de
    carril.
  sources: [Señal P-35]
  reform: true

- id: senalizacion-vertical-027
  section: Entrada prohibida
  text: Esta señal prohíbe el acceso a los ciclomotores y, además, a...
  picture:
    name: sign-r-105
    alt: Señal circular blanca con borde rojo y un vehículo de dos ruedas con motor y asiento alargado, sin conductor.
  options:
    - wrong: las motocicletas de hasta 125 centímetros cúbicos.
    - wrong: las bicicletas, tengan o no pedaleo asistido.
    - right: los vehículos para personas de movilidad reducida.
  explanation: >-
    La señal del ciclomotor cierra también el paso a los vehículos para personas de movilidad reducida. Las
    bicicletas y las motocicletas pueden entrar, porque cada una tiene su propia señal.
  sources: [Señal R-105]
  frequent: true

- id: senalizacion-vertical-028
  section: Camiones, masas y dimensiones
  text: ¿Afecta esta señal a una furgoneta de 2.500 kg de masa máxima autorizada?
  picture:
    name: sign-r-106
    alt: Señal circular blanca con borde rojo y un camión de perfil, sin cifras.
  options:
    - right: Sí, la masa es indiferente.
    - wrong: No, solo afecta a partir de 3.500 kg.
    - wrong: No, salvo que vaya cargada.
  explanation: >-
    Sin cifra, prohíbe el acceso a camiones, tractocamiones y furgones o furgonetas, pesen lo que pesen
    y vayan llenos o vacíos. En el examen, la respuesta es «camiones y furgones», no «todo vehículo con
    mercancías»: un derivado de turismo o un vehículo mixto pueden entrar.
  sources: [Señal R-106]
  frequent: true

- id: senalizacion-vertical-029
  section: Camiones, masas y dimensiones
  text: ¿Puede pasar esta señal un camión de 5.000 kg de masa máxima autorizada que, vacío, pesa 3.000 kg?
  picture:
    name: sign-r-107
    alt: Señal circular blanca con borde rojo y un camión con la inscripción «3,5 t».
  options:
    - wrong: Sí, porque su peso real no llega a 3,5 toneladas.
    - right: No, porque cuenta su masa máxima autorizada.
    - wrong: No, porque prohíbe el paso a cualquier camión.
  explanation: >-
    La cifra sobre el camión se compara con la masa máxima autorizada, que es lo más que puede pesar
    cargado, y no con lo que pesa en ese momento. Los camiones y furgonetas que no superen esa cifra sí
    pueden entrar.
  sources: [Señal R-107]

- id: senalizacion-vertical-030
  section: Camiones, masas y dimensiones
  text: Esta señal prohíbe el paso a los vehículos que superen las 5,5 toneladas de...
  picture:
    name: sign-r-201
    alt: Señal circular blanca con borde rojo y la inscripción «5,5 t».
  options:
    - wrong: masa máxima autorizada.
    - wrong: masa por eje.
    - right: masa en carga.
  explanation: >-
    La cifra sola limita la masa en carga: lo que el vehículo pesa de verdad con su carga y sus ocupantes.
    La masa máxima autorizada cuenta cuando la cifra va sobre un camión, y la masa por eje, cuando se
    dibuja un eje.
  sources: [Señal R-201, Señal R-107, Señal R-202]

- id: senalizacion-vertical-031
  section: Camiones, masas y dimensiones
  text: No pueden pasar esta señal los vehículos que midan más de 4,2 metros de...
  picture:
    name: sign-r-205
    alt: Señal circular blanca con borde rojo y el texto «4,2 m» entre dos puntas, una arriba y otra abajo.
  options:
    - right: altura, incluida la carga.
    - wrong: altura, sin contar la carga.
    - wrong: longitud, incluida la carga.
  explanation: >-
    Las puntas arriba y abajo limitan la altura, y la carga cuenta, porque también chocaría con el techo.
    Con las puntas a los lados se limita la anchura, y con un camión entre flechas, la longitud.
  sources: [Señal R-205, Señal R-204, Señal R-203]
  frequent: true

- id: senalizacion-vertical-032
  section: Camiones, masas y dimensiones
  text: ¿A qué vehículos prohíbe la entrada esta señal?
  picture:
    name: sign-r-108
    alt: Señal circular blanca con borde rojo y un camión visto por detrás, con la caja de color naranja.
  options:
    - wrong: A los de conservación de carreteras y obras.
    - right: A los que deben ir señalizados por llevar mercancías peligrosas.
    - wrong: Únicamente a los que llevan mercancías explosivas o inflamables.
  explanation: >-
    El naranja identifica las mercancías peligrosas de cualquier clase, cuando su transporte exige
    señalizar el vehículo. La señal que se limita a las explosivas o inflamables muestra un coche con una
    explosión.
  sources: [Señal R-108, Señal R-109]

- id: senalizacion-vertical-033
  section: Camiones, masas y dimensiones
  text: ¿Puede entrar en una vía con esta señal un turismo con un remolque de un solo eje y 750 kg de masa máxima autorizada?
  picture:
    name: sign-r-112
    alt: Señal circular blanca con borde rojo y la parte trasera de un camión que arrastra un remolque con la inscripción «2 t».
  options:
    - wrong: No, prohíbe circular con cualquier remolque.
    - wrong: Sí, siempre que el conjunto no pase de 2 toneladas.
    - right: Sí, a ese remolque no le afecta la prohibición.
  explanation: >-
    La señal exceptúa los remolques de un solo eje. Además, cuando lleva una cifra, solo afecta a los
    remolques cuya masa máxima autorizada, lo más que pueden pesar cargados, la supere. No se suma el peso
    del turismo.
  sources: [Señal R-112]

- id: senalizacion-vertical-034
  section: Entrada prohibida
  text: ¿Tiene prohibido el acceso un ciclomotor a la vía que comienza con esta señal?
  picture:
    name: sign-r-114
    alt: Señal circular blanca con borde rojo y una bicicleta.
  options:
    - right: No.
      was: No, se dirige exclusivamente a los ciclos.
    - wrong: Sí, se dirige a ciclos y ciclomotores.
    - wrong: Sí, salvo que circule por el arcén.
  explanation: >-
    La señal se dirige solo a los ciclos, que se mueven con pedales, como la bicicleta. Un ciclomotor no
    lo es, aunque el nombre se parezca, y entra sin condiciones. Su prohibición dibuja un vehículo con
    motor y asiento alargado.
  sources: [Señal R-114, Señal R-105]

- id: senalizacion-vertical-036
  section: Giros y adelantamientos
  text: En la intersección donde está esta señal, ¿se puede girar a la izquierda?
  picture:
    name: sign-r-304
    alt: Señal circular blanca con borde rojo y una flecha negra en forma de U, tachada en rojo.
  options:
    - wrong: No, prohíbe ese giro y el cambio de sentido.
    - wrong: No, pero sí cambiar el sentido de la marcha.
    - right: Sí, pero no cambiar el sentido de la marcha.
  explanation: >-
    La flecha en forma de U prohíbe solo dar media vuelta, y el giro a la izquierda sigue permitido. La que
    prohíbe las dos maniobras es la de la flecha que dobla a la izquierda.
  sources: [Señal R-304, Señal R-303]
  frequent: true

- id: senalizacion-vertical-037
  section: Giros y adelantamientos
  text: Esta señal prohíbe adelantar...
  picture:
    name: sign-r-306
    alt: Señal circular blanca con borde rojo y un camión rojo a la izquierda de un coche negro.
  options:
    - right: a los conductores de camiones de más de 3.500 kg de MMA.
    - wrong: a los conductores de cualquier camión o furgoneta.
    - wrong: a los conductores de turismos, cuando les precede un camión.
  explanation: >-
    El vehículo rojo es el que no puede adelantar: un camión cuya masa máxima autorizada (MMA), lo más que
    puede pesar cargado, supere los 3.500 kg. No afecta a turismos ni a camiones más ligeros, ni impide
    adelantar a un camión.
  sources: [Señal R-306]
  frequent: true

- id: senalizacion-vertical-038
  section: Giros y adelantamientos
  text: ¿Hasta dónde se extiende la prohibición que establece esta señal?
  picture:
    name: sign-r-305
    alt: "Señal circular blanca con borde rojo y dos coches en paralelo: rojo el de la izquierda y negro el de la derecha."
  options:
    - wrong: Hasta la intersección más próxima en el sentido de la marcha.
    - right: Hasta una señal de fin de esa prohibición o de todas.
    - wrong: Hasta que la línea central pase a ser discontinua.
  explanation: >-
    Rige hasta la señal de fin de prohibición de adelantamiento o la de fin de prohibiciones. No la anula
    un cruce, como a las de estacionamiento, ni una línea discontinua, porque la señal vertical prevalece
    sobre la marca.
  sources: [Señal R-305, RGC art. 133.1]

- id: senalizacion-vertical-039
  section: Parada y estacionamiento
  text: Si nada indica otra cosa, la prohibición de esta señal abarca...
  picture:
    name: sign-r-308
    alt: Señal circular azul con borde rojo y una diagonal roja.
  options:
    - wrong: los dos lados de la calzada, hasta la próxima intersección.
    - wrong: su lado de la calzada, hasta una señal de fin de prohibiciones.
    - right: su lado de la calzada, hasta la próxima intersección.
  explanation: >-
    La prohibición de estacionar empieza en la vertical de la señal, afecta solo a su lado y termina en el
    cruce más próximo. La señal de fin de prohibiciones se refiere a vehículos en movimiento y no influye
    en ella.
  sources: [Señal R-308, Señal R-500]

- id: senalizacion-vertical-041
  section: Parada y estacionamiento
  text: Con este panel, está prohibido estacionar...
  picture:
    name: sign-no-parking-extent
    alt: Una señal de estacionamiento prohibido y, debajo, un panel con el texto «10 m» y una flecha hacia la izquierda.
  options:
    - wrong: a partir de un punto situado 10 metros a la izquierda.
    - right: en los 10 metros que siguen a la señal hacia donde apunta la flecha.
    - wrong: en los 10 metros situados a cada uno de los lados de la señal.
  explanation: >-
    El panel indica la extensión de la prohibición: empieza en la señal y ocupa esa distancia en el sentido
    de la flecha. Para abarcar los dos lados harían falta dos flechas.
  sources: [Señal S-820, Señal S-830]

- id: senalizacion-vertical-042
  section: Obligación
  text: Antes de una intersección, esta señal le indica que...
  picture:
    name: sign-r-400c
    alt: Señal circular azul con una flecha blanca hacia arriba.
  options:
    - wrong: entra en una calzada de sentido único y puede girar.
    - wrong: tiene prioridad si continúa de frente.
    - right: está obligado a seguir de frente.
  explanation: >-
    El círculo azul obliga a seguir la dirección y el sentido de la flecha, así que no se puede girar. No
    da prioridad. La calzada de sentido único se indica con una flecha parecida, pero en una señal
    cuadrada.
  sources: [Señal R-400c, Señal S-11]
  frequent: true

- id: senalizacion-vertical-043
  section: Obligación
  text: Esta señal, colocada en una isleta, obliga a...
  picture:
    name: sign-r-401a
    alt: Señal circular azul con una flecha blanca inclinada hacia abajo y a la derecha.
  options:
    - right: pasar por el lado derecho de la isleta.
    - wrong: girar a la derecha después de la isleta.
    - wrong: abandonar la vía por la próxima salida.
  explanation: >-
    La flecha inclinada hacia abajo es de paso obligatorio: marca por qué lado hay que rodear una isleta,
    un refugio o un obstáculo. No obliga a girar después; para eso la flecha es horizontal o doblada.
  sources: [Señal R-401a, Señal R-400d]
  frequent: true

- id: senalizacion-vertical-044
  section: Obligación
  text: En la intersección que tiene esta señal, ¿puede cambiar el sentido de la marcha?
  picture:
    name: sign-r-402
    alt: Señal circular azul con tres flechas blancas que forman un círculo.
  options:
    - wrong: No, puede girar o seguir de frente, pero no dar la vuelta.
    - right: Sí, si la rodea como marcan las flechas.
    - wrong: Sí, rodeando la isleta por cualquiera de sus lados.
  explanation: >-
    La señal obliga a girar en la glorieta en el sentido de las flechas, dejando el centro a la izquierda.
    Respetándolo se puede tomar cualquier salida, también la que devuelve a la vía por la que se llegó.
  sources: [Señal R-402, RGC art. 43.2]

- id: senalizacion-vertical-045
  section: Obligación
  text: ¿Le permite esta señal girar a la izquierda en el próximo cruce?
  picture:
    name: sign-r-403a
    alt: "Señal circular azul con una flecha que se divide en dos: una sigue recta y otra dobla a la derecha."
  options:
    - wrong: Sí, si cede el paso a los que vienen de frente.
    - wrong: No, le obliga a girar a la derecha.
    - right: No, debe seguir de frente o girar a la derecha.
  explanation: >-
    Las flechas muestran las únicas direcciones permitidas, y se puede elegir cualquiera de ellas. Todo lo
    que no está dibujado, como girar a la izquierda o dar media vuelta, queda prohibido.
  sources: [Señal R-403a]
  frequent: true

- id: senalizacion-vertical-046
  section: Vías reservadas
  text: La vía a cuya entrada está esta señal es...
  picture:
    name: sign-r-407a
    alt: Señal circular azul con una bicicleta blanca.
  options:
    - right: obligatoria para los ciclos y prohibida a los demás.
    - wrong: aconsejada para los ciclos y prohibida a los demás.
    - wrong: obligatoria para los ciclos y para los ciclomotores.
  explanation: >-
    El círculo azul tiene dos efectos: los ciclos deben ir por esa vía y nadie más puede usarla, tampoco
    los ciclomotores ni los peatones. La vía obligatoria para ciclomotores tiene su propia señal.
  sources: [Señal R-407a, Señal R-407b]

- id: senalizacion-vertical-047
  section: Vías reservadas
  text: ¿Obliga esta señal a los ciclistas a circular por la vía que indica?
  picture:
    name: sign-s-35
    alt: Señal cuadrada azul con una bicicleta blanca.
  options:
    - wrong: Sí, y prohíbe utilizarla a los demás usuarios.
    - right: No, pero prohíbe utilizarla a los demás usuarios.
    - wrong: No, y los demás usuarios pueden compartirla con ellos.
  explanation: >-
    La señal cuadrada, nueva en 2025, reserva la vía a los ciclos sin imponérsela: el resto de usuarios no
    puede entrar. La que además obliga a los ciclistas a usarla es redonda.
  sources: [Señal S-35, Señal R-407a]
  reform: true

- id: senalizacion-vertical-048
  section: Vías reservadas
  text: ¿Qué indica esta señal a un ciclista?
  picture:
    name: sign-r-422
    alt: Señal circular azul con una persona de pie junto a una bicicleta.
  options:
    - wrong: Que entra en una vía compartida con los peatones.
    - wrong: Que hay un lugar donde estacionar la bicicleta.
    - right: Que debe desmontar y continuar a pie.
  explanation: >-
    Es una señal de obligación nueva: a partir de ella hay que bajarse de la bicicleta y llevarla andando.
    Si solo rige en ciertos periodos, lo aclara un panel. Las vías compartidas tienen señales cuadradas.
  sources: [Señal R-422]
  reform: true

- id: senalizacion-vertical-049
  section: Obligación
  text: ¿Puede proseguir la marcha después de esta señal un turismo que no lleva cadenas?
  picture:
    name: sign-r-412
    alt: Señal circular azul con un neumático envuelto en una malla.
  options:
    - right: Sí, si va provisto de neumáticos especiales de nieve.
    - wrong: No, salvo que tenga tracción en las cuatro ruedas.
    - wrong: Sí, si circula a menos de 30 km/h y en una marcha corta.
  explanation: >-
    La señal impide seguir sin cadenas u otros dispositivos antideslizantes autorizados, puestos al menos
    en una rueda a cada lado de un eje motor. El catálogo de 2025 admite también los neumáticos especiales
    de nieve. No basta ir despacio ni tener tracción total.
  sources: [Señal R-412]
  reform: true
  frequent: true

- id: senalizacion-vertical-050
  section: Obligación
  text: A pleno sol, ¿debe encender alguna luz un turismo al pasar esta señal?
  picture:
    name: sign-r-413
    alt: Señal circular azul con un faro cuyos rayos apuntan hacia abajo.
  options:
    - wrong: No, la señal solo obliga de noche o con poca visibilidad.
    - right: Sí, al menos el alumbrado de corto alcance.
    - wrong: Sí, basta con las luces de posición.
  explanation: >-
    Obliga a llevar como mínimo la luz de cruce, o de corto alcance, haya la luz que haya, hasta la
    señal que pone fin a la obligación. Las luces de posición no son suficientes. Suele colocarse antes
    de los túneles.
  sources: [Señal R-413, Señal S-24]

- id: senalizacion-vertical-051
  section: Obligación
  text: En un peaje, ¿puede utilizar el carril que tiene esta señal?
  picture:
    name: sign-r-418
    alt: Señal circular azul con una gran letra T blanca formada por tres franjas.
  options:
    - wrong: Sí, pagando con tarjeta o con telepeaje, indistintamente.
    - wrong: No, está reservado a taxis y transporte público.
    - right: Sí, pero solo con un equipo de telepeaje operativo.
  explanation: >-
    La señal redonda hace obligatorio el telepeaje, un aparato a bordo que paga sin detener el vehículo. El
    carril que admite además otros medios de pago lleva el mismo dibujo en una señal cuadrada.
  sources: [Señal R-418, Señal S-32]
  frequent: true

- id: senalizacion-vertical-052
  section: Indicaciones
  text: Esta señal indica el principio de una...
  picture:
    name: sign-s-1
    alt: Señal rectangular azul con dos calzadas que pasan bajo un puente.
  options:
    - right: autopista.
    - wrong: autovía.
    - wrong: vía reservada para automóviles.
  explanation: >-
    Las dos calzadas bajo un puente marcan el comienzo de una autopista, o del ramal que lleva a ella, y de
    sus reglas especiales. La de autovía no tiene puente, y la de vía para automóviles muestra un coche de
    frente.
  sources: [Señal S-1, Señal S-1a, Señal S-3]

- id: senalizacion-vertical-053
  section: Indicaciones
  text: ¿Puede encontrar esta señal a la entrada de un paso inferior?
  picture:
    name: sign-s-5
    alt: Señal rectangular azul con un arco de piedra de interior negro, dentro de un recuadro blanco.
  options:
    - wrong: No, se emplea exclusivamente en los túneles.
    - right: Sí.
      was: Sí, y también en un tramo equiparado a túnel.
    - wrong: No, salvo que carezca de iluminación.
  explanation: >-
    La señal marca el principio de un túnel, de un paso inferior o de un tramo equiparado a túnel, estén
    iluminados o no. Puede llevar el nombre y, en la parte de abajo, la longitud en metros.
  sources: [Señal S-5]

- id: senalizacion-vertical-054
  section: Carteles y paneles
  text: En una autovía, este panel indica que a unos 300 metros hay...
  picture:
    name: sign-s-26a
    alt: Panel azul, alto y estrecho, con el texto «300 m» y tres franjas blancas inclinadas.
  options:
    - wrong: un paso a nivel o un puente móvil.
    - wrong: un estrechamiento de tres carriles a dos.
    - right: una salida de la vía por la que circula.
  explanation: >-
    Los paneles azules de tres, dos y una franja cuentan los 300, 200 y 100 metros que faltan para la
    próxima salida. Las balizas de los pasos a nivel son blancas con franjas rojas.
  sources: [Señal S-26a, Señal P-9a]

- id: senalizacion-vertical-055
  section: Carriles
  text: ¿Qué le anuncia esta señal si circula por el carril derecho?
  picture:
    name: sign-s-52
    alt: Señal rectangular azul con dos flechas hacia arriba y un tercer trazo, a la derecha, que se une a la flecha central.
  options:
    - right: Que su carril termina y debe pasar al contiguo.
    - wrong: Que van a incorporarse vehículos desde otra vía.
    - wrong: Que su carril se separa hacia una salida.
  explanation: >-
    El trazo que se queda sin flecha es el carril que desaparece, y muestra el cambio de carril necesario.
    En una bifurcación, la flecha se abre hacia fuera; en una confluencia, el carril que llega se dibuja
    discontinuo.
  sources: [Señal S-52, Señal S-61b, Señal S-70a]

- id: senalizacion-vertical-056
  section: Carriles
  text: Según esta señal, ¿qué carril debe ocupar para seguir de frente?
  picture:
    name: sign-s-60b
    alt: "Señal rectangular azul con dos flechas: la izquierda es recta y la derecha se inclina hacia la derecha."
  options:
    - wrong: Cualquiera de los dos, porque ambos siguen de frente.
    - right: El izquierdo, porque el derecho se desvía.
    - wrong: El derecho, porque el izquierdo es para adelantar.
  explanation: >-
    La señal anuncia una bifurcación: cada flecha es un carril, y el derecho va a cambiar de dirección.
    Para continuar de frente hay que situarse con tiempo en el izquierdo.
  sources: [Señal S-60b]
  frequent: true

- id: senalizacion-vertical-057
  section: Carriles
  text: Según esta señal, el carril central puede utilizarse...
  picture:
    name: sign-s-50d
    alt: "Señal azul con tres flechas: la izquierda hacia abajo y las otras dos hacia arriba. La central lleva un círculo azul con el número 70."
  options:
    - wrong: únicamente a 70 km/h o menos.
    - wrong: a cualquier velocidad, aunque se aconsejan 70 km/h.
    - right: únicamente a 70 km/h o más.
  explanation: >-
    El círculo azul sobre la flecha es una velocidad mínima para ese carril. Quien vaya más despacio debe
    usar el derecho, que es además el que corresponde a todos si las circunstancias lo permiten. Una máxima
    llevaría borde rojo.
  sources: [Señal S-50d]
  frequent: true

- id: senalizacion-vertical-058
  section: Carriles
  text: ¿Puede circular un turismo por el carril que indica esta señal?
  picture:
    name: sign-s-51b
    alt: Señal cuadrada azul con un coche con dos ocupantes, la inscripción «2+» y una flecha.
  options:
    - right: Sí, si además del conductor viaja al menos otra persona.
    - wrong: Sí, pero solo si además del conductor viajan dos personas o más.
    - wrong: No.
  explanation: >-
    Es un carril para vehículos con alta ocupación (VAO). La cifra es el número de personas a partir del
    cual se puede usar, y el conductor cuenta como una de ellas. Una motocicleta puede utilizarlo aunque
    solo lleve a su conductor.
  sources: [Señal S-51b]
  reform: true

- id: senalizacion-vertical-059
  section: Carteles y paneles
  text: ¿Qué indica el panel situado bajo esta señal?
  picture:
    name: road-post-bend-distance
    alt: Una señal de curva peligrosa y, debajo, un panel con el texto «150 m», sin flechas.
  options:
    - wrong: La longitud total que tiene la curva.
    - right: La distancia que falta hasta la curva.
    - wrong: La separación que debe guardarse en la curva.
  explanation: >-
    Una cifra sola es la distancia desde la señal hasta el lugar donde empieza el peligro o la prohibición.
    Cuando indica la longitud del tramo, la cifra va entre dos flechas verticales.
  sources: [Señal S-800, Señal S-810]
  frequent: true

- id: senalizacion-vertical-060
  section: Carteles y paneles
  text: El panel situado bajo esta señal significa que la prohibición de adelantar...
  picture:
    name: road-post-no-overtaking-length
    alt: Una señal de adelantamiento prohibido y, debajo, un panel con «2 km» entre dos flechas verticales.
  options:
    - wrong: empieza 2 kilómetros más adelante.
    - wrong: empezó 2 kilómetros más atrás.
    - right: se aplica a lo largo de 2 kilómetros.
  explanation: >-
    Las dos flechas convierten la cifra en la longitud del tramo afectado, que comienza en la señal. Si la
    cifra fuera sola, diría a qué distancia empieza a regir la prohibición.
  sources: [Señal S-810, Señal S-800]
  frequent: true

- id: senalizacion-vertical-061
  section: Carteles y paneles
  text: En una autopista, este cartel sobre la calzada, con un número de salida, indica...
  picture:
    name: sign-s-353
    alt: Cartel azul con el número de salida 48, el texto «A-40 Cuenca» y una flecha hacia abajo, sin ninguna distancia.
  options:
    - right: que esa salida es inmediata.
    - wrong: que la salida está a unos 1.000 metros.
    - wrong: los destinos de la propia autopista.
  explanation: >-
    El cartel de salida inmediata está en el punto donde hay que desviarse, y por eso no lleva distancia.
    Los de preseñalización, anteriores, dicen cuánto falta. Los destinos de la vía propia no llevan número
    de salida.
  sources: [Señal S-353, Señal S-235a]

- id: condiciones-adversas-009
  section: Peligros del trazado y del firme
  text: ¿Qué debe hacer ante esta señal si circula detrás de un turismo?
  picture:
    name: sign-p-28
    alt: Señal triangular de borde rojo con un coche de cuya rueda salen despedidos pequeños fragmentos.
  options:
    - wrong: Moderar la velocidad y acercarse al turismo para resguardarse.
    - right: Moderar la velocidad y alejarse del turismo.
    - wrong: Moderar la velocidad y vigilar las rocas de la ladera.
  explanation: >-
    La señal avisa de proyección de gravilla, no de desprendimientos. La gravilla resta agarre y
    sale despedida de las ruedas del vehículo de delante, así que conviene alejarse de él. Moderar
    la velocidad es obligatorio cuando pueda proyectarse sobre otros usuarios.
  sources: [Señal P-28, RGC art. 46.1.g]
  frequent: true

- id: prioridad-001
  section: Prioridad
  text: En una intersección con esta señal, ¿está obligado a detenerse?
  picture:
    name: sign-r-1
    alt: Señal triangular blanca con borde rojo y un vértice hacia abajo.
  options:
    - wrong: Sí, aunque no se acerque ningún vehículo.
    - right: Solo si es necesario para dejar pasar a otro vehículo.
    - wrong: Solo si el otro vehículo se acerca por la derecha.
  explanation: >-
    El ceda el paso obliga a dejar pasar a los vehículos de la otra vía, lleguen por la derecha o por la
    izquierda, y a detenerse cuando sea preciso para ello. La señal que exige parar aunque no venga
    nadie es el stop.
  sources: [RGC art. 56.5, Señal R-1]

- id: prioridad-003
  section: Prioridad
  text: En este cruce, ¿debe ceder el paso al turismo?
  picture:
    name: view-priority-road
    alt: Desde la moto, un turismo que llega por una calzada a la derecha. Antes del cruce hay una señal con forma de rombo, amarilla y de borde blanco.
  options:
    - right: No.
      was: No, la preferencia es de usted.
    - wrong: Sí, por aproximarse por su derecha.
    - wrong: Sí, si el turismo llega al cruce a la vez que usted.
  explanation: >-
    El rombo amarillo indica calzada con prioridad: quien circula por ella pasa en las intersecciones
    antes que los vehículos de las otras calzadas. La regla de la derecha se aplica cuando ninguna señal
    regula el cruce.
  sources: [RGC art. 56.4, Señal R-3]

- id: senales-017
  section: Peligros del trazado y del firme
  text: Esta señal advierte de la proximidad de...
  picture:
    name: sign-p-14a
    alt: Señal triangular con borde rojo y un trazo negro que sube, se dobla a la derecha y vuelve a subir.
  options:
    - wrong: dos curvas peligrosas, ambas hacia la derecha.
    - right: varias curvas peligrosas, la primera hacia la derecha.
    - wrong: varias curvas, la primera hacia la izquierda.
  explanation: >-
    Anuncia una sucesión de curvas peligrosas próximas entre sí. El dibujo se lee de abajo arriba, en el
    sentido de la marcha, y su primer giro es a la derecha. No dice cuántas curvas hay.
  sources: [Señal P-14a]

- id: senales-019
  section: Peligros del trazado y del firme
  text: ¿De qué peligro avisa esta señal?
  picture:
    name: sign-p-16a
    alt: Señal triangular con borde rojo y una rampa negra, más alta a la izquierda, con una flecha blanca hacia su extremo derecho y el texto «10 %».
  options:
    - wrong: De una subida con un 10 % de pendiente.
    - wrong: De una curva con un 10 % de peralte.
    - right: De una bajada con un 10 % de pendiente.
  explanation: >-
    Es una bajada con fuerte pendiente, y la cifra expresa su inclinación. El dibujo actual añade una
    flecha que apunta cuesta abajo; en la señal de subida apunta cuesta arriba.
  sources: [Señal P-16a, Señal P-16b]
  frequent: true

- id: senales-035
  section: Giros y adelantamientos
  text: En un cruce con esta señal, ¿está permitido cambiar el sentido de la marcha?
  picture:
    name: sign-r-303
    alt: Señal circular blanca con borde rojo y una flecha negra que dobla a la izquierda, tachada en rojo.
  options:
    - wrong: Sí, lo que prohíbe es girar a la izquierda.
    - wrong: No, pero sí girar a la izquierda.
    - right: No, ni tampoco girar a la izquierda.
  explanation: >-
    La prohibición de girar a la izquierda incluye la de cambiar de sentido, para todos los vehículos.
    No ocurre al revés: la señal con la flecha en forma de U prohíbe únicamente el cambio de sentido.
  sources: [Señal R-303, Señal R-304]

- id: velocidad-023
  section: Indicaciones
  text: Al llegar a un pueblo por carretera, las normas de velocidad en poblado le obligan a partir...
  options:
    - wrong: de las primeras casas junto a la calzada.
    - wrong: del primer paso para peatones.
    - right: de la señal de entrada a poblado.
  explanation: >-
    La señal con el nombre de la población marca el punto desde el que rigen las normas de poblado,
    aunque todavía no haya casas ni pasos para peatones. Por eso hay que reducir antes y llegar a ella a
    la velocidad permitida.
  sources: [Señal S-500]

- id: senalizacion-vertical-063
  section: Formas y colores
  text: Como norma general, una señal circular con el fondo azul y un símbolo blanco expresa...
  options:
    - wrong: una recomendación.
    - right: una obligación.
    - wrong: una información sobre la vía.
  explanation: >-
    El círculo azul manda hacer algo: seguir un sentido, usar una vía o llevar cadenas. Las señales que
    informan o aconsejan también suelen ser azules, pero cuadradas o rectangulares. El círculo de borde rojo
    prohíbe y el triángulo avisa de un peligro.
  sources: [Señal R-400c, Señal R-412]

- id: senalizacion-vertical-064
  section: Cruces y pasos a nivel
  text: ¿De qué advierte esta señal?
  picture:
    name: sign-p-50
    alt: Señal triangular con borde rojo y un signo de exclamación.
  options:
    - wrong: De un tramo en el que se concentran los accidentes.
    - wrong: De la proximidad de un control en el que debe detenerse.
    - right: De un peligro distinto de los que tienen señal propia.
  explanation: >-
    Es la señal de otros peligros. Se usa cuando ninguna de las demás describe el riesgo, y a menudo lleva
    debajo un panel que lo concreta. Por sí sola no dice de qué peligro se trata ni obliga a detenerse.
  sources: [Señal P-50]

- id: senalizacion-vertical-065
  section: Cruces y pasos a nivel
  text: ¿A qué se aproxima si encuentra esta señal en una carretera?
  picture:
    name: sign-p-8
    alt: Señal triangular con borde rojo y un vehículo sobre raíles visto de frente.
  options:
    - right: A un paso a nivel sin barreras.
    - wrong: A un paso a nivel con barreras.
    - wrong: A un cruce con una línea de tranvía.
  explanation: >-
    El tren anuncia, más adelante, un paso a nivel sin barreras ni semibarreras; en el propio paso hay
    un aspa blanca y roja. Si el paso tiene barreras, la señal muestra una valla. El cruce de tranvía
    tiene su propia señal.
  sources: [Señal P-8, Señal P-11]

- id: senalizacion-vertical-066
  section: Entrada prohibida
  text: ¿Puede entrar un ciclomotor en la calle que tiene esta señal?
  picture:
    name: sign-r-102
    alt: Señal circular con borde rojo, una motocicleta y un coche.
  options:
    - wrong: No, porque es un vehículo de motor.
    - right: Sí, la prohibición no le afecta.
    - wrong: No, salvo que su motor sea eléctrico.
  explanation: >-
    La señal prohíbe la entrada a los vehículos de motor, como turismos, camiones y motocicletas. El
    ciclomotor tiene motor, pero la ley lo deja fuera de esa definición, sea de gasolina o eléctrico. Para
    prohibirle el paso hay otra señal.
  sources: [Señal R-102, LSV anexo I.12]

- id: senalizacion-vertical-067
  section: Indicaciones
  text: ¿Qué indica esta señal al comienzo de una calle?
  picture:
    name: sign-s-11
    alt: Señal cuadrada azul con una flecha blanca hacia arriba.
  options:
    - wrong: Que es obligatorio seguir de frente en el próximo cruce.
    - right: Que la calzada es de sentido único.
    - wrong: Que tiene prioridad sobre el sentido contrario.
  explanation: >-
    La flecha blanca sobre un cuadrado azul indica una calzada de sentido único, en este caso de un
    carril: está prohibido recorrerla al revés. No impide girar en los cruces. La que obliga a seguir de
    frente es redonda.
  sources: [Señal S-11]
  frequent: true

- id: senalizacion-vertical-068
  section: Indicaciones
  text: La calzada que aparece en esta señal...
  picture:
    name: sign-s-15a
    alt: Señal cuadrada azul con una franja blanca vertical que acaba en un recuadro rojo.
  options:
    - right: no tiene salida.
    - wrong: está cerrada a toda clase de vehículos.
    - wrong: termina en una zona de frenado de emergencia.
  explanation: >-
    El recuadro rojo marca la calzada que no tiene salida. La señal informa y no prohíbe entrar, pero para
    salir tendrá que volver por el mismo sitio. La zona de frenado de emergencia se indica con una franja a cuadros.
  sources: [Señal S-15a]

- id: senalizacion-vertical-069
  section: Personas y animales
  text: Esta señal avisa de la proximidad de...
  picture:
    name: sign-p-21a
    alt: Señal triangular con borde rojo y dos figuras que corren.
  options:
    - wrong: un paso para peatones reservado a los escolares.
    - wrong: una calle de juego cerrada a los vehículos.
    - right: un lugar frecuentado por niños.
  explanation: >-
    Anuncia una escuela, una zona de juegos u otro lugar donde suele haber niños, que pueden irrumpir en la
    calzada. Modere la velocidad y esté preparado para detenerse. No indica que haya un paso para peatones
    ni cierra la calle.
  sources: [Señal P-21a, RGC art. 46.1.b]

- id: senalizacion-vertical-071
  section: Indicaciones
  text: En una bajada prolongada, esta señal indica la situación de...
  picture:
    name: sign-s-16
    alt: Señal azul con una vía de la que sale un ramal terminado en una franja a cuadros.
  options:
    - wrong: un apartadero en el que parar para enfriar los frenos.
    - wrong: un desvío obligatorio para los vehículos pesados.
    - right: una zona para detener el vehículo si fallan los frenos.
  explanation: >-
    Es la zona de frenado de emergencia: una vía de escape, normalmente de grava, que detiene al vehículo
    que se ha quedado sin frenos. No sirve para descansar ni para dejar que se enfríen, porque debe estar
    siempre libre.
  sources: [Señal S-16]

- id: senales-018
  section: Peligros del trazado y del firme
  text: ¿Qué encontrará en la calzada después de esta señal?
  picture:
    name: sign-p-15b
    alt: Señal triangular con borde rojo y una franja negra horizontal, hundida en el centro.
  options:
    - wrong: Un resalte.
    - right: Un badén.
    - wrong: Un escalón lateral.
  explanation: >-
    El perfil hundido representa un badén, una depresión de la calzada. El resalte se dibuja al revés,
    como un bulto que sobresale. En ambos casos conviene llegar despacio y con la moto derecha.
  sources: [Señal P-15b, Señal P-15a]

- id: senales-033
  section: Entrada prohibida
  text: En un control de policía, ¿qué le indica esta señal?
  picture:
    name: sign-r-200
    alt: Señal circular blanca con borde rojo y una barra negra horizontal en el centro.
  options:
    - wrong: Que la entrada está prohibida y debe dar la vuelta.
    - wrong: Que puede pasar despacio si no hay barrera.
    - right: Que nunca debe pasar sin detenerse.
  explanation: >-
    Marca el lugar donde es obligatorio detenerse por un puesto de policía, de aduana o de peaje, aunque
    no haya barrera o el carril esté abierto. Cumplido el trámite, se continúa. La entrada prohibida es
    un disco rojo con una franja blanca.
  sources: [Señal R-200, Señal R-101]
  frequent: true

- id: prioridad-004
  section: Prioridad
  text: Esta señal advierte de la proximidad de una intersección en la que usted...
  picture:
    name: sign-p-1
    alt: Señal triangular con borde rojo. Dentro, una flecha negra gruesa hacia arriba, cruzada por un trazo horizontal más fino.
  options:
    - wrong: debe ceder el paso a quien llegue por la derecha.
    - wrong: está obligado a seguir de frente.
    - right: tiene prioridad sobre los vehículos de ambos lados.
  explanation: >-
    La flecha gruesa representa la vía propia, y el trazo fino, otra cuyos usuarios deben ceder el
    paso, vengan de un lado o del otro. No impone ninguna dirección. El cruce con prioridad de la
    derecha se anuncia con un aspa.
  sources: [Señal P-1, RGC art. 56.4, Señal P-2]
  frequent: true

- id: senalizacion-vertical-072
  section: Cruces y pasos a nivel
  text: Esta señal indica un paso a nivel sin barreras...
  picture:
    name: sign-p-11a
    alt: Un aspa blanca con borde rojo y, debajo, media aspa más.
  options:
    - wrong: de una sola vía férrea, situado en ese mismo lugar.
    - right: de más de una vía férrea, situado en ese mismo lugar.
    - wrong: de más de una vía férrea, situado a unos 150 metros.
  explanation: >-
    El aspa, o cruz de San Andrés, se coloca en el propio paso a nivel sin barreras. Si es sencilla, hay
    una sola vía; si es doble, más de una, y tras un tren puede venir otro. La señal que lo anuncia con
    antelación es el triángulo con un tren.
  sources: [Señal P-11a, Señal P-11, Señal P-8]
  frequent: true

- id: senalizacion-vertical-073
  section: Cruces y pasos a nivel
  text: Esta baliza de aproximación a un paso a nivel se coloca en el lado...
  picture:
    name: sign-p-10b
    alt: Un panel blanco, alto y estrecho, con dos franjas rojas que bajan de izquierda a derecha.
  options:
    - wrong: derecho de la calzada, a 150 metros del paso.
    - wrong: izquierdo de la calzada, a 200 metros del paso.
    - right: izquierdo de la calzada, a 150 metros del paso.
  explanation: >-
    Las franjas bajan hacia la calzada: si descienden hacia la derecha, la baliza está en el lado
    izquierdo. Dos franjas son 150 metros. La de tres, a 200 metros, va siempre con la señal que dice si
    llega un paso con barreras o sin ellas, un puente móvil o un muelle.
  sources: [Señal P-10b, Señal P-10a, Señal P-9b]

- id: senalizacion-vertical-074
  section: Parada y estacionamiento
  text: En la zona que comienza con esta señal, el estacionamiento...
  picture:
    name: sign-r-309
    alt: Señal cuadrada blanca que contiene un círculo azul con borde rojo y una diagonal roja.
  options:
    - right: tiene una duración limitada, y hay que indicar la hora de comienzo.
    - wrong: está prohibido en todas las calles, aunque se permite la parada.
    - wrong: está reservado a los residentes, sin límite de tiempo.
  explanation: >-
    Sobre una placa blanca, el disco ya no prohíbe estacionar: marca una zona de estacionamiento
    limitado, en la que el conductor debe indicar a qué hora deja el vehículo. La señal o un panel
    pueden añadir el tiempo máximo, el horario y si hay que pagar.
  sources: [Señal R-309]

- id: senalizacion-vertical-075
  section: Carriles
  text: Fuera de poblado, ¿puede un turismo que circula a 70 km/h utilizar indistintamente los dos carriles de esta señal?
  picture:
    name: sign-s-53a
    alt: Señal azul con una flecha que se divide en dos. La izquierda lleva un 100 y la derecha un 80, ambos en círculos de borde rojo.
  options:
    - wrong: Sí, porque no rebasa el límite de ninguno.
    - wrong: No, necesita ir al menos a 80 km/h para usar el derecho.
    - right: No, debe circular normalmente por el derecho.
  explanation: >-
    Las cifras con borde rojo son la velocidad máxima de cada carril; una mínima iría en un círculo
    azul. No cambian la norma: fuera de poblado se circula por el carril derecho, y los demás se usan
    cuando el tráfico o la vía lo aconsejan, como al adelantar.
  sources: [Señal S-53a, Señal S-53c, RGC art. 31.1]

- id: senalizacion-vertical-076
  section: Prioridad
  text: ¿Qué indica el panel colocado bajo esta señal?
  picture:
    name: road-post-priority-route
    alt: Un rombo amarillo con borde blanco y, debajo, un panel con un trazo grueso que se desvía a la izquierda y otro fino que sigue recto.
  options:
    - wrong: Que es obligatorio desviarse a la izquierda.
    - right: Que la calzada con prioridad es la que se desvía a la izquierda.
    - wrong: Que tiene prioridad la calzada que sigue de frente, aunque es más estrecha.
  explanation: >-
    El panel dibuja el cruce, y su trazo grueso es el itinerario con prioridad, que aquí tuerce a la
    izquierda. El trazo fino es la vía que no la tiene. El grosor no habla de la anchura, ni obliga a
    tomar ninguna dirección.
  sources: [Señal S-850, Señal R-3]

- id: senalizacion-vertical-077
  section: Prioridad
  text: Esta señal, con su panel, indica que...
  picture:
    name: road-post-stop-ahead
    alt: Una señal triangular con el vértice hacia abajo y, debajo, un panel con el texto «STOP 150 m».
  options:
    - right: a 150 metros hay una señal de detención obligatoria.
    - wrong: debe detenerse ahí y ceder el paso 150 metros después.
    - wrong: hay que ceder el paso a lo largo de los próximos 150 metros.
  explanation: >-
    El conjunto es un preaviso: dice a qué distancia está el stop de la próxima intersección. Junto al
    panel no hay que detenerse; en el cruce sí, aunque no venga nadie. La longitud de un tramo se indica
    con una cifra entre dos flechas.
  sources: [Señal S-840, Señal R-2]
  frequent: true

- id: senalizacion-vertical-078
  section: Vías reservadas
  text: ¿Puede una motocicleta de dos ruedas circular por la calzada que tiene esta señal a su entrada?
  picture:
    name: sign-r-404
    alt: Señal circular azul con un coche blanco visto de frente.
  options:
    - wrong: No, está reservada a los demás automóviles.
    - right: Sí, aunque no está obligada a hacerlo.
    - wrong: Sí, y además está obligada a hacerlo.
  explanation: >-
    La señal obliga a los automóviles a ir por esa calzada, salvo a las motos de dos ruedas y los
    vehículos de tres ruedas asimilados, pero no prohíbe el paso a nadie. Las que además reservan la vía
    son otras, como la de ciclos o la de ciclomotores.
  sources: [Señal R-404, Señal R-407a, Señal R-407b]

- id: senalizacion-vertical-079
  section: Parada y estacionamiento
  text: Con estas dos señales en el mismo poste, ¿hasta dónde está prohibido estacionar?
  picture:
    name: road-post-children-no-parking
    alt: Un poste con una señal triangular con dos niños y, debajo, otra circular azul con borde rojo y una diagonal roja.
  options:
    - wrong: Hasta donde termine el peligro señalado.
    - wrong: Hasta una señal de fin de prohibiciones.
    - right: Hasta la intersección más próxima.
  explanation: >-
    La prohibición de estacionar llega hasta la próxima intersección, aunque comparta poste con una
    señal de peligro. Las que terminan con el peligro son solo las de velocidad. La de fin de
    prohibiciones se refiere a los vehículos en movimiento.
  sources: [Señal R-308, Señal R-301, Señal R-500]

- id: senalizacion-vertical-080
  section: Carriles
  text: ¿Puede un ciclomotor circular por el carril de la derecha que muestra esta señal?
  picture:
    name: sign-s-65a
    alt: Señal rectangular azul con tres flechas hacia arriba. Sobre la de la derecha hay un recuadro con una bicicleta.
  options:
    - wrong: Sí, y está obligado a utilizarlo.
    - right: No.
    - wrong: Sí, si no entorpece a los ciclistas.
  explanation: >-
    Cada flecha es un carril, y el que lleva la bicicleta está reservado a los ciclos y prohibido a
    todos los demás. Un ciclomotor no es un ciclo, aunque vaya despacio: debe circular por los carriles
    generales.
  sources: [Señal S-65a]
