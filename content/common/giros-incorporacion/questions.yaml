- id: giros-incorporacion-001
  section: Incorporarse a la circulación
  text: Al salir con su turismo de un estacionamiento, ¿quién debe ceder el paso si se acerca otro vehículo por detrás?
  options:
    - wrong: El otro, si usted ya ha encendido el indicador de dirección.
    - wrong: El otro, porque usted queda a su derecha.
    - right: Usted, que es quien se incorpora.
  explanation: >-
    Salir de un estacionamiento es incorporarse a la circulación, y quien se incorpora cede el paso
    a los que ya circulan. El intermitente es obligatorio, pero no da prioridad, y la regla de la
    derecha es para los cruces.
  sources: [RGC art. 72.1, RGC art. 72.3]
  frequent: true

- id: giros-incorporacion-002
  section: Marcha atrás
  text: Como norma general, ¿está permitido circular marcha atrás?
  options:
    - right: No, salvo que no haya otra salida o lo exija otra maniobra.
    - wrong: Sí, si se hace con precaución y no se recorren más de 15 metros.
    - wrong: No, salvo que la vía sea urbana o no haya otros vehículos cerca.
  explanation: >-
    Circular hacia atrás está prohibido. Solo se admite cuando no se puede avanzar, girar ni dar la
    vuelta, o como parte de otra maniobra, por ejemplo aparcar. Los 15 metros son un tope para esas
    maniobras, no un permiso general.
  sources: [RGC art. 80.1, RGC art. 80.2]
  frequent: true

- id: giros-incorporacion-003
  section: Girar a la derecha o a la izquierda
  text: Para efectuar un cambio de dirección a la derecha, como norma general, debe situar su turismo...
  options:
    - wrong: en el arcén derecho, siempre que sea posible.
    - right: lo más cerca posible del borde derecho de la calzada.
    - wrong: junto al eje de la calzada, para abrir el giro.
  explanation: >-
    El giro a la derecha se prepara con antelación, ciñéndose al borde derecho de la calzada. El
    arcén no forma parte de ella, y abrirse hacia el centro deja un hueco por el que puede colarse
    una bicicleta o una moto.
  sources: [RGC art. 75.1.b]

- id: giros-incorporacion-004
  section: Incorporarse a la circulación
  text: Al salir a una vía de uso público por un camino exclusivamente privado, ¿a qué velocidad debe hacerlo?
  options:
    - wrong: A una parecida a la de los vehículos que circulan por ella.
    - wrong: A la mitad del límite genérico de esa vía.
    - right: A una que le permita detenerse en el acto.
  explanation: >-
    Desde un camino privado se sale tan despacio que se pueda frenar al instante, porque nadie
    espera que aparezca un vehículo por ahí. Igualar la velocidad del tráfico es lo que se hace en
    un carril de aceleración.
  sources: [RGC art. 72.2]

- id: giros-incorporacion-005
  section: Incorporarse a la circulación
  text: ¿A quién debe ceder el paso el turismo 1, que sale de una finca privada para girar a la izquierda?
  picture:
    name: road-private-exit
    alt: El turismo 1 sale de una finca privada a una carretera de doble sentido. El turismo 2 se le acerca por la izquierda y el 3, por la derecha.
  options:
    - wrong: Solo al turismo 3, que llega por su derecha.
    - right: A los turismos 2 y 3.
    - wrong: Solo al turismo 2, que circula por el carril más próximo.
  explanation: >-
    Quien sale de un camino privado cede el paso a todos los que circulan por la vía pública, vayan
    en el sentido que vayan. No es un cruce entre iguales, así que no se aplica la prioridad de la
    derecha.
  sources: [RGC art. 72.2]

- id: giros-incorporacion-006
  section: Incorporarse a la circulación
  text: Al salir de una estación de servicio a la carretera, sin señales de prioridad, ¿debe ceder el paso a un camión que se acerca por su izquierda?
  options:
    - right: Sí, porque se está incorporando a la circulación.
    - wrong: No, porque a falta de señales rige la prioridad de la derecha.
    - wrong: No, pero debe advertirle su salida con el indicador de dirección.
  explanation: >-
    Salir de una gasolinera o de cualquier otra zona de servicio es una incorporación: se cede el
    paso a quien ya va por la carretera, sin necesidad de señal. El intermitente se pone, pero no
    sustituye a esa obligación.
  sources: [RGC art. 72.1]

