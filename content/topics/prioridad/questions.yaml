- id: prioridad-001
  section: Cruces con señales
  text: Llega con su motocicleta a una intersección con esta señal. ¿Está obligado a detenerse?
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

- id: prioridad-002
  section: Cruces con señales
  text: Se ha detenido en la línea de detención ante esta señal, pero un seto le impide ver la otra vía. ¿Qué debe hacer?
  picture:
    name: sign-r-2
    alt: Señal octogonal roja con la palabra STOP en blanco.
  options:
    - wrong: Cruzar despacio, pues ya ha cumplido con la detención.
    - wrong: Tocar el claxon y cruzar con precaución.
    - right: Avanzar hasta donde vea y detenerse de nuevo.
  explanation: >-
    Si desde la línea no hay visibilidad suficiente, el stop exige una segunda detención en el punto
    desde el que se vea, sin poner a nadie en peligro. Haber parado una vez no basta, y el claxon no
    sustituye a la obligación de ceder el paso.
  sources: [Señal R-2, RGC art. 56.5]

- id: prioridad-003
  section: Cruces con señales
  text: Circula por una calzada con esta señal. En el próximo cruce, ¿debe ceder el paso a un turismo que llega por otra calzada, a su derecha?
  picture:
    name: sign-r-3
    alt: Señal en forma de rombo amarillo con un ancho borde blanco.
  options:
    - right: No, la preferencia es de usted.
    - wrong: Sí, por aproximarse por su derecha.
    - wrong: Sí, salvo que el turismo vaya a girar.
  explanation: >-
    El rombo amarillo indica calzada con prioridad: quien circula por ella pasa en las intersecciones
    antes que los vehículos de las otras calzadas. La regla de la derecha se aplica cuando ninguna señal
    regula el cruce.
  sources: [RGC art. 56.4, Señal R-3]

- id: prioridad-004
  section: Cruces con señales
  text: Esta señal advierte de la proximidad de una intersección en la que usted...
  picture:
    name: sign-p-1
    alt: Señal triangular con borde rojo. Dentro, una flecha negra gruesa hacia arriba, cruzada por un trazo horizontal más fino.
  options:
    - wrong: debe ceder el paso a quien llegue por la derecha.
    - wrong: está obligado a seguir de frente.
    - right: tiene prioridad sobre los vehículos de ambos lados.
  explanation: >-
    La flecha gruesa representa la vía propia, y el trazo fino, otra cuyos usuarios deben ceder el paso,
    vengan de un lado o del otro. No impone ninguna dirección. El cruce con prioridad de la derecha se
    anuncia con un aspa.
  sources: [Señal P-1, RGC art. 56.4, Señal P-2]

- id: prioridad-005
  section: Cruces con señales
  text: En la intersección que anuncia esta señal, ¿a qué vehículos debe ceder el paso?
  picture:
    name: sign-p-2
    alt: Señal triangular con borde rojo y un aspa negra en el centro.
  options:
    - right: A los que se aproximen por su derecha.
    - wrong: A los que se aproximen por cualquiera de los dos lados.
    - wrong: A ninguno, porque su vía es la preferente.
  explanation: >-
    El aspa anuncia un cruce en el que rige la regla general: pasa primero quien llega por la derecha.
    No convierte la vía en preferente ni equivale a un ceda el paso, que obligaría a dejar pasar a los
    vehículos de ambos lados.
  sources: [Señal P-2, RGC art. 57.1]

- id: prioridad-006
  section: Cruces con señales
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
  sources: [RGC art. 59.1, RGC anexo I.5.4.7]

- id: prioridad-007
  section: Cruces sin señales
  text: En esta intersección sin señalizar, los tres vehículos siguen de frente. ¿En qué orden deben pasar?
  picture:
    name: road-crossroads-three-a
    alt: Cruce visto desde arriba. El turismo amarillo 1 llega por la izquierda, la moto 2 por abajo y el turismo azul 3 por la derecha.
  options:
    - wrong: Turismo 1, motocicleta 2 y turismo 3.
    - wrong: Turismo 3, turismo 1 y motocicleta 2.
    - right: Turismo 3, motocicleta 2 y turismo 1.
  explanation: >-
    Cada uno cede el paso a quien tiene a su derecha. El turismo azul la tiene libre y sale primero;
    después pasa la motocicleta y, por último, el amarillo, que la tenía a su derecha. Ser el vehículo
    más pequeño no deja a la moto para el final.
  sources: [RGC art. 57.1]

