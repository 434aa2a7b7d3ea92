- id: senales-020
  section: Señales de peligro
  text: Al ver esta señal desde su motocicleta, debe contar con un tramo...
  picture:
    name: sign-p-19
    alt: Señal triangular con borde rojo y un coche inclinado sobre dos huellas onduladas.
  options:
    - wrong: con fuertes rachas de viento lateral.
    - wrong: en el que las ruedas pueden proyectar gravilla suelta.
    - right: en el que el pavimento puede resultar deslizante.
  explanation: >-
    El coche que derrapa avisa de pavimento deslizante, y afecta a todos los vehículos. En moto exige
    frenar, acelerar e inclinar con suavidad. La gravilla se representa con piedras que saltan, y el
    viento, con una manga.
  sources: [Señal P-19, Señal P-28, Señal P-29]

- id: senales-028
  section: Entrada prohibida
  text: ¿Puede entrar con una motocicleta de dos ruedas en una calle con esta señal?
  picture:
    name: sign-r-103
    alt: Señal circular blanca con borde rojo y un coche visto de frente.
  options:
    - wrong: No, porque es un vehículo de motor.
    - wrong: Sí, pero solo hasta 125 cm³.
    - right: Sí, con una motocicleta de cualquier cilindrada.
  explanation: >-
    Esta señal prohíbe el acceso a los vehículos de motor, pero exceptúa a las motocicletas de dos
    ruedas, sin condiciones de cilindrada ni de ocupantes. La que también les cierra el paso muestra un
    coche y una moto.
  sources: [Señal R-103, Señal R-102]
  frequent: true

- id: senales-102
  section: Entrada prohibida
  text: ¿Puede acceder con su motocicleta a una vía en cuya entrada está esta señal?
  picture:
    name: sign-r-114
    alt: Señal circular blanca con borde rojo y una bicicleta.
  options:
    - wrong: No, afecta a todos los vehículos de dos ruedas.
    - wrong: No, es una vía reservada para ciclos.
    - right: Sí, solo prohíbe la entrada a los ciclos.
  explanation: >-
    La bicicleta dentro de un borde rojo cierra el paso a los ciclos y a nadie más: motos y ciclomotores
    pueden entrar. La vía reservada para ciclos se señala con la bicicleta sobre fondo azul.
  sources: [Señal R-114, Señal R-407a]
  frequent: true

- id: senales-001
  section: Qué señal manda
  text: En esta intersección, ¿está obligado a detenerse?
  picture:
    name: view-green-and-stop
    alt: Desde la moto, un cruce despejado. A la derecha hay un semáforo en verde y, a su lado, una señal de stop.
  options:
    - right: No, porque el semáforo prevalece sobre la señal.
    - wrong: Sí, porque prevalece la señal más restrictiva.
    - wrong: No, pero debe ceder el paso a la vía transversal.
  explanation: >-
    Los semáforos están por encima de las señales verticales: con la luz verde circular se pasa con
    prioridad y sin hacer el stop, salvo que se vaya a quedar bloqueando el cruce. La regla de la más
    restrictiva solo resuelve contradicciones entre señales del mismo tipo.
  sources: [RGC art. 133.1, RGC art. 133.2, RGC anexo I.4.2.e]
  frequent: true

- id: senales-002
  section: Qué señal manda
  text: ¿Qué debe hacer al acercarse a este cruce?
  picture:
    name: view-officer-and-green
    alt: Desde la moto, un cruce con el semáforo en verde. En el centro, un agente de frente a usted tiene un brazo levantado en vertical.
  options:
    - right: Detenerse antes de entrar en el cruce.
    - wrong: Pasar con precaución, porque manda el semáforo.
    - wrong: Reducir la velocidad y ceder el paso a los peatones.
  explanation: >-
    El brazo levantado obliga a detenerse a quienes se acercan, y las órdenes de los agentes prevalecen
    sobre todas las demás señales, semáforos incluidos. Solo sigue quien ya está dentro del cruce o no
    puede detenerse con seguridad.
  sources: [RGC art. 133.1.a, RGC anexo I.1.1.a]
  frequent: true

- id: senales-003
  section: Qué señal manda
  text: Si dos señales verticales permanentes situadas a su derecha se contradicen, debe obedecer...
  options:
    - wrong: la última que haya visto.
    - right: la más restrictiva.
      was: siempre la más restrictiva.
    - wrong: la de prohibición antes que la de obligación.
  explanation: >-
    Entre señales del mismo tipo prevalece la más restrictiva, sin que importe cuál se vea antes. Es
    distinto si hay una a cada lado de la calzada: quien sigue de frente o gira a la izquierda obedece
    solo la de la izquierda, y quien gira a la derecha, la de la derecha.
  sources: [RGC art. 133.2, RGC art. 132.3]

- id: senales-004
  section: Qué señal manda
  text: En este tramo, ¿puede cambiar de carril con su motocicleta para adelantar al camión?
  picture:
    name: view-cones
    alt: Desde la moto, un camión delante, en su carril. Sobre la línea discontinua que lo separa del carril izquierdo hay una hilera de conos, con huecos entre ellos.
  options:
    - wrong: Sí, porque prevalece la marca vial.
    - right: No, los conos prohíben atravesar la línea que los une.
    - wrong: Sí, los conos solo aconsejan no cambiar de carril.
  explanation: >-
    Los conos forman una barrera, aunque haya hueco entre ellos y no se vea a nadie trabajando. El
    balizamiento prevalece sobre las marcas viales, de modo que la línea discontinua deja de permitir el
    cambio de carril.
  sources: [RGC anexo I.3.1.1.4, RGC art. 133.1]

