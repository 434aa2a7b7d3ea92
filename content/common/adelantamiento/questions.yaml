- id: adelantamiento-001
  section: Antes de adelantar
  text: ¿Qué debe hacer si, cuando va a adelantar, el turismo que le sigue ya ha empezado a adelantarle?
  options:
    - wrong: Señalizar y salir, pues tiene preferencia quien va delante.
    - right: Esperar a que termine y comprobar de nuevo.
    - wrong: Acelerar y salir, si es posible, antes de que llegue a su altura.
  explanation: >-
    Antes de salir hay que asegurarse de que nadie que venga detrás ha iniciado ya el
    adelantamiento. Si lo ha hecho, se le deja terminar sin acelerar. El de delante solo tiene
    preferencia cuando avisa antes de que el otro empiece.
  sources: [RGC art. 84.3, RGC art. 86.2]

- id: adelantamiento-002
  section: Durante el adelantamiento
  text: Después de adelantar en una carretera de doble sentido, debe regresar a su carril...
  options:
    - wrong: de inmediato y con un desplazamiento rápido.
    - wrong: lo más tarde posible, si no viene nadie de frente.
    - right: tan pronto como sea posible y de modo gradual.
  explanation: >-
    Se vuelve a la derecha cuanto antes, con el intermitente y sin brusquedad. El adelantado no debe
    verse obligado a frenar ni a desviarse, y tampoco se puede seguir por el carril contrario porque
    esté libre.
  sources: [RGC art. 85.3]

- id: adelantamiento-003
  section: Antes de adelantar
  text: Si el turismo 1 quiere adelantar y el 2 ya ha encendido este indicador de dirección, ¿quién tiene preferencia?
  picture:
    name: road-overtake-signal-ahead
    alt: Tres turismos en fila en una carretera de doble sentido. El 2, en medio, lleva encendido el intermitente izquierdo. El 1 va el último.
  options:
    - right: El turismo 2.
    - wrong: El turismo 1, si circula más deprisa.
    - wrong: El que ocupe antes el carril izquierdo.
  explanation: >-
    Si el vehículo de delante ya ha indicado que va a desplazarse hacia el mismo lado, la
    preferencia es suya. Solo si pasa un tiempo prudencial y no sale se le puede adelantar,
    avisándole antes con el claxon o con luces.
  sources: [RGC art. 84.2]

- id: adelantamiento-004
  section: Antes de adelantar
  text: ¿Está permitido adelantar a varios vehículos en una sola maniobra en una carretera de doble sentido?
  options:
    - right: Sí, si tiene total seguridad de poder volver a la derecha sin peligro.
    - wrong: No.
    - wrong: Sí, a dos como máximo.
  explanation: >-
    No hay un número máximo. La condición es estar completamente seguro de que, si aparece alguien
    de frente, se podrá volver a la derecha sin perjudicar a ninguno de los adelantados.
  sources: [RGC art. 84.1]

- id: adelantamiento-006
  section: Por la izquierda o por la derecha
  text: En esta calle de doble sentido, con espacio suficiente, ¿cómo debe adelantar el turismo al tranvía que marcha por la zona central?
  picture:
    name: road-overtake-tram
    alt: Un tranvía circula por el centro de una calle de doble sentido. La trayectoria 1 del turismo lo pasa por la izquierda y la 2, por la derecha.
  options:
    - wrong: Con la trayectoria 1.
    - right: Con la trayectoria 2.
    - wrong: Con cualquiera de las dos, indistintamente.
  explanation: >-
    Al tranvía que va por el centro de una vía de doble sentido se le adelanta por la derecha, con
    la máxima precaución. Es una excepción a la regla general: por la izquierda habría que meterse
    de lleno en el sentido contrario.
  sources: [RGC art. 82.2]

- id: adelantamiento-007
  section: Por la izquierda o por la derecha
  text: En una autovía saturada, con todos los carriles ocupados, ¿se considera adelantamiento que la fila derecha avance más deprisa que la izquierda?
  options:
    - right: No, y no se debe cambiar de carril para ganar puestos.
    - wrong: Sí, y está prohibido por hacerse por la derecha.
    - wrong: No, y se puede cambiar de fila para avanzar más.
  explanation: >-
    Cuando el tráfico llena la calzada y cada uno va al ritmo del de delante, que una fila corra más
    no es adelantar. En esa situación solo se cambia de carril para girar, salir de la calzada o
    tomar una dirección.
  sources: [RGC art. 83.2]
  frequent: true

