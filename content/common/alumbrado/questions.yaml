- id: alumbrado-003
  section: Cuándo hay que encender las luces
  text: De noche, por una avenida muy bien iluminada, ¿puede circular un turismo solo con las luces de posición?
  options:
    - wrong: Sí, si no rebasa los 40 km/h.
    - wrong: No, debe añadir las de largo alcance.
    - right: No, debe añadir las de corto alcance.
  explanation: >-
    Las luces de posición indican que el vehículo está ahí, pero no bastan para circular. En una vía bien
    iluminada van acompañadas de las de cruce, a cualquier velocidad. Las de carretera no se usan para
    circular por poblado.
  sources: [RGC art. 101.1]
  frequent: true

- id: alumbrado-009
  section: Deslumbramiento
  text: ¿Cuándo debe sustituir la luz de largo alcance por la de corto alcance si se acerca un vehículo en sentido contrario?
  options:
    - wrong: Tan pronto como el otro conductor sustituya la suya.
    - wrong: Cuando calcule que los separan 50 metros.
    - right: Tan pronto como aprecie que puede deslumbrarlo.
  explanation: >-
    No hay una distancia fija ni se espera al otro: se cambia en cuanto exista la posibilidad de deslumbrar,
    aunque él no lo haga. La luz de carretera no se vuelve a poner hasta haberse cruzado con él.
  sources: [RGC art. 102.1]
  frequent: true

- id: alumbrado-001
  section: Cuándo hay que encender las luces
  text: Tras la puesta del sol, ¿debe un turismo circular con el alumbrado encendido aunque todavía haya claridad?
  options:
    - wrong: No, hasta que deje de distinguirse un vehículo a 50 metros.
    - right: Sí.
      was: Sí, es obligatorio desde el ocaso hasta la salida del sol.
    - wrong: No, hasta media hora después del ocaso.
  explanation: >-
    La obligación la marca el sol, no la luz que quede: empieza con el ocaso y termina cuando vuelve a salir.
    Desde ese momento se llevan las luces de posición y, además, la de cruce o la de carretera, según la vía.
    Ante la duda de si hay luz suficiente, se enciende la de cruce.
  sources: [RGC art. 98.1, RGC art. 101.1]
  frequent: true

- id: luces-advertencias-026
  section: Cruce o carretera
  text: Una vía se considera insuficientemente iluminada cuando, con vista normal, en algún punto de la calzada no se puede...
  options:
    - right: leer una matrícula a 10 metros.
    - wrong: leer una matrícula a 50 metros.
    - wrong: distinguir un vehículo oscuro a 150 metros.
  explanation: >-
    Hay dos referencias, y basta con que falle una: leer una placa de matrícula a 10 metros y distinguir un
    vehículo pintado de oscuro a 50 metros. Es fácil intercambiar las cifras; la corta es la de la matrícula.
  sources: [RGC art. 100.3]

- id: luces-advertencias-037
  section: Vehículo inmovilizado
  text: ¿Debe tener alguna luz encendida un vehículo inmovilizado de noche en el arcén?
  options:
    - wrong: Sí, la de largo alcance.
    - wrong: No, si los catadióptricos quedan bien visibles.
    - right: Sí, las de posición.
  explanation: >-
    Todo vehículo inmovilizado de noche en la calzada o en el arcén debe tener encendidas las luces de
    posición. Los catadióptricos no las sustituyen, porque solo brillan si otro los ilumina, y la luz de
    largo alcance deslumbraría.
  sources: [RGC art. 105.1]

- id: alumbrado-002
  section: Cuándo hay que encender las luces
  text: De día, ¿es obligatorio encender el alumbrado de un turismo en un paso inferior corto y bien iluminado?
  options:
    - right: Sí, el de posición y el de corto alcance.
    - wrong: No, se exige en los de más de 200 metros.
    - wrong: Sí, el de posición, y el de cruce es opcional.
  explanation: >-
    En los pasos inferiores, que cruzan por debajo de otra vía, se encienden las luces a cualquier hora,
    igual que en los túneles y midan lo que midan. Si están bien iluminados, corresponden las de posición y
    las de cruce.
  sources: [RGC art. 98.1, RGC art. 101.1]

