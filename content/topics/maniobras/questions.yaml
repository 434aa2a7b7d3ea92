- id: maniobras-001
  section: Antes de cualquier maniobra
  text: ¿En qué orden debe actuar para cambiar de carril con su motocicleta?
  options:
    - wrong: Señalizar, observar el tráfico y desplazarse.
    - right: Observar el tráfico, señalizar y desplazarse.
    - wrong: Observar el tráfico, desplazarse y señalizar.
  explanation: >-
    Primero se comprueba que la maniobra es posible, con los retrovisores y un vistazo al ángulo
    muerto; después se avisa con antelación y, por último, se ejecuta. Una señal hecha cuando la
    moto ya se ha movido no previene a nadie.
  sources: [RGC art. 74.2, RGC art. 109.1]
  frequent: true

- id: maniobras-013
  section: Cómo se adelanta
  text: ¿Puede adelantar con su motocicleta a un camión lento por un arcén ancho y despejado?
  options:
    - wrong: Sí, dejando 1,5 metros de separación.
    - wrong: Sí, sin superar los 30 km/h.
    - right: No, está prohibido.
  explanation: >-
    El arcén no es un carril de adelantamiento: al camión se le pasa por la izquierda, cuando se
    pueda. Los 30 km/h corresponden a otro caso, el de los tramos habilitados y señalizados para
    motos mientras el tráfico está detenido por un atasco.
  sources: [RGC art. 82.1, RGC art. 30.1, RGC art. 36.3]
  frequent: true

- id: maniobras-018
  section: Separación y velocidad al adelantar
  text: Fuera de poblado, ¿qué separación lateral mínima debe dejar al adelantar a este turismo con su motocicleta de dos ruedas?
  picture:
    name: road-pass-car
    alt: Una motocicleta adelanta a un turismo en una carretera de doble sentido. La separación lateral entre ambos está marcada con una interrogación.
  options:
    - right: 1,5 metros.
    - wrong: 1 metro.
    - wrong: Una proporcional a la velocidad.
  explanation: >-
    Fuera de poblado, un vehículo de dos ruedas deja al menos 1,5 metros al adelantar a cualquier
    otro, contando con las partes más salientes. El margen suficiente, sin cifra, es lo que se pide
    entre turismos, o a la moto que adelanta a un coche en poblado.
  sources: [RGC art. 85.5]
  frequent: true

- id: maniobras-002
  section: Antes de cualquier maniobra
  text: Al adelantar a una fila de camiones en una autovía, el indicador de dirección izquierdo debe apagarse...
  options:
    - wrong: al rebasar al último de los camiones.
    - wrong: en el momento de iniciar el regreso al carril derecho.
    - right: al situarse en el carril izquierdo.
  explanation: >-
    El intermitente avisa del desplazamiento lateral, no de todo el adelantamiento. Se apaga al
    tomar la nueva trayectoria y, para regresar, se enciende el derecho. Dejarlo puesto anunciaría
    otro desplazamiento a la izquierda.
  sources: [RGC art. 109.2.a, RGC art. 85.3]

- id: maniobras-004
  section: Antes de cualquier maniobra
  text: ¿Qué debe hacer el conductor de la motocicleta 1 para incorporarse a la autovía cuando se acerca el turismo 2?
  picture:
    name: road-acceleration-lane
    alt: La motocicleta 1 va por un carril de aceleración con el intermitente izquierdo encendido. El turismo 2 se acerca por el carril derecho de la autovía.
  options:
    - wrong: Entrar primero, porque ya ha señalizado la maniobra.
    - wrong: Continuar por el arcén hasta que encuentre un hueco.
    - right: Cederle el paso, deteniéndose si es necesario.
  explanation: >-
    Quien se incorpora cede el paso. Se observa al principio del carril de aceleración, deteniéndose
    si hace falta, y luego se gana velocidad. El turismo debe facilitar la entrada si puede, pero el
    intermitente no le quita la prioridad.
  sources: [RGC art. 72.1, RGC art. 72.4, RGC art. 73.1]