- id: giros-incorporacion-007
  section: Incorporarse a la circulación
  text: ¿Está obligado a ceder el paso a un turismo que quiere incorporarse a la vía por la que usted circula?
  options:
    - wrong: Sí.
    - wrong: No, y tampoco tiene ninguna otra obligación hacia él.
    - right: No, pero debe facilitarle la maniobra en lo posible.
  explanation: >-
    La prioridad es de quien ya circula por la vía. Aun así, debe facilitar la incorporación en la
    medida de lo posible, por ejemplo aflojando la marcha o cambiando de carril si no hay peligro.
  sources: [RGC art. 72.1, RGC art. 73.1]
  frequent: true

- id: giros-incorporacion-008
  section: Carriles de aceleración y deceleración
  text: Para entrar en la autovía, ¿en qué punto debe cerciorarse de que puede hacerlo sin peligro, deteniéndose si es necesario?
  picture:
    name: road-acceleration-points
    alt: Un turismo llega a un carril de aceleración. El punto 1 está al principio del carril; el 2, en la mitad, y el 3, al final.
  options:
    - wrong: En el punto 2.
    - right: En el punto 1.
    - wrong: En el punto 3.
  explanation: >-
    Se observa y, si hace falta, se espera al principio del carril de aceleración: así queda todo el
    carril para ganar velocidad. Quien se detiene al final tiene que entrar en la autovía casi
    parado.
  sources: [RGC art. 72.4]
  frequent: true

- id: giros-incorporacion-009
  section: Carriles de aceleración y deceleración
  text: Si tiene hueco para entrar en una autopista, al llegar al final del carril de aceleración debe...
  options:
    - right: haber alcanzado una velocidad adecuada a la de la vía.
    - wrong: detenerse y volver a mirar antes de entrar.
    - wrong: circular a 60 km/h como máximo hasta estar dentro.
  explanation: >-
    El carril de aceleración sirve para entrar a un ritmo parecido al de los demás, sin obligarles a
    frenar. La detención, cuando es necesaria, se hace al principio, y los 60 km/h son la velocidad
    mínima de la autopista, no un tope.
  sources: [RGC art. 72.4, RGC art. 49.1]

- id: giros-incorporacion-010
  section: Cambios de carril y glorietas
  text: El turismo 1, que ha señalizado con antelación su paso al carril izquierdo, ¿tiene prioridad sobre el turismo 2?
  picture:
    name: road-lane-change
    alt: El turismo 1 va por el carril derecho con el intermitente izquierdo encendido. El turismo 2 circula un poco más atrás por el carril izquierdo.
  options:
    - wrong: Sí, porque va por delante y ha avisado.
    - right: No.
      was: No, la tiene quien circula por el carril que quiere ocupar.
    - wrong: Sí, si circula más deprisa que él.
  explanation: >-
    En todo cambio de carril se respeta la prioridad de quien ya va por él, circule a la velocidad
    que circule. Ir por delante o haber puesto el intermitente no da derecho a obligarle a frenar.
  sources: [RGC art. 74.2]
  frequent: true

- id: giros-incorporacion-012
  section: Avisar de las maniobras
  text: ¿Debe señalizar un giro si en la calle no hay más vehículos, sino solo peatones?
  options:
    - right: Sí.
      was: Sí, la advertencia se dirige a todos los usuarios.
    - wrong: No, salvo que gire a la izquierda.
    - wrong: No, solo se advierte a otros conductores.
  explanation: >-
    Las maniobras se advierten al resto de los usuarios de la vía, y los peatones lo son: el
    intermitente les dice si pueden cruzar. La obligación es la misma para girar a un lado que al
    otro.
  sources: [RGC art. 108.1, RGC art. 109.1]

- id: giros-incorporacion-013
  section: Avisar de las maniobras
  text: ¿Cuándo debe encender el indicador de dirección para efectuar un desplazamiento lateral?
  options:
    - wrong: En el mismo momento en que empieza a desplazarse.
    - right: Con antelación suficiente al inicio de la maniobra.
    - wrong: Antes de mirar por los retrovisores.
  explanation: >-
    Primero se observa, después se avisa con tiempo para que los demás reaccionen y, por último, se
    maniobra. Encender el intermitente a la vez que se gira el volante no previene a nadie.
  sources: [RGC art. 109.1]
  frequent: true

