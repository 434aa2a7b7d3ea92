- id: usuarios-vulnerables-001
  section: Niños y personas mayores
  text: ¿Qué debe hacer al aproximarse a este autobús de transporte escolar, del que están bajando niños?
  picture:
    name: road-school-bus-stopped
    alt: Un turismo se acerca por detrás a un autobús parado junto a la acera, en la que hay varios niños.
  options:
    - wrong: Detenerse detrás y esperar, pues está prohibido rebasarlo.
    - right: Moderar la velocidad y, si es preciso, detenerse.
    - wrong: Mantener la velocidad y separarse de él todo lo posible.
  explanation: >-
    Un niño puede cruzar de pronto por delante del autobús, que lo tapa. Por eso es obligatorio
    acercarse a velocidad moderada y detenerse si hace falta. No está prohibido rebasarlo, pero
    separarse de él no sustituye a ir despacio.
  sources: [RGC art. 46.1.e]

- id: usuarios-vulnerables-002
  section: Peatones en carretera
  text: En esta carretera, fuera de poblado, ¿qué peatón camina por el lado que corresponde como norma general?
  picture:
    name: road-pedestrians-sides
    alt: Dos peatones avanzan en el mismo sentido. El 1 va por el arcén de su izquierda y el 2, por el de su derecha.
  options:
    - right: El 1.
    - wrong: El 2.
    - wrong: Los dos, indistintamente.
  explanation: >-
    Donde no hay zona peatonal se camina por el arcén izquierdo, para ver de frente a los vehículos
    que pasan más cerca. Ir por la derecha es la excepción: por seguridad, en grupo dirigido o
    empujando una bicicleta, por ejemplo.
  sources: [RGC art. 122.1]
  frequent: true

- id: usuarios-vulnerables-003
  section: Ciclistas en carretera
  text: Al acercarse a un ciclista que sube una cuesta o circula con viento lateral, debe prever sobre todo que...
  options:
    - right: oscile y se desvíe de su trayectoria.
    - wrong: se ciña al borde y mantenga mejor la línea recta.
    - wrong: gane estabilidad al circular más despacio.
  explanation: >-
    Una bicicleta guarda peor el equilibrio cuanto más despacio va. Las cuestas, el viento, la lluvia
    o llevar a un pasajero la hacen oscilar, así que hay que aminorar y dejarle más espacio lateral.

- id: usuarios-vulnerables-005
  section: Niños y personas mayores
  text: Entre los peatones, ¿qué grupos de edad se consideran de mayor riesgo?
  options:
    - wrong: Los jóvenes y los adultos de mediana edad.
    - right: Los niños y las personas mayores.
    - wrong: Los niños y los jóvenes.
  explanation: >-
    Los niños son impulsivos y aún no conocen las normas; los mayores perciben peor el tráfico, cruzan
    más despacio y soportan peor un golpe. Los jóvenes destacan como grupo de riesgo al volante, no a
    pie.

- id: usuarios-vulnerables-006
  section: Niños y personas mayores
  text: Cuando un turismo atropella a un niño pequeño, el primer golpe suele alcanzarle en...
  options:
    - wrong: las piernas.
    - right: la cabeza y el tronco.
    - wrong: los pies y los tobillos.
  explanation: >-
    Por su estatura, el frontal del coche le queda a la altura de los órganos vitales, y las lesiones
    son más graves. En un adulto, el primer impacto suele producirse en las piernas.

- id: usuarios-vulnerables-007
  section: Niños y personas mayores
  text: ¿Qué dificultad es habitual en los peatones de edad avanzada?
  options:
    - right: Calculan peor la velocidad de los vehículos.
    - wrong: Echan a correr de forma impulsiva.
    - wrong: Se distraen con el móvil más que los jóvenes.
  explanation: >-
    Con la edad se ve y se oye menos, se estiman peor velocidades y distancias y es más fácil
    desorientarse. Hay que darles tiempo para terminar de cruzar. Salir corriendo sin mirar es lo
    propio de los niños.

- id: usuarios-vulnerables-008
  section: Niños y personas mayores
  text: El riesgo de atropello de una persona mayor suele disminuir cuando camina...
  options:
    - wrong: sola, porque así se distrae menos.
    - wrong: al anochecer, porque hay menos tráfico.
    - right: acompañada o cuidando de un niño.
  explanation: >-
    La mayoría de los mayores atropellados iban solos. Con compañía cuentan con otros ojos y oídos, y
    cuando cuidan de un niño se vuelven más prudentes. Con poca luz ven peor y son menos visibles.

