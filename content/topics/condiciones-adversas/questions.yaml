- id: condiciones-adversas-016
  section: Lluvia y charcos
  text: Después de varias semanas sin llover, ¿cuándo estará más resbaladiza la calzada?
  options:
    - wrong: Tras varias horas de lluvia continua.
    - right: Al caer las primeras gotas.
    - wrong: Cuando deje de llover y empiece a secarse.
  explanation: >-
    Las primeras gotas se mezclan con el polvo y la grasa acumulados y forman una película muy
    deslizante. Si sigue lloviendo, el agua la arrastra: el suelo mojado agarra menos que el seco,
    pero más que en esos primeros minutos.
  frequent: true

- id: condiciones-adversas-002
  section: Pintura, metal y raíles
  text: Si no puede evitar pisar las bandas mojadas de un paso para peatones, conviene cruzarlas...
  options:
    - wrong: frenando sobre ellas con el freno delantero.
    - wrong: en diagonal y con la moto algo inclinada.
    - right: en línea recta y con la moto vertical.
  explanation: >-
    Sobre pintura mojada queda muy poco agarre, y tanto inclinar como frenar lo consumen. La
    velocidad se reduce antes, sobre el asfalto, y el paso se cruza con la moto derecha, sin cambiar
    de dirección ni de ritmo.
  frequent: true

- id: condiciones-adversas-035
  section: Viento
  text: El viento que más compromete la estabilidad de una motocicleta es el que sopla...
  options:
    - wrong: de frente y con fuerza constante.
    - wrong: por detrás y a ráfagas.
    - right: de costado y a ráfagas.
  explanation: >-
    El viento lateral empuja la moto fuera de su trayectoria y, si es racheado, cambia de fuerza sin
    dar tiempo a compensarlo. El que sopla de frente o por detrás altera sobre todo la velocidad, y
    mucho menos el equilibrio.
  frequent: true

- id: condiciones-adversas-001
  section: Pintura, metal y raíles
  text: Llueve y se acerca con su motocicleta a la flecha de la imagen. ¿Por dónde conviene pasar?
  picture:
    name: road-wet-arrow
    alt: Una calle bajo la lluvia. Delante de la moto hay una flecha blanca pintada en el centro del carril, con asfalto libre a ambos lados.
  options:
    - right: Por un lado de la flecha, sin salir del carril.
    - wrong: Por encima de la flecha, frenando con suavidad.
    - wrong: Por la línea central, lejos del bordillo.
  explanation: >-
    La pintura mojada agarra mucho menos que el asfalto, y frenar sobre ella lo empeora. Si queda sitio
    dentro del carril, lo mejor es no pisarla. La línea que separa los sentidos también es pintura y,
    además, acerca la moto a quien viene de frente.

- id: condiciones-adversas-003
  section: Pintura, metal y raíles
  text: ¿Agarran los neumáticos de una motocicleta sobre las marcas viales igual que sobre el asfalto?
  options:
    - right: No; agarran menos, sobre todo si están mojadas.
    - wrong: Sí, porque la pintura vial es antideslizante.
    - wrong: Sí, incluso cuando están mojadas.
  explanation: >-
    La pintura tapa la rugosidad del asfalto y deja una superficie más lisa, que con agua resbala mucho
    más. Por buena que sea, sobre líneas, flechas y letras hay que evitar frenar, acelerar o inclinar la
    moto.

- id: condiciones-adversas-004
  section: Pintura, metal y raíles
  text: ¿Cuál de estas motocicletas va a cruzar los raíles del tranvía de la forma más segura?
  picture:
    name: road-tram-rails-angles
    alt: Tres motos ante unos raíles. La 1 va casi paralela a ellos; la 2, en diagonal; la 3, perpendicular.
  options:
    - wrong: La 1.
    - wrong: La 2.
    - right: La 3.
  explanation: >-
    Los raíles se cruzan despacio, con la moto vertical y lo más cerca posible del ángulo recto. Así
    el neumático pisa el metal el menor tiempo posible. En diagonal es más fácil que resbale, y casi
    en paralelo puede meterse en la ranura.