- id: senales-009
  section: Obligación e indicación
  text: En una calle señalizada como zona de coexistencia, los peatones tienen prioridad y los vehículos no deben superar los...
  options:
    - wrong: 10 km/h.
    - right: 20 km/h.
    - wrong: 30 km/h.
  explanation: >-
    La zona de coexistencia, nueva en el catálogo de 2025, es un espacio compartido en el que los peatones
    pueden usar toda la calle y el máximo es de 20 km/h. Los 10 km/h corresponden a la zona de estancia y
    juego.
  sources: [Señal S-47, Señal S-28]
  reform: true

- id: senales-010
  section: Semáforos
  text: Al acercarse a este cruce se enciende esta luz fija. Si aún puede frenar con seguridad, ¿qué debe hacer?
  picture:
    name: view-amber
    alt: Desde la moto, un cruce con un semáforo que tiene encendida la luz amarilla.
  options:
    - wrong: Pasar extremando la precaución.
    - wrong: Aminorar la marcha y pasar si no hay peatones.
    - right: Detenerse, igual que debe hacer ante una luz roja.
  explanation: >-
    La luz amarilla fija obliga a detenerse como la roja. Solo permite pasar a quien está tan cerca que
    no puede parar con seguridad. La que exige extremar la precaución es la amarilla intermitente.
  sources: [RGC anexo I.4.2.c, RGC anexo I.4.2.d]

- id: senales-013
  section: Semáforos
  text: Las luces de un semáforo que muestran la silueta de una bicicleta se refieren...
  picture:
    name: light-bicycle-green
    alt: "Dos semáforos: uno con la luz circular roja encendida y otro con la silueta de una bicicleta en verde."
  options:
    - right: solo a los ciclos.
    - wrong: a los ciclos y a los ciclomotores.
    - wrong: a los ciclos, ciclomotores y motocicletas.
  explanation: >-
    Desde julio de 2025 este semáforo se dirige exclusivamente a los ciclos. Antes incluía también a los
    ciclomotores, que ahora obedecen el semáforo circular, igual que las motocicletas.
  sources: [RGC anexo I.4.4.1]
  reform: true
  frequent: true

- id: senales-015
  section: Semáforos
  text: Ante estos semáforos, ¿qué debe hacer si circula por el carril derecho?
  picture:
    name: view-lane-slanting-arrow
    alt: Desde la moto, un túnel de dos carriles. Sobre el derecho hay una flecha amarilla oblicua, hacia abajo y a la izquierda; sobre el izquierdo, una flecha verde hacia abajo.
  options:
    - wrong: Seguir por el mismo carril, extremando la precaución.
    - right: Irse incorporando al otro carril, porque el suyo se va a cerrar.
      was: Irse incorporando al carril 3, porque el suyo se va a cerrar.
    - wrong: Abandonar la vía por la próxima salida a la izquierda.
  explanation: >-
    La flecha oblicua, amarilla o blanca, avisa de que el carril quedará cerrado en poco espacio y
    señala a cuál hay que pasar. No es un simple aviso de precaución ni anuncia una salida.
  sources: [RGC anexo I.4.3.c]

- id: senales-022
  section: Señales de peligro
  text: Esta señal anuncia un tramo en el que es frecuente...
  picture:
    name: sign-p-33
    alt: Señal triangular con borde rojo y un coche cuya mitad izquierda desaparece tras muchas líneas horizontales.
  options:
    - wrong: sufrir el empuje de un fuerte viento transversal.
    - wrong: encontrar la circulación detenida por congestión.
    - right: perder visibilidad por niebla, lluvia, nieve o humo.
  explanation: >-
    El coche medio oculto es el nuevo dibujo de la señal de visibilidad reducida. Las líneas representan
    lo que impide ver, como la niebla o el humo, y no el viento, que se anuncia con una manga.
  sources: [Señal P-33, Señal P-29]
  reform: true

- id: senales-023
  section: Señales de peligro
  text: ¿A qué distancia de un paso a nivel se coloca esta baliza?
  picture:
    name: sign-p-9b
    alt: Un panel blanco, alto y estrecho, con dos franjas rojas inclinadas.
  options:
    - right: A 150 metros.
    - wrong: A 200 metros.
    - wrong: A 100 metros.
  explanation: >-
    Desde 2025, las balizas de aproximación indican distancias fijas: 200 metros la de tres franjas, 150 la
    de dos y 100 la de una. Cada franja no equivale a 100 metros, ni marca ya un tercio del recorrido hasta
    el paso.
  sources: [Señal P-9a, Señal P-9b, Señal P-9c]
  reform: true

