- id: preferencia-paso-001
  section: Cruces sin señales
  text: Si los tres llegan a la vez a este cruce sin señalizar y siguen de frente, ¿cuál es el orden de paso?
  picture:
    name: road-crossroads-cyclist-three
    alt: Cruce visto desde arriba. El turismo 1 llega por la derecha de la imagen, el turismo 2 por abajo y el ciclista 3 por arriba.
  options:
    - wrong: Turismo 1, turismo 2 y ciclista 3.
    - right: Ciclista 3, turismo 1 y turismo 2.
    - wrong: Turismo 2, turismo 1 y ciclista 3.
  explanation: >-
    El ciclista es el único que tiene libre su derecha, y pasa primero. Le sigue el turismo 1, y el 2
    espera porque lo tiene a su derecha. La regla vale para todos los vehículos: una bicicleta no
    pierde su turno por carecer de motor.
  sources: [RGC art. 57.1, RGC art. 64.2]
  frequent: true

- id: prioridad-011
  section: Cruces sin señales
  text: Llega con su motocicleta a esta intersección. La preferencia de paso corresponde...
  picture:
    name: view-roundabout-car
    alt: Desde la moto, la entrada a una glorieta, con su señal azul de tres flechas en círculo. Un turismo que ya la rodea se acerca por la izquierda.
  options:
    - wrong: a la motocicleta, por estar a la derecha del turismo.
    - right: al turismo, por hallarse dentro de la vía circular.
    - wrong: al primero que llegue al punto de encuentro.
  explanation: >-
    En las glorietas tienen preferencia los que ya circulan por el anillo sobre los que quieren
    entrar. La regla de la derecha no se aplica: quien accede debe ceder el paso precisamente a los
    vehículos que le llegan por la izquierda.
  sources: [RGC art. 57.1.c]
  frequent: true

- id: prioridad-018
  section: Peatones y animales
  text: Al girar, ¿debe ceder el paso a los peatones que cruzan, sin paso señalizado, la calle en la que entra?
  picture:
    name: road-turn-pedestrians
    alt: Una moto con el intermitente derecho encendido va a entrar en una calle lateral que atraviesan dos peatones.
  options:
    - wrong: No, salvo que sean niños, ancianos o personas con discapacidad.
    - right: Sí, aunque no exista paso para peatones.
    - wrong: No, porque usted ha señalizado el giro.
  explanation: >-
    Quien gira para entrar en otra vía debe dejar pasar a los peatones que la estén cruzando, y
    detenerse si es necesario. No hace falta que haya un paso pintado, y señalizar el giro no da
    prioridad.
  sources: [RGC art. 65.1.b, RGC art. 64.1]

- id: prioridad-031
  section: Vehículos prioritarios y autobuses
  text: En esta calle de doble sentido, el vehículo que ve por el retrovisor se acerca haciendo sonar la sirena. Como norma general, usted debe...
  picture:
    name: view-ambulance-in-mirror
    alt: En el retrovisor de la moto, una ambulancia con las luces azules encendidas.
  options:
    - wrong: detenerse en el centro del carril y esperar a que pase.
    - right: apartarse a su derecha y, si es preciso, detenerse.
    - wrong: acercarse lo más posible al eje de la calzada y aminorar.
  explanation: >-
    A un vehículo prioritario se le facilita el paso en cuanto se perciben sus señales, normalmente
    apartándose a la derecha y parando si hace falta. Frenar en mitad del carril o irse hacia el eje
    le cierra el camino.
  sources: [RGC art. 69, RGC art. 68.2]
  frequent: true

- id: preferencia-paso-002
  section: Cruces sin señales
  text: En esta intersección sin señalizar, el turismo 1 sigue de frente y el 2 va a girar a su izquierda. ¿Cuál debe ceder el paso?
  picture:
    name: road-crossroads-right-turning
    alt: El turismo 1 llega por abajo. El turismo 2 llega por la derecha de la imagen y gira cortando su trayectoria.
  options:
    - right: El 1, porque el 2 se aproxima por su derecha.
    - wrong: El 2, porque quien gira cede a quien sigue de frente.
    - wrong: El que llegue más tarde al centro del cruce.
  explanation: >-
    Sin señales se cede el paso a quien llega por la derecha, siga de frente o gire. Quien gira a la
    izquierda debe dejar pasar a los que vienen en sentido contrario, pero el turismo 1 no le llega de
    frente, sino por su izquierda.
  sources: [RGC art. 57.1]