- id: giros-incorporacion-014
  section: Avisar de las maniobras
  text: Como norma general, ¿cómo debe advertir sus maniobras el conductor de un turismo?
  options:
    - right: Con las luces del vehículo o, en su defecto, con el brazo.
    - wrong: Con el brazo o, en su defecto, con las luces del vehículo.
    - wrong: Con las luces del vehículo y, además, con señales acústicas.
  explanation: >-
    Lo normal es avisar con los intermitentes y las demás luces, de día y de noche. El brazo queda para
    cuando faltan o fallan, aunque una señal de brazo bien hecha prevalece si las contradice. El claxon no
    sirve para anunciar giros.
  sources: [RGC art. 108.2]
  frequent: true

- id: giros-incorporacion-015
  section: Señales con el brazo
  text: ¿Qué advierte un conductor que extiende el brazo horizontalmente, con la palma de la mano hacia atrás?
  options:
    - wrong: Que va a desplazarse hacia ese lado.
    - wrong: Que va a inmovilizar el vehículo.
    - right: Que va a dar marcha atrás.
  explanation: >-
    La palma hacia atrás anuncia la marcha atrás cuando el vehículo no tiene luz para indicarla. Con
    la palma hacia abajo avisaría de un desplazamiento hacia ese lado, y para detenerse se mueve el
    brazo de arriba abajo.
  sources: [RGC art. 109.2.b]
  frequent: true

- id: giros-incorporacion-016
  section: Claxon y ráfagas
  text: ¿Puede el conductor de un turismo hacer advertencias acústicas dentro de poblado?
  options:
    - right: Sí, pero de forma excepcional, como para evitar un accidente.
    - wrong: No, allí solo pueden hacerlas los vehículos prioritarios.
    - wrong: Sí, para avisar de que va a adelantar o a girar.
  explanation: >-
    El claxon es un recurso excepcional y no debe ser estridente. En ciudad vale para evitar un
    posible accidente o para advertir de un servicio de urgencia. Avisar con él de un adelantamiento
    solo se permite fuera de poblado.
  sources: [RGC art. 110.1, RGC art. 110.2]
  frequent: true

- id: giros-incorporacion-018
  section: Girar a la derecha o a la izquierda
  text: En esta calzada de doble sentido, ¿en qué carril debe colocarse el turismo naranja para tomar la vía de su izquierda?
  picture:
    name: road-left-turn-three-lanes
    alt: Calzada de doble sentido con tres carriles separados por líneas discontinuas. Para el turismo naranja, el 1 es el izquierdo; el 2, el central, y el 3, el derecho, por el que circula.
  options:
    - wrong: En el carril 1.
    - right: En el carril 2.
    - wrong: En el carril 3.
  explanation: >-
    Con doble sentido y tres carriles separados por líneas discontinuas, el giro a la izquierda se
    prepara en el central. El de más a la izquierda es del sentido contrario y no se ocupa en ningún
    caso.
  sources: [RGC art. 75.1.b, RGC art. 30.1.b]
  frequent: true

- id: giros-incorporacion-019
  section: Girar a la derecha o a la izquierda
  text: El punto blanco representa el centro de la intersección. Si ninguna señal indica otra cosa, ¿qué trayectoria debe seguir el turismo?
  picture:
    name: road-left-turn-paths
    alt: Un turismo va a girar a la izquierda en un cruce. La trayectoria 1 tuerce antes de llegar al centro del cruce; la 2 pasa por detrás del centro.
  options:
    - right: La 2, dejando el centro a su izquierda.
    - wrong: La 1, dejando el centro a su derecha.
    - wrong: Cualquiera de las dos, si no viene nadie.
  explanation: >-
    Al girar a la izquierda, el centro de la intersección se deja a la izquierda, salvo que esté
    acondicionada o señalizada para lo contrario. Recortar el giro lleva a invadir el carril de
    quienes llegan por la otra calle.
  sources: [RGC art. 75.1.c]

