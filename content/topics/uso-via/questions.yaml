- id: uso-via-002
  section: Qué carril usar
  text: Fuera de poblado y sin tráfico, ¿qué carril de esta autopista debe utilizar normalmente con su motocicleta?
  picture:
    name: road-motorway-three-lanes
    alt: "Autopista vacía con tres carriles en el mismo sentido: el 1 es el izquierdo, el 2 el central y el 3 el derecho. La motocicleta va por el 2."
  options:
    - right: El 3, sea cual sea su velocidad.
    - wrong: El 2, porque el 3 es el carril del tráfico lento.
    - wrong: Cualquiera, si circula a la velocidad máxima.
  explanation: >-
    Fuera de poblado se circula normalmente por el carril situado más a la derecha, que no está reservado a
    los vehículos lentos. Con la vía despejada no hay motivo para quedarse en el central, ni siquiera yendo
    a la velocidad máxima.
  sources: [RGC art. 31.1]
  frequent: true

- id: uso-via-027
  section: El arcén y la acera
  text: En una carretera con arcén transitable y suficiente, una motocicleta de 125 centímetros cúbicos debe circular, como norma general, por...
  options:
    - wrong: el arcén, igual que un ciclomotor.
    - wrong: el arcén, cuando le siga otro vehículo.
    - right: la calzada, igual que un turismo.
  explanation: >-
    Toda motocicleta es un automóvil y circula por la calzada, sea cual sea su cilindrada o la anchura del
    arcén. Ir por el arcén es la regla de ciclomotores y bicicletas; que venga detrás un vehículo más rápido
    no es una emergencia.
  sources: [RGC art. 30.1, RGC art. 36.1]
  frequent: true

- id: uso-via-005
  section: Qué carril usar
  text: En esta calle de un poblado, ¿por cuál de los carriles de su sentido puede circular con su motocicleta?
  picture:
    name: road-street-two-lanes
    alt: Calle con aceras y dos carriles para cada sentido, separados por líneas discontinuas. La motocicleta va por el derecho.
  options:
    - right: Por el que mejor convenga a su destino, sin ser un obstáculo.
    - wrong: Por el derecho de su sentido, salvo para adelantar o girar.
    - wrong: Por el que avance más deprisa en cada momento.
  explanation: >-
    En una calle con al menos dos carriles pintados para el mismo sentido se elige el más conveniente para
    el destino, sin estorbar a los demás. Volver al derecho es la regla de carretera; y elegir carril no
    permite ir saltando de uno a otro.
  sources: [RGC art. 33]
  frequent: true

- id: uso-via-028
  section: El arcén y la acera
  text: Una avería le obliga a ir tan despacio que perturba gravemente la circulación. ¿Debe circular por el arcén con su motocicleta?
  options:
    - right: Sí, por el derecho, si es transitable y suficiente.
    - wrong: No, salvo en los tramos señalizados para motocicletas.
    - wrong: No.
  explanation: >-
    Quien por una emergencia circula a velocidad anormalmente reducida y perturba gravemente el tráfico debe
    ir por el arcén derecho o, si no sirve, por la parte imprescindible de la calzada. Los tramos
    señalizados son para los atascos, no para las averías.
  sources: [RGC art. 36.1, LSV art. 17.1]
  frequent: true

- id: uso-via-003
  section: Qué carril usar
  text: En una autopista interurbana con tres carriles para su sentido, ¿puede una motocicleta de 125 centímetros cúbicos utilizar el carril izquierdo?
  options:
    - wrong: No; como norma general, debe limitarse al derecho y al central.
    - wrong: Sí, cuando quiera, si no supera la velocidad máxima.
    - right: Sí, si el tráfico lo aconseja y no entorpece a quien la sigue.
  explanation: >-
    Cualquier motocicleta puede usar todos los carriles de su sentido cuando el tráfico o la vía lo
    aconsejan, sin entorpecer al que viene detrás. El límite a los dos de la derecha es para camiones
    pesados, vehículos especiales y conjuntos de más de siete metros.
  sources: [RGC art. 31.1, RGC art. 31.2]
  frequent: true