- id: prioridad-008
  section: Peatones y animales
  text: Unos viajeros han bajado de un autobús en una parada señalizada y cruzan el carril que los separa de la acera. ¿Debe dejarlos pasar?
  options:
    - right: Sí, aunque no haya paso para peatones.
    - wrong: No, salvo que el autobús sea de transporte escolar.
    - wrong: No, basta con moderar la velocidad.
  explanation: >-
    En una parada señalizada, quienes suben o bajan de un transporte colectivo tienen prioridad entre el
    vehículo y la acera o el refugio más próximo, sea o no escolar. Ir despacio no basta: hay que detenerse
    si es necesario.
  sources: [RGC art. 65.1.d, RGC art. 64.1]

- id: prioridad-009
  section: Cruces sin señales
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
  section: Cruces sin señales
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
  section: Cruces sin señales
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

- id: prioridad-012
  section: Estrechamientos y pendientes
  text: Ante un paso estrecho con esta señal, ¿puede entrar si con ello obliga a detenerse a un turismo que viene de frente?
  picture:
    name: sign-r-5
    alt: Señal redonda blanca con borde rojo. A la izquierda, una flecha negra hacia abajo; a la derecha, una roja hacia arriba.
  options:
    - right: No, la prioridad es del sentido contrario.
    - wrong: Sí, si usted llega antes al estrechamiento.
    - wrong: Sí, porque el turismo debe cederle el paso.
  explanation: >-
    La señal prohíbe entrar en el paso estrecho mientras no se pueda atravesar sin obligar a detenerse a
    quien viene de frente. La flecha roja representa el sentido propio. Haber entrado primero decide
    únicamente donde no hay señales.
  sources: [Señal R-5, RGC art. 60.1]

- id: prioridad-013
  section: Estrechamientos y pendientes
  text: Llega en motocicleta a un paso estrecho con esta señal, a la vez que un autobús en sentido contrario. ¿Quién tiene prioridad?
  picture:
    name: sign-r-6
    alt: Señal cuadrada azul. A la izquierda, una flecha roja hacia abajo; a la derecha, una blanca hacia arriba.
  options:
    - wrong: El autobús, porque maniobra con más dificultad.
    - wrong: El autobús, porque así lo indica la señal.
    - right: Usted, porque así lo indica la señal.
  explanation: >-
    La señal cuadrada azul da prioridad sobre el sentido contrario, que es el de la flecha roja. El
    orden por tipos de vehículo, que favorecería al autobús, se reserva para los estrechamientos sin
    señalizar.
  sources: [Señal R-6, RGC art. 60.1]

- id: prioridad-014
  section: Estrechamientos y pendientes
  text: Ya ha entrado con su motocicleta en un estrechamiento llano y sin señalizar cuando llega un turismo de frente. ¿Tiene usted preferencia?
  options:
    - right: Sí, por haber entrado primero.
    - wrong: No, los turismos pasan antes que las motocicletas.
    - wrong: No, salvo que lleve sidecar.
  explanation: >-
    En un estrechamiento sin señales pasa el que haya entrado primero, sea cual sea su vehículo. El
    turismo iría por delante de la motocicleta, con sidecar o sin él, únicamente si hubiera duda sobre
    quién entró antes.
  sources: [RGC art. 60.1, RGC art. 62.1]

- id: prioridad-015
  section: Estrechamientos y pendientes
  text: La motocicleta y el camión llegan a la vez a este puente estrecho, llano y sin señalizar. ¿Cuál tiene preferencia?
  picture:
    name: road-narrowing-lorry
    alt: La moto 1 y el camión 2 llegan por extremos opuestos a un puente en el que cabe un único vehículo.
  options:
    - wrong: La motocicleta, por carecer de marcha atrás.
    - right: El camión, por su mayor dificultad de maniobra.
    - wrong: La motocicleta, por tardar menos en cruzarlo.
  explanation: >-
    Si ninguno ha entrado antes, pasa el vehículo al que más le cuesta maniobrar. En ese orden las
    motocicletas de dos ruedas ocupan el último lugar, por detrás de autobuses, camiones y turismos. No
    tener marcha atrás no les da preferencia.
  sources: [RGC art. 60.1, RGC art. 61.2, RGC art. 62.1]