- id: preferencia-paso-003
  section: Cruces sin señales
  text: Los semáforos de este cruce están apagados y no hay otras señales ni agentes. ¿Qué turismo tiene preferencia?
  picture:
    name: road-crossroads-lights-out
    alt: El turismo 1 llega por la izquierda de la imagen y el 2 por abajo. Los dos siguen de frente y sus semáforos no tienen ninguna luz.
  options:
    - right: El 2, que está a la derecha del 1.
    - wrong: El 1, que está a la izquierda del 2.
    - wrong: El que se haya detenido antes en el cruce.
  explanation: >-
    Un semáforo apagado no regula nada. Si tampoco hay señales, el cruce se trata como cualquier otro
    sin señalizar: el turismo 1 cede el paso al 2, que le llega por la derecha. No cuenta quién se
    detuvo antes.
  sources: [RGC art. 57.1]

- id: preferencia-paso-004
  section: Cruces con señales
  text: En esta intersección, el turismo 3 va a girar a su izquierda y los otros siguen de frente. ¿En qué orden pasan?
  picture:
    name: road-crossroads-yield-three
    alt: El turismo 1 llega por abajo, ante una señal triangular con el vértice hacia abajo. El 2 llega por la izquierda de la imagen y el 3, frente a él, por la derecha.
  options:
    - wrong: Primero el 3, luego el 1 y por último el 2.
    - wrong: Primero el 3, luego el 2 y por último el 1.
    - right: Primero el 2, luego el 3 y por último el 1.
  explanation: >-
    El ceda el paso deja al turismo 1 para el final, vengan los otros por donde vengan. Entre los dos
    de la vía preferente, el 3 debe esperar, porque al girar a la izquierda corta el paso al 2, que
    viene en sentido contrario.
  sources: [RGC art. 56.5, RGC art. 74.1, Señal R-1]
  frequent: true

- id: preferencia-paso-005
  section: Cruces con señales
  text: Cuando debe ceder el paso a otro vehículo, ¿puede continuar la marcha antes de que este haya pasado?
  options:
    - wrong: Sí, si le advierte con tiempo, mediante señales acústicas o luminosas, para que frene.
    - right: Sí, si no le fuerza a modificar bruscamente su velocidad ni su trayectoria.
    - wrong: No, si lo tiene a la vista debe esperar, incluso cuando aún esté lejos.
  explanation: >-
    Ceder el paso no es esperar a que la vía quede vacía, sino no obligar al otro a frenar ni a
    desviarse bruscamente. Si no hay margen, se reduce poco a poco la velocidad para que vea que se le
    va a ceder. Avisar no da prioridad.
  sources: [RGC art. 58.1]

- id: prioridad-006
  section: Cruces con señales
  text: Los vehículos que le preceden están detenidos. ¿Puede entrar con su motocicleta en este cruce?
  picture:
    name: view-blocked-junction
    alt: Desde la moto, un cruce con el semáforo en verde y una cuadrícula amarilla. Una fila de vehículos ocupa la salida, y el último sigue sobre la cuadrícula.
  options:
    - wrong: Sí, porque la luz verde le da prioridad.
    - right: No, debe esperar hasta tener la salida libre.
    - wrong: Sí, la cuadrícula no afecta a las motocicletas.
  explanation: >-
    Ni la prioridad ni la luz verde permiten entrar en un cruce cuando se puede quedar detenido
    obstruyendo la circulación transversal. La cuadrícula amarilla recuerda esa prohibición, que vale
    también para las motocicletas.
  sources: [RGC art. 59.1, RGC anexo I.M-7.10]
  frequent: true