- id: uso-via-022
  section: Carriles reversibles y con conos
  text: ¿Qué vehículos pueden utilizar un carril abierto en sentido contrario al habitual para dar fluidez al tráfico?
  options:
    - wrong: Los turismos y los autobuses, pero no las motocicletas.
    - wrong: Todos los que puedan circular por esa vía.
    - right: Solo las motocicletas y los turismos sin remolque.
  explanation: >-
    Cuando el carril se abre por fluidez queda limitado a motocicletas y turismos, y se prohíbe al resto,
    incluidos los turismos con remolque. Se admite a todos los vehículos de la vía únicamente cuando se abre
    por obras.
  sources: [RGC art. 41.1]
  frequent: true

- id: uso-via-023
  section: Carriles reversibles y con conos
  text: Si no hay otros límites señalizados, por este carril de una autovía, habilitado en sentido contrario al habitual, debe circular...
  picture:
    name: road-contraflow-cones
    alt: Vía de dos calzadas. La motocicleta circula por un carril de la calzada opuesta, separado por conos del carril por el que viene un turismo.
  options:
    - right: entre 60 y 80 km/h.
    - wrong: entre 60 y 120 km/h.
    - wrong: entre 45 y 90 km/h.
  explanation: >-
    En estos carriles la velocidad máxima es de 80 km/h y la mínima de 60, salvo que se establezcan otras
    inferiores. No rige el límite general de la autovía, porque del tráfico que viene de frente apenas
    separa una fila de conos.
  sources: [RGC art. 41.1]
  frequent: true

- id: uso-via-109
  section: Carriles reservados
  text: Como norma general, ¿puede circular con su motocicleta, sin pasajero, por el carril que indica esta señal?
  picture:
    name: sign-s-51b
    alt: Señal azul con un coche visto de frente, dos ocupantes y el texto «2+», sobre un carril.
  options:
    - wrong: No; debe llevar un acompañante.
    - right: Sí.
    - wrong: No, salvo que tenga el distintivo ambiental 0 o ECO.
  explanation: >-
    Es un carril VAO, y una motocicleta puede usarlo con solo su conductor, tenga el distintivo ambiental
    que tenga. El «2+» es lo que se exige a los turismos. Las condiciones de estos carriles las fija cada
    año la DGT; Cataluña y el País Vasco dictan las suyas.
  sources: [RGC art. 35.2.a, RGC art. 35.2.d, Señal S-51b]
  frequent: true

- id: uso-via-020
  section: Carriles reservados
  text: El carril para vehículos con alta ocupación (VAO) puede ser utilizado por...
  options:
    - wrong: los ciclomotores ocupados por dos personas.
    - right: las motocicletas de cualquier cilindrada.
    - wrong: los turismos que arrastren un remolque ligero.
  explanation: >-
    La motocicleta puede usar el carril VAO sea cual sea su cilindrada, y no necesita llevar pasajero. Los
    ciclomotores lo tienen prohibido aunque vayan dos personas, igual que los turismos con remolque, por
    ligero que sea.
  sources: [RGC art. 35.2.a, RGC art. 35.2.d]
  frequent: true

- id: uso-via-018
  section: Carriles reservados
  text: Con su motocicleta puede entrar en este carril, reservado a los autobuses, para...
  picture:
    name: road-bus-lane-broken
    alt: Calle con un carril marcado «BUS» tras una línea ancha discontinua y una bocacalle a la derecha. La motocicleta sigue a un turismo por el otro carril.
  options:
    - right: girar a la derecha, dando preferencia a los autobuses.
    - wrong: adelantar al turismo, cuando no venga ningún autobús.
    - wrong: hacer una parada breve, sin bajarse del vehículo.
  explanation: >-
    Con línea discontinua se puede entrar en el carril reservado para una maniobra como el giro,
    respetando la preferencia de los autorizados. Nunca para adelantar, parar, estacionar o cambiar de
    sentido, aunque no venga ningún autobús. Con línea continua no se entra, ni siquiera en un atasco.
  sources: [Señal S-51a, RGC anexo I.M-1.7, RGC anexo I.M-2.4]