- id: senales-025
  section: Señales de prioridad
  text: En este cruce, ¿dónde debe detenerse?
  picture:
    name: view-stop-without-line
    alt: Desde la moto, una señal de stop colocada bastantes metros antes de un cruce. Ninguna línea atraviesa el carril.
  options:
    - wrong: A la altura del poste de la señal.
    - right: Justo antes de la intersección.
    - wrong: Dentro del cruce, si se acerca alguien.
  explanation: >-
    El stop se hace ante la línea de detención y, si no existe, inmediatamente antes de la intersección.
    El poste no marca el lugar, porque puede estar más atrás. La detención es obligatoria aunque no se
    acerque nadie.
  sources: [Señal R-2]

- id: senales-026
  section: Entrada prohibida
  text: Esta señal prohíbe circular...
  picture:
    name: sign-r-100
    alt: Señal circular con borde rojo y el interior blanco, sin ningún dibujo.
  options:
    - wrong: a los vehículos de motor, en ambos sentidos.
    - wrong: a todos los vehículos, en un único sentido.
    - right: a cualquier vehículo, en ambos sentidos.
  explanation: >-
    El círculo vacío cierra la vía a toda clase de vehículos, tengan motor o no, y en los dos sentidos.
    El disco rojo con una franja blanca, en cambio, prohíbe la entrada por el lado en que está colocado.
  sources: [Señal R-100, Señal R-101]
  frequent: true

- id: senales-027
  section: Entrada prohibida
  text: ¿Cuál de estos vehículos puede entrar en una vía con esta señal?
  picture:
    name: sign-r-102
    alt: Señal circular blanca con borde rojo y un coche arriba y una moto con su conductor abajo, separados por una franja roja.
  options:
    - right: Un ciclomotor de dos ruedas.
    - wrong: Una motocicleta de 125 cm³.
    - wrong: Una motocicleta eléctrica.
  explanation: >-
    La señal prohíbe el acceso a los vehículos de motor, y las motocicletas lo son, sean de gasolina o
    eléctricas. El ciclomotor puede pasar porque la ley lo excluye de esa definición.
  sources: [Señal R-102, LSV anexo I.12]
  frequent: true

- id: senales-029
  section: Entrada prohibida
  text: ¿Prohíbe esta señal el paso a un vehículo de tres ruedas asimilado a una motocicleta?
  picture:
    name: sign-r-104
    alt: Señal circular blanca con borde rojo y una moto con su conductor, que lleva casco.
  options:
    - wrong: No, se limita a los vehículos de dos ruedas.
    - wrong: No, salvo que supere los 125 cm³.
    - right: Sí.
      was: Sí, igual que a las motocicletas.
  explanation: >-
    El catálogo de 2025 lo dice expresamente: la señal prohíbe el acceso a las motocicletas y a los
    vehículos de tres ruedas asimilados a ellas, sea cual sea su cilindrada. Los ciclomotores sí pueden
    entrar, porque tienen su propia señal.
  sources: [Señal R-104]
  reform: true

- id: senales-030
  section: Entrada prohibida
  text: ¿Le prohíbe la entrada esta señal si conduce un escúter de 125 cm³?
  picture:
    name: sign-r-105
    alt: Señal circular blanca con borde rojo y un vehículo de dos ruedas con motor y asiento alargado, sin conductor.
  options:
    - right: No, porque su vehículo es una motocicleta.
    - wrong: Sí, porque afecta a ciclomotores y motocicletas.
    - wrong: No, porque se dirige solo a las bicicletas.
  explanation: >-
    La señal prohíbe la entrada a los ciclomotores. Un escúter de 125 cm³ es una motocicleta, aunque se
    les parezca, y puede pasar. La prohibición para motocicletas muestra una moto con su conductor.
  sources: [Señal R-105, LSV anexo I.14.a]
  frequent: true

- id: senales-031
  section: Entrada prohibida
  text: Esta señal prohíbe la entrada a...
  picture:
    name: sign-r-118
    alt: Señal circular blanca con borde rojo y un patinete con un cable y un enchufe.
  options:
    - wrong: las motocicletas y los ciclomotores eléctricos.
    - right: los vehículos de movilidad personal.
    - wrong: los vehículos para personas de movilidad reducida.
  explanation: >-
    Es una de las señales nuevas de 2025 y se dirige a los vehículos de movilidad personal, como los
    patinetes eléctricos. El enchufe no la extiende a otros vehículos eléctricos: una motocicleta puede
    pasar.
  sources: [Señal R-118]
  reform: true

- id: senales-032
  section: Entrada prohibida
  text: ¿Puede afectar esta señal a una motocicleta?
  picture:
    name: sign-r-120
    alt: Señal circular blanca con borde rojo y un coche del que sale una nube de puntos.
  options:
    - wrong: No, se dirige a los vehículos de cuatro o más ruedas.
    - right: Sí, según su distintivo ambiental y lo que indique el panel.
    - wrong: No, advierte de un tramo con gravilla suelta.
  explanation: >-
    Esta señal nueva prohíbe el acceso según el distintivo ambiental u otros criterios ambientales, que
    se concretan en un panel o cartel. Aunque muestre un coche, se refiere a los vehículos en general.
  sources: [Señal R-120]
  reform: true