- id: usuarios-vulnerables-009
  section: Atropellos
  text: ¿Cuál es la infracción más frecuente de los peatones que sufren un atropello?
  options:
    - wrong: Desobedecer las señales de los agentes.
    - wrong: Subir o bajar de un vehículo en marcha.
    - right: Cruzar fuera de los pasos para peatones.
  explanation: >-
    Los fallos más repetidos son cruzar sin usar el paso e irrumpir o caminar en la calzada por donde no
    se debe. Por eso el conductor ha de esperar peatones en cualquier punto de la calle, y no solo en los
    pasos. Incluso en un paso, el peatón solo debe entrar si la distancia y la velocidad de los vehículos
    lo permiten.

- id: usuarios-vulnerables-010
  section: Atropellos
  text: Si un atropello se produce a 50 km/h en lugar de a 30 km/h, el riesgo de que el peatón muera...
  options:
    - wrong: aumenta poco, salvo que el vehículo sea pesado.
    - right: se multiplica varias veces.
    - wrong: aumenta en la misma proporción que la velocidad.
  explanation: >-
    El riesgo crece mucho más deprisa que la velocidad, con cualquier vehículo: a 50 km/h el golpe
    tiene casi el triple de energía que a 30. Esa es la razón de los límites bajos en las calles.
  frequent: true

- id: usuarios-vulnerables-011
  section: Atropellos
  text: ¿Conviene que el conductor del turismo 1 haga señas al peatón para que cruce donde no hay paso?
  picture:
    name: road-waving-across
    alt: Calle con dos carriles del mismo sentido. El turismo 1 está junto a un peatón que espera en la acera; el turismo 2 se acerca por el otro carril.
  options:
    - right: No, podría confiarse y no ver al turismo 2.
    - wrong: Sí, si se ha detenido por completo y el gesto es claro.
    - wrong: Sí, si conecta antes la luz de emergencia.
  explanation: >-
    Quien recibe la seña tiende a cruzar sin mirar, y el conductor del otro carril puede no verlo,
    tapado por el primer coche. Ni un gesto ni las luces le dan prioridad: debe ser el peatón quien
    compruebe que puede cruzar.

- id: usuarios-vulnerables-012
  section: Atropellos
  text: ¿Pueden los peatones atravesar una glorieta por la calzada, como indica la flecha?
  picture:
    name: road-roundabout-pedestrian
    alt: Una flecha parte de un peatón y cruza en línea recta el anillo y la isleta de una glorieta.
  options:
    - right: No, a no ser que exista un paso para peatones.
    - wrong: Sí, si lo hacen en línea recta y sin detenerse.
    - wrong: Sí, cuando la glorieta tiene un solo carril.
  explanation: >-
    Los peatones deben rodear las plazas y glorietas, tengan los carriles que tengan. Desde octubre de
    2026, el reglamento recoge expresamente la excepción: pueden atravesarlas por un paso para
    peatones habilitado.
  sources: [RGC art. 124.4]
  reform: true

- id: usuarios-vulnerables-013
  section: Peatones en carretera
  text: Fuera de poblado, ¿va por el lado correcto esta persona, que camina empujando su bicicleta?
  picture:
    name: road-pushing-bicycle
    alt: Una persona a pie lleva una bicicleta por el arcén de su derecha, en el mismo sentido que los vehículos de ese lado.
  options:
    - wrong: Sí, aunque puede elegir cualquiera de los dos lados.
    - wrong: No, como peatón debe ir por la izquierda.
    - right: Sí, está obligada a ir por la derecha.
  explanation: >-
    Quien empuja una bicicleta, un ciclomotor de dos ruedas o un patinete es un peatón, pero debe ir
    siempre por la derecha. Lo mismo se exige a los grupos de peatones dirigidos por una persona.
  sources: [RGC art. 122.2.a]
  frequent: true

- id: usuarios-vulnerables-014
  section: Peatones en carretera
  text: En una carretera sin zona peatonal, ¿puede un peatón que va solo, a pie o en silla de ruedas, circular por el lado derecho?
  options:
    - wrong: Sí, y en silla de ruedas es obligatorio hacerlo.
    - right: Sí, si lo justifican razones de seguridad.
    - wrong: No, salvo que sea de día y lleve un elemento reflectante.
  explanation: >-
    La regla es ir por la izquierda, y la derecha se admite cuando resulta más segura. Desde octubre
    de 2026 eso vale también para quien va en silla de ruedas, que antes tenía que circular siempre
    por la derecha.
  sources: [RGC art. 122.1, RGC art. 122.2]
  reform: true
  frequent: true