- id: preferencia-paso-006
  section: Cruces con señales
  text: Ha quedado detenido dentro de un cruce con semáforos y obstaculiza la circulación. ¿Debe salir sin esperar a que se abra el paso en la dirección que quería tomar?
  options:
    - wrong: Sí, y los demás vehículos están obligados a cederle el paso.
    - right: Sí, pero sin entorpecer a quienes avanzan en el sentido permitido.
    - wrong: No, debe permanecer inmóvil hasta la siguiente luz verde.
  explanation: >-
    Quien se queda estorbando en una intersección con semáforos debe despejarla sin aguardar su turno.
    Eso no le da prioridad: ha de salir sin entorpecer a los usuarios que en ese momento tienen paso.
  sources: [RGC art. 59.2]

- id: prioridad-009
  section: Cruces sin señales
  text: En este cruce sin señalizar, ¿debe ceder el paso al tractor?
  picture:
    name: view-tractor-on-track
    alt: La moto va por una carretera asfaltada. Un tractor llega por un camino de tierra, a la derecha.
  options:
    - wrong: Sí, porque el tractor llega por su derecha.
    - wrong: Sí, porque el tractor maniobra con más dificultad.
    - right: No, porque el tractor sale de una vía sin pavimentar.
  explanation: >-
    Quien circula por una vía pavimentada pasa antes que quien procede de otra sin pavimentar, aunque
    este llegue por la derecha. La dificultad de maniobra sirve para resolver dudas en los
    estrechamientos, no en los cruces.
  sources: [RGC art. 57.1.a]
  frequent: true

- id: prioridad-010
  section: Cruces sin señales
  text: En este cruce sin señalizar, ¿tiene usted prioridad de paso?
  picture:
    name: view-tram-from-left
    alt: Desde la moto, un cruce sin señales ni semáforos. Por la izquierda se acerca un tranvía.
  options:
    - wrong: Sí, porque usted llega por su derecha.
    - right: No, los vehículos sobre raíles pasan primero.
    - wrong: Sí, si usted llega antes al cruce.
  explanation: >-
    Los vehículos que circulan por raíles tienen prioridad sobre los demás usuarios, lleguen por donde
    lleguen. Es una excepción a la regla de la derecha, y no se pierde porque el otro vehículo alcance
    el cruce un poco antes.
  sources: [RGC art. 57.1.b]
  frequent: true

- id: prioridad-015
  section: Estrechamientos y pendientes
  text: Si llegan a la vez a este puente estrecho, llano y sin señalizar, ¿tiene preferencia la motocicleta o el camión?
  picture:
    name: road-narrowing-lorry
    alt: La moto 1 y el camión 2 llegan por extremos opuestos a un puente en el que cabe un único vehículo.
  options:
    - wrong: La motocicleta, por carecer de marcha atrás.
    - right: El camión, por su mayor dificultad de maniobra.
    - wrong: La motocicleta, por tardar menos en cruzarlo.
  explanation: >-
    Si ninguno ha entrado antes, pasa el vehículo al que más le cuesta maniobrar. En ese orden las
    motocicletas de dos ruedas ocupan el último lugar, por detrás de autobuses, camiones y turismos.
    No tener marcha atrás no les da preferencia.
  sources: [RGC art. 60.1, RGC art. 61.2, RGC art. 62.1]

- id: preferencia-paso-007
  section: Estrechamientos y pendientes
  text: Un turismo con remolque ligero y un autobús llegan a la vez a este paso estrecho, llano y sin señalizar. ¿Cuál pasa primero?
  picture:
    name: road-narrowing-trailer-bus
    alt: El turismo 1, que arrastra un remolque pequeño, y el autobús 2 llegan por extremos opuestos a un puente de un solo carril.
  options:
    - right: El turismo con remolque.
    - wrong: El autobús, por llevar viajeros.
    - wrong: El autobús, por su mayor masa.
  explanation: >-
    Si ninguno ha entrado antes, pasa el que maniobra peor, y dar marcha atrás con un remolque es muy
    difícil. El turismo con remolque ligero, el de hasta 750 kg, va por delante de autobuses y
    camiones; sin remolque iría por detrás.
  sources: [RGC art. 60.1, RGC art. 62.1]