- id: senales-034
  section: Otras prohibiciones
  text: Tras esta señal, si no va a adelantar, debe mantener su motocicleta...
  picture:
    name: sign-r-300
    alt: Señal circular blanca con borde rojo y el texto «70 m» sobre dos coches separados, uno detrás del otro.
  options:
    - wrong: a 70 metros como máximo del vehículo de delante.
    - right: a 70 metros o más del vehículo de delante.
    - wrong: a la distancia que crea segura, pues no le afecta.
  explanation: >-
    La señal fija la separación mínima con el vehículo precedente. Aunque dibuje dos coches, obliga
    también a las motocicletas, y solo permite acercarse más para adelantar.
  sources: [Señal R-300]
  frequent: true

- id: senales-036
  section: Otras prohibiciones
  text: En esta vía, ¿le prohíbe la señal adelantar al turismo azul por el carril contiguo?
  picture:
    name: view-no-overtaking-two-lanes
    alt: Desde la moto, un turismo azul delante. A la izquierda hay otro carril del mismo sentido y, más allá, una doble línea continua. La señal es un círculo de borde rojo con un coche rojo a la izquierda de otro negro.
  options:
    - right: No, porque no invade el sentido contrario.
    - wrong: Sí, prohíbe adelantar a todo vehículo de motor.
    - wrong: No, porque la señal no obliga a las motocicletas.
  explanation: >-
    Desde 2025 la señal prohíbe adelantar a vehículos de motor cuando la maniobra exige invadir el
    sentido contrario; antes lo prohibía aun sin invadirlo, salvo a motos. Obliga a todos los vehículos,
    motocicletas incluidas.
  sources: [Señal R-305]
  reform: true

- id: senales-037
  section: Otras prohibiciones
  text: Tras esta señal, ¿puede un camión de 12.000 kg de masa máxima autorizada adelantar a su motocicleta?
  picture:
    name: sign-r-306
    alt: Señal circular blanca con borde rojo y un camión rojo a la izquierda de un coche negro.
  options:
    - right: No, aunque no invada el sentido contrario.
    - wrong: Sí, si no invade el sentido contrario.
    - wrong: Sí, si la motocicleta no lleva sidecar.
  explanation: >-
    Los camiones de más de 3.500 kg no pueden adelantar aquí a ningún vehículo de motor, ni siquiera
    dentro de su propio sentido. La antigua excepción para adelantar a motocicletas de dos ruedas
    desapareció en 2025.
  sources: [Señal R-306]
  reform: true

- id: senales-038
  section: Otras prohibiciones
  text: En el lado de la calzada donde está esta señal, la prohibición de estacionar termina...
  picture:
    name: sign-r-308c
    alt: Señal circular azul con borde rojo, una diagonal roja y las cifras «1-15» en blanco.
  options:
    - wrong: a las 24 horas del día 15.
    - right: a las 9 horas del día 16.
    - wrong: a las 9 horas del día 15.
  explanation: >-
    La señal prohíbe estacionar durante la primera quincena, que se cuenta desde las 9 horas del día 1
    hasta las 9 horas del día 16. El cambio no se hace a medianoche. La parada sí está permitida.
  sources: [Señal R-308c]
  frequent: true

- id: senales-039
  section: Otras prohibiciones
  text: ¿Qué deja de aplicarse a partir de esta señal?
  picture:
    name: sign-r-500
    alt: Señal circular blanca, sin dibujo, cruzada por varias líneas negras en diagonal.
  options:
    - wrong: Las prohibiciones de parar y de estacionar.
    - right: Las prohibiciones señalizadas para vehículos en movimiento.
    - wrong: Los límites de velocidad, incluido el genérico de la vía.
  explanation: >-
    Es la señal de fin de prohibiciones: anula las que impusieron señales anteriores a los vehículos en
    movimiento, como un límite de velocidad o la de adelantar. No afecta al estacionamiento ni al límite
    genérico de la vía.
  sources: [Señal R-500]

- id: senales-040
  section: Obligación e indicación
  text: ¿Está obligada una motocicleta de dos ruedas a circular por la calzada que tiene esta señal a su entrada?
  picture:
    name: sign-r-404
    alt: Señal circular azul con un coche blanco visto de frente.
  options:
    - wrong: Sí, porque la motocicleta es un automóvil.
    - wrong: Sí, si su motocicleta supera los 125 cm³.
    - right: No, la señal exceptúa a estas motocicletas.
  explanation: >-
    La señal obliga a los automóviles a usar esa calzada, pero exceptúa expresamente a las motocicletas de
    dos ruedas, sea cual sea su cilindrada. La que sí las obliga es el círculo azul con el dibujo de una
    moto.
  sources: [Señal R-404, Señal R-405]
  frequent: true

- id: senales-042
  section: Vías reservadas y fin de obligación
  text: Si la calzada está saturada, ¿puede utilizar con su motocicleta la vía que tiene esta señal?
  picture:
    name: sign-r-407b
    alt: Señal circular azul con un vehículo blanco de dos ruedas con motor y asiento alargado, sin conductor.
  options:
    - right: No.
      was: No, es solo para ciclomotores.
    - wrong: Sí, si no supera los 45 km/h.
    - wrong: Sí, es obligatoria para las motocicletas.
  explanation: >-
    La señal indica una vía reservada y obligatoria para ciclomotores, y prohíbe utilizarla a los demás
    usuarios. Una motocicleta no puede entrar aunque haya retención o circule tan despacio como un
    ciclomotor.
  sources: [Señal R-407b]