- id: usuarios-vulnerables-015
  section: Peatones en carretera
  text: De noche, quien camina por el arcén de una vía interurbana debe llevar un elemento luminoso o reflectante visible, como mínimo, a...
  options:
    - wrong: 50 metros.
    - right: 150 metros.
    - wrong: 100 metros.
  explanation: >-
    Entre el ocaso y la salida del sol, y también con niebla o lluvia intensa, el peatón debe poder ser
    visto a 150 metros. Con ropa oscura, un conductor con la luz de corto alcance lo descubre demasiado
    tarde. Los grupos llevan además luces: blancas o amarillas hacia delante y rojas hacia atrás.
  sources: [RGC art. 123.1, RGC art. 123.2]

- id: usuarios-vulnerables-017
  section: Ciclistas en carretera
  text: ¿Es aconsejable tocar la bocina cuando ya se está muy cerca de un ciclista?
  options:
    - wrong: Sí, para que se arrime lo más posible al borde de la calzada.
    - wrong: Sí, si falta espacio para dejarle 1,5 metros.
    - right: No, puede sobresaltarse y perder el equilibrio.
  explanation: >-
    Un bocinazo a poca distancia puede hacer que gire la cabeza, se desvíe o caiga. Lo que lo protege
    es moderar la velocidad y esperar a poder adelantarlo con separación suficiente, que ningún aviso
    permite recortar.
  sources: [RGC art. 46.1.f, RGC art. 110.1]
  frequent: true

- id: usuarios-vulnerables-018
  section: Ciclistas en carretera
  text: ¿Cuál es el accidente más habitual entre un ciclista y un vehículo de motor?
  options:
    - wrong: El choque frontal, propio de las curvas.
    - wrong: El roce lateral, propio de los adelantamientos.
    - right: La colisión frontolateral, propia de los cruces.
  explanation: >-
    Lo más común es que el frontal de uno golpee el costado del otro en una intersección o un giro,
    porque el conductor no vio la bicicleta o calculó mal su velocidad. Las lesiones más graves del
    ciclista son las de la cabeza.
  frequent: true

- id: usuarios-vulnerables-019
  section: Ciclistas en carretera
  text: En una carretera sin arcén, ¿pueden los ciclistas circular de esta forma?
  picture:
    name: road-cyclists-abreast
    alt: Dos ciclistas avanzan en paralelo junto al borde derecho de la calzada.
  options:
    - wrong: Sí, de día o de noche, si llevan alumbrado y elementos reflectantes.
    - right: Sí, salvo de noche, sin visibilidad o si afectan a la fluidez del tráfico.
    - wrong: No, en columna de a dos se puede ir por el arcén, pero no por la calzada.
  explanation: >-
    Las bicicletas pueden ir en columna de a dos. Por la calzada deben ponerse en hilera en tramos sin
    visibilidad, cuando afectan a la fluidez y, desde octubre de 2026, de noche o si el tiempo reduce
    mucho la visibilidad.
  sources: [RGC art. 36.2]
  reform: true
  frequent: true

- id: usuarios-vulnerables-021
  section: Casco, luces y pasajeros de la bicicleta
  text: En una vía interurbana, ¿puede un ciclista adulto quitarse el casco de protección durante una subida prolongada?
  options:
    - right: No.
      was: No, debe llevarlo en todo el recorrido.
    - wrong: Sí, si hace un calor extremo.
    - wrong: Sí, mientras circule por el arcén.
  explanation: >-
    Fuera de poblado el casco es obligatorio a cualquier edad. Desde octubre de 2026 han desaparecido las
    excepciones por subidas prolongadas, calor extremo o razones médicas, que aún figuran en tests
    antiguos. El casco reduce mucho las lesiones en la cabeza, aunque no las evita todas.
  sources: [RGC art. 118.2]
  reform: true

- id: usuarios-vulnerables-022
  section: Casco, luces y pasajeros de la bicicleta
  text: En vías urbanas, ¿qué ciclistas están obligados a utilizar casco de protección?
  options:
    - wrong: Únicamente los menores de 16 años.
    - wrong: Todos los menores de 18 años y quienes llevan pasajero.
    - right: Los menores de 16 años y quienes trabajan en bicicleta.
  explanation: >-
    En ciudad deben llevarlo los menores de 16 años y, desde octubre de 2026, quienes ejercen su
    actividad profesional en bicicleta, como los repartidores. Para los demás es aconsejable.
  sources: [RGC art. 118.2]
  reform: true