- id: giros-incorporacion-020
  section: Girar a la derecha o a la izquierda
  text: ¿Puede girar a la izquierda si un cambio de rasante le impide ver si viene alguien de frente?
  options:
    - wrong: Sí, si lo advierte con señales acústicas.
    - right: No.
      was: No, debe abstenerse de hacerlo.
    - wrong: Sí, si la línea central es discontinua.
  explanation: >-
    Sin visibilidad suficiente no se gira a la izquierda, porque hay que atravesar el carril
    contrario sin saber si está libre. Ni el claxon ni una línea discontinua lo arreglan: se sigue
    hasta un lugar seguro.
  sources: [RGC art. 74.1]
  frequent: true

- id: giros-incorporacion-021
  section: Girar a la derecha o a la izquierda
  text: En esta vía interurbana, sin carril especial para el giro, ¿desde dónde debe iniciar el giro a la izquierda un ciclomotor de dos ruedas?
  picture:
    name: road-moped-left-turn
    alt: Un ciclomotor llega a un desvío a la izquierda en una carretera de doble sentido. La posición 1 está junto a la línea central; la 2, en el borde derecho de la calzada, y la 3, en el arcén derecho.
  options:
    - wrong: Desde la posición 1, como los demás vehículos.
    - wrong: Desde la posición 2, sin salir en ningún caso de la calzada.
    - right: Desde la posición 3, siempre que sea posible.
  explanation: >-
    Fuera de poblado, bicicletas y ciclomotores de dos ruedas se sitúan a la derecha, fuera de la
    calzada si pueden, y giran desde allí. Son demasiado lentos para esperar en el centro, que es
    donde se colocan turismos y motocicletas.
  sources: [RGC art. 76.2]
  frequent: true

- id: giros-incorporacion-022
  section: Cambio de sentido
  text: En un tramo de carretera afectado por esta señal, ¿puede efectuar un cambio de sentido?
  picture:
    name: sign-r-305
    alt: Señal redonda de borde rojo con dos turismos vistos por detrás, el de la izquierda rojo y el de la derecha negro.
  options:
    - wrong: Sí, porque la señal solo afecta a los adelantamientos.
    - wrong: Sí, en las rectas con buena visibilidad.
    - right: No, salvo que esté expresamente autorizado.
  explanation: >-
    La señal prohíbe adelantar, y en esos tramos tampoco se cambia de sentido, salvo autorización expresa.
    El examen no aplica esa regla a un cruce corriente: si ninguna señal ni marca lo prohíbe y hay
    visibilidad, da por bueno cambiar de sentido en él con precaución.
  sources: [RGC art. 79.1, Señal R-305]
  frequent: true

- id: giros-incorporacion-023
  section: Cambio de sentido
  text: ¿Puede invertir el sentido de la marcha en el lugar que anuncia esta señal, si las barreras están levantadas?
  picture:
    name: sign-p-7
    alt: Señal triangular de borde rojo con una valla negra.
  options:
    - right: No.
      was: No, allí está prohibido.
    - wrong: Sí, solo se prohíbe en los pasos sin barreras.
    - wrong: Sí, en un solo movimiento.
  explanation: >-
    La señal anuncia un paso a nivel con barreras. En los pasos a nivel está prohibido cambiar de
    sentido, tengan o no barreras y se haga como se haga: el vehículo podría quedar atrapado sobre
    las vías.
  sources: [RGC art. 79.1, Señal P-7]

- id: giros-incorporacion-024
  section: Cambio de sentido
  text: ¿Puede cambiar de sentido en una autovía en la que encuentra esta señal?
  picture:
    name: sign-s-25
    alt: Señal cuadrada azul con una flecha recta de la que sale por la derecha un ramal que la cruza y apunta hacia atrás.
  options:
    - wrong: Sí, atravesando la mediana por el próximo hueco.
    - right: Sí, pero solo tomando la salida que se anuncia.
    - wrong: No, en una autovía no es posible en ningún lugar.
  explanation: >-
    En autopistas y autovías solo se cambia de sentido en los lugares habilitados. Esta señal
    anuncia uno: una salida que pasa por encima o por debajo de la vía. La mediana, que separa las
    dos calzadas, no se cruza.
  sources: [RGC art. 79.1, Señal S-25]
  frequent: true