- id: senales-043
  section: Obligación e indicación
  text: ¿Qué le indica esta señal?
  picture:
    name: sign-r-411
    alt: Señal circular azul con el número 30 en blanco.
  options:
    - right: Que debe circular a 30 km/h como mínimo.
    - wrong: Que tiene prohibido superar los 30 km/h.
    - wrong: Que se aconseja no pasar de 30 km/h.
  explanation: >-
    La cifra dentro de un círculo azul es una velocidad mínima obligatoria, así que se puede ir más
    deprisa hasta el límite de la vía. La máxima lleva borde rojo y la aconsejada va en un cuadrado
    azul.
  sources: [Señal R-411, Señal R-301, Señal S-7]

- id: senales-045
  section: Obligación e indicación
  text: De día, ¿puede apagar la luz de corto alcance de su motocicleta después de esta señal?
  picture:
    name: sign-s-24
    alt: Señal rectangular azul con un faro cuyos rayos apuntan hacia abajo y un signo de interrogación.
  options:
    - wrong: Sí, ahí termina la obligación de usarla.
    - wrong: Sí, si deja encendida la luz de posición.
    - right: No, debe llevarla siempre encendida.
  explanation: >-
    La señal marca el final de un tramo con luz de cruce obligatoria para todos. Pero las motocicletas
    tienen su propia norma: deben llevarla encendida durante el día en cualquier vía, y la de posición
    no basta.
  sources: [Señal S-24, RGC art. 104.a]
  frequent: true

- id: senales-046
  section: Obligación e indicación
  text: Esta señal de zona de estancia y juego va siempre acompañada de otra, que limita la velocidad a...
  picture:
    name: sign-play-zone-hidden-limit
    alt: Señal rectangular azul con un adulto, un niño que juega con una pelota, un coche y una casa. A su lado, una señal de velocidad máxima con un interrogante en lugar de la cifra.
  options:
    - right: 10 km/h.
    - wrong: 20 km/h.
    - wrong: 30 km/h.
  explanation: >-
    Desde 2025 esta señal indica una zona de estancia y juego, con un máximo de 10 km/h y prioridad para
    los peatones. Los 20 km/h eran de la antigua calle residencial y hoy corresponden a la zona de
    coexistencia.
  sources: [Señal S-28, Señal S-47]
  reform: true
  frequent: true

- id: senales-049
  section: Marcas viales
  text: Ante este semáforo, ¿puede esperar con su motocicleta entre las dos líneas transversales?
  picture:
    name: view-advanced-stop-box
    alt: Desde la moto, un semáforo en rojo ante un paso para peatones. Dos líneas continuas atraviesan el carril y entre ellas hay pintada una motocicleta.
  options:
    - wrong: No, debe quedarse antes de la primera línea.
    - wrong: No, es una zona para estacionar motocicletas.
    - right: Sí, sin rebasar la segunda línea.
  explanation: >-
    Es un avanza-motos, recogido en el catálogo de 2025: un espacio que, con el semáforo en rojo, solo
    pueden ocupar los vehículos dibujados. Los turismos esperan antes de la primera línea y las motos,
    antes de la segunda.
  sources: [RGC anexo I.M-4.1, Señal S-49]
  reform: true

- id: senales-050
  section: Marcas viales
  text: Las marcas de guiado para motoristas pintadas en la calzada avisan de una curva de especial riesgo y señalan...
  options:
    - right: la zona del carril que se recomienda no pisar.
    - wrong: la franja sobre la que es obligatorio rodar.
    - wrong: el punto en el que se debe empezar a acelerar.
  explanation: >-
    Estas marcas, recogidas en el catálogo de 2025, anuncian a motoristas y ciclistas una curva de
    especial riesgo y muestran la parte del carril que conviene evitar. No son una guía sobre la que
    haya que rodar.
  sources: [RGC anexo I.M-8.4]
  reform: true

- id: senales-101
  section: Entrada prohibida
  text: ¿Qué indica esta señal, situada al principio de una calle?
  picture:
    name: sign-r-101
    alt: Señal circular roja con una franja blanca horizontal.
  options:
    - wrong: Circulación prohibida en ambos sentidos.
    - right: Entrada prohibida a toda clase de vehículos.
    - wrong: Entrada prohibida solo a los vehículos de motor.
  explanation: >-
    Ningún vehículo, tenga motor o no, puede entrar por ese extremo, aunque pueden venir otros de frente.
    La señal que prohíbe circular en los dos sentidos es un círculo blanco y vacío con el borde rojo.
  sources: [Señal R-101, Señal R-100]
  frequent: true

- id: senales-103
  section: Otras prohibiciones
  text: Son las 8 de la mañana del día 1. ¿Está permitido estacionar en el lado de la calzada donde está esta señal?
  picture:
    name: sign-r-308d
    alt: Señal circular azul con borde rojo, una diagonal roja y las cifras «16-31» en blanco.
  options:
    - right: No, pero sí efectuar una parada.
    - wrong: Sí.
    - wrong: No, ni tampoco efectuar una parada.
  explanation: >-
    La prohibición de la segunda quincena no acaba a medianoche: va desde las 9 horas del día 16 hasta
    las 9 horas del día 1, así que a las 8 sigue vigente. Como todas las de una sola diagonal, no
    prohíbe la parada.
  sources: [Señal R-308d]