- id: usuarios-vulnerables-023
  section: Casco, luces y pasajeros de la bicicleta
  text: De noche, en una vía interurbana, ¿basta con que un ciclista lleve puesta una prenda reflectante?
  options:
    - wrong: Sí, si la prenda es visible a 150 metros.
    - right: No, la bicicleta debe llevar además luz delantera y trasera.
    - wrong: No, debe llevar además indicadores de dirección.
  explanation: >-
    Son dos obligaciones distintas. La bicicleta precisa de noche luces delante y detrás y un
    catadióptrico posterior; y el ciclista, en vía interurbana, un elemento luminoso o reflectante
    visible a 150 metros.
  sources: [RGC art. 118.2, RGC art. 98.1, RGVeh art. 22.4]

- id: usuarios-vulnerables-024
  section: Casco, luces y pasajeros de la bicicleta
  text: Un ciclista mayor de edad puede llevar en un asiento adicional a un niño que...
  options:
    - wrong: tenga hasta siete años, pese lo que pese.
    - right: pese hasta 22 kg y se siente por sí solo.
    - wrong: tenga hasta doce años y lleve casco.
  explanation: >-
    Desde octubre de 2026 el límite ya no son los siete años, sino el peso, 22 kg, y el niño debe ser
    capaz de sentarse solo y llevar casco. En vías interurbanas solo se le puede llevar de día y con buena
    visibilidad.
  sources: [RGC art. 154.1, RGC art. 154.2, RGC art. 154.5, RGC art. 118.2]
  reform: true

- id: usuarios-vulnerables-025
  section: Bicicletas y patinetes en ciudad
  text: ¿Está permitido circular en bicicleta por la acera?
  options:
    - right: No, salvo a los niños a cargo de un adulto a pie, si lo prevé la ordenanza.
    - wrong: No, salvo que la calle carezca de carril bici.
    - wrong: Sí, a paso de persona y respetando la prioridad de los peatones.
  explanation: >-
    Las aceras están cerradas a cualquier vehículo, por despacio que vaya; sin carril bici se circula
    por la calzada. El ayuntamiento puede exceptuar a los niños de hasta doce años que vayan a cargo
    de un adulto que camina.
  sources: [RGC art. 152.1, RGC art. 153.2]
  reform: true

- id: prioridad-029
  section: Bicicletas y patinetes en ciudad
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
  section: Vehículos de movilidad personal
  text: Para conducir por ciudad un vehículo de movilidad personal, como un patinete eléctrico, se exige tener al menos...
  options:
    - right: 15 años y llevar siempre casco.
    - wrong: 16 años y llevar siempre casco.
    - wrong: 15 años, y el casco es opcional.
  explanation: >-
    Desde octubre de 2026, los menores de 15 años no pueden conducir vehículos de movilidad personal,
    y el casco, bien abrochado, es obligatorio para todos sus conductores. Los 16 años marcan otra
    cosa: hasta esa edad, los ciclistas deben llevar casco también en ciudad.
  sources: [RGC art. 155.3, RGC art. 118.3, RGC art. 118.2]
  reform: true

- id: usuarios-vulnerables-026
  section: Vehículos de movilidad personal
  text: Fuera de poblado, ¿puede circular un patinete eléctrico?
  options:
    - wrong: Sí, por el arcén de las carreteras convencionales.
    - wrong: No, tiene prohibidas todas las vías interurbanas.
    - right: Sí, pero solo por vías ciclistas o cerradas a los vehículos de motor.
  explanation: >-
    Los vehículos de movilidad personal no pueden ir por las carreteras ni por su arcén. Desde octubre
    de 2026 sí pueden usar, si ninguna señal lo prohíbe, las vías ciclistas y aquellas en las que no
    se admiten vehículos de motor.
  sources: [RGC art. 38.4.c]
  reform: true

- id: usuarios-vulnerables-027
  section: Motos y ciclomotores
  text: En una vía saturada, ¿qué debe hacer el conductor de un turismo para no poner en peligro a motoristas y ciclomotoristas?
  options:
    - wrong: Circular a su altura, para tenerlos a la vista en todo momento.
    - wrong: Seguirlos de cerca, para que ningún otro vehículo se intercale.
    - right: Mirar a menudo los retrovisores, sobre todo antes de desplazarse.
  explanation: >-
    Un vehículo de dos ruedas es estrecho, aparece deprisa y cabe en el ángulo muerto. Hay que
    buscarlo en los espejos y guardar distancia, por si cae o frena. Circular en paralelo lo deja sin
    espacio para esquivar.