- id: preferencia-paso-008
  section: Estrechamientos y pendientes
  text: Entre dos turismos, si no se sabe cuál entró primero en un estrechamiento llano y sin señalizar, tiene preferencia el que...
  options:
    - wrong: tendría que dar marcha atrás menos distancia.
    - wrong: lleve más vehículos esperando detrás.
    - right: tendría que dar marcha atrás más distancia.
  explanation: >-
    Entre vehículos del mismo tipo pasa el que tendría que retroceder más, y da marcha atrás el otro.
    Si la distancia es igual, la preferencia es del más ancho, más largo o de mayor masa máxima
    autorizada.
  sources: [RGC art. 62.1]

- id: prioridad-017
  section: Estrechamientos y pendientes
  text: En un tramo estrecho sin señalizar, con una pendiente del 9 %, tiene preferencia de paso, como norma general, el vehículo...
  options:
    - right: que circula cuesta arriba.
    - wrong: de mayor masa.
    - wrong: que circula cuesta abajo.
  explanation: >-
    En los tramos estrechos de gran pendiente, del 7 % en adelante, pasa el que sube, salvo que pueda
    llegar antes a un apartadero. Reanudar la marcha cuesta arriba es más difícil. Ni bajar ni pesar
    más da la preferencia.
  sources: [RGC art. 63.1]
  frequent: true

- id: preferencia-paso-009
  section: Estrechamientos y pendientes
  text: En este tramo estrecho y sin señales de prioridad, ¿tiene preferencia el turismo 1, que sube?
  picture:
    name: road-slope-passing-place
    alt: Carretera de un solo carril con una pendiente del 10 %. El turismo 1 tiene un apartadero justo delante; al 2 le queda más lejos.
  options:
    - wrong: Sí.
    - wrong: No, con esa pendiente la tiene siempre el que baja.
    - right: No, porque puede llegar antes al apartadero.
  explanation: >-
    En las pendientes del 7 % o más pasa el que sube, salvo que pueda llegar antes que el otro a un
    apartadero, un ensanche hecho para dejar paso. Es lo que ocurre aquí: el turismo 1 se aparta y
    espera.
  sources: [RGC art. 63.1]

- id: prioridad-020
  section: Peatones y animales
  text: En un tramo sin pasos para peatones ni cruces, ¿quién tiene prioridad sobre los vehículos al atravesar la calzada?
  options:
    - wrong: Un peatón que avisa con el brazo.
    - wrong: Un peatón que empuja una bicicleta.
    - right: Un grupo de alumnos en fila escolar.
  explanation: >-
    Las filas escolares, las comitivas organizadas y las unidades militares a pie tienen prioridad
    aunque no haya paso. Un peatón no la gana por hacer un gesto ni por empujar una bicicleta, si bien
    hay que moderar la velocidad y evitar el atropello.
  sources: [RGC art. 65.1.e, RGC art. 64.1, RGC art. 46.1.a]

- id: preferencia-paso-010
  section: Peatones y animales
  text: Fuera de una cañada señalizada, ¿tienen los animales prioridad de paso sobre un vehículo en algún caso?
  options:
    - wrong: Sí, si van en rebaño y los conduce un pastor mayor de edad.
    - right: Sí, si están cruzando la vía en la que el vehículo entra al girar.
    - wrong: No.
  explanation: >-
    Además de en las cañadas, los animales pasan primero cuando cruzan la vía a la que se gira y
    cuando van, a falta de cañada, por un arcén que el vehículo atraviesa. Ir en rebaño o con pastor
    no les da prioridad.
  sources: [RGC art. 66.1.b, RGC art. 66.1.c]

- id: prioridad-024
  section: Ciclistas
  text: La motocicleta 1 va a girar a la derecha y el ciclista 2 sigue de frente por el carril bici. ¿Quién debe ceder el paso?
  picture:
    name: road-turn-cycle-lane
    alt: La moto 1, con el intermitente derecho encendido, va a atravesar un carril bici por el que avanza el ciclista 2, a su derecha.
  options:
    - right: El motorista, aunque haya señalizado el giro.
    - wrong: El ciclista, porque la motocicleta ha señalizado el giro.
    - wrong: El ciclista, porque no circula por la calzada principal.
  explanation: >-
    El ciclista tiene prioridad por dos motivos: circula por un carril bici señalizado y está cerca de
    un vehículo que gira para entrar en otra vía. El intermitente anuncia la maniobra, pero no da
    derecho a cortarle el paso.
  sources: [RGC art. 64.2.a, RGC art. 64.2.b]
  frequent: true