- id: maniobras-103
  section: Antes de cualquier maniobra
  text: Si para adelantar le basta con desplazar la motocicleta dentro de su carril, ¿debe utilizar el indicador de dirección?
  options:
    - wrong: No, solo se exige al cambiar de carril.
    - right: Sí, todo desplazamiento lateral debe advertirse.
    - wrong: Sí, pero únicamente fuera de poblado.
  explanation: >-
    Lo que se avisa es el desplazamiento lateral, se cruce o no una línea y en cualquier vía. Una
    moto puede moverse más de un metro sin salir del carril, y quien viene detrás necesita saberlo.
  sources: [RGC art. 109.1, RGC art. 82.4]
  frequent: true

- id: maniobras-104
  section: Antes de cualquier maniobra
  text: Para poder maniobrar con seguridad en motocicleta, la observación del tráfico debe ser...
  options:
    - right: continua, hacia delante, hacia atrás y a los lados.
    - wrong: continua hacia delante, y hacia atrás solo antes de girar.
    - wrong: continua hacia delante y a los lados, sin atender a quienes le siguen.
  explanation: >-
    La situación cambia en segundos, y un imprevisto puede obligar a frenar o esquivar sin tiempo
    para mirar. Por eso se vigila todo el entorno sin interrupción, con vistazos breves y frecuentes
    a los retrovisores.

- id: maniobras-009
  section: Giros y cambio de sentido
  text: Como norma general, ¿puede efectuar un cambio de sentido en un paso para peatones señalizado?
  options:
    - wrong: Sí, porque ahí solo se prohíbe adelantar.
    - right: No.
      was: No, ahí está prohibido.
    - wrong: Sí, a paso de persona y señalizando.
  explanation: >-
    El cambio de sentido está prohibido, salvo autorización expresa, allí donde lo está el
    adelantamiento, y eso incluye los pasos para peatones y sus proximidades. No importa que el paso
    esté vacío ni que se gire muy despacio.
  sources: [RGC art. 79.1, RGC art. 87.1.b]

- id: maniobras-010
  section: Giros y cambio de sentido
  text: Si al esperar en la calzada para cambiar de sentido impide avanzar a los vehículos que le siguen, debe...
  options:
    - wrong: permanecer junto al eje con el intermitente puesto.
    - wrong: cruzar al arcén izquierdo y esperar allí a tener hueco.
    - right: salir por la derecha, si es posible, y esperar.
  explanation: >-
    Si la espera bloquea a los de detrás, hay que salir de la calzada por el lado derecho, cuando
    sea posible, hasta que el tráfico permita la maniobra. El intermitente avisa, pero no justifica
    tener el carril cortado.
  sources: [RGC art. 78.1]

- id: maniobras-040
  section: Giros y cambio de sentido
  text: ¿Puede cambiar de sentido en un túnel de doble sentido, recto y bien iluminado?
  options:
    - right: No.
      was: No, debe continuar hasta salir del túnel.
    - wrong: Sí, porque hay buena visibilidad.
    - wrong: Sí, si la línea central es discontinua.
  explanation: >-
    En los túneles y pasos inferiores está prohibido cambiar de sentido, igual que parar, estacionar o dar
    marcha atrás. No importa que haya buena visibilidad ni que la línea sea discontinua: hay que salir y
    buscar un lugar permitido.
  sources: [RGC art. 79.1, RGC art. 95.6]

- id: maniobras-011
  section: Cómo se adelanta
  text: En esta calle, el turismo indica claramente que va a girar a la izquierda y queda espacio suficiente a su lado. ¿Por dónde puede adelantarlo?
  picture:
    name: road-car-signalling-left
    alt: "Un turismo, junto a la línea central y con el intermitente izquierdo encendido, llega a un cruce. Detrás va una motocicleta: la trayectoria 1 pasa por la izquierda del turismo y la 2, por su derecha, dentro del carril."
  options:
    - wrong: Por su izquierda, con la trayectoria 1.
    - right: Por su derecha, con la trayectoria 2.
    - wrong: Por ningún lado, al haber una intersección.
  explanation: >-
    A quien anuncia claramente un giro a la izquierda se le adelanta por la derecha, con la máxima
    precaución y si hay sitio. Es una de las excepciones a la prohibición de adelantar en
    intersecciones. Por la izquierda, la moto se cruzaría en su camino.
  sources: [RGC art. 82.2, RGC art. 87.1.c]