- id: usuarios-vulnerables-028
  section: Atropellos
  text: Para salir marcha atrás de un estacionamiento con un turismo, en una calle con muchos peatones, ¿basta con mirar por los retrovisores?
  options:
    - wrong: Sí, si los tres retrovisores están bien reglados.
    - right: No, un niño puede quedar oculto detrás del vehículo.
    - wrong: Sí, si además conecta la luz de emergencia y retrocede despacio.
  explanation: >-
    Muchos atropellos ocurren marcha atrás: justo detrás del coche queda una zona baja que ningún espejo
    muestra, y en ella cabe un niño. Hay que mirar también directamente, retroceder muy despacio y, si hay
    dudas, bajarse a comprobarlo o pedir ayuda.

- id: accidentes-014
  section: Motos y ciclomotores
  text: ¿Cuál de las motocicletas de la imagen es más fácil de ver para el conductor del camión?
  picture:
    name: road-lorry-blind-spots
    alt: Un camión por el carril central de tres. La moto 1 va pegada a su parte trasera; la 2, a la derecha de la cabina; la 3, bastante más atrás, por el carril izquierdo.
  options:
    - wrong: La número 1.
    - wrong: La número 2.
    - right: La número 3.
  explanation: >-
    La moto que va retrasada por el carril izquierdo aparece en el retrovisor de ese lado. Ir cerca no
    significa ser visto: justo detrás de la caja y a la derecha de la cabina están dos de los mayores
    ángulos muertos de un camión.

- id: usuarios-vulnerables-030
  section: Animales en la vía
  text: A falta de vía pecuaria, ¿puede un rebaño, con su pastor, ocupar la carretera como en la imagen?
  picture:
    name: road-flock-whole-width
    alt: Un rebaño de ovejas se extiende por los dos carriles de una carretera de doble sentido.
  options:
    - right: No, nunca debe ocupar más de la mitad derecha.
    - wrong: No, debe ir por la mitad izquierda, de cara al tráfico.
    - wrong: Sí, si el pastor es mayor de 18 años.
  explanation: >-
    Los rebaños van al paso, lo más cerca posible del borde derecho y sin pasar de la mitad derecha de
    la calzada. Que los conduzca un mayor de 18 años es otro requisito, no un permiso para ocuparla
    entera.
  sources: [RGC art. 127.1.c]

- id: usuarios-vulnerables-031
  section: Niños y personas mayores
  text: ¿Por qué los niños pequeños corren un riesgo especial como peatones?
  options:
    - wrong: Porque oyen peor que los adultos y reaccionan con exceso de cautela.
    - wrong: Porque su campo visual es más amplio y reciben demasiados estímulos.
    - right: Porque actúan por impulso y su campo visual es más reducido.
  explanation: >-
    Un niño puede echar a correr tras una pelota o un amigo sin mirar. Además, capta peor que un adulto lo
    que llega por los lados y aún no conoce bien las normas. La salida del colegio es un momento de
    especial riesgo.

- id: usuarios-vulnerables-032
  section: Animales en la vía
  text: ¿Pueden transitar animales, aislados o en rebaño, por una carretera convencional?
  options:
    - wrong: Sí, siempre que vayan custodiados, aunque haya una vía pecuaria.
    - wrong: No; lo tienen prohibido, igual que en las autovías.
    - right: Sí, custodiados y solo si no hay una vía pecuaria practicable.
  explanation: >-
    Una vía pecuaria es un camino para el ganado, y si hay una practicable debe usarse. Solo a falta de
    ella pueden ir los animales por la carretera, siempre a cargo de una persona. La prohibición total es
    la de autopistas y autovías.
  sources: [RGC art. 126, RGC art. 128]

- id: usuarios-vulnerables-033
  section: Atropellos
  text: ¿Se consideran obstáculos en la calzada los resaltos de los pasos para peatones y las bandas transversales?
  options:
    - wrong: Sí.
    - right: No, si cumplen su regulación y garantizan la seguridad de los usuarios.
    - wrong: No en poblado, pero sí en las travesías y en las carreteras.
  explanation: >-
    Se instalan para que se circule más despacio, y en ninguna vía cuentan como obstáculos si cumplen la
    regulación básica y son seguros para todos los usuarios, en particular para los ciclistas.
  sources: [RGC art. 5.2]