- id: uso-via-030
  section: El arcén y la acera
  text: ¿Qué consideración tiene quien empuja a pie su motocicleta por una calle?
  options:
    - wrong: La de peatón, por lo que debe ir por la acera.
    - wrong: La de peatón, si la motocicleta no supera los 125 cm³.
    - right: La de conductor, por lo que no puede ir por la acera.
  explanation: >-
    Se considera peatón a quien lleva a pie una bicicleta o un ciclomotor de dos ruedas, pero no a quien
    empuja una motocicleta. Este sigue siendo conductor, sea cual sea la cilindrada, y la acera está
    reservada a los peatones.
  sources: [LSV anexo I.1, LSV anexo I.4, RGC art. 152.1]
  frequent: true

- id: uso-via-015
  section: Isletas y medianas
  text: En esta calle de doble sentido, sin señales, ¿qué trayectoria debe seguir al llegar a la isleta?
  picture:
    name: road-central-island
    alt: Calle de doble sentido con una isleta central. La trayectoria 1 la rodea por el lado izquierdo de la calle, y la 2, por el derecho.
  options:
    - wrong: La 1, dejando la isleta a su derecha.
    - right: La 2, dejando la isleta a su izquierda.
    - wrong: Cualquiera de las dos, si nadie viene de frente.
  explanation: >-
    En una vía de doble sentido se pasa por la parte de la calzada que queda a la derecha de la isleta, de
    modo que esta queda a la izquierda del conductor. Rodearla por el otro lado es circular en sentido
    contrario, aunque no venga nadie.
  sources: [RGC art. 43.1, RGC art. 43.3]
  frequent: true

- id: uso-via-032
  section: El arcén en un atasco
  text: El tráfico de esta autovía está detenido y no hay señales ni marcas sobre el uso del arcén. ¿Puede avanzar por él con su motocicleta?
  picture:
    name: road-jam-shoulder
    alt: Autovía con los dos carriles llenos de turismos. Una motocicleta avanza por el arcén derecho.
  options:
    - wrong: Sí, si no supera los 30 km/h.
    - right: No, porque el tramo no está habilitado.
    - wrong: Sí, en columna de a uno y extremando la precaución.
  explanation: >-
    La reforma de 2026 no abrió todos los arcenes a las motocicletas, sino los tramos del arcén derecho
    habilitados con señales verticales fijas y marcas viales. En los demás, un atasco no permite usar
    ningún arcén, ni siquiera despacio.
  sources: [RGC art. 36.3, RGC art. 31.1]
  reform: true
  frequent: true

- id: uso-via-038
  section: El carril de emergencia
  text: Con el tráfico detenido en esta autovía, ¿dónde debe dejarse el espacio libre para la ambulancia?
  picture:
    name: road-corridor-two-lanes
    alt: "Atasco en dos carriles, con una ambulancia detrás. Hay tres pasos marcados: el 1 por el borde izquierdo, el 2 entre las dos filas y el 3 por el arcén derecho."
  options:
    - wrong: En la posición 3, por el arcén derecho.
    - wrong: En la posición 1, junto a la mediana.
    - right: En la posición 2, entre ambos carriles.
  explanation: >-
    Con dos carriles en el mismo sentido, el carril de emergencia se forma en el centro: los vehículos del
    izquierdo se orillan a la izquierda y los del derecho, a la derecha. No basta con confiar en que la
    ambulancia pase por el arcén.
  sources: [RGC art. 32.1]
  reform: true
  frequent: true

- id: uso-via-004
  section: Qué carril usar
  text: Va por el carril derecho de una autovía y un turismo quiere incorporarse. Si el carril izquierdo está libre, ¿puede pasarse a él para dejarle sitio?
  options:
    - wrong: No; el carril izquierdo se reserva para adelantar.
    - wrong: Sí, y puede seguir en él mientras esté libre.
    - right: Sí, y después debe volver al derecho.
  explanation: >-
    Hay que facilitar la incorporación en lo posible, y esa circunstancia del tráfico justifica usar el
    carril izquierdo, que no sirve únicamente para adelantar. Cuando desaparece el motivo, se regresa al
    derecho.
  sources: [RGC art. 31.1, RGC art. 73.1]