- id: maniobras-012
  section: Cómo se adelanta
  text: ¿Dónde puede adelantar por la derecha, si no hay peligro, a un turismo que sigue recto?
  options:
    - right: En poblado, con dos o más carriles marcados para su sentido.
    - wrong: En una autopista interurbana, si ese turismo ocupa el carril izquierdo.
    - wrong: En cualquier calle de sentido único, tenga o no carriles marcados.
  explanation: >-
    Dentro de poblado se permite si la calzada tiene al menos dos carriles para el mismo sentido
    delimitados por marcas; no basta con que sea de sentido único. Fuera de poblado no vale, aunque
    el otro ocupe indebidamente el carril izquierdo.
  sources: [RGC art. 82.1, RGC art. 82.3]
  frequent: true

- id: maniobras-014
  section: Cómo se adelanta
  text: En una autovía, ¿puede permanecer en el carril izquierdo tras un adelantamiento si enseguida va a efectuar otro?
  options:
    - right: Sí, si no molesta a quienes le siguen más deprisa.
    - wrong: No, debe volver al derecho tras cada vehículo.
    - wrong: Sí, mientras mantenga encendido el indicador de dirección.
  explanation: >-
    Con dos o más carriles para el mismo sentido se pueden enlazar adelantamientos sin regresar a la
    derecha, siempre que no se estorbe a vehículos más rápidos. El intermitente no se deja puesto,
    porque solo anuncia desplazamientos.
  sources: [RGC art. 83.1, RGC art. 109.2.a]

- id: maniobras-017
  section: Cómo se adelanta
  text: ¿A qué está obligado cuando advierte que un turismo se dispone a adelantarle?
  options:
    - wrong: A salir al arcén, si es transitable, para dejarle sitio.
    - right: A ceñirse al borde derecho de la calzada y no acelerar.
    - wrong: A aminorar la marcha hasta que el otro termine.
  explanation: >-
    Quien va a ser adelantado se ciñe al borde derecho de la calzada y no aumenta la velocidad ni
    dificulta la maniobra. Reducir solo es obligatorio si surge un peligro, y el arcén no forma
    parte de la calzada.
  sources: [RGC art. 86.1, RGC art. 86.2]

- id: maniobras-020
  section: Separación y velocidad al adelantar
  text: Dentro de poblado, al adelantar con su motocicleta a un turismo en marcha, la norma le exige una separación lateral...
  options:
    - wrong: de 1,5 metros como mínimo.
    - right: suficiente para hacerlo con seguridad.
    - wrong: de 1 metro como mínimo.
  explanation: >-
    En poblado no hay una cifra para adelantar a un turismo: el margen debe ser suficiente, y será
    mayor cuanto más deprisa se circule. Los 1,5 metros se exigen a la moto fuera de poblado y, en
    toda vía, con ciclistas, peatones o ciclomotores.
  sources: [RGC art. 85.1, RGC art. 85.4, RGC art. 85.5]
  frequent: true

- id: maniobras-021
  section: Separación y velocidad al adelantar
  text: Circula a 80 km/h por esta carretera interurbana, limitada a 90 km/h. ¿A qué velocidad máxima puede adelantar al ciclista?
  picture:
    name: road-pass-cyclist
    alt: Una motocicleta adelanta a un ciclista por el carril contrario de una carretera de doble sentido.
  options:
    - wrong: A 60 km/h.
    - wrong: A 90 km/h.
    - right: A 70 km/h.
  explanation: >-
    Fuera de poblado, a un ciclista se le adelanta al menos 20 km/h por debajo del límite de la vía.
    La resta se hace sobre el límite, 90, y no sobre la velocidad que se llevaba, así que el máximo
    es 70 km/h.
  sources: [RGC art. 85.4]
  reform: true
  frequent: true