- id: adelantamiento-008
  section: Por la izquierda o por la derecha
  text: ¿Comete una infracción quien, por un carril de deceleración, avanza más deprisa que un camión que sigue por la autopista?
  options:
    - wrong: Sí, porque lo adelanta por la derecha fuera de poblado.
    - right: No, porque no se considera adelantamiento.
    - wrong: Sí, por tratarse de una autopista.
  explanation: >-
    Ir más deprisa por un carril de aceleración, de deceleración o reservado que por los normales, o
    al revés, no es un adelantamiento. Por eso, tampoco en autopista se aplica la prohibición de
    pasar por la derecha.
  sources: [RGC art. 83.3]
  frequent: true

- id: adelantamiento-010
  section: Durante el adelantamiento
  text: Los vehículos obligados a circular por el arcén, salvo las bicicletas, no pueden adelantar si la marcha en paralelo excede de...
  options:
    - right: 15 segundos o de 200 metros.
    - wrong: 20 segundos o de 150 metros.
    - wrong: 30 segundos o de 300 metros.
  explanation: >-
    Ciclomotores, carros y demás usuarios del arcén son lentos, y un adelantamiento largo entre
    ellos tapona la vía. Por eso no pueden ir emparejados más de 15 segundos ni más de 200 metros. A
    las bicicletas no se les aplica.
  sources: [RGC art. 36.5]

- id: adelantamiento-011
  section: Separación lateral
  text: Fuera de poblado, al adelantar con su turismo a un camión, ¿qué separación lateral debe dejar?
  options:
    - wrong: 1,5 metros como mínimo.
    - wrong: 1 metro como mínimo.
    - right: La suficiente para hacerlo con seguridad.
  explanation: >-
    Para que un turismo adelante a un camión no hay una cifra: el margen debe ser suficiente, mayor
    cuanto más deprisa se vaya. Los 1,5 metros se exigen con ciclistas, peatones y similares, o cuando
    quien adelanta fuera de poblado va sobre dos ruedas.
  sources: [RGC art. 85.1, RGC art. 85.4, RGC art. 85.5]

- id: adelantamiento-012
  section: Cuando te adelantan
  text: ¿Qué debe hacer si, mientras le adelantan, aparece un vehículo de frente y quien le adelanta sigue acelerando para terminar?
  options:
    - wrong: Mantener exactamente la misma velocidad.
    - right: Disminuir la velocidad.
    - wrong: Acelerar para dejarle hueco detrás.
  explanation: >-
    Si durante el adelantamiento surge un peligro, el adelantado está obligado a reducir para que el otro
    termine antes. Solo queda libre de hacerlo cuando el otro desiste claramente y reducir sería
    peligroso; aun así, debe facilitarle la vuelta a su carril.
  sources: [RGC art. 86.2]
  frequent: true

- id: adelantamiento-013
  section: Cuando te adelantan
  text: ¿Qué le indica el conductor de un camión que no puede ceñirse por completo al borde derecho y, sin ir a girar ni a parar, enciende el intermitente derecho?
  options:
    - wrong: Que viene un vehículo de frente.
    - right: Que puede adelantarlo.
    - wrong: Que debe aumentar la distancia de seguridad.
  explanation: >-
    El conductor de un vehículo pesado o lento que no puede arrimarse del todo indica que se le
    puede adelantar con el intermitente derecho o moviendo el brazo de atrás adelante. Aun así,
    quien adelanta debe comprobarlo.
  sources: [RGC art. 86.1, RGC art. 86.3]

- id: adelantamiento-014
  section: Cuando te adelantan
  text: El tráfico en sentido contrario impide adelantar con facilidad a un vehículo pesado y se forma una cola tras él. Su conductor debe...
  options:
    - right: aminorar la marcha o apartarse al arcén, si es practicable.
    - wrong: mantener su velocidad, sin pisar en ningún caso el arcén.
    - wrong: encender la señal de emergencia y continuar por su carril.
  explanation: >-
    Los vehículos pesados, muy grandes o con un límite de velocidad propio deben dejar paso cuando
    no se les puede adelantar sin peligro: reducen o se apartan al arcén. A los demás les basta con
    ceñirse al borde derecho.
  sources: [RGC art. 86.3]

- id: adelantamiento-015
  section: Dónde no se puede adelantar
  text: ¿Puede el turismo naranja adelantar detrás de este camión, que le tapa la vista de la carretera?
  picture:
    name: road-overtake-behind-lorry
    alt: Un camión adelanta a un turismo blanco por el carril contrario. Una flecha lleva al turismo naranja a colocarse detrás del camión.
  options:
    - wrong: Sí, guardando la distancia de seguridad.
    - wrong: Sí, porque la línea central es discontinua.
    - right: No, porque no ve la parte delantera de la vía.
  explanation: >-
    Está prohibido adelantar detrás de otro vehículo que, por su tamaño, impide ver hacia delante.
    Cuando el camión vuelva a su carril puede aparecer alguien de frente, y ya no habría tiempo de
    desistir.
  sources: [RGC art. 87.1.a]