- id: giros-incorporacion-025
  section: Cambio de sentido
  text: Para efectuar un cambio de sentido debe elegir un lugar en el que...
  options:
    - wrong: los demás circulen despacio, como un paso para peatones.
    - wrong: esté prohibido adelantar, para hacerlo sin riesgo.
    - right: se intercepte la vía el menor tiempo posible.
  explanation: >-
    Mientras se da la vuelta, el vehículo queda atravesado. Por eso se busca un sitio ancho y con
    visibilidad, como una recta con línea discontinua, donde baste un solo giro. Donde no se puede
    adelantar, como en un paso para peatones, tampoco se puede cambiar de sentido.
  sources: [RGC art. 78.1, RGC art. 79.1, RGC art. 87.1.b]

- id: giros-incorporacion-026
  section: Cambio de sentido
  text: En las proximidades de un cambio de rasante de visibilidad reducida, ¿qué maniobra está prohibida aunque no haya señales?
  options:
    - right: El cambio de sentido.
    - wrong: El cambio de dirección a la derecha.
    - wrong: El cambio a otro carril del mismo sentido.
  explanation: >-
    Para dar la vuelta hay que comprobar que no se pone a nadie en peligro, y junto a una cuesta que
    tapa la vista no es posible. Girar a la derecha o pasar a otro carril del mismo sentido no obligan a
    cruzar el contrario, y no están prohibidos.
  sources: [RGC art. 79.1, RGC art. 78.1]
  frequent: true

- id: giros-incorporacion-027
  section: Marcha atrás
  text: Como maniobra complementaria del estacionamiento, ¿qué distancia máxima puede recorrer marcha atrás?
  options:
    - wrong: 10 metros.
    - right: 15 metros.
    - wrong: 25 metros.
  explanation: >-
    Para parar, estacionar o incorporarse se puede retroceder lo mínimo indispensable, con un tope
    de 15 metros y sin invadir un cruce. Si el hueco ha quedado más lejos, hay que dar la vuelta a
    la manzana.
  sources: [RGC art. 80.2]
  frequent: true

- id: giros-incorporacion-028
  section: Marcha atrás
  text: ¿Puede el turismo naranja retroceder 12 metros, como indica la flecha, para estacionar?
  picture:
    name: road-reverse-junction
    alt: Un turismo naranja acaba de pasar un cruce. Una flecha va desde su parte trasera hasta una plaza libre situada al otro lado del cruce.
  options:
    - wrong: Sí, porque no recorre más de 15 metros.
    - right: No, porque invadiría un cruce de vías.
    - wrong: Sí, siempre que ceda el paso en el cruce.
  explanation: >-
    La marcha atrás para aparcar tiene dos límites, y hay que cumplir los dos: no pasar de 15 metros
    y no invadir un cruce. Quien llega por la otra calle no espera a un vehículo que retrocede.
  sources: [RGC art. 80.2]
  frequent: true

- id: giros-incorporacion-029
  section: Marcha atrás
  text: ¿Qué debe hacer un conductor que se ha pasado su salida de la autopista por unos 10 metros?
  picture:
    name: road-missed-exit
    alt: Un turismo circula por el carril derecho de una autopista, poco después de una salida.
  options:
    - wrong: Retroceder por el arcén, pues son menos de 15 metros.
    - wrong: Retroceder lo indispensable y con la señal de emergencia.
    - right: Continuar hasta la salida siguiente.
  explanation: >-
    En autopistas y autovías la marcha atrás está prohibida, también por el arcén y por corta que
    sea. Los 15 metros son el límite para aparcar o incorporarse en otras vías.
  sources: [RGC art. 80.3]
  frequent: true

- id: giros-incorporacion-030
  section: Marcha atrás
  text: ¿Puede retroceder 40 metros para salir de un callejón sin salida en el que no es posible girar ni cambiar de sentido?
  options:
    - right: Sí, si es el recorrido mínimo indispensable.
    - wrong: No, nunca pueden superarse los 15 metros.
    - wrong: No, el máximo son 30 metros.
  explanation: >-
    Cuando no es posible avanzar, girar ni dar la vuelta, se puede retroceder lo imprescindible, sin
    una cifra máxima. El tope de 15 metros es para la marcha atrás que acompaña a una parada, un
    estacionamiento o una incorporación.
  sources: [RGC art. 80.1, RGC art. 80.2]
  frequent: true