- id: maniobras-022
  section: Separación y velocidad al adelantar
  text: En esta avenida, ¿puede adelantar al ciclista por la trayectoria 1, sin abandonar del todo su carril?
  picture:
    name: road-pass-cyclist-two-lanes
    alt: Avenida con dos carriles por sentido y un ciclista en el derecho. La trayectoria 1 de la motocicleta lo pasa dentro de ese carril; la 2, por el carril izquierdo.
  options:
    - right: No, debe cambiar por completo de carril.
    - wrong: Sí, dejando 1,5 metros de separación.
    - wrong: No, salvo que circule 20 km/h por debajo del límite.
  explanation: >-
    Cuando la calzada tiene más de un carril por sentido es obligatorio el cambio completo de
    carril, también en ciudad y también para las motos. Dejar 1,5 metros ocupando parte del carril
    contiguo solo basta si hay uno por sentido.
  sources: [RGC art. 85.4, LSV art. 35.4]
  reform: true

- id: maniobras-023
  section: Separación y velocidad al adelantar
  text: En una calle de un carril por sentido, ¿qué separación lateral debe dejar al adelantar a un coche de caballos?
  options:
    - wrong: Una proporcional a su velocidad, sin mínimo fijo.
    - right: Al menos 1,5 metros, igual que en carretera.
    - wrong: Al menos 1 metro, por estar en poblado.
  explanation: >-
    Con vehículos de tracción animal, animales, peatones, ciclomotores, patinetes y ciclistas se
    dejan 1,5 metros en todas las vías. Antes, a un carro se le podía adelantar en poblado con un
    margen sin cifra fija, pero ya no.
  sources: [RGC art. 85.4]
  reform: true

- id: maniobras-025
  section: Separación y velocidad al adelantar
  text: En esta carretera limitada a 90 km/h, ¿cómo debe rebasar al turismo averiado que ocupa su carril?
  picture:
    name: road-broken-down-car
    alt: Un turismo con las luces de emergencia y una baliza en el techo está inmovilizado en el carril. Una motocicleta va a rodearlo por el carril contrario.
  options:
    - wrong: A 1,5 metros como mínimo y hasta a 90 km/h.
    - wrong: A 1 metro como mínimo y a 70 km/h como máximo.
    - right: A 1,5 metros como mínimo y a 70 km/h como máximo.
  explanation: >-
    Ante un vehículo averiado o accidentado que ocupa el carril se exigen dos cosas: 1,5 metros de
    separación y circular al menos 20 km/h por debajo del límite. Ya no basta con apartarse, porque puede
    haber personas a su alrededor y hay que estar listo para detenerse.
  sources: [RGC art. 88.1]
  reform: true

- id: maniobras-026
  section: Separación y velocidad al adelantar
  text: En una avenida limitada a 50 km/h, una grúa ocupa parte de su carril mientras auxilia a un vehículo. ¿A qué velocidad máxima puede rebasarla?
  options:
    - right: A 30 km/h.
    - wrong: A 40 km/h.
    - wrong: A 50 km/h.
  explanation: >-
    Al rebasar a un vehículo inmovilizado en el carril por un servicio de auxilio, urgencia o
    mantenimiento se circula al menos 20 km/h por debajo del límite, también en ciudad. La reducción
    que solo rige fuera de poblado es la de adelantar a ciclistas o peatones.
  sources: [RGC art. 88.1, RGC art. 85.4]
  reform: true

- id: maniobras-027
  section: Separación y velocidad al adelantar
  text: Para adelantar a unos ciclistas debe invadir el sentido contrario, y entorpecería a un ciclomotor que viene de frente por su arcén. ¿Puede adelantar?
  options:
    - wrong: Sí, porque el ciclomotor va fuera de la calzada.
    - wrong: Sí, si se lo advierte con señales acústicas o luminosas.
    - right: No, debe esperar a que pase.
  explanation: >-
    Está prohibido adelantar poniendo en peligro o entorpeciendo a quien circula en sentido
    contrario, incluso si va por el arcén. Antes esa frase solo nombraba a los ciclistas; ahora
    protege a cualquiera.
  sources: [RGC art. 85.4]
  reform: true

- id: maniobras-105
  section: Separación y velocidad al adelantar
  text: En una autopista, fuera de poblado, adelanta a un autobús con su motocicleta de dos ruedas. ¿Le basta con una separación lateral proporcional a la velocidad?
  options:
    - wrong: Sí, porque cada uno circula por su carril.
    - wrong: No, debe dejar al menos 2 metros.
    - right: No, debe dejar al menos 1,50 metros.
  explanation: >-
    Fuera de poblado, quien adelanta sobre dos ruedas deja 1,50 metros como mínimo a cualquier
    vehículo, también en autopista y aunque vayan por carriles distintos. El margen sin cifra solo
    vale en poblado.
  sources: [RGC art. 85.5]
  frequent: true