- id: prioridad-016
  section: Estrechamientos y pendientes
  text: En un estrechamiento llano y sin señalizar, si se duda de quién entró primero, una motocicleta con sidecar tiene preferencia sobre...
  options:
    - right: una motocicleta de dos ruedas.
    - wrong: un turismo sin remolque.
    - wrong: un tractor agrícola.
  explanation: >-
    El sidecar hace más difícil maniobrar y sube a la motocicleta un puesto en el orden de preferencia:
    pasa antes que motocicletas y ciclomotores de dos ruedas y que las bicicletas. Sigue por detrás de
    los turismos y de los tractores.
  sources: [RGC art. 60.1, RGC art. 62.1]

- id: prioridad-017
  section: Estrechamientos y pendientes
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
  section: Peatones y animales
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

- id: prioridad-019
  section: Peatones y animales
  text: Para entrar en un garaje, cruza la acera con su motocicleta por un vado. ¿Quién tiene prioridad, usted o los peatones que caminan por ella?
  options:
    - wrong: Usted, si ha señalizado la maniobra con antelación.
    - wrong: Los peatones, solo si hay un paso pintado.
    - right: Los peatones, en todo caso.
  explanation: >-
    La prioridad del peatón abarca ahora, de forma expresa, las aceras y las demás zonas peatonales, sin
    necesidad de marcas. El vado permite atravesar la acera, pero ni el vado ni el intermitente dan
    preferencia sobre quien camina por ella.
  sources: [RGC art. 65.1.a, RGC art. 65.2, LSV art. 25.1.a]
  reform: true

- id: prioridad-020
  section: Peatones y animales
  text: En un tramo sin pasos para peatones ni cruces, ¿quién tiene prioridad sobre su motocicleta al atravesar la calzada?
  options:
    - wrong: Un peatón que avisa con el brazo.
    - wrong: Un peatón que empuja una bicicleta.
    - right: Un grupo de alumnos en fila escolar.
  explanation: >-
    Las filas escolares, las comitivas organizadas y las unidades militares a pie tienen prioridad
    aunque no haya paso. Un peatón no la gana por hacer un gesto ni por empujar una bicicleta, si bien
    hay que moderar la velocidad y evitar el atropello.
  sources: [RGC art. 65.1.e, RGC art. 64.1, RGC art. 46.1.a]

- id: prioridad-021
  section: Peatones y animales
  text: Un rebaño va a cruzar la carretera por la que usted sigue de frente. Los animales tienen prioridad de paso si...
  options:
    - wrong: hay una señal de animales domésticos, aun sin panel.
    - right: lo hacen por una cañada señalizada como tal.
    - wrong: van guiados por un pastor.
  explanation: >-
    El ganado tiene prioridad en las cañadas, que se indican con un panel con la palabra «cañada» bajo
    la señal de animales domésticos. La señal sin panel advierte del peligro, pero no da preferencia,
    como tampoco la da ir con un pastor.
  sources: [RGC art. 66.1.a, RGC art. 66.2]

- id: prioridad-022
  section: Niños y zonas de incertidumbre
  text: Unos niños juegan en la acera, junto al bordillo de la calle por la que usted circula. ¿Debe moderar la velocidad?
  options:
    - wrong: No, basta con advertirles con el claxon.
    - wrong: No, mientras no bajen a la calzada.
    - right: Sí, y detenerse si llega a ser preciso.
  explanation: >-
    Hay que ir despacio en cuanto sea previsible que un peatón irrumpa en la calzada, sobre todo si es
    un niño: actúa por impulso y, por su estatura, ve peor el tráfico. El claxon no garantiza que se
    quede quieto ni acorta la frenada.
  sources: [RGC art. 46.1.a]

- id: prioridad-023
  section: Niños y zonas de incertidumbre
  text: Al circular por ciudad, se llama «zona de incertidumbre» al espacio...
  options:
    - wrong: que queda fuera del campo de visión de los retrovisores.
    - right: que otro usuario puede ocupar de forma imprevista.
    - wrong: que se recorre durante el tiempo de reacción.
  explanation: >-
    Es el espacio al que puede llegar de pronto una puerta que se abre, un peatón o un coche que
    arranca. Conviene recorrer toda la calle con la mirada, prever esos movimientos y dejar margen. Lo
    que no muestran los espejos es el ángulo muerto.

- id: prioridad-024
  section: Ciclistas y patinetes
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
  section: Ciclistas y patinetes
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