- id: alumbrado-004
  section: Cruce o carretera
  text: De noche, a 50 km/h por una travesía insuficientemente iluminada, ¿qué luz debe llevar además de la de posición?
  options:
    - right: La de corto alcance o cruce.
    - wrong: La de largo alcance o carretera.
    - wrong: La de corto o la de largo alcance, a su elección.
  explanation: >-
    Una travesía es el tramo de carretera que pasa por un poblado, y en poblado se circula con la luz de
    cruce aunque falte iluminación. La regla de la luz de carretera a más de 40 km/h vale solo fuera de
    poblado.
  sources: [RGC art. 101.1, RGC art. 100.1, LSV anexo I.71]
  frequent: true

- id: alumbrado-005
  section: Cruce o carretera
  text: De noche, a 35 km/h por una vía interurbana sin iluminar y sin nadie a quien deslumbrar, ¿puede utilizar la luz de largo alcance?
  options:
    - wrong: No, a esa velocidad está prohibida.
    - right: Sí, pero no es obligatoria.
    - wrong: Sí, y está obligado a utilizarla.
  explanation: >-
    Hasta 40 km/h, en una vía interurbana oscura se puede elegir entre la luz de cruce y la de carretera.
    Esa cifra señala desde cuándo es obligatoria la de carretera; ir más despacio no la prohíbe.
  sources: [RGC art. 100.1, RGC art. 101.2.b]
  frequent: true

- id: alumbrado-006
  section: Cruce o carretera
  text: De noche, a 110 km/h por una autopista sin iluminación, ¿debe un turismo llevar encendido el alumbrado de largo alcance?
  options:
    - wrong: No, está prohibido en las autopistas.
    - wrong: No, puede elegir entre el de corto y el de largo alcance.
    - right: Sí, salvo cuando pueda deslumbrar a otros usuarios.
  explanation: >-
    Las autopistas siguen la regla de cualquier vía interurbana: si están mal iluminadas y se va a más de 40
    km/h, la luz de carretera es obligatoria. Se cambia por la de cruce cuando pueda deslumbrar, también a
    quien va por la otra calzada.
  sources: [RGC art. 100.1, RGC art. 102.1]

- id: alumbrado-007
  section: Cruce o carretera
  text: Fuera de poblado, ¿en qué túneles es obligatoria la luz de largo alcance, siempre que no deslumbre?
  options:
    - right: En los insuficientemente iluminados, al circular a más de 40 km/h.
    - wrong: En los de más de 500 metros, estén o no iluminados.
    - wrong: En los insuficientemente iluminados, solo durante la noche.
  explanation: >-
    Dentro de un túnel se actúa a todas horas como si fuera de noche. Lo que decide entre cruce y carretera
    es la iluminación y la velocidad, no la longitud: en uno bien iluminado se lleva la de cruce.
  sources: [RGC art. 100.1, RGC art. 101.1]

- id: alumbrado-008
  section: Cruce o carretera
  text: Aunque no deslumbre a nadie, está prohibido tener encendido el alumbrado de largo alcance cuando el vehículo...
  options:
    - wrong: circula por una autopista o autovía.
    - right: se encuentra parado o estacionado.
    - wrong: lleva encendida la luz antiniebla delantera.
  explanation: >-
    La luz de carretera se prohíbe en toda parada o estacionamiento, haya o no alguien cerca. En cambio,
    puede usarse en una autovía oscura y es compatible con la antiniebla delantera.
  sources: [RGC art. 100.2, RGC art. 106.2]
  frequent: true

- id: alumbrado-011
  section: Con mala visibilidad
  text: De día y con niebla ligera, ¿puede un turismo circular con las luces de posición y la antiniebla delantera, sin encender la de cruce?
  options:
    - wrong: No, debe ir unida a la de cruce.
    - right: Sí, puede usarse sin la de cruce o junto con ella.
    - wrong: No, la antiniebla delantera se reserva para la niebla espesa.
  explanation: >-
    De día y con mala visibilidad, a un turismo le sirve la antiniebla delantera, sola o con la de cruce o la
    de carretera. De noche o en un túnel no basta: se suma a la que corresponda de esas dos. La que se reserva
    para la niebla espesa es la antiniebla trasera.
  sources: [RGC art. 106.2, RGC art. 99.1, RGC art. 101]
  frequent: true

- id: alumbrado-012
  section: Con mala visibilidad
  text: Con lluvia muy intensa, ¿qué luces debe llevar, además de las de posición, un turismo sin antiniebla delantera?
  options:
    - wrong: La de corto alcance y la señal de emergencia.
    - wrong: La de corto alcance, sin ninguna otra.
    - right: La de corto alcance y la antiniebla posterior.
  explanation: >-
    La lluvia muy intensa es una de las condiciones especialmente desfavorables en las que hay que encender la
    antiniebla trasera, que todo turismo lleva. Delante sirve la de cruce. La señal de emergencia no la
    sustituye: se añade si no se puede alcanzar la velocidad mínima y hay peligro de alcance.
  sources: [RGC art. 106.2, RGC art. 49.3, RGVeh art. 16.1]
  frequent: true

