- id: carga-personas-001
  section: Cuánto puede sobresalir
  text: ¿Puede circular este turismo con la escalera colocada como muestra la imagen?
  picture:
    name: car-load-front
    alt: Turismo visto de lado, con una escalera en el techo que rebasa el extremo delantero del coche.
  options:
    - wrong: Sí, por ser una carga indivisible.
    - right: No, su carga solo puede sobresalir por la parte posterior.
    - wrong: No, salvo que señalice el extremo con una luz blanca.
  explanation: >-
    En un turismo, la carga nunca puede sobresalir por delante, aunque sea indivisible o se señalice. Eso se
    permite, con límites, a los vehículos destinados exclusivamente a mercancías, como los camiones.
  sources: [RGC art. 15.1, RGC art. 15.3, RGC art. 15.2]

- id: carga-personas-013
  section: Plazas y masa
  text: En un turismo de cinco plazas, ¿pueden viajar el conductor, dos adultos y tres niños de ocho años?
  options:
    - right: No, porque cada niño ocupa una plaza.
    - wrong: Sí, porque dos niños cuentan como una sola plaza.
    - wrong: Sí, si no se supera la masa máxima autorizada.
  explanation: >-
    Son seis personas para cinco plazas. Cada ocupante cuenta como uno, tenga la edad que tenga, y el
    conductor también. Las plazas y la masa máxima son dos límites distintos, y hay que respetar los dos.
  sources: [RGC art. 9.1]
  frequent: true

- id: carga-personas-005
  section: Cómo se señaliza
  text: ¿Cuándo debe colocarse este panel en la carga de un turismo?
  picture:
    name: car-load-panel
    alt: Panel cuadrado con franjas diagonales rojas y blancas.
  options:
    - wrong: Siempre que vaya sobre el techo, sobresalga o no.
    - right: Siempre que sobresalga por detrás.
    - wrong: Solo cuando sobresalga por detrás y sea de noche.
  explanation: >-
    Es la señal V-20. Va en el extremo de cualquier carga que sobresalga por detrás de un turismo o de un
    vehículo de mercancías, por poco que sea y a cualquier hora. Si no sobresale, no hace falta.
  sources: [RGC art. 15.6]
  frequent: true

- id: pasajero-carga-026
  section: Cómo se coloca la carga
  text: ¿Puede circular esta motocicleta, cuyo equipaje respeta las medidas pero tapa un intermitente?
  picture:
    name: moto-load-covers-indicator
    alt: Una moto vista desde atrás con dos bolsas. Se ven el piloto rojo, la matrícula y el intermitente izquierdo; una bolsa cuelga sobre el derecho.
  options:
    - wrong: Sí, si avisa de los giros con el brazo.
    - wrong: Sí, porque se ven la matrícula y la luz de frenado.
    - right: No, debe recolocarlo antes de salir.
  explanation: >-
    La carga no puede ocultar ningún dispositivo de alumbrado o de señalización, ni tampoco la
    matrícula. Hacer las señales con el brazo no autoriza a llevar tapado un intermitente: hay que
    dejarlo a la vista.
  sources: [RGC art. 14.1.d]

- id: carga-personas-002
  section: Cuánto puede sobresalir
  text: Una carga divisible, como varias cajas, puede sobresalir por la parte posterior de un turismo hasta...
  options:
    - right: un 10 % de la longitud del vehículo.
    - wrong: un 15 % de la longitud del vehículo.
    - wrong: un tercio de la longitud del vehículo.
  explanation: >-
    La carga que se puede repartir en bultos menores sobresale como mucho un 10 % de lo que mide el coche.
    El 15 % es para la indivisible, y el tercio, para cargas largas en vehículos de mercancías de hasta 5
    metros.
  sources: [RGC art. 15.3, RGC art. 15.2.a]

- id: carga-personas-003
  section: Cuánto puede sobresalir
  text: ¿Cuánto puede sobresalir, como máximo, la escalera de una sola pieza que transporta este turismo?
  picture:
    name: car-load-rear
    alt: Turismo de 4 metros de longitud con una escalera en el techo. Un signo de interrogación marca lo que asoma por detrás.
  options:
    - wrong: 0,25 metros.
    - wrong: 0,40 metros.
    - right: 0,60 metros.
  explanation: >-
    La escalera es una carga indivisible, así que puede sobresalir por detrás el 15 % de la longitud del
    coche: 0,60 metros de sus 4. Los 0,40 serían el 10 % de una carga divisible, y los 0,25, el límite de
    las motos.
  sources: [RGC art. 15.3, RGC art. 15.4]
  frequent: true

- id: carga-personas-004
  section: Cuánto puede sobresalir
  text: ¿Está permitido que un tablero bien sujeto sobresalga así de la baca de un turismo?
  picture:
    name: car-load-side
    alt: Turismo visto por detrás, con un tablero en el techo más ancho que el coche por los dos lados.
  options:
    - right: No.
      was: No, en un turismo no puede sobresalir por los laterales.
    - wrong: Sí, hasta 0,40 metros por cada lateral.
    - wrong: Sí, si va señalizado con el panel V-20.
  explanation: >-
    La carga de un turismo no puede rebasar sus costados, tampoco en la baca, que es el soporte del techo, ni
    aunque se señalice. Los 0,40 metros por cada lado son para ciertas cargas indivisibles en vehículos
    destinados exclusivamente a mercancías.
  sources: [RGC art. 15.1, RGC art. 15.3, RGC art. 15.2.b]
  frequent: true