- id: senales-104
  section: Tipos de vía y carteles
  text: En un cartel, un cajetín azul con la inscripción «A-4» identifica...
  options:
    - wrong: una carretera convencional autonómica o comarcal.
    - right: una autopista o una autovía.
    - wrong: la cuarta salida de la vía.
  explanation: >-
    El cajetín es el recuadro con el nombre de la carretera, y la letra A se reserva a autopistas y
    autovías. No significa «autonómica» ni numera una salida. Las autopistas de peaje tienen su propio
    cajetín, con las letras AP.
  sources: [Señal S-410, Señal S-410a]

- id: senales-105
  section: Qué señal manda
  text: ¿Prohíbe el paso el panel que encuentra en su carril?
  picture:
    name: view-chevron-board
    alt: Desde la moto, un panel sobre caballetes en mitad del carril, con franjas rojas y blancas en forma de flecha hacia la izquierda.
  options:
    - right: Sí, y además informa del sentido de la circulación.
    - wrong: No, marca el trazado de una curva y su sentido.
    - wrong: Sí, si hay operarios trabajando; en otro caso, no.
  explanation: >-
    Es un panel direccional provisional, y hace dos cosas: cierra el paso, haya o no operarios, e indica
    hacia dónde seguir. El que solo marca el trazado de una curva, sin prohibir nada, es el panel
    direccional permanente.
  sources: [RGC anexo I.3.1.1.3, RGC anexo I.3.1.2.3]
  frequent: true

- id: senales-106
  section: Qué señal manda
  text: Si una hilera de luces amarillas puestas en el suelo separa su carril del contiguo, ¿puede pasar entre ellas con su motocicleta?
  options:
    - wrong: Sí, con precaución y despacio.
    - wrong: No si son fijas; sí si son intermitentes.
    - right: No, sean fijas o intermitentes.
  explanation: >-
    Las luces amarillas de balizamiento, fijas o intermitentes, prohíben cruzar la línea imaginaria que las
    une, igual que los conos. No son un semáforo en amarillo intermitente, que solo pide precaución.
  sources: [RGC anexo I.3.1.1.6]

- id: senales-107
  section: Obligación e indicación
  text: Esta señal obliga a circular por la calzada a cuya entrada está situada a las motocicletas...
  picture:
    name: sign-r-405
    alt: Señal circular azul con una moto blanca y su conductor, que lleva casco.
  options:
    - wrong: de dos ruedas y a las provistas de sidecar.
    - right: de dos ruedas, pero no a las que llevan sidecar.
    - wrong: de dos ruedas y también a los ciclomotores.
  explanation: >-
    El círculo azul es una obligación, no un consejo, y se dirige a las motos de dos ruedas y a los
    vehículos de tres ruedas asimilados. La moto con sidecar sigue la señal del coche. Los ciclomotores
    tienen otra, en la que el vehículo se dibuja sin nadie encima.
  sources: [Señal R-405, Señal R-404, Señal R-407b]
  frequent: true

- id: senales-108
  section: Semáforos
  text: Circula con su motocicleta por el carril derecho. ¿A qué le obliga la luz encendida sobre él?
  picture:
    name: view-lane-cross
    alt: Desde la moto, un pórtico sobre dos carriles, con un aspa roja sobre el derecho y una flecha verde hacia abajo sobre el izquierdo.
  options:
    - wrong: A detenerse en el carril hasta que se apague.
    - wrong: A aminorar la marcha, sin cambiar de carril.
    - right: A abandonar el carril lo antes posible.
  explanation: >-
    El aspa roja prohíbe ocupar el carril sobre el que está, y quien ya va por él debe dejarlo en el tiempo
    más breve posible. No ordena detenerse, como haría la luz roja de un semáforo circular.
  sources: [RGC anexo I.4.3.a]
  frequent: true

- id: senales-109
  section: Tipos de vía y carteles
  text: Esta señal indica la proximidad de...
  picture:
    name: sign-s-25
    alt: Señal cuadrada azul con una flecha recta de la que sale un ramal a la derecha, que la cruza y vuelve hacia abajo.
  options:
    - right: una salida para cambiar de sentido a distinto nivel.
    - wrong: un lugar para cambiar de sentido al mismo nivel.
    - wrong: una salida que conduce a una calzada sin continuación.
  explanation: >-
    El ramal sale por la derecha y cruza la vía por encima o por debajo: es un cambio de sentido a distinto
    nivel. El que se hace al mismo nivel se anuncia con una sola flecha en forma de U.
  sources: [Señal S-25, Señal S-22]

- id: senales-110
  section: Otras prohibiciones
  text: Si la señal de separación mínima entre vehículos no lleva ninguna cifra, ¿qué distancia debe guardar con su motocicleta?
  options:
    - wrong: Al menos 50 metros, salvo para adelantar.
    - right: La distancia de seguridad que exigen las normas.
    - wrong: Al menos 100 metros, como en un túnel.
  explanation: >-
    Sin cifra, la señal no fija unos metros concretos: recuerda que hay que guardar la distancia de
    seguridad que exigen las normas. Con cifra, esa es la separación mínima, salvo para adelantar.
  sources: [Señal R-300]

