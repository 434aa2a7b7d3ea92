- id: prioridad-007
  section: Cruces sin señales
  text: Si los tres vehículos siguen de frente, ¿en qué orden deben pasar por esta intersección sin señalizar?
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
  frequent: true

- id: prioridad-022
  section: Niños y zonas de incertidumbre
  text: En esta situación, ¿debe moderar la velocidad?
  picture:
    name: view-children
    alt: Desde la moto, una calle despejada. En la acera derecha, junto al bordillo, dos niños juegan con un balón.
  options:
    - wrong: No, si hace señales acústicas.
    - wrong: No, salvo que alguien baje a la calzada.
    - right: Sí, y detenerse si llega a ser preciso.
  explanation: >-
    Hay que ir despacio en cuanto sea previsible que un peatón irrumpa en la calzada, sobre todo si es
    un niño: actúa por impulso y, por su estatura, ve peor el tráfico. El claxon no garantiza que se
    quede quieto ni acorta la frenada.
  sources: [RGC art. 46.1.a]
  frequent: true

- id: prioridad-101
  section: Estrechamientos y pendientes
  text: Llega en motocicleta a este estrechamiento, llano y sin señalizar, al mismo tiempo que un turismo. ¿Debe dejarlo pasar?
  picture:
    name: road-narrowing-car
    alt: La moto 1 y el turismo 2 están a la misma distancia de un puente de un solo carril, cada uno en un extremo.
  options:
    - wrong: Sí, salvo que la motocicleta vaya provista de sidecar.
    - wrong: No, la moto carece de marcha atrás.
    - right: Sí, el turismo tiene preferencia sobre la motocicleta.
  explanation: >-
    Cuando ninguno ha entrado primero, decide el tipo de vehículo, y el turismo va por delante de la
    motocicleta, lleve o no sidecar. Se considera que la moto es la que maniobra con más facilidad,
    aunque no tenga marcha atrás.
  sources: [RGC art. 60.1, RGC art. 62.1.g, RGC art. 62.1.j]
  frequent: true

- id: prioridad-014
  section: Estrechamientos y pendientes
  text: En este estrechamiento, llano y sin señalizar, ¿tiene preferencia su motocicleta sobre el turismo?
  picture:
    name: view-on-the-bridge
    alt: La moto ya va por un puente de un solo carril. De frente viene un turismo que todavía no ha llegado al puente.
  options:
    - right: Sí, por haber entrado primero.
    - wrong: No, el turismo la tiene sobre la motocicleta.
    - wrong: No, salvo que la motocicleta lleve sidecar.
  explanation: >-
    En un estrechamiento sin señales pasa el que haya entrado primero, sea cual sea su vehículo. El
    turismo iría por delante de la motocicleta, con sidecar o sin él, únicamente si hubiera duda sobre
    quién entró antes.
  sources: [RGC art. 60.1, RGC art. 62.1]
  frequent: true

- id: prioridad-102
  section: Niños y zonas de incertidumbre
  text: Al acercarse con su motocicleta a un centro docente, o a un anciano que parece ir a bajar de la acera, está obligado a...
  options:
    - wrong: efectuar señales acústicas y, si fuera preciso, luminosas.
    - right: aminorar la marcha y, si fuera preciso, detenerse.
    - wrong: aminorar si hay un paso para peatones y, si no, mantener la marcha.
  explanation: >-
    Cerca de colegios y mercados, y siempre que sea previsible que un niño, un anciano o una persona
    con discapacidad entre en la calzada, se circula a velocidad moderada, haya paso o no. La bocina
    no sustituye a esa obligación.
  sources: [RGC art. 46.1.a, RGC art. 46.1.b]
  frequent: true

- id: prioridad-103
  section: Peatones y animales
  text: Si cruza el arcén para entrar en una finca, ¿tiene prioridad de paso el peatón que camina por él?
  picture:
    name: road-shoulder-pedestrian
    alt: Una moto va a girar a la derecha atravesando un arcén por el que se acerca un peatón.
  options:
    - wrong: Sí, pero solo si va en su mismo sentido.
    - right: Sí, si no dispone de zona peatonal.
    - wrong: No, porque no hay paso pintado.
  explanation: >-
    Cuando un vehículo cruza un arcén por el que van peatones que no tienen acera ni otra zona
    peatonal, debe dejarlos pasar, caminen en un sentido o en el otro. No hace falta que haya un paso
    pintado.
  sources: [RGC art. 65.1.c]