- id: uso-via-007
  section: Qué carril usar
  text: En una calle ancha de doble sentido y sin carriles pintados, ¿puede circular por la zona de su mitad que más convenga a su destino?
  options:
    - wrong: Sí, como en cualquier calle ancha.
    - wrong: Sí, si no es un obstáculo para los demás.
    - right: No; debe circular cerca del borde derecho.
  explanation: >-
    La libre elección en poblado exige al menos dos carriles para el mismo sentido delimitados por
    marcas viales. Sin ellas, por ancha que sea la calle, rige la norma general: por la derecha y lo más
    cerca posible del borde de la calzada. Uno se aparta de él para maniobras como adelantar o girar a
    la izquierda.
  sources: [RGC art. 29.1, RGC art. 33]

- id: uso-via-009
  section: Qué carril usar
  text: En esta carretera de doble sentido, ¿para qué puede utilizar el carril 2 con su motocicleta?
  picture:
    name: road-two-way-three-lanes
    alt: Carretera con tres carriles separados por líneas discontinuas. La motocicleta va por el 3, el de su derecha; el 2, central, está vacío; por el 1 viene un turismo de frente.
  options:
    - wrong: Para circular normalmente, mientras esté libre.
    - right: Solo para adelantar o para girar a la izquierda.
    - wrong: Para adelantar, pero no para girar a la izquierda.
  explanation: >-
    El carril central de una calzada de doble sentido con tres carriles lo comparten ambos sentidos. Por
    eso se reserva a los adelantamientos precisos y a los giros a la izquierda, y no se circula por él
    aunque esté vacío. El de más a la izquierda no se usa nunca, ni para adelantar ni para girar.
  sources: [RGC art. 30.1.b]

- id: uso-via-011
  section: Tu sitio dentro del carril
  text: En esta autovía, con carriles de anchura normal, ¿está permitido circular sobre la línea discontinua, como la motocicleta 1?
  picture:
    name: road-lane-positions-motorway
    alt: "Autovía de dos carriles con tres motocicletas: la 1 sobre la línea que los separa, la 2 en el centro del carril derecho y la 3 en el arcén."
  options:
    - wrong: Sí, porque la línea no es continua.
    - right: No, debe circular dentro de un carril.
    - wrong: Sí, cuando la vía está saturada.
  explanation: >-
    La línea discontinua se puede cruzar para cambiar de carril, pero no se circula sobre ella, haya mucho o
    poco tráfico. Quien va entre dos carriles deja a los demás sin saber cuál ocupa y los invita a pasar muy
    cerca.
  sources: [RGC anexo I.M-1.1]

- id: uso-via-013
  section: Tu sitio dentro del carril
  text: Esta vía está saturada y los turismos, detenidos. ¿Es correcto avanzar en zigzag con la motocicleta, como indica la flecha?
  picture:
    name: road-between-queues
    alt: Calle con dos filas de turismos en el mismo sentido. Una flecha ondulada sale de la motocicleta y pasa de un carril a otro entre los coches.
  options:
    - wrong: No; debe avanzar en línea recta, sobre la marca discontinua.
    - wrong: Sí, sin sobrepasar los 30 km/h y extremando la precaución.
    - right: No; debe mantenerse en su carril y esperar con la fila.
  explanation: >-
    Cuando el tráfico ocupa toda la calzada, no se puede cambiar de carril para adelantar, y tampoco se
    circula sobre la línea. Cualquier coche puede moverse o abrir una puerta sin haber visto la moto.
    Los 30 km/h son el límite de los arcenes habilitados.
  sources: [RGC art. 83.2, RGC anexo I.M-1.1, RGC art. 36.3]
  frequent: true