- id: senales-111
  section: Señales de peligro
  text: Esta señal advierte del peligro por la proximidad de...
  picture:
    name: sign-p-15
    alt: Señal triangular con borde rojo y una franja negra horizontal con dos ondulaciones.
  options:
    - wrong: dos cambios de rasante seguidos y sin visibilidad.
    - wrong: un desnivel a lo largo de uno de los lados de la vía.
    - right: un resalte, un badén o pavimento en mal estado.
  explanation: >-
    Es la señal de perfil irregular, que sirve para cualquiera de esas tres cosas. Las dos ondas no cuentan
    obstáculos ni representan cambios de rasante. El desnivel a lo largo de la vía es el escalón lateral.
  sources: [Señal P-15, Señal P-30]

- id: senales-112
  section: Vías reservadas y fin de obligación
  text: ¿Puede seguir adelante con una motocicleta de dos ruedas después de esta señal?
  picture:
    name: sign-r-508
    alt: Señal circular azul con una moto blanca y su conductor, cruzada por una franja roja.
  options:
    - right: Sí, indica que la calzada deja de ser obligatoria para usted.
    - wrong: No, a partir de ella se prohíbe la entrada a las motocicletas.
    - wrong: Sí, pero desde ahí debe circular por el arcén.
  explanation: >-
    Un círculo azul tachado y sin borde rojo pone fin a una obligación;
    este, nuevo en 2025, a la calzada
    obligatoria para motos de dos ruedas. No prohíbe nada: la entrada prohibida tiene fondo blanco y borde
    rojo.
  sources: [Señal R-508, Señal R-104]
  reform: true
  frequent: true

- id: senales-113
  section: Paneles y controles
  text: ¿De qué informa este cartel?
  picture:
    name: sign-s-991c
    alt: Cartel blanco con un semáforo con la luz roja encendida, unas ondas y tres vehículos.
  options:
    - wrong: De un semáforo que se pone en rojo si se rebasa la velocidad.
    - right: De un dispositivo que controla el paso con el semáforo en rojo.
    - wrong: De un semáforo que se pone en verde al detectar vehículos.
  explanation: >-
    Las ondas dirigidas a los vehículos anuncian un control, y el dibujo de la izquierda dice qué se
    vigila: aquí, quién se salta el semáforo. Hay carteles parecidos para el stop, la separación mínima y
    la velocidad.
  sources: [Señal S-991c]
  reform: true
  frequent: true

- id: senales-114
  section: Paneles y controles
  text: ¿Le obliga esta señal, con su panel, a no rebasar los 50 km/h?
  picture:
    name: sign-limit-in-fog
    alt: Una señal de velocidad máxima de 50 y, debajo, un panel blanco con un vehículo medio oculto por líneas horizontales.
  options:
    - wrong: Sí, siempre, porque en el tramo suele haber niebla.
    - wrong: No, con ese panel pasa a ser una recomendación.
    - right: Sí, pero únicamente cuando haya niebla.
  explanation: >-
    El panel limita la señal de encima a los momentos en que hay niebla; entonces es una prohibición, no un
    consejo. Hay paneles equivalentes para la lluvia y para la nieve.
  sources: [Señal S-890c, Señal R-301]
  reform: true

- id: senales-115
  section: Tipos de vía y carteles
  text: En la carretera que comienza con esta señal, el carril central...
  picture:
    name: sign-s-1c
    alt: Señal rectangular blanca con el texto «Carretera 2+1» y el dibujo de una calzada de tres carriles.
  options:
    - right: sirve para adelantar y se asigna de forma alterna a cada sentido.
    - wrong: pueden usarlo a la vez los vehículos de ambos sentidos para adelantar.
    - wrong: está reservado a los vehículos con dos o más ocupantes.
  explanation: >-
    Una carretera 2+1 tiene tres carriles y doble sentido. El central facilita los adelantamientos y
    pertenece en unos tramos a un sentido y en otros al contrario, nunca a los dos a la vez. Las cifras
    cuentan carriles, no ocupantes.
  sources: [Señal S-1c]
  reform: true
  frequent: true

- id: senales-116
  section: Vías reservadas y fin de obligación
  text: ¿Puede utilizar una motocicleta eléctrica la vía señalizada de este modo?
  picture:
    name: sign-s-38
    alt: Señal cuadrada azul con un patinete con enchufe y una bicicleta.
  options:
    - wrong: Sí, a 25 km/h como máximo.
    - right: No, ni tampoco un ciclomotor.
    - wrong: No, pero un ciclomotor sí.
  explanation: >-
    La vía se reserva a los ciclos y a los vehículos de movilidad personal, como los patinetes eléctricos,
    y queda prohibida a todos los demás. El enchufe es parte del dibujo del patinete: no abre la vía a
    motos ni a ciclomotores eléctricos.
  sources: [Señal S-38]
  reform: true
  frequent: true

- id: senales-117
  section: Marcas viales
  text: Estas marcas viales le advierten de que se aproxima a...
  picture:
    name: view-dragons-teeth
    alt: Desde la moto, dos filas de triángulos blancos, pintados en los bordes del carril, que apuntan hacia su centro.
  options:
    - wrong: una curva o un puente.
    - wrong: un peaje o una zona de frenado de emergencia.
    - right: una travesía o una vía urbana.
  explanation: >-
    Estos triángulos, llamados «dientes de dragón», avisan de que llega una travesía o una calle, donde
    hay que reducir mucho la velocidad y extremar la precaución. Las curvas de especial riesgo se
    anuncian con las marcas de guiado para motoristas.
  sources: [RGC anexo I.M-8.1, RGC anexo I.M-8.4]
  reform: true