- id: prioridad-104
  section: Niños y zonas de incertidumbre
  text: Debido a su baja estatura, un niño que va a cruzar entre vehículos estacionados...
  options:
    - right: ve menos parte de la vía, y a él se le ve peor.
    - wrong: ve la vía igual que un adulto, pero a él se le ve peor.
    - wrong: ve menos parte de la vía, pero a él se le ve igual.
  explanation: >-
    Los coches aparcados quedan por encima de sus ojos: le tapan el tráfico y lo ocultan a los
    conductores. Puede salir sin haber visto a nadie, así que conviene separarse de ellos y circular
    despacio.

- id: prioridad-105
  section: Niños y zonas de incertidumbre
  text: En ciudad, ¿qué actitud debe adoptar un motorista ante las zonas de incertidumbre que rodean a peatones y vehículos?
  options:
    - wrong: Fijar la vista en la más próxima y atravesarla cuanto antes.
    - wrong: Avisar con la bocina al llegar a cada una.
    - right: Anticiparse en todo momento a lo que puedan hacer.
  explanation: >-
    Una puerta puede abrirse o un peatón bajar de la acera sin aviso. La defensa es observar sin
    cesar, prever esos movimientos y dejar margen. Acelerar quita tiempo para reaccionar, y pitar por
    sistema está prohibido.
  frequent: true

- id: prioridad-021
  section: Peatones y animales
  text: Los animales que cruzan la carretera por la que usted sigue de frente tienen prioridad de paso si...
  options:
    - wrong: hay una señal de animales domésticos, aun sin panel.
    - right: lo hacen por una cañada señalizada como tal.
    - wrong: van guiados por un pastor.
  explanation: >-
    El ganado tiene prioridad en las cañadas, que se indican con un panel con la palabra «cañada» bajo
    la señal de animales domésticos. La señal sin panel advierte del peligro, pero no da preferencia,
    como tampoco la da ir con un pastor.
  sources: [RGC art. 66.1.a, RGC art. 66.2]
  frequent: true

- id: prioridad-032
  section: Emergencias y autobuses
  text: El vehículo que ve por el retrovisor le sigue con estas luces intermitentes encendidas. ¿Qué debe hacer?
  picture:
    name: view-police-in-mirror
    alt: En el retrovisor de la moto, un coche de policía con las luces azules encendidas y, además, una luz roja que destella hacia delante.
  options:
    - wrong: Dejarlo pasar y detenerse a la derecha, detrás de él.
    - wrong: Apartarse a la derecha y continuar la marcha.
    - right: Detenerse en el lado derecho, delante de él.
  explanation: >-
    La luz roja intermitente hacia delante no pide paso: ordena detenerse. Hay que parar a la derecha,
    delante del vehículo policial, donde no se creen más riesgos ni molestias, y seguir las
    instrucciones del agente. Antes esa luz podía ser roja o amarilla; ahora es solo roja.
  sources: [RGC art. 69]
  reform: true
  frequent: true

- id: prioridad-005
  section: Cruces con señales
  text: En esta intersección, ¿a qué vehículos debe ceder el paso?
  picture:
    name: view-priority-to-the-right
    alt: Desde la moto, un cruce al que llega un turismo por cada lado. Antes hay una señal triangular de borde rojo con un aspa negra.
  options:
    - right: A los que se aproximen por su derecha.
    - wrong: A los que se aproximen por cualquiera de los dos lados.
    - wrong: A ninguno, porque su vía es la preferente.
  explanation: >-
    El aspa anuncia un cruce en el que rige la regla general: pasa primero quien llega por la derecha.
    No convierte la vía en preferente ni equivale a un ceda el paso, que obligaría a dejar pasar a los
    vehículos de ambos lados.
  sources: [Señal P-2, RGC art. 57.1]

- id: prioridad-012
  section: Estrechamientos y pendientes
  text: ¿Puede entrar en este paso estrecho si con ello obliga a detenerse al turismo?
  picture:
    name: view-give-way-to-oncoming
    alt: Desde la moto, un puente estrecho al que se acerca un turismo de frente. La señal es un círculo de borde rojo con una flecha negra hacia abajo y otra roja hacia arriba.
  options:
    - right: No.
      was: No, la prioridad es del sentido contrario.
    - wrong: Sí, si usted llega antes al estrechamiento.
    - wrong: Sí, porque el turismo debe cederle el paso.
  explanation: >-
    La señal prohíbe entrar en el paso estrecho mientras no se pueda atravesar sin obligar a detenerse
    a quien viene de frente. La flecha roja representa el sentido propio. Haber entrado primero decide
    únicamente donde no hay señales.
  sources: [Señal R-5, RGC art. 60.1]