- id: uso-via-014
  section: El arcén y la acera
  text: ¿Pueden circular los patinetes eléctricos por una travesía?
  options:
    - right: No, tienen prohibidas las travesías.
    - wrong: Sí, porque está dentro de poblado.
    - wrong: Sí, si se ciñen al borde derecho de la calzada.
  explanation: >-
    Los vehículos de movilidad personal no pueden circular por travesías, autopistas ni autovías. Estar en
    poblado no basta, porque la travesía sigue siendo un tramo de carretera. Por las calles del pueblo sí
    pueden ir.
  sources: [RGC art. 38.4]

- id: uso-via-016
  section: Isletas y medianas
  text: En esta calle de sentido único, sin señales, ¿puede pasar por el lado izquierdo de la isleta?
  picture:
    name: road-one-way-island
    alt: Calle con dos carriles cuyas flechas apuntan en el mismo sentido. Delante de la motocicleta hay una isleta entre ambos.
  options:
    - wrong: No; debe pasar por el lado derecho de la isleta.
    - wrong: Sí, pero solo para girar a la izquierda.
    - right: Sí; puede pasar por cualquiera de los dos lados.
  explanation: >-
    Cuando la isleta está en una vía de sentido único, ambos lados llevan el mismo sentido y se puede elegir
    cualquiera, se vaya a girar o no. La obligación de pasar por la derecha es para las isletas que separan
    sentidos opuestos.
  sources: [RGC art. 43.1]

- id: uso-via-019
  section: Carriles reservados
  text: ¿Puede circular con su motocicleta por un carril reservado con esta señal?
  picture:
    name: sign-s-51a
    alt: Señal azul con un autobús, una motocicleta y la palabra «TAXI».
  options:
    - wrong: No, salvo para girar en la siguiente calle.
    - right: Sí.
      was: Sí, con normalidad.
    - wrong: No; solo pueden usarlo los autobuses y los taxis.
  explanation: >-
    La señal de carril reservado muestra los tipos de vehículo que pueden utilizarlo, y desde el catálogo de
    2025 prevé expresamente las motocicletas. Si figuran en ella, circulan por el carril sin necesidad de
    que haya un giro o un atasco.
  sources: [Señal S-51a, RGC art. 35.1]
  reform: true

- id: uso-via-024
  section: Carriles reversibles y con conos
  text: Desde un carril habilitado en sentido contrario al habitual, ¿puede pasar entre los conos para adelantar a un turismo lento?
  options:
    - wrong: Sí, de día y si el carril contiguo está libre.
    - right: No.
      was: No, aunque el carril contiguo esté libre.
    - wrong: Sí, cuando el turismo no alcanza los 60 km/h.
  explanation: >-
    Quien usa este carril no puede invadir los del sentido normal, ni siquiera para adelantar a un vehículo
    que no llega a la velocidad mínima. La prohibición es igual desde el otro lado de los conos, por fácil
    que sea pasar con una moto.
  sources: [RGC art. 41.1]

- id: uso-via-031
  section: El arcén y la acera
  text: ¿Cómo deben circular dos ciclomotores por el arcén de una carretera convencional?
  options:
    - wrong: En fila o en paralelo, indistintamente.
    - wrong: En fila, salvo que el arcén sea lo bastante ancho.
    - right: En fila, salvo mientras uno adelanta al otro.
  explanation: >-
    Los ciclomotores no pueden circular en paralelo: la excepción del arcén ancho desapareció en octubre
    de 2026. Solo quedan uno junto a otro al adelantarse, y no más de 15 segundos ni de 200 metros. Ir en
    columna de a dos queda para las bicicletas.
  sources: [RGC art. 36.2, RGC art. 36.5]
  reform: true

- id: uso-via-033
  section: El arcén en un atasco
  text: En un tramo de arcén habilitado para que las motocicletas avancen en los atascos, la velocidad máxima es de...
  options:
    - wrong: 20 km/h.
    - right: 30 km/h.
    - wrong: 45 km/h.
  explanation: >-
    El límite es de 30 km/h, y además hay que extremar la precaución, porque se pasa muy cerca de vehículos
    detenidos. Los 45 km/h son el máximo de los ciclomotores y no tienen que ver con este uso del arcén.
  sources: [RGC art. 36.3, RGC art. 48.1.e]
  reform: true