- id: prioridad-025
  section: Ciclistas
  text: Circula por una glorieta en la que ya ha entrado el primer ciclista de un grupo. ¿Debe ceder el paso a los que le siguen?
  picture:
    name: road-roundabout-cyclists
    alt: Una moto circula por una glorieta hacia un acceso por el que entran tres ciclistas en fila. El primero ya está dentro.
  options:
    - wrong: No, porque usted ya circula por el anillo.
    - wrong: No, cada ciclista debe ceder el paso al entrar.
    - right: Sí, a todos los ciclistas del grupo.
  explanation: >-
    Un grupo de ciclistas cuenta como una unidad: cuando el primero ha entrado en la glorieta, los
    demás tienen prioridad para seguirlo, aunque no se trate de una carrera. Es una excepción a la
    preferencia de quien ya va por el anillo.
  sources: [RGC art. 64.2.c, LSV art. 25.4.c]

- id: preferencia-paso-011
  section: Ciclistas
  text: En un paso para ciclistas debidamente señalizado, las bicicletas tienen prioridad...
  options:
    - right: sobre los demás vehículos, tengan motor o no.
    - wrong: sobre los vehículos de motor, pero no sobre los ciclomotores.
    - wrong: sobre los vehículos de su izquierda, y ceden a los de su derecha.
  explanation: >-
    Desde octubre de 2026, el reglamento da esa prioridad frente a los otros vehículos en general, y
    no solo frente a los de motor, como decía antes. Ceden también un ciclomotor o un carro, lleguen
    por el lado que lleguen.
  sources: [RGC art. 64.2.a]
  reform: true

- id: preferencia-paso-012
  section: Pasos a nivel y puentes móviles
  text: Si el tren ya ha pasado y la barrera se está levantando, ¿puede entrar en el paso a nivel?
  picture:
    name: road-barrier-rising
    alt: Una barrera roja y blanca a medio subir, delante de unas vías.
  options:
    - right: No, mientras siga en movimiento.
    - wrong: Sí, en cuanto el vehículo quepa por debajo.
    - wrong: Sí, si comprueba que no se acerca otro tren.
  explanation: >-
    No se puede entrar con la barrera bajada ni en movimiento, suba o baje: se espera en el propio
    carril hasta tener paso libre. Si el paso está abierto no hace falta detenerse, pero siempre hay que
    acercarse con prudencia y por debajo de la velocidad máxima, igual que a un puente móvil.
  sources: [RGC art. 95.2, RGC art. 96.1, RGC art. 95.1]
  frequent: true

- id: preferencia-paso-013
  section: Pasos a nivel y puentes móviles
  text: ¿Qué debe hacer en primer lugar si su turismo, con varios ocupantes, se avería sobre las vías de un paso a nivel?
  options:
    - wrong: Ir por la vía a advertir al maquinista.
    - wrong: Señalizar el vehículo y llamar a la grúa.
    - right: Hacer que salgan todos del vehículo.
  explanation: >-
    Lo primero es desalojar a los ocupantes; después, intentar dejar libre el paso cuanto antes. Si no
    se consigue, hay que advertir por todos los medios a los maquinistas y a los demás conductores.
  sources: [RGC art. 97.1]

- id: preferencia-paso-014
  section: Vehículos prioritarios y autobuses
  text: ¿Puede tener prioridad de paso una ambulancia en servicio urgente que lleva las luces azules, pero no la sirena?
  options:
    - wrong: Sí, pero solo cuando pertenece a un servicio público.
    - right: Sí, si omitir la sirena no supone peligro para los demás.
    - wrong: No, precisa las dos señales a la vez, incluso de noche.
  explanation: >-
    Un vehículo de urgencia, público o privado, advierte de su presencia con luces y sirena, pero debe
    usar solo las luces cuando eso no entrañe peligro. Sin servicio urgente o sin señales, es un
    vehículo más.
  sources: [RGC art. 68.2]
  frequent: true