- id: prioridad-026
  section: Ciclistas y patinetes
  text: En una vía urbana, ¿qué separación mínima debe dejar con el ciclista que le precede en su mismo carril?
  picture:
    name: road-follow-cyclist
    alt: Una moto sigue a un ciclista por el mismo carril de una calle. Un interrogante marca la distancia entre ambos.
  options:
    - wrong: 1,5 metros.
    - right: 5 metros.
    - wrong: 3 metros.
  explanation: >-
    Desde octubre de 2026, en ciudad hay que dejar al menos 5 metros con el ciclista o el patinete que
    va delante en el mismo carril. El metro y medio es otra distancia: la separación lateral mínima al
    adelantarlos.
  sources: [RGC art. 153.4, RGC art. 155.2, RGC art. 85.4]
  reform: true

- id: prioridad-027
  section: Ciclistas y patinetes
  text: En una calle sin carril bici, el ciclista que va delante de usted circula por el centro del carril. ¿Es correcto?
  options:
    - wrong: No, debe ir lo más cerca posible del borde derecho.
    - wrong: No, salvo que vaya a girar a la izquierda.
    - right: Sí, es la posición que debe ocupar con preferencia.
  explanation: >-
    En ciudad los ciclistas circulan preferentemente por el centro del carril, en la medida en que la
    seguridad lo permita: así se les ve mejor y se alejan de las puertas de los coches. Ya no tienen que
    ir pegados al borde derecho.
  sources: [RGC art. 153.3]
  reform: true

- id: prioridad-028
  section: Ciclistas y patinetes
  text: Circula despacio por una vía urbana. Debe tener en cuenta que un ciclista puede adelantarle...
  options:
    - right: por la derecha o por la izquierda, según le sea más seguro.
    - wrong: por la izquierda, pero nunca por la derecha.
    - wrong: por la derecha únicamente si hay carril bici.
  explanation: >-
    En ciudad los ciclistas pueden adelantar por el lado que más convenga a su seguridad, haya o no
    carril bici. Por eso hay que mirar los dos retrovisores antes de girar o de desplazarse, y no solo
    el izquierdo.
  sources: [RGC art. 153.5]
  reform: true

- id: prioridad-029
  section: Ciclistas y patinetes
  text: Circula en el sentido propio de una calle de un carril, señalizada para bicicletas en ambos sentidos. Viene una de frente y no caben los dos. ¿Quién tiene prioridad?
  options:
    - wrong: La bicicleta, por ser el vehículo más vulnerable.
    - right: Usted, por el sentido en que circula.
    - wrong: El que haya entrado primero en la calle.
  explanation: >-
    En estas calles, limitadas a 30 km/h o menos, ambos deben arrimarse a su derecha para cruzarse. Si
    aun así no caben, tiene prioridad quien va en el sentido propio de la vía. Esta regla especial
    desplaza a la de quién entró primero.
  sources: [RGC art. 153.6]
  reform: true

- id: prioridad-030
  section: Ciclistas y patinetes
  text: Para conducir por ciudad un vehículo de movilidad personal, como un patinete eléctrico, se exige tener al menos...
  options:
    - right: 15 años y llevar siempre casco.
    - wrong: 16 años y llevar siempre casco.
    - wrong: 15 años, y el casco es opcional.
  explanation: >-
    Desde octubre de 2026, los menores de 15 años no pueden conducir vehículos de movilidad personal, y
    el casco, bien abrochado, es obligatorio para todos sus conductores. Los 16 años marcan otra cosa:
    hasta esa edad, los ciclistas deben llevar casco también en ciudad.
  sources: [RGC art. 155.3, RGC art. 118.3, RGC art. 118.2]
  reform: true

- id: prioridad-031
  section: Emergencias y autobuses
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

- id: prioridad-032
  section: Emergencias y autobuses
  text: Un vehículo policial, con sus señales de prioritario, se sitúa detrás de usted y enciende además una luz roja intermitente hacia delante. ¿Qué debe hacer?
  options:
    - wrong: Dejarlo pasar y detenerse a la derecha, detrás de él.
    - wrong: Apartarse a la derecha y continuar la marcha.
    - right: Detenerse en el lado derecho, delante de él.
  explanation: >-
    La luz roja intermitente hacia delante, que antes era amarilla, no pide paso: ordena detenerse. Hay
    que parar con precaución a la derecha, delante del vehículo policial, donde no se cree peligro, y
    seguir las instrucciones del agente.
  sources: [RGC art. 69]
  reform: true

- id: prioridad-033
  section: Emergencias y autobuses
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