- id: uso-via-034
  section: El arcén en un atasco
  text: ¿Cuándo puede avanzar por un tramo de arcén habilitado para motocicletas?
  options:
    - wrong: Cuando haya tráfico denso, aunque se pueda avanzar.
    - wrong: Cuando los demás vehículos circulen a menos de 30 km/h.
    - right: Solo mientras los carriles estén detenidos por congestión.
  explanation: >-
    La señalización no basta: el arcén se abre únicamente mientras la circulación de los carriles está
    detenida por congestión. Con tráfico lento, pero en movimiento, se sigue por el carril. Los 30 km/h son
    el límite de la moto en el arcén.
  sources: [RGC art. 36.3]
  reform: true

- id: uso-via-036
  section: El arcén en un atasco
  text: En un atasco, las motocicletas que avanzan por un tramo habilitado para que usen el arcén deben circular...
  options:
    - wrong: en columna de a uno, por cualquiera de los arcenes.
    - right: en columna de a uno, por el arcén derecho.
    - wrong: en columna de a dos, si el arcén es ancho.
  explanation: >-
    El único arcén que puede habilitarse es el de la derecha, y por él las motocicletas van una detrás de
    otra, por ancho que sea. La columna de a dos se permite a las bicicletas, no a las motos.
  sources: [RGC art. 36.3, RGC art. 36.2]
  reform: true

- id: uso-via-042
  section: El carril de emergencia
  text: ¿Puede avanzar con su motocicleta por el carril de emergencia que se forma en un atasco en una autovía?
  options:
    - right: No; es para los vehículos prioritarios.
    - wrong: Sí, en columna de a uno y a 30 km/h como máximo.
    - wrong: Sí, apartándose en cuanto oiga una sirena.
  explanation: >-
    Ese espacio debe quedar libre para ambulancias, bomberos y policía, y las motocicletas se orillan como
    los demás, se oiga o no una sirena. La columna de a uno a 30 km/h corresponde a los tramos de arcén
    habilitados.
  sources: [RGC art. 32.1]
  reform: true

- id: uso-via-107
  section: Carril para tráfico lento
  text: Al contar los carriles de una autovía para saber cuál debe utilizar con su motocicleta, ¿cuál queda fuera del cómputo?
  options:
    - wrong: El situado más a la izquierda, que se usa para adelantar.
    - right: El de aceleración, que se usa para incorporarse.
    - wrong: El situado más a la derecha, cuando circulan camiones por él.
  explanation: >-
    No se cuentan los carriles reservados a ciertas maniobras, como el de aceleración, ni a determinados
    vehículos, como el carril bus. El derecho y el izquierdo son de uso general y cuentan. Los test suelen
    contar también el de tráfico lento: la Ley de Tráfico lo excluye, pero el Reglamento no.
  sources: [RGC art. 34, RGC art. 35.1, LSV art. 16.2]

- id: uso-via-102
  section: Carriles reversibles y con conos
  text: Circula en el sentido normal y, a su izquierda, hay un carril habilitado para el sentido contrario. Si está vacío, ¿puede invadirlo con su motocicleta?
  picture:
    name: road-beside-contraflow
    alt: La motocicleta sigue a un turismo por el carril derecho de una autovía. Una fila de conos lo separa del izquierdo, donde una flecha señala el sentido opuesto.
  options:
    - wrong: No, salvo el tiempo preciso para adelantar al turismo.
    - wrong: Sí, con la luz de corto alcance y a 80 km/h como máximo.
    - right: No, ni siquiera para adelantar al turismo.
  explanation: >-
    Mientras está habilitado, ese carril pertenece a quienes vienen de frente, y los que van por el
    contiguo no pueden invadirlo ni para adelantar. La luz de cruce también es obligatoria en este lado de
    los conos, pero no da permiso para cruzarlos.
  sources: [RGC art. 41.1]