- id: condiciones-adversas-005
  section: Pintura, metal y raíles
  text: ¿Es seguro rodar en motocicleta pegado a un raíl de tranvía que va en su mismo sentido?
  options:
    - right: No; la rueda puede encajarse en la ranura.
    - wrong: Sí, mientras el raíl esté seco.
    - wrong: Sí, si lleva la moto vertical y no frena.
  explanation: >-
    La rueda de una moto es estrecha: puede resbalar sobre el raíl o quedar guiada por su ranura, y
    entonces ya no obedece al manillar. Ocurre también en seco y sin frenar. Conviene circular separado
    de los raíles y cruzarlos con un ángulo lo más recto posible.

- id: condiciones-adversas-007
  section: Aceite, gravilla y hojas
  text: Ve con antelación esta mancha de aceite, pero no puede esquivarla. ¿Cómo debe actuar?
  picture:
    name: road-oil-patch
    alt: Una mancha oscura con reflejos de colores ocupa el carril por delante de la moto.
  options:
    - wrong: Cruzarla frenando suavemente con el freno trasero.
    - wrong: Acelerar un poco sobre ella para salir antes.
    - right: Reducir antes y cruzarla sin frenar ni acelerar.
  explanation: >-
    Sobre el aceite casi no hay agarre, y cualquier fuerza que se pida a las ruedas las hace
    patinar, también la del freno trasero. Se frena antes, en asfalto limpio, y se deja pasar la
    moto despacio, vertical y en línea recta.
  frequent: true

- id: condiciones-adversas-011
  section: Aceite, gravilla y hojas
  text: Tras esta señal llega a una curva sin visibilidad. ¿Con qué peligro debe contar especialmente?
  picture:
    name: sign-p-26
    alt: Señal triangular de borde rojo con una ladera negra y varios bloques sueltos a su lado.
  options:
    - right: Con piedras caídas sobre la calzada.
    - wrong: Con gravilla lanzada por otros vehículos.
    - wrong: Con un desnivel a lo largo del borde.
  explanation: >-
    La señal anuncia una zona de desprendimientos frecuentes, en la que puede haber obstáculos en la
    calzada. Una sola piedra basta para tirar una moto, así que hay que poder parar en lo que se ve.
    La gravilla y el escalón lateral tienen sus propias señales.
  sources: [Señal P-26]

- id: condiciones-adversas-012
  section: Baches y escalones
  text: Ha frenado al ver un bache que no puede esquivar. Justo antes de que la rueda delantera entre en él, conviene...
  options:
    - wrong: apretar más el freno delantero.
    - wrong: acelerar con decisión y echar el cuerpo adelante.
    - right: soltar los frenos y llevar la moto vertical.
  explanation: >-
    Al frenar, la horquilla se hunde y se queda sin recorrido para absorber el golpe. Por eso se
    reduce antes, se sueltan los frenos y se toma el bache de frente, con la moto derecha. Acelerar
    solo hace más violento el impacto.
  frequent: true

- id: condiciones-adversas-013
  section: Baches y escalones
  text: Al pasar despacio por una zona de baches, ¿es aconsejable levantarse un poco sobre las estriberas?
  options:
    - wrong: No; es mejor bajar los pies cerca del suelo.
    - right: Sí, con las rodillas flexionadas.
    - wrong: Sí, con las piernas y los brazos bien rígidos.
  explanation: >-
    Con el cuerpo algo elevado y las rodillas flexionadas, las piernas amortiguan el golpe y la moto
    se mueve sin sacudir al conductor. Ir rígido transmite el impacto al manillar, y sacar los pies
    de las estriberas resta control.

- id: condiciones-adversas-014
  section: Baches y escalones
  text: En una carretera seca pero muy bacheada, ¿basta con dejar la misma distancia de seguridad que con buen firme?
  options:
    - right: No; debe aumentarla, porque se frena peor.
    - wrong: Sí; la distancia se aumenta cuando el firme está mojado.
    - wrong: Sí, si la motocicleta está provista de ABS.
  explanation: >-
    Sobre un firme roto las ruedas rebotan y pierden contacto con el suelo, de modo que la frenada
    se alarga aunque esté seco. Ir más despacio y más separado permite, además, ver a tiempo los
    baches que tapa el vehículo de delante.
  sources: [RGC art. 54.1]
  frequent: true