- id: giros-incorporacion-031
  section: Marcha atrás
  text: ¿Qué debe hacer para dar marcha atrás con una furgoneta si los espejos no le permiten ver lo que hay detrás?
  options:
    - right: Apearse para comprobarlo o seguir las indicaciones de otra persona.
    - wrong: Retroceder despacio, haciendo advertencias acústicas continuas.
    - wrong: Encender la señal de emergencia y retroceder poco a poco.
  explanation: >-
    Antes de retroceder hay que asegurarse de que no existe peligro, bajándose a mirar o dejándose guiar
    si es necesario. Ir despacio y avisar no basta: detrás puede haber un niño que no entienda la señal.
    Ante cualquier aviso, hay que detenerse de inmediato.
  sources: [RGC art. 81.1, RGC art. 81.3]
  frequent: true

- id: luces-advertencias-053
  section: Señales con el brazo
  text: Un motorista lleva encendido el intermitente derecho, pero señala correctamente con el brazo un giro a la izquierda. ¿Qué indicación vale?
  options:
    - wrong: La del intermitente derecho.
    - wrong: Ninguna, porque se anulan entre sí.
    - right: La del brazo.
  explanation: >-
    Una señal con el brazo, bien hecha y perceptible, anula cualquier otra indicación óptica que la
    contradiga. El intermitente es la forma habitual de avisar, pero puede haberse quedado encendido por
    descuido.
  sources: [RGC art. 108.2]
  frequent: true

- id: luces-advertencias-060
  section: Claxon y ráfagas
  text: ¿Está permitido hacer destellos con el alumbrado, en lugar de usar las señales acústicas, para evitar un posible accidente?
  options:
    - right: Sí, incluso en poblado, sin deslumbrar.
    - wrong: Sí, pero únicamente fuera de poblado y de noche.
    - wrong: No, los destellos están prohibidos.
  explanation: >-
    Las advertencias luminosas pueden sustituir a las acústicas, con sus mismos fines, de día o de noche y
    también en poblado. Se hacen a intervalos muy cortos y sin deslumbrar. Lo prohibido es usarlas para otra
    cosa, como saludar.
  sources: [RGC art. 109.3, RGC art. 110.2.a, RGC art. 100.2]

- id: maniobras-003
  section: Girar a la derecha o a la izquierda
  text: En este cruce sin señales, ¿debe la motocicleta 1, que va a girar a la izquierda, dejar pasar al turismo 2?
  picture:
    name: road-left-turn-oncoming
    alt: Cruce sin señales. La moto 1 indica un giro a la izquierda. El turismo 2, ya junto al cruce, viene en sentido contrario y sigue recto.
  options:
    - right: Sí, porque va a cortar su trayectoria.
    - wrong: No, porque ya ha señalizado el giro.
    - wrong: No, porque el turismo no llega por su derecha.
  explanation: >-
    Quien gira a la izquierda atraviesa el carril contrario, y debe esperar si la velocidad y la distancia
    de los que vienen de frente no le permiten hacerlo sin peligro. El intermitente avisa del giro, pero no
    da prioridad.
  sources: [RGC art. 74.1]

- id: maniobras-005
  section: Girar a la derecha o a la izquierda
  text: En esta calle de doble sentido, ¿dónde debe colocarse con su motocicleta para girar a la izquierda?
  picture:
    name: road-left-turn-two-way
    alt: Calle de doble sentido con una bocacalle a la izquierda. La posición 1 está en el borde izquierdo; la 2, justo a la derecha de la línea central; la 3, en el borde derecho.
  options:
    - wrong: En la posición 1, junto al borde izquierdo.
    - right: En la posición 2, junto a la línea central.
    - wrong: En la posición 3, junto al borde derecho.
  explanation: >-
    En una calzada de doble sentido hay que ceñirse a la línea que separa los sentidos, sin invadir
    el contrario. El borde izquierdo es para las calles de sentido único, y girar desde la derecha
    corta el paso a quien viene detrás.
  sources: [RGC art. 75.1.b]
  frequent: true