- id: uso-via-103
  section: El arcén y la acera
  text: Empuja a pie su motocicleta, con el motor parado. ¿Puede efectuar un cambio de sentido en un paso para peatones señalizado?
  options:
    - right: No; le obligan las mismas prohibiciones que a cualquier conductor.
    - wrong: Sí; mientras va a pie tiene la consideración de peatón.
    - wrong: No con una de gran cilindrada; hasta 125 centímetros cúbicos, sí.
  explanation: >-
    Quien empuja una motocicleta sigue siendo conductor, sea cual sea su cilindrada. El cambio de sentido
    está prohibido donde lo está adelantar, como en los pasos para peatones. Peatón es quien empuja una
    bicicleta o un ciclomotor de dos ruedas.
  sources: [LSV anexo I.1, LSV anexo I.4, RGC art. 79.1, RGC art. 87.1.b]

- id: uso-via-104
  section: Carril para tráfico lento
  text: En una subida encuentra esta señal. Si va a 80 km/h con su motocicleta, ¿puede circular por el carril de la derecha?
  picture:
    name: sign-s-50a
    alt: Señal azul con una flecha hacia abajo y dos hacia arriba. La izquierda de estas dos lleva un círculo con el número 70.
  options:
    - wrong: No; está reservado a los camiones y otros vehículos pesados.
    - wrong: Sí, pero debe reducir la velocidad a 70 km/h o menos.
    - right: Sí, y debe hacerlo si las circunstancias lo permiten.
  explanation: >-
    El 70 sobre fondo azul es la velocidad mínima del carril izquierdo, no la máxima del derecho. Por el
    derecho puede ir cualquier vehículo, también una moto, y es el que debe usarse mientras las
    circunstancias lo permitan.
  sources: [Señal S-50a, RGC art. 35.1]

- id: uso-via-105
  section: Isletas y medianas
  text: En esta plaza, donde se cruzan calles de doble sentido y no hay señales, ¿qué trayectoria debe seguir para salir por la de su izquierda?
  picture:
    name: road-square-paths
    alt: Plaza con un jardín central. La motocicleta llega desde abajo. La trayectoria 1 va directa a la calle de la izquierda; la 2 rodea el jardín por la derecha.
  options:
    - wrong: La 1, dejando el centro de la plaza a su derecha.
    - right: La 2, dejando el centro de la plaza a su izquierda.
    - wrong: Cualquiera de las dos, indistintamente.
  explanation: >-
    En plazas, glorietas y encuentros de vías se circula dejando el centro a la izquierda, aunque el
    camino sea más largo. Atajar por el otro lado es ir en sentido contrario. Elegir lado vale para las
    isletas de una calle de sentido único.
  sources: [RGC art. 43.2, RGC art. 43.3]

- id: uso-via-108
  section: Tu sitio dentro del carril
  text: En una autovía con el firme limpio, ¿por qué parte de su carril es aconsejable que circule una motocicleta?
  options:
    - right: Por el centro.
    - wrong: Junto a la línea del arcén, para facilitar que la adelanten.
    - wrong: Junto a la línea izquierda, para estar lista para adelantar.
  explanation: >-
    Con varios carriles para el mismo sentido, por el centro del suyo la moto se ve mejor y conserva
    margen a los dos lados. Pegarse a una línea invita a otros a pasar por el mismo carril y acerca las
    ruedas a la pintura, que resbala. Con un solo carril por sentido se va más hacia la derecha.

- id: uso-via-026
  section: Carriles reversibles y con conos
  text: Cuando se monta con conos un carril adicional circunstancial en una carretera de doble sentido, ¿se circula por los arcenes?
  options:
    - wrong: No; quedan libres para los vehículos prioritarios.
    - wrong: Sí, pero solo las motocicletas, a 30 km/h.
    - right: Sí, por los dos, entre 60 y 80 km/h.
  explanation: >-
    El carril adicional se consigue aprovechando ambos arcenes: quedan dos carriles en un sentido y uno en
    el otro. Por él y por los arcenes se va a entre 60 y 80 km/h, salvo límites inferiores, y con luz de
    cruce. Los 30 km/h son del arcén habilitado en atascos.
  sources: [RGC art. 42.1]