- id: maniobras-029
  section: Dónde no se puede adelantar
  text: ¿Puede adelantar al turismo en este lugar, si circula muy despacio y no se ve a ningún peatón?
  picture:
    name: road-overtake-zebra
    alt: Una motocicleta se dispone a adelantar a un turismo que está llegando a unas bandas blancas anchas pintadas de acera a acera. La línea central es discontinua.
  options:
    - wrong: Sí, a una velocidad que le permita detenerse.
    - right: No, está prohibido aunque nadie cruce.
    - wrong: Sí, porque la línea central es discontinua.
  explanation: >-
    No se puede adelantar en un paso para peatones señalizado ni en sus proximidades: el otro
    vehículo puede tapar a alguien que cruza. La antigua excepción de hacerlo tan despacio que diera
    tiempo a detenerse ha desaparecido.
  sources: [RGC art. 87.1.b]
  reform: true
  frequent: true

- id: maniobras-030
  section: Dónde no se puede adelantar
  text: ¿A qué vehículos puede adelantar al llegar al lugar que anuncia esta señal?
  picture:
    name: sign-p-8
    alt: Señal triangular de borde rojo con un tren negro visto de frente.
  options:
    - wrong: A los de dos ruedas, avisándoles antes.
    - wrong: A cualquiera, si no se acerca ningún tren.
    - right: A ninguno, ni siquiera a los de dos ruedas.
  explanation: >-
    La señal anuncia un paso a nivel sin barreras. En los pasos a nivel y sus proximidades está prohibido
    adelantar, venga o no un tren. Antes se permitía pasar a vehículos de dos ruedas tras avisarles, pero
    esa excepción se ha suprimido. Tampoco se adelanta en los cruces con vías ciclistas.
  sources: [RGC art. 87.1.b, Señal P-8]
  reform: true

- id: maniobras-031
  section: Dónde no se puede adelantar
  text: En una recta con línea continua, ¿puede invadir el sentido contrario para adelantar a un tractor agrícola muy lento, si comprueba que no hay riesgo?
  options:
    - right: Sí, la norma lo permite con los vehículos agrícolas.
    - wrong: No, esa excepción no incluye a los tractores.
    - wrong: No, debe esperar a que el tractor se detenga.
  explanation: >-
    Los vehículos especiales agrícolas se han sumado, con los patinetes, a los usuarios lentos que
    se pueden adelantar en un tramo prohibido, como ciclistas o ciclomotores. No hace falta que se
    detengan, pero sí asegurarse de que no hay peligro.
  sources: [RGC art. 88.2]
  reform: true

- id: maniobras-033
  section: Dónde no se puede adelantar
  text: En una curva de visibilidad reducida, con dos carriles para su sentido y los sentidos bien delimitados, ¿puede adelantar?
  options:
    - right: Sí, sin invadir el sentido contrario.
    - wrong: No.
    - wrong: No, salvo a vehículos de dos ruedas.
  explanation: >-
    En curvas y cambios de rasante sin visibilidad, el peligro es encontrarse con alguien de frente.
    Por eso se permite adelantar, a cualquier vehículo, si los sentidos están claramente delimitados
    y la maniobra se hace sin entrar en el contrario.
  sources: [RGC art. 87.1.a]

- id: maniobras-035
  section: Parada y estacionamiento
  text: Deja su motocicleta junto al bordillo, entra en una tienda y vuelve al cabo de un minuto. Ha realizado...
  options:
    - wrong: una parada.
    - wrong: una detención.
    - right: un estacionamiento.
  explanation: >-
    La parada exige dos condiciones: durar menos de dos minutos y no abandonar el vehículo. Al
    entrar en la tienda falla la segunda, así que es un estacionamiento. La detención la imponen el
    tráfico, una emergencia o una norma.
  sources: [LSV anexo I.80, LSV anexo I.81, LSV anexo I.82]

