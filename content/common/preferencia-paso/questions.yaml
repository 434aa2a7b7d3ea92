- id: prioridad-006
  section: Resumen
  text: Su semáforo está en verde, pero es previsible que la retención le deje detenido en mitad del cruce. ¿Puede entrar en él?
  picture:
    name: road-box-junction
    alt: Una moto ante un cruce con una cuadrícula amarilla y el semáforo en verde. Al otro lado, una fila de turismos ocupa su carril.
  options:
    - wrong: Sí, porque la luz verde le da prioridad.
    - right: No, debe esperar hasta tener la salida libre.
    - wrong: Sí, la cuadrícula no afecta a las motocicletas.
  explanation: >-
    Ni la prioridad ni la luz verde permiten entrar en un cruce cuando se puede quedar detenido
    obstruyendo la circulación transversal. La cuadrícula amarilla recuerda esa prohibición, que vale
    también para las motocicletas.
  sources: [RGC art. 59.1, RGC anexo I]

- id: prioridad-009
  section: Resumen
  text: En este cruce sin señalizar, ¿debe la motocicleta ceder el paso al tractor?
  picture:
    name: road-dirt-track
    alt: La moto 1 circula por una carretera asfaltada. Por su derecha, el tractor 2 va a salir de un camino de tierra.
  options:
    - wrong: Sí, porque el tractor llega por su derecha.
    - wrong: Sí, porque el tractor maniobra con más dificultad.
    - right: No, porque el tractor sale de una vía sin pavimentar.
  explanation: >-
    Quien circula por una vía pavimentada pasa antes que quien procede de otra sin pavimentar, aunque
    este llegue por la derecha. La dificultad de maniobra sirve para resolver dudas en los
    estrechamientos, no en los cruces.
  sources: [RGC art. 57.1.a]

- id: prioridad-010
  section: Resumen
  text: En un cruce sin señalizar, un tranvía se aproxima por su izquierda. ¿Tiene usted prioridad sobre él?
  picture:
    name: road-tram-crossing
    alt: El tranvía 1 llega por la izquierda a la calle por la que avanza la moto 2. Sus trayectorias se cortan.
  options:
    - wrong: Sí, porque usted llega por su derecha.
    - right: No, los vehículos sobre raíles pasan primero.
    - wrong: Sí, salvo que el tranvía lleve viajeros.
  explanation: >-
    Los vehículos que circulan por raíles tienen prioridad sobre los demás usuarios, lleguen por donde
    lleguen y lleven o no viajeros. Es una excepción a la regla de la derecha: un tranvía no puede
    esquivar y tarda mucho en frenar.
  sources: [RGC art. 57.1.b]

- id: prioridad-011
  section: Resumen
  text: La motocicleta 1 va a entrar en esta glorieta. La preferencia de paso corresponde...
  picture:
    name: road-roundabout-entry
    alt: La moto 1 está ante la línea discontinua de entrada a una glorieta. El turismo 2 se acerca por el anillo, desde su izquierda.
  options:
    - wrong: a la motocicleta, por estar a la derecha del turismo.
    - right: al turismo, por hallarse dentro de la vía circular.
    - wrong: al primero que llegue al punto de encuentro.
  explanation: >-
    En las glorietas tienen preferencia los que ya circulan por el anillo sobre los que quieren entrar.
    La regla de la derecha no se aplica: quien accede debe ceder el paso precisamente a los vehículos
    que le llegan por la izquierda.
  sources: [RGC art. 57.1.c]

- id: prioridad-017
  section: Resumen
  text: En un tramo estrecho sin señalizar, con una pendiente del 9 %, tiene preferencia de paso, como norma general, el vehículo...
  options:
    - right: que circula cuesta arriba.
    - wrong: de mayor masa.
    - wrong: que circula cuesta abajo.
  explanation: >-
    En los tramos estrechos de gran pendiente, del 7 % en adelante, pasa el que sube, salvo que pueda
    llegar antes a un apartadero. Reanudar la marcha cuesta arriba es más difícil. Ni bajar ni pesar más
    da la preferencia.
  sources: [RGC art. 63.1]

- id: prioridad-018
  section: Resumen
  text: Va a girar a la derecha y unos peatones están cruzando la calle en la que entra, sin paso señalizado. ¿Debe cederles el paso?
  picture:
    name: road-turn-pedestrians
    alt: Una moto con el intermitente derecho encendido va a entrar en una calle lateral que atraviesan dos peatones.
  options:
    - wrong: No, porque cruzan fuera de un paso para peatones.
    - right: Sí, aunque no exista paso para peatones.
    - wrong: No, salvo que sean niños o ancianos.
  explanation: >-
    Quien gira para entrar en otra vía debe dejar pasar a los peatones que la estén cruzando, tengan la
    edad que tengan, y detenerse si es necesario. Es uno de los casos en que el peatón tiene prioridad
    sin que haya un paso pintado.
  sources: [RGC art. 65.1.b, RGC art. 64.1]

- id: prioridad-024
  section: Resumen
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

- id: prioridad-025
  section: Resumen
  text: Circula por una glorieta en la que ya ha entrado el primer ciclista de un grupo. ¿Debe ceder el paso a los que le siguen?
  picture:
    name: road-roundabout-cyclists
    alt: Una moto circula por una glorieta hacia un acceso por el que entran tres ciclistas en fila. El primero ya está dentro.
  options:
    - wrong: No, porque usted ya circula por el anillo.
    - wrong: No, salvo que participen en una prueba deportiva.
    - right: Sí, a todos los ciclistas del grupo.
  explanation: >-
    Un grupo de ciclistas cuenta como una unidad: cuando el primero ha entrado en la glorieta, los demás
    tienen prioridad para seguirlo, aunque no se trate de una carrera. Es una excepción a la preferencia
    de quien ya va por el anillo.
  sources: [RGC art. 64.2.c, LSV art. 25.4.c]

- id: prioridad-031
  section: Resumen
  text: Por una calle de doble sentido se le acerca por detrás una ambulancia con las luces de prioritario y la sirena. Como norma general, debe...
  options:
    - wrong: detenerse de inmediato en el centro de su carril.
    - right: apartarse a su derecha y, si es preciso, detenerse.
    - wrong: acercarse al eje de la calzada para dejarle libre la derecha.
  explanation: >-
    A un vehículo prioritario se le facilita el paso en cuanto se perciben sus señales, normalmente
    apartándose a la derecha y parando si hace falta. Frenar en mitad del carril o irse hacia el eje le
    cierra el camino.
  sources: [RGC art. 69, RGC art. 68.2]

- id: prioridad-033
  section: Resumen
  text: En poblado, un autobús indica que va a salir de su parada señalizada. ¿Está usted obligado a facilitarle la maniobra?
  picture:
    name: road-bus-leaving-stop
    alt: Un autobús con el intermitente izquierdo encendido empieza a salir de su parada. Una moto se acerca por detrás.
  options:
    - right: Sí, desplazándose o reduciendo la velocidad.
    - wrong: No, es aconsejable, pero no obligatorio.
    - wrong: Solo si es un autobús de transporte escolar.
  explanation: >-
    En poblado es obligatorio facilitar la salida de cualquier autobús desde una parada señalizada: hay
    que desplazarse a un lado si es posible o reducir la velocidad, y detenerse si es preciso. Su
    conductor, por su parte, debe salir con precaución.
  sources: [RGC art. 73.2, RGC art. 73.3]