- id: condiciones-adversas-018
  section: Lluvia y charcos
  text: ¿Conviene atravesar sin aminorar la marcha un charco que parece poco profundo?
  options:
    - wrong: No; debe frenar con fuerza mientras lo cruza.
    - right: No; debe reducir siempre y, si es seguro, esquivarlo.
    - wrong: Sí, si sujeta el manillar con firmeza.
  explanation: >-
    Desde la moto no se sabe cuánto cubre un charco ni si esconde un bache, y el agua puede hacer flotar
    la rueda. Se reduce antes de llegar, no dentro, y se evita si no hay peligro. Sujetar fuerte el
    manillar no elimina ninguno de los dos riesgos.

- id: condiciones-adversas-019
  section: Lluvia y charcos
  text: ¿Qué exige la norma al pasar por un tramo encharcado junto a una acera con peatones?
  options:
    - right: Moderar la velocidad para no salpicarlos.
    - wrong: Advertirles con señales acústicas antes de pasar.
    - wrong: Solo respetar el límite, porque están fuera de la calzada.
  explanation: >-
    Es obligatorio circular a velocidad moderada cuando se pueda salpicar o proyectar agua, gravilla
    u otras materias a los demás usuarios, y los peatones de la acera lo son. Tocar el claxon no
    sustituye a esa obligación.
  sources: [RGC art. 46.1.g]

- id: condiciones-adversas-020
  section: Lluvia y charcos
  text: Si la motocicleta frena menos tras cruzar una zona inundada, para recuperar la frenada debe...
  options:
    - right: frenar suavemente varias veces, en marcha.
    - wrong: circular un rato sin tocar los frenos.
    - wrong: dar un único frenazo a fondo.
  explanation: >-
    El agua entre las pastillas y el disco reduce el rozamiento. Unas frenadas ligeras y repetidas
    la eliminan y secan el conjunto. Un frenazo puede bloquear la rueda, y esperar a que se sequen
    solos deja la moto sin buenos frenos mientras tanto.
  frequent: true

- id: condiciones-adversas-021
  section: Lluvia y charcos
  text: ¿Pueden responder peor los frenos de una motocicleta que ha pasado varios días aparcada con mucha humedad?
  options:
    - wrong: No; la humedad solo les afecta en marcha.
    - right: Sí; conviene probarlos con suavidad en los primeros metros.
    - wrong: Sí; hay que cambiar las pastillas antes de circular.
  explanation: >-
    La humedad deja una película de agua y óxido en discos y tambores que resta eficacia a las
    primeras frenadas. No es una avería ni obliga a cambiar piezas: desaparece frenando suavemente
    unas cuantas veces al empezar a rodar.

- id: condiciones-adversas-022
  section: El aquaplaning
  text: Se produce aquaplaning cuando el neumático...
  options:
    - right: no evacua el agua y flota sobre ella.
    - wrong: patina sobre una capa de hielo.
    - wrong: se bloquea al frenar sobre suelo mojado.
  explanation: >-
    Si hay más agua de la que el dibujo puede desalojar, se forma una cuña que levanta el neumático
    del asfalto, y la moto se queda sin dirección y sin frenos. No es un bloqueo: puede ocurrir en
    línea recta y sin tocar los frenos.

- id: condiciones-adversas-023
  section: El aquaplaning
  text: ¿Puede sufrir aquaplaning una motocicleta que lleva los neumáticos nuevos?
  options:
    - wrong: No; sus ruedas son demasiado estrechas para eso.
    - wrong: No; solo ocurre con el dibujo desgastado.
    - right: Sí, si circula deprisa sobre una capa de agua.
  explanation: >-
    Un neumático estrecho y con buen dibujo evacua mejor el agua, pero tiene un límite. Con
    suficiente velocidad y agua acumulada, cualquier moto puede perder el contacto con el asfalto,
    aunque acabe de estrenar neumáticos.
  frequent: true