- id: alumbrado-013
  section: Con mala visibilidad
  text: ¿De qué alumbrado de niebla debe estar provisto obligatoriamente un turismo?
  options:
    - right: Solo del posterior.
    - wrong: Solo del delantero.
    - wrong: Del delantero y del posterior.
  explanation: >-
    En un turismo es obligatoria la antiniebla trasera, porque nada la sustituye para ser visto por detrás.
    La delantera es opcional: si falta, se alumbra con la de cruce. En las motos son opcionales las dos.
  sources: [RGVeh art. 16.1, RGVeh art. 17.1, RGVeh art. 17.2]
  frequent: true

- id: alumbrado-014
  section: Con mala visibilidad
  text: De día, ¿es obligatorio utilizar el alumbrado si una nube de humo disminuye sensiblemente la visibilidad?
  options:
    - wrong: No, de día solo se exige con niebla, lluvia o nieve.
    - right: Sí, el de posición y otro más, como el de corto alcance.
      was: Sí, el de posición y, al menos, otra luz que alumbre la vía.
    - wrong: Sí, y es suficiente con el de posición.
  explanation: >-
    El humo y el polvo obligan a encender las luces igual que la niebla, la lluvia intensa o la nevada, y las
    de posición solas no bastan. El examen suele responder «posición y cruce», aunque de día la norma admite
    también la antiniebla delantera o la de carretera.
  sources: [RGC art. 106.1, RGC art. 106.2, RGC art. 99.1]

- id: alumbrado-015
  section: Luces durante el día
  text: De día y con buena visibilidad, un turismo debe llevar encendida la luz de corto alcance cuando circula por un carril...
  options:
    - wrong: de aceleración.
    - wrong: para tráfico lento.
    - right: reversible.
  explanation: >-
    El carril reversible se abre unas veces en un sentido y otras en el contrario, y la luz de cruce ayuda a
    ver quién viene por él. También se exige en los adicionales y en los habilitados en sentido contrario,
    pero no en los de aceleración o de tráfico lento.
  sources: [RGC art. 104.b]
  frequent: true

- id: alumbrado-016
  section: Luces durante el día
  text: De día, ¿debe llevar alguna luz el turismo azul, que circula junto a un carril habilitado en sentido contrario al habitual?
  picture:
    name: road-contraflow-cones
    alt: Vista aérea de una vía de dos calzadas. En la de arriba, una fila de conos separa a un turismo azul de una motocicleta que circula en sentido opuesto.
  options:
    - right: Sí, al menos la de corto alcance.
    - wrong: No, solo debe llevarla quien usa el carril habilitado.
    - wrong: Sí, la señal de emergencia.
  explanation: >-
    La luz de cruce es obligatoria, de día y de noche, a los dos lados de los conos: en el carril habilitado
    y en el contiguo. En ambos se circula muy cerca de vehículos que vienen de frente donde no es habitual.
  sources: [RGC art. 41.1, RGC art. 104.b]

- id: alumbrado-017
  section: Luces durante el día
  text: Como norma general, de día y con buena visibilidad, ¿está obligado un turismo a llevar la luz de cruce por una carretera convencional?
  options:
    - wrong: Sí, como todos los vehículos de motor fuera de poblado.
    - right: No.
      was: No, salvo en túneles, ciertos carriles o donde lo exija una señal.
    - wrong: Sí, si la carretera tiene un solo carril para cada sentido.
  explanation: >-
    Llevar la luz de cruce de día en todas las vías es obligación de las motocicletas. Un turismo puede
    encenderla para que se le vea mejor, pero solo se le exige en túneles y pasos inferiores, en carriles
    especiales o por una señal.
  sources: [RGC art. 104, RGC art. 98.1, Señal R-413]

- id: alumbrado-018
  section: Vehículo inmovilizado
  text: De noche, ¿puede sustituir las luces de posición por otras un turismo estacionado en línea en la calzada de una travesía insuficientemente iluminada?
  options:
    - wrong: Sí, por las de emergencia o las dos de posición del lado de la acera.
    - wrong: No, deben quedar encendidas las cuatro de posición.
    - right: Sí, por las de estacionamiento o las dos de posición del lado de la calzada.
  explanation: >-
    En una travesía oscura, el coche aparcado tiene que verse. Valen las luces de posición, las de
    estacionamiento o, si está en línea, es decir, paralelo al bordillo, solo las dos de posición del lado
    por el que pasa el tráfico.
  sources: [RGC art. 105.2]
  frequent: true