- id: carga-personas-006
  section: Cómo se señaliza
  text: ¿Cuál de estos turismos lleva bien señalizada la carga, que sobresale por detrás en toda su anchura?
  picture:
    name: car-load-panels-numbered
    alt: Tres turismos vistos por detrás. El 1 lleva un panel de franjas en el centro; el 2, uno en cada extremo, con las franjas bajando hacia el centro; el 3, uno en cada extremo, con las franjas subiendo hacia el centro.
  options:
    - wrong: El 1.
    - wrong: El 2.
    - right: El 3.
  explanation: >-
    Cuando la carga sobresale por toda la anchura hacen falta dos paneles V-20, uno en cada extremo, con las
    franjas formando una V invertida, como un tejado. Un solo panel sirve para una carga estrecha.
  sources: [RGC art. 15.6]

- id: carga-personas-007
  section: Cómo se señaliza
  text: De noche, la carga que sobresale por la parte posterior de un turismo debe ir señalizada con...
  options:
    - right: el panel V-20 y, además, una luz roja.
    - wrong: una luz roja, en lugar del panel V-20.
    - wrong: el panel V-20 y, además, una luz amarilla intermitente.
  explanation: >-
    Entre la puesta y la salida del sol, o con mala visibilidad, al panel de franjas se le añade una luz
    roja, el color de las luces traseras. La luz no sustituye al panel: hacen falta los dos.
  sources: [RGC art. 15.6]
  frequent: true

- id: carga-personas-008
  section: Cómo se señaliza
  text: De noche, ¿cómo debe señalizarse la carga que sobresale por delante de un camión?
  options:
    - wrong: Con una luz roja.
    - right: Con una luz blanca.
    - wrong: Con el panel V-20.
  explanation: >-
    La carga sigue el código de colores del vehículo: luz blanca hacia delante y roja hacia atrás. El panel
    V-20, de franjas rojas y blancas, señala únicamente lo que sobresale por detrás.
  sources: [RGC art. 15.6]
  frequent: true

- id: carga-personas-009
  section: Carga y descarga
  text: ¿Está permitido efectuar operaciones de carga y descarga en la vía?
  options:
    - wrong: Sí, como norma general, salvo que la calzada sea estrecha o haya mucho tráfico.
    - wrong: No, ni siquiera cuando no haya otro lugar donde hacerlas.
    - right: No, salvo que sea inexcusable y no cause peligro ni perturbación grave.
  explanation: >-
    La regla es cargar y descargar fuera de la vía. Por excepción, cuando no hay más remedio, se hace en
    ella: deprisa, sin ruidos innecesarios y respetando las normas de parada y estacionamiento y los
    horarios municipales.
  sources: [RGC art. 16]
  frequent: true

- id: carga-personas-010
  section: Carga y descarga
  text: ¿Cómo deben descargarse unas cajas de una furgoneta parada en la calle?
  options:
    - right: Por el lado más próximo al borde de la calzada, sin depositarlas en la vía.
    - wrong: Por el lado más próximo al borde de la calzada, apilándolas en la acera.
    - wrong: Por cualquier lado, dejándolas en la calzada pegadas al vehículo.
  explanation: >-
    Se descarga por el lado del bordillo, lejos del tráfico. La norma añade «en lo posible», pero el examen
    espera ese lado sin más matices. La mercancía va directa a su destino: está prohibido dejarla en la
    calzada, en el arcén y en las zonas peatonales, como la acera.
  sources: [RGC art. 16.b, RGC art. 16.c]
  frequent: true

- id: carga-personas-011
  section: Cómo se coloca la carga
  text: ¿Debe ir cubierta una carga que puede producir polvo o caer, como la arena?
  options:
    - wrong: No, salvo en las vías interurbanas.
    - right: Sí, y de forma total y eficaz en cualquier vía.
    - wrong: No, si va bien repartida y no rebasa el borde de la caja.
  explanation: >-
    Las materias que producen polvo o pueden caer se transportan siempre cubiertas de forma total y eficaz,
    por ejemplo con una lona. Aunque no lleguen al borde de la caja, el aire las levanta, en ciudad y en
    carretera.
  sources: [RGC art. 14.2]

- id: carga-personas-012
  section: Cómo se coloca la carga
  text: En un turismo, ¿dónde es más seguro llevar un bulto pequeño y pesado?
  options:
    - wrong: En la bandeja posterior, detrás de los reposacabezas.
    - wrong: En el maletero, encima del resto del equipaje.
    - right: En el fondo del maletero, sin que pueda desplazarse.
  explanation: >-
    Lo pesado va abajo y bien sujeto, donde menos afecta a la estabilidad. En un frenazo, un objeto suelto
    en la bandeja, la repisa que hay tras los asientos, sale lanzado contra los ocupantes; además, quita
    visibilidad.
  sources: [RGC art. 14.1]