- id: preferencia-paso-015
  section: Vehículos prioritarios y autobuses
  text: El conductor de un vehículo prioritario en servicio urgente debe respetar en todo caso...
  options:
    - wrong: los semáforos en rojo.
    - right: las órdenes de los agentes.
    - wrong: los límites de velocidad en poblado.
  explanation: >-
    Bajo su responsabilidad y sin poner a nadie en peligro, puede rebasar los límites de velocidad o
    pasar un semáforo en rojo tras extremar las precauciones. Las órdenes y señales de los agentes, en
    cambio, le obligan siempre.
  sources: [RGC art. 68.1]

- id: preferencia-paso-017
  section: Vehículos prioritarios y autobuses
  text: ¿Convierte a este vehículo en prioritario la luz que lleva sobre el techo?
  picture:
    name: road-amber-beacon
    alt: Un vehículo con una luz amarilla destellante en el techo.
  options:
    - wrong: Sí, mientras la lleve encendida.
    - wrong: Sí, cuando acude a auxiliar a un vehículo averiado.
    - right: No, advierte de un vehículo lento o que trabaja en la vía.
  explanation: >-
    La luz de los vehículos prioritarios es azul. La amarilla señala un posible obstáculo, como una
    grúa, un tractor o un vehículo de conservación: pide precaución, pero no da prioridad de paso.
  sources: [RGC art. 68.2, RGVeh anexo XI]

- id: preferencia-paso-018
  section: Vehículos prioritarios y autobuses
  text: Sin otro medio disponible, traslada en su turismo a un herido grave, avisando con la bocina y la luz de emergencia. ¿Debe respetar las normas de circulación?
  options:
    - wrong: Sí, salvo los límites de velocidad.
    - wrong: No, pasa a ser un vehículo prioritario.
    - right: Sí, sobre todo en las intersecciones.
  explanation: >-
    Un vehículo particular en servicio de urgencia no se vuelve prioritario: debe cumplir las normas,
    incluidas las de velocidad. Avisa con la bocina intermitente y la luz de emergencia para que los
    demás le faciliten el paso.
  sources: [RGC art. 70.1, RGC art. 70.2]
  frequent: true

- id: prioridad-033
  section: Vehículos prioritarios y autobuses
  text: En esta vía urbana, ¿está obligado a facilitar la maniobra que indica el autobús?
  picture:
    name: view-bus-leaving-stop
    alt: Desde la moto, un autobús detenido a la derecha, junto a una señal de parada de autobuses, con el intermitente izquierdo encendido.
  options:
    - right: Sí, desplazándose o reduciendo la velocidad.
    - wrong: No, es aconsejable, pero no obligatorio.
    - wrong: Solo si es un autobús de transporte escolar.
  explanation: >-
    En poblado es obligatorio facilitar la salida de cualquier autobús desde una parada señalizada:
    hay que desplazarse a un lado si es posible o reducir la velocidad, y detenerse si es preciso. Su
    conductor, por su parte, debe salir con precaución.
  sources: [RGC art. 73.2, RGC art. 73.3]
  frequent: true

- id: preferencia-paso-019
  section: Estrechamientos y pendientes
  text: En un estrechamiento llano y sin señalizar, si se duda de quién entró primero, un vehículo de tracción animal tiene preferencia sobre...
  options:
    - wrong: un camión con remolque, pero no sobre un turismo.
    - right: un turismo y también sobre un autobús.
    - wrong: una bicicleta, pero no sobre un vehículo de motor.
  explanation: >-
    En caso de duda pasa el que peor retrocede, y hacer recular a un animal con su carro es muy difícil.
    Va por delante de autobuses, camiones, turismos y motos. Solo lo preceden los transportes especiales
    y los conjuntos de vehículos, como un camión con remolque, salvo el turismo con remolque ligero.
  sources: [RGC art. 60.1, RGC art. 62.1]