- id: condiciones-adversas-024
  section: El aquaplaning
  text: Con agua acumulada en la calzada, ¿qué medida previene mejor el aquaplaning?
  options:
    - wrong: Circular en una marcha más larga.
    - right: Circular más despacio.
    - wrong: Disminuir la presión de inflado.
  explanation: >-
    A menos velocidad, el dibujo tiene más tiempo para desalojar el agua. Un neumático desinflado la
    evacua peor, y la marcha que se lleve no impide que la rueda flote si se sigue yendo deprisa.
  frequent: true

- id: condiciones-adversas-025
  section: El aquaplaning
  text: Al pisar una balsa de agua nota que la dirección se aligera y la motocicleta flota. ¿Qué debe hacer?
  options:
    - right: Sujetar recto el manillar y no frenar.
    - wrong: Girar el manillar para salir cuanto antes del agua.
    - wrong: Frenar con los dos frenos para perder velocidad.
  explanation: >-
    Mientras la rueda flota no obedece. Si recupera el contacto girada o bloqueada, la caída es casi
    segura. Hay que mantener la moto recta, dejar de acelerar con suavidad y esperar a que los
    neumáticos vuelvan a agarrar.

- id: condiciones-adversas-026
  section: Niebla
  text: Si hay niebla pero no llueve, ¿conserva la calzada su adherencia normal?
  options:
    - wrong: Sí; la niebla solo afecta a la visibilidad.
    - right: No, porque la niebla moja el pavimento.
    - wrong: Sí, salvo que la temperatura baje de cero grados.
  explanation: >-
    La niebla está formada por gotas diminutas que se depositan en el asfalto y lo dejan
    resbaladizo, sin necesidad de que llueva o hiele. Se ve menos y se frena peor a la vez, por lo
    que hay que reducir la velocidad y dejar más distancia.
  frequent: true

- id: condiciones-adversas-028
  section: Niebla
  text: En una carretera limitada a 90 km/h, la niebla solo le deja ver unos 30 metros. Debe circular a una velocidad...
  options:
    - wrong: de 70 km/h, es decir, 20 por debajo del límite.
    - right: que le permita detenerse dentro de esos 30 metros.
    - wrong: igual a la del vehículo que le precede.
  explanation: >-
    La niebla no lleva aparejada una rebaja fija del límite. La regla es poder detenerse siempre
    dentro del campo de visión, y a 70 km/h, sobre suelo húmedo, harían falta bastante más de 30
    metros. Que otro vehículo vaya más deprisa no cambia esa obligación.
  sources: [RGC art. 45, RGC art. 46.1.k]

- id: condiciones-adversas-029
  section: Nieve y hielo
  text: Para avanzar en llano por una calzada con nieve, conviene llevar la motocicleta en...
  options:
    - wrong: la marcha más corta, con el motor muy revolucionado.
    - right: la marcha más larga que admita el motor.
    - wrong: una marcha corta, con el embrague a medio apretar.
  explanation: >-
    En llano y cuesta arriba, una marcha larga transmite menos fuerza a la rueda trasera y hace más
    difícil que patine. En una corta, cualquier golpe de gas llega al suelo. Cuesta abajo es al revés:
    se usa una más corta para que retenga el motor.
  frequent: true

- id: condiciones-adversas-030
  section: Nieve y hielo
  text: Sobre nieve, ¿conviene circular por las rodadas de otros vehículos, si no están heladas?
  options:
    - right: Sí, despacio y sin movimientos bruscos.
    - wrong: Sí, en primera y con el motor revolucionado.
    - wrong: No; es mejor ir por la nieve acumulada entre ellas.
  explanation: >-
    En las rodadas hay menos nieve y el neumático queda más cerca del asfalto. La nieve amontonada
    entre ellas o en el arcén desvía la rueda delantera y puede ocultar obstáculos. Aun así, el
    agarre es escaso y exige una marcha larga y mucha suavidad.