- id: carga-personas-014
  section: Plazas y masa
  text: ¿Puede circular un turismo con una plaza libre si su masa en carga supera la masa máxima autorizada?
  options:
    - wrong: Sí, porque no excede del número de plazas.
    - right: No, debe quitar peso antes de salir.
    - wrong: Sí, si se aumenta la presión de inflado.
  explanation: >-
    La masa en carga es lo que pesa de verdad el vehículo con ocupantes y equipaje, y nunca puede superar la
    máxima autorizada (MMA). Sobrecargado, acelera menos, frena peor y pierde estabilidad, lleve la presión
    que lleve.
  sources: [RGC art. 9.1, LSV anexo I.36, LSV anexo I.37]

- id: carga-personas-015
  section: Vehículos de mercancías
  text: ¿Cuánto pueden sobresalir, como máximo, las vigas indivisibles que transporta este camión?
  picture:
    name: car-lorry-long-load
    alt: Camión de 8 metros de longitud con unas vigas que asoman por delante y por detrás. Dos signos de interrogación marcan esas distancias.
  options:
    - wrong: Un metro por delante y dos por detrás.
    - wrong: Un tercio de la longitud del camión por cada extremo.
    - right: Dos metros por delante y tres por detrás.
  explanation: >-
    En los vehículos de mercancías de más de 5 metros, una carga larga e indivisible puede sobresalir 2
    metros por delante y 3 por detrás. El tercio por cada extremo es el límite de los que miden 5 metros o
    menos.
  sources: [RGC art. 15.2.a]

- id: carga-personas-016
  section: Vehículos de mercancías
  text: En una furgoneta de 4,50 metros destinada exclusivamente a mercancías, ¿puede un tubo indivisible sobresalir por la parte anterior?
  options:
    - right: Sí, pero no más de 1,50 metros.
    - wrong: Sí, hasta 2 metros.
    - wrong: No, solo puede sobresalir por la posterior.
  explanation: >-
    En los vehículos de mercancías de hasta 5 metros, la carga larga e indivisible puede sobresalir un
    tercio de su longitud por cada extremo: aquí, 1,50 metros. Los 2 metros son para los más largos, y la
    prohibición, para los turismos.
  sources: [RGC art. 15.2.a, RGC art. 15.3]

- id: carga-personas-017
  section: Pasajeros y animales
  text: ¿Puede llevar un perro en el habitáculo de su turismo?
  options:
    - wrong: Sí, aunque vaya suelto, si ocupa los asientos posteriores.
    - right: Sí, si va colocado de modo que no pueda interferir en la conducción.
    - wrong: No, los animales deben viajar en un remolque o en el maletero.
  explanation: >-
    El conductor debe cuidar de que los animales no puedan estorbarle. Un perro suelto, aunque vaya detrás,
    puede saltar hacia delante o salir despedido en un frenazo: se lleva en un transportín, con arnés o tras
    una reja.
  sources: [RGC art. 18.1]

- id: carga-personas-019
  section: Cómo se coloca la carga
  text: ¿Puede circular un turismo con una puerta entreabierta para transportar un objeto largo?
  options:
    - wrong: Sí, si el objeto y la puerta van bien sujetos.
    - wrong: Sí, si el objeto va señalizado con el panel V-20.
    - right: No.
  explanation: >-
    Está prohibido circular con las puertas abiertas, mucho o poco, y sujetar o señalizar la carga no lo
    cambia. El examen aplica la misma regla al maletero: no puede ir abierto para que quepa más.
  sources: [RGC art. 114.1]

- id: carga-personas-020
  section: Cómo se señaliza
  text: De día y con buena visibilidad, ¿debe señalizarse la carga que sobresale por delante de un camión dentro de los límites permitidos?
  options:
    - wrong: Sí, con el panel V-20.
    - right: No, pero su extremo debe ir resguardado.
    - wrong: Sí, con una luz blanca.
  explanation: >-
    La luz blanca se exige de noche o con mala visibilidad, y el panel V-20 es solo para lo que sobresale por
    detrás. A pleno día, la parte que asoma por delante no lleva señal, aunque debe ir protegida para reducir
    el daño de un roce o un choque.
  sources: [RGC art. 15.5, RGC art. 15.6]

- id: carga-personas-021
  section: Cómo se señaliza
  text: De noche, ¿cómo se señaliza la carga que sobresale por un lateral más de 0,40 metros del borde exterior de la luz de posición?
  options:
    - right: Con luz y reflectante, blancos hacia delante y rojos hacia atrás.
    - wrong: Con luz y reflectante, amarillos hacia delante y hacia atrás.
    - wrong: Con un panel V-20 hacia delante y otro hacia atrás.
  explanation: >-
    Ese extremo queda lejos de las luces del vehículo y necesita las suyas, con los colores de siempre: blanco
    por delante y rojo por detrás. Se exigen también de día con mala visibilidad. El panel V-20 señala la
    carga que sobresale por la parte posterior.
  sources: [RGC art. 15.7]