- id: alumbrado-019
  section: Vehículo inmovilizado
  text: ¿Puede dejar un turismo estacionado de noche, con todas las luces apagadas, en la calzada de una vía urbana que no es travesía?
  options:
    - right: Sí, si la iluminación permite distinguirlo a suficiente distancia.
    - wrong: Sí, aunque la calle esté a oscuras, si tiene catadióptricos.
    - wrong: No, en cualquier calle debe dejar al menos las de estacionamiento.
  explanation: >-
    En una calle con alumbrado suficiente, el vehículo aparcado ya se ve y no necesita luces. La excepción
    depende de esa iluminación: en una calzada a oscuras deben quedar encendidas las de posición, aunque sea
    en poblado; los catadióptricos no las sustituyen.
  sources: [RGC art. 105.3, RGC art. 105.1]

- id: alumbrado-020
  section: Vehículo inmovilizado
  text: A mediodía, con niebla, un turismo queda inmovilizado en el arcén. ¿Qué luces debe tener encendidas?
  options:
    - wrong: La señal de emergencia únicamente, por ser de día.
    - right: La señal de emergencia y las de posición.
    - wrong: Las de posición y las de largo alcance.
  explanation: >-
    Cuando la visibilidad disminuye mucho, un vehículo inmovilizado en la calzada o el arcén lleva las luces
    de posición, igual que de noche, y además la señal de emergencia, que hace parpadear todos los
    intermitentes.
  sources: [RGC art. 105.1, RGC art. 109.2.c]

- id: alumbrado-021
  section: Reglaje y averías
  text: ¿Qué consecuencia tiene el reglaje de la luz de cruce del turismo número 1?
  picture:
    name: car-beam-aim-numbered
    alt: Tres turismos de noche. El haz del 1 toca el suelo justo delante del coche; el del 2 desciende poco a poco y llega más lejos; el del 3 sube por encima de la horizontal.
  options:
    - wrong: Deslumbra a quienes circulan en sentido contrario.
    - wrong: Mejora la visibilidad, al concentrar la luz en la calzada.
    - right: Su conductor descubre más tarde los obstáculos.
  explanation: >-
    Los faros del 1 apuntan demasiado bajo: alumbran pocos metros y los obstáculos aparecen cuando ya están
    encima. El 2 va bien reglado. El que deslumbra es el 3, que los lleva demasiado altos.

- id: alumbrado-022
  section: Reglaje y averías
  text: ¿Conviene corregir el reglaje de los faros de un turismo que lleva el maletero muy cargado?
  options:
    - right: Sí, bajándolos, para no deslumbrar.
    - wrong: Sí, subiéndolos, para no perder alcance.
    - wrong: No, la carga no influye.
  explanation: >-
    El peso en el maletero hunde la parte trasera y levanta la delantera, así que los faros apuntan más
    arriba y hasta la luz de cruce deslumbra. Se bajan con el mando de altura, si el coche no lo hace por sí
    solo.

- id: alumbrado-024
  section: Reglaje y averías
  text: Si no ha notado ningún fallo, ¿debe comprobar el funcionamiento y el reglaje del alumbrado de su vehículo?
  options:
    - wrong: No, esa comprobación corresponde a la inspección técnica.
    - wrong: Sí, el funcionamiento; el reglaje de fábrica no se altera.
    - right: Sí, las dos cosas, de forma periódica.
  explanation: >-
    Los faros se desajustan con el uso, el sol estropea sus cubiertas y una luz trasera fundida no se ve desde
    el asiento. Por eso se revisan cada cierto tiempo, y las lámparas se cambian en cuanto pierden intensidad,
    sin esperar a que se fundan.
  frequent: true

- id: alumbrado-025
  section: Gálibo y luz amarilla V-2
  text: Las luces de gálibo son obligatorias en los automóviles cuya...
  options:
    - right: anchura excede de 2,10 metros.
    - wrong: altura excede de 2,10 metros.
    - wrong: anchura excede de 1,80 metros.
  explanation: >-
    Las luces de gálibo señalan la anchura total de los vehículos grandes, como camiones y autobuses. Aunque
    van en lo alto, lo que cuenta es el ancho: son obligatorias por encima de 2,10 metros, y entre 1,80 y
    2,10, opcionales.
  sources: [RGC art. 99.1, RGVeh art. 16.1, RGVeh art. 17.1]