- id: maniobras-006
  section: Girar a la derecha o a la izquierda
  text: En esta calzada, para tomar la calle de la izquierda, la motocicleta debe situarse...
  picture:
    name: road-left-turn-one-way
    alt: Calle con dos flechas pintadas en el mismo sentido, una en cada mitad, y una bocacalle a la izquierda. La posición 1 está en el borde izquierdo; la 2, en el centro; la 3, en el borde derecho.
  options:
    - right: en la posición 1, ceñida al borde izquierdo.
    - wrong: en la posición 2, ceñida al eje de la calzada.
    - wrong: en la posición 3, ceñida al borde derecho.
  explanation: >-
    Las dos flechas apuntan hacia el mismo lado, así que la calle es de sentido único y el giro a la
    izquierda se prepara junto al borde izquierdo. Quedarse en el eje, como en una de doble sentido,
    deja un hueco por el que otro puede colarse.
  sources: [RGC art. 75.1.b]

- id: maniobras-007
  section: Cambios de carril y glorietas
  text: Conduce la motocicleta 1 y quiere salir de la glorieta, pero el turismo 2 circula a su lado. ¿Cómo debe actuar?
  picture:
    name: road-roundabout-exits
    alt: Glorieta de dos carriles. La motocicleta 1 va por el interior y el turismo 2, a su altura, por el exterior. La flecha de la moto va hacia una salida y se cruza con la del turismo, que sigue girando.
  options:
    - right: Dejarlo pasar y, si hace falta, dar otra vuelta.
    - wrong: Señalizar y salir, pues el carril interior tiene prioridad.
    - wrong: Detenerse y hacerle señas para que le ceda el paso.
  explanation: >-
    Para salir hay que pasar antes al carril exterior, y en todo cambio de carril tiene prioridad
    quien ya circula por él. Si no hay hueco se da otra vuelta: cruzarse desde el interior o
    quedarse quieto en el anillo provoca choques.
  sources: [RGC art. 74.2, RGC art. 75.1.b]

- id: maniobras-008
  section: Carriles de aceleración y deceleración
  text: Para abandonar una autovía, ¿cuándo debe entrar en el carril de deceleración?
  options:
    - wrong: Al final, justo antes de la curva de salida.
    - wrong: Tras frenar bien en el carril derecho.
    - right: Lo antes posible, desde su comienzo.
  explanation: >-
    Hay que situarse con antelación en el carril más próximo a la salida y entrar cuanto antes en el de
    deceleración. Así se pierde velocidad dentro de él; frenar antes, en plena autovía, expone a
    un alcance.
  sources: [RGC art. 77]
  frequent: true

- id: giros-incorporacion-033
  section: Girar a la derecha o a la izquierda
  text: En esta intersección, acondicionada para el giro pero sin señales, ¿qué trayectoria debe seguir el turismo para tomar la vía de su izquierda?
  picture:
    name: road-jughandle
    alt: Carretera de doble sentido con otra vía a la izquierda. La trayectoria 1 del turismo gira desde su carril; la 2 sale por un desvío curvo a la derecha y después cruza la carretera.
  options:
    - wrong: La 1, ciñéndose al eje de la calzada.
    - right: La 2, por el desvío de la derecha.
    - wrong: Cualquiera de las dos, indistintamente.
  explanation: >-
    El desvío en forma de raqueta permite esperar fuera del carril y cruzar viendo los dos sentidos.
    Cuando la vía está acondicionada para girar de una manera, hay que hacerlo así aunque ninguna señal lo
    ordene. Ceñirse al eje es la regla para los cruces que no lo están.
  sources: [RGC art. 75.1.b]

- id: giros-incorporacion-034
  section: Cambio de sentido
  text: Si la vía tiene salida, pero es tan estrecha que para cambiar de sentido tendría que dar marcha atrás, ¿qué debe hacer?
  options:
    - wrong: Efectuar la maniobra, sin retroceder más de 15 metros.
    - wrong: Efectuar la maniobra, con la señal de emergencia encendida.
    - right: Continuar hasta un lugar donde pueda hacerlo sin retroceder.
  explanation: >-
    El cambio de sentido se hace de un solo giro, para cortar la vía el menor tiempo posible. Mientras se
    pueda seguir adelante, no se recurre a la marcha atrás. Los 15 metros son para parar, estacionar o
    incorporarse, no para dar la vuelta.
  sources: [RGC art. 78.1, RGC art. 80.1, RGC art. 80.2]