- id: prioridad-013
  section: Estrechamientos y pendientes
  text: Si su motocicleta y el autobús llegan a la vez a este paso estrecho, ¿quién tiene prioridad?
  picture:
    name: view-priority-over-oncoming
    alt: Desde la moto, un puente estrecho al que se acerca un autobús de frente. La señal es un cuadrado azul con una flecha roja hacia abajo y otra blanca hacia arriba.
  options:
    - wrong: El autobús, porque maniobra con más dificultad.
    - wrong: El autobús, porque así lo indica la señal.
    - right: Usted, porque así lo indica la señal.
  explanation: >-
    La señal cuadrada azul da prioridad sobre el sentido contrario, que es el de la flecha roja. El
    orden por tipos de vehículo, que favorecería al autobús, se reserva para los estrechamientos sin
    señalizar.
  sources: [Señal R-6, RGC art. 60.1]

- id: prioridad-016
  section: Estrechamientos y pendientes
  text: En un estrechamiento llano y sin señalizar, si se duda de quién entró primero, una motocicleta con sidecar tiene preferencia sobre...
  options:
    - right: una motocicleta de dos ruedas.
    - wrong: un turismo sin remolque.
    - wrong: un tractor agrícola.
  explanation: >-
    El sidecar hace más difícil maniobrar y sube a la motocicleta un puesto en el orden de
    preferencia: pasa antes que motocicletas y ciclomotores de dos ruedas y que las bicicletas. Sigue
    por detrás de los turismos y de los tractores.
  sources: [RGC art. 60.1, RGC art. 62.1]

- id: prioridad-019
  section: Peatones y animales
  text: Al cruzar la acera por un vado para entrar en un garaje, ¿quién tiene prioridad, usted o los peatones que caminan por ella?
  options:
    - wrong: Usted, si ha señalizado la maniobra con antelación.
    - wrong: Los peatones, solo si hay un paso pintado.
    - right: Los peatones, en todo caso.
  explanation: >-
    La prioridad del peatón abarca ahora, de forma expresa, las aceras y las demás zonas peatonales,
    sin necesidad de marcas. El vado permite atravesar la acera, pero ni el vado ni el intermitente
    dan preferencia sobre quien camina por ella.
  sources: [RGC art. 65.1.a, RGC art. 65.2, LSV art. 25.1.a]
  reform: true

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
  text: En esta calle, ¿es correcto que el ciclista circule por esa parte del carril?
  picture:
    name: view-cyclist-mid-lane
    alt: Desde la moto, una calle de ciudad sin carril bici. Un ciclista va delante, por el centro del carril.
  options:
    - wrong: No, debe ir lo más cerca posible del borde derecho.
    - wrong: No, aunque puede hacerlo para girar a la izquierda.
    - right: Sí, es la posición que debe ocupar con preferencia.
  explanation: >-
    En ciudad los ciclistas circulan preferentemente por el centro del carril, en la medida en que la
    seguridad lo permita: así se les ve mejor y se alejan de las puertas de los coches. Ya no tienen
    que ir pegados al borde derecho.
  sources: [RGC art. 153.3]
  reform: true

- id: prioridad-028
  section: Ciclistas y patinetes
  text: En una vía urbana, debe tener en cuenta que un ciclista puede adelantarle...
  options:
    - right: por la derecha o por la izquierda, según le sea más seguro.
    - wrong: por la izquierda, pero nunca por la derecha.
    - wrong: por la derecha si hay carril bici y, si no, por la izquierda.
  explanation: >-
    En ciudad los ciclistas pueden adelantar por el lado que más convenga a su seguridad, haya o no
    carril bici. Por eso hay que mirar los dos retrovisores antes de girar o de desplazarse, y no solo
    el izquierdo.
  sources: [RGC art. 153.5]
  reform: true

- id: prioridad-106
  section: Cruces con señales
  text: Tras esta señal, ¿debe ceder el paso con su motocicleta a un turismo que va a salir de un acceso situado a su derecha?
  picture:
    name: sign-p-1e
    alt: Señal triangular con borde rojo y una flecha gruesa con un trazo fino a cada lado, a distinta altura.
  options:
    - wrong: Sí, por aproximarse por su derecha.
    - right: No.
    - wrong: Sí, si el acceso está pavimentado.
  explanation: >-
    La señal, nueva en 2025, anuncia un tramo con varios accesos directos. La flecha gruesa es la vía
    propia: cede quien sale de los accesos, estén a un lado o a otro, y asfaltados o no. Aun así
    conviene aminorar, porque su conductor puede no ver la moto.
  sources: [Señal P-1e]
  reform: true