- id: condiciones-adversas-031
  section: Nieve y hielo
  text: En una mañana fría y soleada encuentra esta señal. ¿Dónde es más probable el peligro que anuncia?
  picture:
    name: sign-p-34
    alt: Señal triangular de borde rojo con un copo negro de seis puntas.
  options:
    - right: En los puentes y en las zonas de sombra.
    - wrong: En los tramos por los que pasa más tráfico.
    - wrong: En las rectas despejadas y orientadas al sur.
  explanation: >-
    La señal avisa de un tramo con hielo o nieve frecuentes en invierno. Los puentes se enfrían
    también por debajo y en las umbrías no entra el sol, así que allí puede quedar hielo con el
    resto de la carretera seca. El sol y el tráfico ayudan a fundirlo.
  sources: [Señal P-34]

- id: condiciones-adversas-032
  section: Nieve y hielo
  text: La nieve dificulta la circulación en una autovía de dos carriles por sentido. ¿Puede adelantar a un camión que va despacio?
  options:
    - right: No; está prohibido y debe seguir por el carril derecho.
    - wrong: Sí, si el carril izquierdo tiene menos nieve.
    - wrong: Sí; la prohibición afecta a los vehículos pesados, no a las motos.
  explanation: >-
    Desde octubre de 2026, cuando la nieve dificulta la circulación en una autopista o autovía está
    prohibido adelantar, también a las motocicletas. Hay que ir por el carril derecho y dejar el
    izquierdo a las quitanieves y los vehículos de emergencia.
  sources: [RGC art. 32.2]
  reform: true

- id: condiciones-adversas-033
  section: Nieve y hielo
  text: La nieve dificulta la circulación en esta autopista. ¿Por dónde está permitido circular con su motocicleta?
  picture:
    name: road-snow-three-lanes
    alt: Calzada nevada con tres carriles en el mismo sentido. El 1 es el derecho, por el que va la moto; el 2, el central; el 3, el izquierdo.
  options:
    - wrong: Únicamente por el carril 1.
    - wrong: Por cualquier carril, sin adelantar.
    - right: Por el carril 1 o por el 2, sin adelantar.
  explanation: >-
    Con nieve que dificulta la circulación hay que ir por el carril derecho, pero en los tramos de
    tres o más carriles por sentido puede usarse también el contiguo. El resto queda libre para
    quitanieves y emergencias, y adelantar sigue prohibido.
  sources: [RGC art. 32.2]
  reform: true

- id: condiciones-adversas-036
  section: Viento
  text: Sopla viento fuerte desde su derecha y está adelantando a este camión. ¿Qué debe esperar al rebasar la cabina?
  picture:
    name: road-crosswind-lorry
    alt: "Vista desde arriba: la moto va por el carril izquierdo, a la altura de la cabina de un camión. Unas flechas de viento llegan desde el lado del camión."
  options:
    - wrong: Un empujón repentino hacia la derecha.
    - right: Un empujón repentino hacia la izquierda.
    - wrong: Que el viento deje de empujar la motocicleta.
  explanation: >-
    Durante el adelantamiento el camión hace de pantalla. Al rebasarlo, el viento vuelve de golpe y,
    como viene de la derecha, desplaza la moto hacia la izquierda. Hay que preverlo y dejar margen.
    La calma se nota junto al camión, no después.
  frequent: true

- id: condiciones-adversas-037
  section: Viento
  text: Al entrar en el tramo que anuncia esta señal nota con fuerza sus efectos. ¿Cómo conviene conducir?
  picture:
    name: sign-p-29
    alt: Señal triangular de borde rojo con una manga de tela a franjas sujeta a un mástil.
  options:
    - wrong: Más despacio, erguido e inclinándose a favor del viento.
    - wrong: Más deprisa, para que la moto gane estabilidad.
    - right: Más despacio, algo agachado e inclinándose contra el viento.
  explanation: >-
    La señal avisa de viento transversal fuerte. Al agacharse se le ofrece menos superficie, y una
    ligera inclinación hacia el lado del que sopla compensa su empuje. Correr más deja menos tiempo
    para corregir si una racha desvía la moto.
  sources: [Señal P-29]

- id: condiciones-adversas-039
  section: Frío y calor
  text: Conducir una motocicleta con mucho frío y sin ropa adecuada...
  options:
    - right: entumece las manos y alarga el tiempo de reacción.
    - wrong: cansa antes, sin alterar el tiempo de reacción.
    - wrong: mantiene despierto y disminuye el tiempo de reacción.
  explanation: >-
    El aire de la marcha enfría el cuerpo muy deprisa. Los músculos se agarrotan, se pierde tacto en los
    mandos y se reacciona más tarde. Que el tiempo de reacción «disminuya» sería una mejora, y con frío
    ocurre lo contrario.
  frequent: true