- id: adelantamiento-016
  section: Dónde no se puede adelantar
  text: ¿Puede adelantar a un turismo en la intersección que anuncia esta señal?
  picture:
    name: sign-p-1
    alt: Señal triangular de borde rojo con una flecha gruesa vertical atravesada por un trazo horizontal más fino.
  options:
    - right: Sí, porque su calzada tiene prioridad señalizada.
    - wrong: No, allí solo puede adelantar a vehículos de dos ruedas.
    - wrong: No, solo se permite en las glorietas.
  explanation: >-
    En las intersecciones no se adelanta, pero hay excepciones. Una es que la calzada tenga
    prioridad y una señal lo indique, como hace esta. En ese caso se puede adelantar a cualquier
    vehículo, si nada más lo impide.
  sources: [RGC art. 87.1.c, Señal P-1]

- id: adelantamiento-017
  section: Dónde no se puede adelantar
  text: En un cruce de dos carreteras, sin señales y con buena visibilidad, ¿puede adelantar con su turismo a un vehículo que sigue recto?
  options:
    - wrong: Sí, porque hay buena visibilidad.
    - right: No, salvo que sea un vehículo de dos ruedas.
    - wrong: No, sea cual sea ese vehículo.
  explanation: >-
    En las intersecciones y sus proximidades está prohibido adelantar, aunque se vea que no viene
    nadie. Se exceptúa el adelantamiento a bicicletas, ciclomotores y motocicletas de dos ruedas,
    que apenas tapan la vista.
  sources: [RGC art. 87.1.c]

- id: adelantamiento-019
  section: Rebasar con línea continua
  text: Si no viene nadie de frente, ¿puede el turismo naranja rebasar como indica la flecha a los que esperan ante el semáforo?
  picture:
    name: road-overtake-queue
    alt: Dos turismos esperan ante un semáforo en rojo en una calle con línea continua. Una flecha lleva al turismo naranja por el carril contrario.
  options:
    - wrong: Sí, porque rebasar a vehículos inmovilizados no es adelantar.
    - wrong: Sí, dejando 1,5 metros de separación.
    - right: No, porque están inmovilizados por necesidades del tráfico.
  explanation: >-
    Donde está prohibido adelantar se puede invadir el sentido contrario para pasar un obstáculo o
    un vehículo inmovilizado, por ejemplo averiado. La excepción no vale para los que están
    detenidos por el tráfico: se espera tras ellos.
  sources: [RGC art. 88.2]

- id: maniobras-019
  section: Dónde no se puede adelantar
  text: En un túnel recto y bien iluminado, con un solo carril para cada sentido, ¿puede adelantar con su motocicleta a un turismo?
  options:
    - wrong: Sí, porque hay visibilidad suficiente.
    - wrong: Sí, si cabe sin invadir el sentido contrario.
    - right: No.
      was: No, aunque tenga buena visibilidad.
  explanation: >-
    En los túneles y pasos inferiores está prohibido adelantar cuando solo se dispone de un carril
    para el propio sentido. Ni la iluminación ni la estrechez de la moto lo cambian: harían falta al
    menos dos carriles en ese sentido.
  sources: [RGC art. 87.1.d, RGC art. 95.6]
  frequent: true

- id: maniobras-032
  section: Dónde no se puede adelantar
  text: Como excepción, está permitido adelantar a un turismo en una intersección cuando...
  options:
    - wrong: hay buena visibilidad en todas las direcciones.
    - wrong: quien adelanta es un vehículo de dos ruedas.
    - right: se trata de una glorieta.
  explanation: >-
    En las intersecciones no se adelanta, salvo en glorietas, con prioridad señalizada, por la
    derecha a quien gira a la izquierda o a vehículos de dos ruedas. Esta última excepción depende
    del vehículo adelantado: ir en moto no da ese derecho.
  sources: [RGC art. 87.1.c]

- id: adelantamiento-020
  section: Durante el adelantamiento
  text: Durante un adelantamiento, ¿qué velocidad debe llevar respecto a la del vehículo adelantado?
  options:
    - wrong: Una ligeramente superior, para poder desistir con facilidad.
    - right: Una notoriamente superior, sin rebasar el límite.
    - wrong: Una superior en al menos 20 km/h, aunque rebase el límite.
  explanation: >-
    Cuanto mayor es la diferencia de velocidad, menos tiempo se pasa en paralelo o en el carril contrario.
    La norma no fija una cifra ni permite superar el límite: si dentro de él no se saca ventaja clara, no
    se adelanta.
  sources: [RGC art. 85.1, LSV art. 21.1]