- id: alumbrado-026
  section: Gálibo y luz amarilla V-2
  text: ¿Cuándo debe llevar encendidas las luces señaladas este camión de 2,50 metros de anchura?
  picture:
    name: car-lorry-clearance-lamps
    alt: Camión visto por detrás. Dos flechas señalan sendas luces rojas en las esquinas superiores de la caja.
  options:
    - wrong: Siempre que circule, incluso de día y con buena visibilidad.
    - right: Siempre que deba llevar las de posición.
    - wrong: Solo de noche y fuera de poblado.
  explanation: >-
    Son las luces de gálibo, blancas delante y rojas detrás. Acompañan a las de posición: entre el ocaso y
    la salida del sol, en túneles y pasos inferiores y con mala visibilidad, en cualquier vía. A pleno día
    no se exigen.
  sources: [RGC art. 99.1, RGVeh anexo X.2]

- id: alumbrado-027
  section: Gálibo y luz amarilla V-2
  text: ¿Cuándo debe llevar encendida esta señal luminosa un tractor agrícola que circula a 30 km/h por una carretera?
  picture:
    name: car-tractor-beacon
    alt: Tractor visto de lado, con una luz amarilla que destella sobre el techo.
  options:
    - wrong: Solo de noche o con mala visibilidad.
    - wrong: Cuando trabaje en la vía, pero no al desplazarse.
    - right: Tanto de día como de noche.
  explanation: >-
    Es la señal V-2, que avisa de un vehículo lento. Los vehículos especiales, como los tractores, la llevan
    encendida a cualquier hora, aunque no estén trabajando, cuando circulan por vías de uso público sin superar
    los 40 km/h.
  sources: [RGC art. 71.3, RGC art. 113]
  frequent: true

- id: alumbrado-030
  section: Las luces de un vehículo
  text: ¿Qué advierte el turismo que enciende estas luces?
  picture:
    name: car-reversing-lamps
    alt: Turismo visto por detrás, con una luz blanca encendida a cada lado de la matrícula.
  options:
    - wrong: Que está accionando el freno.
    - wrong: Que ha quedado inmovilizado por una avería.
    - right: Que va a circular marcha atrás.
  explanation: >-
    Las luces blancas de la parte trasera se encienden al poner la marcha atrás: el coche retrocede o está a
    punto de hacerlo. Las de frenado son rojas, y una avería se avisa con los intermitentes, de color
    amarillo auto.
  sources: [RGVeh anexo X.1.7, RGVeh anexo X.2]

- id: alumbrado-031
  section: Las luces de un vehículo
  text: Las luces de posición de un automóvil sirven para...
  options:
    - right: indicar su presencia y su anchura.
    - wrong: alumbrar la vía a poca distancia sin deslumbrar.
    - wrong: indicar su longitud y su altura.
  explanation: >-
    Las de posición, blancas delante y rojas detrás, sirven para ser visto: van en los bordes y muestran
    dónde está el vehículo y cuánto ocupa de ancho. Alumbrar la vía sin deslumbrar es la misión de la luz de
    cruce.
  sources: [LSV anexo I.42, LSV anexo I.43]

- id: alumbrado-032
  section: Las luces de un vehículo
  text: ¿Qué son los dos triángulos rojos que brillan en este vehículo al iluminarlo con los faros?
  picture:
    name: car-trailer-reflectors
    alt: Parte trasera de un vehículo de caja gris, con un triángulo rojo a cada lado.
  options:
    - wrong: Luces de gálibo, que identifican a un vehículo ancho.
    - right: Catadióptricos, que identifican a un remolque.
    - wrong: Catadióptricos, que identifican a un vehículo averiado.
  explanation: >-
    Un catadióptrico no tiene bombilla: refleja la luz que recibe de otro vehículo. Los traseros son rojos,
    y la forma de triángulo se reserva a los remolques y semirremolques, que van arrastrados. Los de un
    turismo no son triangulares.
  sources: [LSV anexo I.44, RGVeh art. 16.5, RGVeh art. 16.1]