- id: maniobras-036
  section: Parada y estacionamiento
  text: ¿Dónde debe situar la motocicleta para efectuar una parada en una carretera convencional, fuera de poblado?
  options:
    - wrong: En la parte transitable del arcén derecho, con la señal de emergencia.
    - right: A la derecha, fuera de la calzada y del arcén transitable.
    - wrong: En la calzada, lo más cerca posible del borde derecho.
  explanation: >-
    En vías interurbanas se para y se estaciona fuera de la calzada, en el lado derecho y dejando
    libre la parte transitable del arcén, que otros necesitan para circular. Arrimarse al borde de
    la calzada es la regla de las vías urbanas.
  sources: [RGC art. 90.1]
  frequent: true

- id: maniobras-037
  section: Parada y estacionamiento
  text: En una calle de sentido único, sin señales que lo prohíban, ¿puede estacionar en el lado izquierdo?
  options:
    - right: Sí, puede hacerlo en cualquiera de los dos lados.
    - wrong: No, en ese lado solo se permite parar.
    - wrong: No, debe hacerlo en el derecho.
  explanation: >-
    En las vías urbanas se para y se estaciona junto al borde derecho, pero en las de sentido único
    vale también el izquierdo, haya o no sitio enfrente. En las de doble sentido hay que quedarse en
    el lado derecho.
  sources: [RGC art. 90.2]
  frequent: true

- id: maniobras-038
  section: Parada y estacionamiento
  text: Al estacionar y alejarse de su motocicleta, además de parar el motor, está obligado a...
  options:
    - wrong: atarla con una cadena a un elemento fijo.
    - right: tomar precauciones para que nadie la use sin permiso.
    - wrong: dejarla en punto muerto y sobre el caballete.
  explanation: >-
    Quien se aleja debe desconectar el arranque e impedir que el vehículo se use sin autorización,
    por ejemplo llevándose la llave y bloqueando la dirección. La norma no impone un antirrobo
    concreto ni un tipo de soporte.
  sources: [RGC art. 92.3.a]

- id: maniobras-107
  section: Parada y estacionamiento
  text: Al estacionar cuesta arriba una motocicleta provista de caja de cambios, ¿cómo debe dejar el cambio?
  options:
    - wrong: En punto muerto.
    - right: Con la primera velocidad engranada.
    - wrong: Con la relación de marchas más larga.
  explanation: >-
    En pendiente ascendente se deja puesta la primera, que con el motor parado bloquea la rueda
    trasera. En punto muerto la moto puede rodar y caerse del caballete, y una marcha larga la
    sujeta mucho menos.
  sources: [RGC art. 92.3.c]

- id: maniobras-039
  section: Dónde no parar ni estacionar
  text: Junto a esta señal, ¿puede inmovilizar su motocicleta unos segundos para que se baje el acompañante?
  picture:
    name: sign-r-308
    alt: Señal redonda de fondo azul y borde rojo, cruzada por una sola barra roja en diagonal.
  options:
    - wrong: No, prohíbe parar y estacionar.
    - wrong: Sí, y también estacionarla hasta cinco minutos.
    - right: Sí, porque solo prohíbe estacionar.
  explanation: >-
    Con una sola barra, la señal prohíbe estacionar en ese lado de la calzada, pero permite la
    parada: menos de dos minutos y sin abandonar la moto. La que prohíbe las dos cosas lleva un aspa
    roja.
  sources: [Señal R-308, Señal R-307, LSV anexo I.81]

- id: maniobras-041
  section: Dónde no parar ni estacionar
  text: ¿Cuándo se puede estacionar una motocicleta de dos ruedas sobre la acera?
  options:
    - right: Cuando lo permita la ordenanza municipal y no estorbe a los peatones.
    - wrong: Siempre que no haya plazas libres en la calzada.
    - wrong: Cuando la acera mida más de tres metros, en cualquier municipio.
  explanation: >-
    La regla general prohíbe estacionar en las aceras. Cada ayuntamiento puede permitirlo a los
    vehículos de dos ruedas mediante ordenanza, siempre que no se entorpezca a los peatones. Ni la
    anchura ni la falta de plazas lo autorizan por sí solas.
  sources: [RGC art. 94.2.e, RGC art. 156.2, LSV art. 40.2.e]
  frequent: true