- id: condiciones-adversas-040
  section: Frío y calor
  text: ¿Se remedia el frío en la motocicleta ingiriendo una bebida estimulante?
  options:
    - wrong: Sí, porque la cafeína compensa los efectos del frío.
    - wrong: No; debe aumentar el ritmo para acortar el viaje.
    - right: No; debe parar, entrar en calor y abrigarse mejor.
  explanation: >-
    Un estimulante no devuelve el calor al cuerpo ni el tacto a las manos, y cuanto más deprisa se va,
    más enfría el aire. El remedio es detenerse en un lugar resguardado y seguir con ropa adecuada.

- id: condiciones-adversas-042
  section: De noche
  text: ¿Cómo cambia la visión de un motorista cuando conduce de noche?
  options:
    - wrong: Ve igual de nítido y se le estrecha el campo visual.
    - wrong: Pierde agudeza y aprecia mejor las velocidades.
    - right: Pierde agudeza y calcula peor las distancias.
  explanation: >-
    Con poca luz se distinguen peor los detalles y faltan referencias para calcular distancias y
    velocidades. Un faro bien regulado ayuda, pero no iguala la luz del día: hay que ir más despacio
    y poder parar dentro de la zona iluminada.

- id: condiciones-adversas-043
  section: De noche
  text: De noche, un turismo espera en un cruce y usted se acerca en motocicleta. Al ver un solo faro, es fácil que su conductor...
  options:
    - wrong: la identifique antes que a un turismo.
    - right: crea que la moto está más lejos.
    - wrong: crea que la moto está más cerca.
  explanation: >-
    Un único punto de luz da pocas pistas sobre la distancia y la velocidad, y se confunde con otras
    luces. El otro conductor puede creer que le da tiempo a salir, así que conviene moderar la
    velocidad y estar preparado para frenar.

- id: condiciones-adversas-044
  section: De noche
  text: El conductor de una motocicleta suele ir sentado más alto que el de un turismo. ¿Pueden deslumbrarlo los vehículos que vienen de frente?
  options:
    - wrong: No, mientras lleve bajada la visera del casco de protección.
    - wrong: Sí, pero solo los camiones y los autobuses.
    - right: Sí, sobre todo si lleva la pantalla sucia o rayada.
  explanation: >-
    Esa pequeña diferencia de altura no lo saca del haz de una luz de carretera o de un faro mal
    regulado, aunque sea de un turismo. La pantalla tampoco lo evita: si está sucia o rayada,
    dispersa la luz y agrava el deslumbramiento.

- id: condiciones-adversas-045
  section: De noche
  text: El turismo que se acerca de frente le deslumbra. ¿Hacia qué punto conviene dirigir la mirada?
  picture:
    name: road-night-glare
    alt: Carretera de noche vista desde la moto. El 1 marca un turismo que viene con los faros encendidos; el 2, la línea central; el 3, la línea del borde derecho.
  options:
    - wrong: Hacia el 1.
    - wrong: Hacia el 2.
    - right: Hacia el 3.
  explanation: >-
    El borde derecho de la calzada sirve de guía para mantener la trayectoria y aparta los ojos de
    la luz. Mirar a los faros, o a la línea central que queda junto a ellos, prolonga la ceguera y
    tiende a llevar la moto hacia el otro vehículo.

- id: condiciones-adversas-046
  section: De noche
  text: Si un deslumbramiento le impide ver la carretera, debe...
  options:
    - wrong: apartarse al arcén y seguir por él hasta recuperar la visión.
    - right: reducir la velocidad, incluso hasta detenerse.
    - wrong: encender la luz de largo alcance para ver mejor.
  explanation: >-
    Quien queda deslumbrado debe reducir la velocidad lo necesario, incluso hasta parar, para no
    alcanzar a otros vehículos o peatones. Desviarse a ciegas al arcén puede causar un atropello, y
    responder con la luz de carretera deslumbra también al otro.
  sources: [RGC art. 102.3]
  frequent: true