- id: alumbrado-034
  section: Las luces de un vehículo
  text: Para que su turismo se vea mejor de noche, ¿puede añadirle luces o pinturas reflectantes?
  options:
    - right: No, salvo las que estén reglamentariamente autorizadas.
    - wrong: Sí, si son blancas delante y rojas detrás.
    - wrong: Sí, las pinturas libremente; las luces, con autorización.
  explanation: >-
    Un vehículo solo puede llevar las luces y los reflectantes autorizados, y la prohibición alcanza también
    a las pinturas. Los demás lo reconocen por sus luces, y las añadidas confunden aunque respeten los
    colores.
  sources: [RGVeh art. 15.5]

- id: alumbrado-035
  section: Deslumbramiento
  text: ¿Es aconsejable conducir de noche con la luz interior del habitáculo encendida?
  options:
    - wrong: Sí, porque disminuye el deslumbramiento que causan otros vehículos.
    - right: No, porque produce reflejos y se ve peor el exterior.
    - wrong: Sí, en las vías sin iluminar, porque descansa la vista.
  explanation: >-
    Con luz dentro del coche, los ojos se adaptan a ella y distinguen peor lo que hay en la oscuridad;
    además, el interior se refleja en los cristales. No protege del deslumbramiento ni descansa la vista.

- id: alumbrado-036
  section: Reglaje y averías
  text: ¿Puede seguir circulando de noche un turismo que alumbra menos de lo normal por una avería irreparable en ruta?
  options:
    - wrong: Sí, a la velocidad de la vía, si enciende la señal de emergencia.
    - wrong: No, debe inmovilizarlo hasta que salga el sol.
    - right: Sí, si aminora hasta poder detenerse dentro de la zona iluminada.
  explanation: >-
    Se puede seguir con un alumbrado más débil, pero a una velocidad que permita parar en el tramo que se
    ve. La señal de emergencia avisa a los demás, pero no ayuda a descubrir a tiempo un obstáculo.
  sources: [RGC art. 107]

- id: alumbrado-038
  section: Cuándo hay que encender las luces
  text: ¿Qué luces deben ir encendidas siempre que sea obligatorio circular con la de cruce, la de carretera o la antiniebla?
  options:
    - wrong: Las de estacionamiento.
    - right: Las de posición.
    - wrong: Ninguna más, porque cualquiera de ellas sustituye a las demás.
  explanation: >-
    Las luces de posición acompañan a todas las que alumbran la vía, porque marcan la presencia y la anchura
    del vehículo, también por detrás. Ninguna otra las sustituye en marcha. Las de estacionamiento son para el
    vehículo aparcado.
  sources: [RGC art. 99.1, RGVeh art. 15.3]

- id: alumbrado-039
  section: Con mala visibilidad
  text: De noche y con niebla, ¿basta con llevar las luces de posición y la antiniebla delantera para circular por poblado?
  options:
    - wrong: Sí, si la calle está suficientemente iluminada.
    - wrong: Sí, porque con niebla sustituye a la de cruce a cualquier hora.
    - right: No, debe llevarse también la de corto alcance.
  explanation: >-
    Entre el ocaso y la salida del sol, la luz de cruce es obligatoria en poblado, haya o no farolas, y la
    niebla no libra de ella: la antiniebla delantera se le suma. Llevarla solo con las de posición es una
    posibilidad del turismo durante el día.
  sources: [RGC art. 101.1, RGC art. 106.2]

- id: alumbrado-040
  section: Las luces de un vehículo
  text: ¿Debe estar provisto un ciclomotor de dos ruedas de una luz que ilumine la placa de matrícula?
  options:
    - right: No, pero puede llevarla.
    - wrong: Sí.
    - wrong: No, y tiene prohibido instalarla.
  explanation: >-
    En los ciclomotores la luz de la matrícula es opcional, a diferencia de los turismos y las motocicletas,
    que deben llevarla en la placa trasera. Las luces obligatorias de un ciclomotor de dos ruedas son la de
    cruce, la de posición trasera y la de frenado.
  sources: [RGVeh art. 21.2, RGVeh art. 16.1, RGVeh art. 16.2]

- id: alumbrado-041
  section: Reglaje y averías
  text: ¿Qué ventaja tienen los faros adaptativos que llevan algunos turismos?
  options:
    - wrong: Permiten circular por poblado sin la luz de cruce.
    - right: Orientan el haz al girar, para iluminar mejor curvas y cruces.
    - wrong: Cambian el color de la luz para atravesar la niebla.
  explanation: >-
    Los faros adaptativos giran o ensanchan el haz según el volante y la velocidad, y los de tipo matricial
    apagan solo la parte que deslumbraría a otro. Son legales y opcionales, y no cambian las reglas sobre qué
    luz hay que llevar.