- id: senales-118
  section: Tipos de vía y carteles
  text: En este cartel de una glorieta, ¿qué significa que unos destinos aparezcan sobre fondo azul?
  picture:
    name: sign-s-203
    alt: Cartel blanco con el esquema de una glorieta. Manzanares y Albacete figuran sobre fondo azul; Arenas y Daimiel, sobre blanco.
  options:
    - right: Que esa salida conduce hacia una autopista o autovía.
    - wrong: Que esa salida es obligatoria para los automóviles.
    - wrong: Que esa salida es un desvío provisional o de obras.
  explanation: >-
    En los carteles de orientación, el azul corresponde a autopistas y autovías, y el blanco, a las demás
    carreteras. No impone ninguna obligación. Los desvíos por obras se indican sobre fondo amarillo.
  sources: [Señal S-200, Señal S-203, RGC anexo I.5.2.5]
  frequent: true

- id: senales-119
  section: Obligación e indicación
  text: En la zona que comienza con esta señal, ¿tienen prioridad los peatones?
  picture:
    name: sign-s-47
    alt: Señal cuadrada azul con un coche, un ciclista, un adulto con un niño y un límite de 20.
  options:
    - wrong: Sí, en las aceras y en los pasos, pero no en el resto.
    - right: Sí, en toda la zona de circulación.
    - wrong: No, la tienen los ciclistas.
  explanation: >-
    En una zona de coexistencia los peatones tienen prioridad y pueden usar toda la calle, por lo que no se
    pintan pasos para ellos. Los vehículos van a 20 km/h como máximo y solo estacionan en los lugares
    señalizados.
  sources: [Señal S-47]
  reform: true

- id: senales-120
  section: Marcas viales
  text: Ante estas marcas viales debe disminuir la velocidad, porque se acerca a...
  picture:
    name: view-jagged-edges
    alt: Desde la moto, una calle en la que los dos bordes del carril son líneas blancas quebradas, en zigzag.
  options:
    - wrong: un estrechamiento de la calzada o del arcén.
    - wrong: un paso a nivel o un puente.
    - right: un paso para peatones o ciclistas.
  explanation: >-
    Las líneas de borde quebradas, recogidas en el catálogo de 2025, anuncian un paso para peatones o para
    ciclistas y piden menos velocidad y más atención. No son el zigzag amarillo, que prohíbe estacionar.
  sources: [RGC anexo I.M-8.2, RGC anexo I.M-7.9]
  reform: true

- id: senales-121
  section: Paneles y controles
  text: En el tramo que anuncia este cartel, ¿qué separación debe dejar con su motocicleta respecto al vehículo que le precede?
  picture:
    name: sign-s-992a
    alt: Cartel blanco con los textos «Precaución, colisiones por alcances» y «distancia mínima entre vehículos». Debajo, dos coches con dos ángulos entre ellos.
  options:
    - wrong: Al menos dos veces la longitud de un turismo.
    - wrong: La que estime segura, pues el cartel es para los turismos.
    - right: Al menos dos de las marcas en forma de V pintadas en el carril.
  explanation: >-
    Los ángulos del cartel son galones, unas marcas pintadas en el carril, y hay que dejar con el de
    delante tantos como muestre. Aunque dibuje coches, vale para cualquier vehículo. El mismo cartel se
    usa en autopistas y autovías, en azul, y en túneles.
  sources: [Señal S-992a, Señal S-992d]
  reform: true

- id: senales-122
  section: Tipos de vía y carteles
  text: Fuera de poblado, y si ninguna otra señal la modifica, ¿cuál es la velocidad máxima de una motocicleta en la vía que comienza con esta señal?
  picture:
    name: sign-s-1b
    alt: Señal rectangular blanca con el texto «Multicarril» y dos calzadas que llegan a una glorieta.
  options:
    - right: 90 km/h.
    - wrong: 100 km/h.
    - wrong: 120 km/h.
  explanation: >-
    Una carretera multicarril tiene varios carriles por sentido, pero no es autopista ni autovía, así
    que rige el límite de las convencionales: 90 km/h. Solo llega a 100 si los sentidos están separados
    físicamente y el titular de la vía lo señaliza.
  sources: [Señal S-1b, RGC art. 48.1.a, LSV anexo I.69]
  reform: true

- id: senales-123
  section: Tipos de vía y carteles
  text: En una autovía, este cartel sobre la calzada indica una salida...
  picture:
    name: sign-s-352
    alt: Cartel blanco con el número de salida 48, el nombre de una población y una flecha hacia abajo, sin ninguna distancia.
  options:
    - wrong: inmediata hacia otra autovía o una autopista.
    - right: inmediata hacia una carretera convencional o multicarril.
    - wrong: a 1.000 metros hacia una carretera convencional o multicarril.
  explanation: >-
    Sin distancia, el cartel está en el punto donde hay que desviarse; los que anuncian la salida con
    antelación dicen cuánto falta. El color corresponde a la vía a la que se sale: blanco para una
    carretera convencional o multicarril, y azul para una autopista o autovía.
  sources: [Señal S-352, Señal S-353]