- id: condiciones-adversas-006
  section: Pintura, metal y raíles
  text: En un día de lluvia, ¿cuál de estas superficies ofrece menos adherencia a una motocicleta?
  options:
    - wrong: Un parche de asfalto rugoso.
    - right: Una tapa metálica de alcantarilla.
    - wrong: Un pavimento de hormigón estriado.
  explanation: >-
    El metal mojado apenas agarra, aunque tenga relieve. El asfalto rugoso y el hormigón estriado dejan
    escapar el agua y conservan más adherencia. Tapas, rejillas y planchas de obra se evitan o se pisan
    con la moto vertical.

- id: condiciones-adversas-101
  section: Nieve y hielo
  text: Con nieve o hielo en la calzada, ¿conviene llevar la motocicleta en una relación de marchas alta?
  options:
    - wrong: Sí, sobre todo en los descensos.
    - right: Sí, salvo en los descensos, donde se usa una más baja.
    - wrong: No, conviene la más baja, también en llano.
  explanation: >-
    Una marcha alta, o larga, evita que la rueda patine sobre la nieve o el hielo, siempre a poca
    velocidad. Cuesta abajo dejaría correr la moto y obligaría a frenar: se baja muy despacio, con una
    marcha más corta puesta de antemano para que retenga el motor.

- id: condiciones-adversas-102
  section: Pintura, metal y raíles
  text: Si tiene que atravesar con su motocicleta unos raíles o una línea pintada, debe hacerlo con un ángulo...
  options:
    - wrong: lo más próximo posible a 45 grados, en diagonal.
    - wrong: lo más cerrado posible, casi en paralelo.
    - right: lo más recto posible, casi en perpendicular.
  explanation: >-
    Cuanto más se acerque el cruce a los 90 grados, menos tiempo pisa el neumático la superficie
    resbaladiza y menos tiende a irse de lado. En diagonal o casi en paralelo, la rueda desliza a lo
    largo de la pintura o se mete en la ranura del raíl.
  frequent: true

- id: condiciones-adversas-104
  section: Aceite, gravilla y hojas
  text: Antes de entrar en una curva con su motocicleta, ve que hay gravilla suelta en todo el carril. ¿Cómo debe tomarla?
  options:
    - right: Más despacio y con la moto poco inclinada.
    - wrong: Más inclinado, para que el neumático se clave en la gravilla.
    - wrong: Frenando suavemente con el delantero durante toda la curva.
  explanation: >-
    Las piedras sueltas ruedan bajo el neumático y le quitan el agarre que necesita para ir inclinado.
    Se reduce antes, sobre asfalto limpio, y se pasa lo más vertical posible. Frenar encima con la rueda
    delantera puede hacerla deslizar.

- id: condiciones-adversas-105
  section: Aceite, gravilla y hojas
  text: Junto a los semáforos y en los peajes, ¿en qué zona del carril es más probable que patinen las ruedas de una motocicleta?
  options:
    - wrong: En las dos franjas que pisan las ruedas de los turismos.
    - right: En la franja central.
    - wrong: En toda su anchura por igual, mientras el asfalto esté seco.
  explanation: >-
    Donde los vehículos se detienen gotean aceite y carburante, que caen entre sus ruedas, en el centro
    del carril. Resbala también en seco. Las franjas que pisan los neumáticos suelen estar más limpias,
    y son mejor sitio para frenar y apoyar el pie.

- id: condiciones-adversas-106
  section: Frío y calor
  text: Al efectuar un viaje en motocicleta con mucho calor, para retrasar la fatiga sin perder seguridad conviene...
  options:
    - wrong: cambiar la chaqueta por una prenda ligera de manga corta.
    - wrong: espaciar las paradas, para pasar menos horas al sol.
    - right: llevar ropa de protección ventilada y parar más a menudo.
  explanation: >-
    El calor deshidrata, cansa y hace más lentas las reacciones, así que hay que beber agua y descansar
    con más frecuencia. El asfalto abrasa igual en verano: la solución es un equipo ventilado, no
    prescindir de la chaqueta.