- id: maniobras-042
  section: Dónde no parar ni estacionar
  text: ¿Está permitido esperar diez minutos a un amigo en esta posición, sin bajarse de la motocicleta?
  picture:
    name: road-double-parking
    alt: Una motocicleta con su conductor y los cuatro intermitentes encendidos está inmóvil en el carril, al lado de una fila de coches aparcados.
  options:
    - wrong: Sí, porque no abandona el vehículo.
    - right: No, porque estaría estacionado en doble fila.
    - wrong: Sí, con la señal de emergencia encendida.
  explanation: >-
    Una espera voluntaria de dos minutos o más es un estacionamiento, aunque el conductor siga sentado, y
    estacionar en doble fila está prohibido. Ahí solo cabría una parada breve que no obstaculizara. Las
    luces de emergencia no cambian nada. Sin el conductor, cuenta además como obstáculo grave.
  sources: [RGC art. 94.2.g, RGC art. 91.1, RGC art. 91.2.h, LSV anexo I.81, LSV anexo I.82]

- id: maniobras-043
  section: Dónde no parar ni estacionar
  text: ¿Qué uso puede hacer con su motocicleta de la zona de franjas blancas?
  picture:
    name: mark-hatching
    alt: Los dos sentidos de una carretera están separados por una zona de franjas blancas oblicuas rodeada por una línea continua. Una motocicleta circula a su lado.
  options:
    - wrong: Parar en ella, pero no estacionar.
    - wrong: Circular por ella para adelantar, sin detenerse.
    - right: Ninguno, no debe entrar en ella.
  explanation: >-
    Es un cebreado enmarcado por una línea continua, y una motocicleta no debe entrar en él ni para
    circular, ni para parar, ni para estacionar. Aunque parezca un espacio libre, sirve para separar
    y encauzar el tráfico.
  sources: [RGC anexo I.M-7.1, RGC art. 91.2.e]

- id: maniobras-044
  section: Dónde no parar ni estacionar
  text: En un viaje largo por autopista, para descansar unos minutos puede parar...
  options:
    - wrong: en el arcén, con el chaleco puesto.
    - right: solo en las zonas habilitadas para ello.
    - wrong: en el arcén de un carril de deceleración.
  explanation: >-
    En autopistas y autovías está prohibido parar y estacionar fuera de las zonas habilitadas, como
    las áreas de descanso o de servicio. El arcén queda para las emergencias, y ponerse el chaleco
    no convierte un descanso en una de ellas.
  sources: [RGC art. 94.1.g, RGC art. 94.2.a]

- id: maniobras-101
  section: Dónde no parar ni estacionar
  text: En una vía urbana sin sitio libre junto al bordillo, ¿está permitido efectuar una parada en doble fila para que baje un acompañante?
  options:
    - wrong: No, ni siquiera si el conductor sigue en su puesto.
    - wrong: Sí, si no pasa de cinco minutos y enciende la señal de emergencia.
    - right: Sí, si no obstaculiza la circulación ni crea peligro.
  explanation: >-
    Lo que se prohíbe en doble fila es estacionar. Una parada, de menos de dos minutos y sin abandonar el
    vehículo, se permite si no estorba ni supone un riesgo. Pero si hay sitio junto al bordillo hay que
    arrimarse a él, y el examen da entonces por incorrecta la doble fila.
  sources: [RGC art. 94.2.g, RGC art. 91.1, RGC art. 90.2, LSV anexo I.81]
  frequent: true

- id: maniobras-102
  section: Dónde no parar ni estacionar
  text: En poblado, ¿en qué caso prohíbe expresamente el Reglamento General de Circulación parar y estacionar en las proximidades de una intersección?
  options:
    - right: Cuando se dificulta el giro a otros vehículos.
    - wrong: Cuando la circulación está regulada por semáforos.
    - wrong: Cuando el vehículo queda a menos de 25 metros de ella.
  explanation: >-
    El Reglamento prohíbe las dos cosas si se dificulta el giro y, en vías interurbanas, si se crea
    peligro por falta de visibilidad. No habla de metros ni de semáforos. La Ley de Tráfico no pone
    condiciones: si el examen pregunta sin más si se puede parar o estacionar en un cruce, espera un no.
  sources: [RGC art. 94.1.d, RGC art. 94.2.a, LSV art. 40.1.d]
