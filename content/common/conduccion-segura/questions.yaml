- id: conduccion-segura-001
  section: Lluvia y granizo
  text: Con lluvia, ¿por qué debe aumentar la separación con el vehículo de delante?
  options:
    - wrong: Porque disminuye la distancia de frenado.
    - right: Porque disminuye la adherencia y se alarga la frenada.
    - wrong: Porque aumenta el rozamiento de los neumáticos con el suelo.
  explanation: >-
    Sobre asfalto mojado los neumáticos agarran menos y el vehículo puede necesitar el doble de metros
    para parar: la distancia de frenado aumenta, no disminuye. Separarse evita además el agua que
    levanta el de delante, que con un camión puede cegar, sobre todo al adelantarlo.
  sources: [RGC art. 54.1]
  frequent: true

- id: conduccion-segura-017
  section: Curvas, bajadas y derrapes
  text: Como norma general, ¿cómo debe tomar una curva cerrada con un turismo?
  options:
    - right: Aminorando antes de entrar y acelerando suavemente al salir.
    - wrong: Acelerando al entrar y frenando suavemente al salir.
    - wrong: Frenando dentro de ella, con el embrague pisado.
  explanation: >-
    La velocidad se ajusta en la recta, donde todo el agarre sirve para frenar. Si se entra demasiado
    deprisa, la fuerza centrífuga empuja el coche hacia el exterior, y frenar con el volante girado
    facilita el derrape.
  frequent: true

- id: conduccion-segura-024
  section: Conducción preventiva
  text: Usted conduce el turismo 2 y el 1 le sigue así desde hace rato. ¿Qué conviene hacer?
  picture:
    name: road-tailgater-numbered
    alt: Tres turismos en el mismo carril. El 1 va casi pegado a la parte trasera del 2; el 3 circula más adelante.
  options:
    - wrong: Acercarse al 3, para alejarse del 1.
    - right: Aumentar la separación con el 3.
    - wrong: Dar un frenazo breve para advertir al 1.
  explanation: >-
    Con más espacio por delante se puede frenar poco a poco, y quien va pegado detrás tiene tiempo de
    reaccionar. Acercarse al de delante deja el coche sin margen por ningún lado, y un frenazo de aviso
    puede causar el alcance.
  frequent: true

- id: conduccion-segura-003
  section: Lluvia y granizo
  text: ¿Qué debe hacer si se empaña por dentro el parabrisas de su turismo?
  options:
    - right: Dirigir hacia el cristal el aire de la climatización.
    - wrong: Poner el limpiaparabrisas a su velocidad máxima.
    - wrong: Cerrar la entrada de aire exterior y apagar el ventilador.
  explanation: >-
    El vaho es humedad del interior que se condensa en el cristal frío, y se quita con un chorro de
    aire, mejor si es caliente y seco. El limpiaparabrisas solo barre la cara de fuera, y sin
    ventilación la humedad se acumula.

- id: conduccion-segura-004
  section: Lluvia y granizo
  text: ¿Cómo debe aminorar la marcha si el granizo cubre la calzada?
  options:
    - wrong: Frenando con firmeza y sin esperar a que retenga el motor.
    - right: Dejando de acelerar y usando el freno lo menos posible.
    - wrong: Pasando a punto muerto y dejando que el vehículo ruede.
  explanation: >-
    El granizo forma una capa de bolas de hielo sobre la que un frenazo hace derrapar. Se pierde
    velocidad poco a poco, dejando que retenga el motor, cosa que no hace en punto muerto, y se aumenta
    la distancia con los demás.

- id: conduccion-segura-005
  section: Charcos y aquaplaning
  text: ¿En qué caso es mayor el riesgo de aquaplaning sobre una calzada encharcada?
  options:
    - right: A velocidad alta y con los neumáticos desgastados.
    - wrong: A velocidad baja y con el vehículo muy cargado.
    - wrong: A velocidad alta y con neumáticos estrechos y nuevos.
  explanation: >-
    Las ranuras del neumático necesitan profundidad y tiempo para expulsar el agua. El desgaste les
    quita lo primero, y la velocidad, lo segundo. Un neumático nuevo y estrecho también puede flotar,
    pero resiste más. Hay que vigilar los badenes y las zonas bajas, donde se acumula el agua.
  frequent: true

- id: conduccion-segura-006
  section: Charcos y aquaplaning
  text: ¿Debe pisar el freno si su turismo entra en una balsa de agua y deja de obedecer al volante?
  options:
    - wrong: Sí, con firmeza, y girar el volante hacia donde haya menos agua.
    - wrong: Sí, con toques cortos y repetidos, hasta recuperar el agarre.
    - right: No, debe sujetar el volante y soltar el acelerador con suavidad.
  explanation: >-
    Es aquaplaning: las ruedas flotan, y ni el freno ni la dirección actúan. Al perder velocidad vuelven
    a tocar el suelo, y conviene que lo hagan rectas y girando. Frenar en ese momento, aunque sea a
    toques, puede provocar un derrape.

- id: conduccion-segura-007
  section: Nieve y hielo
  text: Para iniciar la marcha en llano sobre nieve con un turismo de cambio manual, es aconsejable...
  options:
    - wrong: utilizar la primera y acelerar con fuerza.
    - right: utilizar la segunda y soltar el embrague despacio.
    - wrong: utilizar la primera, con el volante girado del todo.
  explanation: >-
    La primera marcha transmite tanta fuerza que las ruedas patinan y se hunden. En segunda el empuje es
    más suave. Se acelera muy poco y se sale con las ruedas rectas, porque giradas ofrecen más
    resistencia.
  frequent: true

- id: conduccion-segura-008
  section: Nieve y hielo
  text: ¿Cómo debe subir con su turismo una pendiente cubierta de nieve?
  options:
    - right: Despacio, a velocidad constante y evitando cambiar de marcha.
    - wrong: A tramos, deteniéndose a menudo para recuperar el agarre.
    - wrong: En primera, con el motor muy revolucionado.
  explanation: >-
    Cada cambio de marcha o acelerón puede hacer patinar las ruedas, y quien se para en una rampa nevada
    quizá no consiga volver a salir. Se elige antes la marcha más larga con la que el coche pueda subir
    y se mantiene el ritmo.
  frequent: true

- id: conduccion-segura-009
  section: Nieve y hielo
  text: ¿Qué debe hacer si su turismo pisa una placa de hielo?
  options:
    - wrong: Frenar de forma continua y sujetar el volante con firmeza.
    - wrong: Reducir a una marcha corta y acelerar un poco para ganar tracción.
    - right: No frenar ni acelerar y mover el volante lo mínimo.
  explanation: >-
    Sobre hielo casi no hay agarre, y cualquier brusquedad hace patinar las ruedas: un frenazo, un
    volantazo o una reducción de marcha. Se levanta con suavidad el pie del acelerador y se deja que el
    coche cruce la placa.
  frequent: true

- id: conduccion-segura-012
  section: Cadenas y neumáticos de invierno
  text: Su turismo es de tracción delantera y solo dispone de dos cadenas para nieve. ¿En cuál de los dibujos están bien colocadas?
  picture:
    name: car-chains-numbered
    alt: Tres turismos vistos desde arriba. El 1 lleva cadenas en las dos ruedas traseras; el 2, en las dos del lado izquierdo; el 3, en las dos delanteras.
  options:
    - wrong: En el 1.
    - wrong: En el 2.
    - right: En el 3.
  explanation: >-
    Las cadenas van en las ruedas motrices, las que mueve el motor, y al menos una a cada lado. Con
    tracción delantera son las dos de delante. Irían detrás en un coche de propulsión trasera, y nunca
    las dos en el mismo lado.
  sources: [RGVeh art. 12.5.2]

- id: conduccion-segura-013
  section: Cadenas y neumáticos de invierno
  text: Los neumáticos de invierno, marcados M+S, ¿ofrecen alguna ventaja cuando no hay nieve?
  options:
    - wrong: No, sobre asfalto agarran menos a cualquier temperatura.
    - wrong: No, solo sirven para sustituir a las cadenas.
    - right: Sí, si la temperatura baja de unos 7 °C.
  explanation: >-
    Su goma sigue flexible con frío, cuando la de un neumático normal se endurece, y por eso agarran
    mejor por debajo de unos 7 °C, también en mojado. Con calor pasa lo contrario: se ablandan y se
    gastan antes.

- id: conduccion-segura-014
  section: Viento
  text: Con fuerte viento lateral, además de sujetar bien el volante, conviene...
  options:
    - right: aminorar la velocidad y utilizar una marcha más corta.
    - wrong: aumentar la velocidad para ganar estabilidad.
    - wrong: mantener la velocidad y utilizar la marcha más larga.
  explanation: >-
    A menos velocidad, cada racha desvía menos metros el coche, y en una marcha más corta el motor
    responde con más fuerza. La trayectoria se corrige con suavidad, girando un poco contra el viento.
    Correr más deja menos tiempo para hacerlo.

- id: conduccion-segura-015
  section: Viento
  text: Con viento fuerte de costado, ¿debe dejar más separación lateral de la habitual al adelantar a un ciclomotor?
  options:
    - wrong: No, el viento afecta menos a los vehículos pequeños.
    - right: Sí, porque los vehículos de dos ruedas se desvían con facilidad.
    - wrong: No, conviene acercarse para resguardarlo del viento.
  explanation: >-
    Bicicletas, ciclomotores y motos son ligeros y dependen del equilibrio, así que una racha los
    desplaza enseguida. Taparles el viento no les ayuda: al cesar y volver de golpe, los desestabiliza.
    Hay que pasar más lejos y más despacio.

- id: conduccion-segura-016
  section: Niebla, polvo y humo
  text: ¿A qué velocidad debe atravesar un tramo de carretera cubierto por una nube de humo?
  options:
    - wrong: A una que no baje de la mínima fijada para esa vía.
    - wrong: A la mitad de la máxima permitida en esa vía.
    - right: A una que le permita detenerse en el espacio que ve.
  explanation: >-
    Las nubes de humo o polvo obligan a moderar la velocidad, igual que la niebla densa, e incluso a
    detenerse si es preciso. No hay una cifra fija: cuanto menos se ve, más despacio hay que ir, también por
    debajo de la velocidad mínima.
  sources: [RGC art. 45, RGC art. 46.1.k, RGC art. 49.2]

- id: conduccion-segura-018
  section: Curvas, bajadas y derrapes
  text: Este turismo ha entrado deprisa en la curva y, aunque su conductor gira el volante, se abre como indica la flecha. ¿Qué debe hacer para recuperar la trayectoria?
  picture:
    name: road-bend-car-wide
    alt: Un turismo en una curva a la derecha, visto desde arriba. Una flecha sale de su parte delantera y se abre hacia el exterior de la curva.
  options:
    - wrong: Girar más el volante y acelerar.
    - right: Soltar el acelerador con suavidad, sin dar un frenazo.
    - wrong: Tirar del freno de estacionamiento.
  explanation: >-
    Las ruedas delanteras patinan y el coche gira menos de lo que se le pide: es un subviraje. Al dejar
    de acelerar pierde velocidad y esas ruedas recuperan el agarre. Más volante o más gas lo agravan, y
    el freno de mano haría derrapar las traseras.

- id: conduccion-segura-019
  section: Curvas, bajadas y derrapes
  text: ¿Qué actuación del conductor favorece más que un vehículo derrape?
  options:
    - wrong: Circular en una marcha larga sobre firme deslizante.
    - wrong: Retener el vehículo con el motor en una bajada.
    - right: Frenar o girar el volante con brusquedad.
  explanation: >-
    Un derrape llega cuando se pide a los neumáticos más agarre del que tienen: con un frenazo, un
    volantazo, un acelerón o demasiada velocidad. Las marchas largas y una retención suave del motor
    ayudan precisamente a evitarlo.

- id: conduccion-segura-021
  section: Hojas, gravilla y barro
  text: ¿Qué conviene hacer si su turismo se atasca en el barro y las ruedas patinan?
  options:
    - wrong: Acelerar a fondo en primera hasta que agarren.
    - right: Poner ramas o piedras bajo las ruedas motrices y salir con suavidad.
    - wrong: Poner ramas o piedras bajo las ruedas no motrices y salir con suavidad.
  explanation: >-
    Las que necesitan agarre son las ruedas motrices, las que mueve el motor. Con algo firme debajo y
    muy poco acelerador pueden avanzar. Si se hacen girar deprisa, cavan en el barro y el coche se hunde
    más.

- id: conduccion-segura-022
  section: Conducción preventiva
  text: ¿En qué tres principios se basa la conducción preventiva?
  options:
    - wrong: Reflejos, destreza y rapidez.
    - wrong: Proteger, avisar y socorrer.
    - right: Visión, anticipación y espacio.
  explanation: >-
    Se trata de mirar bien para reunir información, prever lo que harán los demás y guardar sitio
    alrededor para responder. Así no hay que confiar en los reflejos. Proteger, avisar y socorrer es la
    conducta ante un accidente que ya ha ocurrido.
  frequent: true

- id: conduccion-segura-023
  section: Conducción preventiva
  text: Conduce el turismo azul, a velocidad moderada, y no ve qué hay delante del camión estacionado. ¿Qué es lo más adecuado?
  picture:
    name: road-parked-lorry-hides
    alt: Una calle vista desde arriba. Un turismo azul se acerca a un camión estacionado a su derecha; una interrogación marca la zona que el camión le tapa.
  options:
    - right: Soltar el acelerador y preparar el pie sobre el freno.
    - wrong: Mantener la velocidad y efectuar una señal acústica.
    - wrong: Arrimarse al camión y vigilar el sentido contrario.
  explanation: >-
    De un hueco que no se ve puede salir un peatón. Con el pie ya sobre el pedal, sin llegar a pisarlo, se
    gana parte del tiempo de reacción. El claxon no garantiza que nadie salga, y arrimarse al camión quita
    visión y margen.

- id: conduccion-segura-025
  section: Conducción preventiva
  text: ¿Cómo conviene detenerse al quedar el último en una retención?
  options:
    - wrong: Lo más cerca posible del de delante, para acortar la fila.
    - wrong: En el arcén, junto al de delante, vigilando el retrovisor.
    - right: A dos o tres metros del de delante, vigilando el retrovisor.
  explanation: >-
    El último de la fila es quien puede recibir un alcance. Ese hueco permite avanzar o apartarse si
    alguien llega sin frenar, y evita ser lanzado contra el de delante. El arcén no es un lugar para esperar.

- id: conduccion-segura-026
  section: Conducción preventiva
  text: En una conducción preventiva, ¿hacia dónde debe dirigir la mirada?
  options:
    - right: A lo lejos, con vistazos frecuentes a los lados y a los espejos.
    - wrong: Al vehículo que le precede, con vistazos frecuentes a los espejos.
    - wrong: A lo lejos y de forma fija, dejando los espejos para las maniobras.
  explanation: >-
    Mirar lejos descubre los problemas con tiempo, y los vistazos breves a los lados y a los
    retrovisores dicen quién hay alrededor, aunque no se vaya a maniobrar. Quien solo mira al de delante
    se entera de todo cuando este ya frena.

- id: conduccion-segura-027
  section: Conducción eficiente
  text: Para ahorrar carburante, ¿conviene apagar el motor cuando el vehículo se detiene?
  options:
    - wrong: No, arrancar de nuevo gasta siempre más que el ralentí.
    - right: Sí, si la detención va a durar más de un minuto.
    - wrong: Sí, pero solo a partir de los diez minutos.
  explanation: >-
    Al ralentí, es decir, encendido y sin acelerar, el motor gasta y contamina sin mover el coche. A
    partir de un minuto, más o menos, compensa apagarlo. Muchos coches lo hacen solos con el sistema de
    parada y arranque automático.

- id: conduccion-segura-028
  section: Conducción eficiente
  text: ¿Es aconsejable utilizar la cuarta o la quinta marcha de un turismo en vías urbanas?
  options:
    - wrong: No, en ciudad se consume menos en segunda o tercera.
    - wrong: No, esas marchas se reservan para las vías interurbanas.
    - right: Sí, si la velocidad y el tráfico lo permiten.
  explanation: >-
    En una marcha larga el motor gira a menos revoluciones, empuja con menos fuerza y gasta menos, también
    en ciudad. Conviene subir de marcha pronto y evitar cambios innecesarios, siempre dentro del límite de
    velocidad y sin que el motor dé tirones.
  frequent: true

- id: conduccion-segura-029
  section: Conducción eficiente
  text: Para consumir menos carburante en un viaje, ¿dónde conviene llevar el equipaje de un turismo?
  options:
    - right: En el maletero, con la baca desmontada.
    - wrong: En la baca, bien sujeto y cubierto con una lona.
    - wrong: En el maletero o en la baca, indistintamente.
  explanation: >-
    La baca, el soporte que se monta sobre el techo, aumenta la resistencia del aire incluso vacía, y
    mucho más con bultos encima. En el maletero el equipaje pesa lo mismo, pero no frena el coche.
  frequent: true

- id: conduccion-segura-030
  section: Conducción eficiente
  text: ¿Influye el aire acondicionado en el consumo de carburante de un turismo?
  options:
    - wrong: No, toma la energía de la batería y no del motor.
    - right: Sí, lo aumenta, y conviene usarlo con moderación.
    - wrong: No, mientras se lleven las ventanillas cerradas.
  explanation: >-
    La energía del aire acondicionado sale del motor, que gasta más en cualquier vía. Basta con mantener
    unos 23 o 24 °C. En carretera, bajar las ventanillas tampoco sale gratis, porque aumenta la resistencia
    del aire.

- id: conduccion-segura-031
  section: Ruido, humos y residuos
  text: ¿Supone pérdida de puntos arrojar por la ventanilla una colilla encendida que puede provocar un incendio?
  options:
    - wrong: Sí, de cuatro puntos.
    - wrong: No, salvo que el incendio llegue a producirse.
    - right: Sí, de seis puntos.
  explanation: >-
    Arrojar a la vía o a sus inmediaciones objetos que puedan producir incendios o accidentes es una
    infracción muy grave: 500 euros y seis puntos. Basta con crear el riesgo, aunque no llegue a arder
    nada.
  sources: [LSV art. 77.x, LSV art. 80.1, LSV anexo II.9]
  reform: true
  frequent: true

- id: conduccion-segura-032
  section: Ruido, humos y residuos
  text: ¿Qué debe hacerse con el aceite usado del motor?
  options:
    - right: Entregarlo en un punto limpio o en un centro de recogida.
    - wrong: Depositarlo, bien cerrado, en el contenedor de envases.
    - wrong: Echarlo al contenedor del aceite de cocina.
  explanation: >-
    El aceite de motor es un residuo peligroso: muy poca cantidad contamina mucha agua y mucho suelo.
    Necesita un tratamiento propio, igual que las baterías, y no puede mezclarse con envases ni con
    aceite de cocina.

- id: conduccion-segura-033
  section: Ruido, humos y residuos
  text: ¿Qué gas del escape es el principal responsable del efecto invernadero?
  options:
    - wrong: El monóxido de carbono.
    - right: El dióxido de carbono.
    - wrong: El nitrógeno.
  explanation: >-
    Todo motor que quema carburante produce dióxido de carbono, que retiene el calor en la atmósfera:
    cuanto más gasta, más emite. El monóxido de carbono es peligroso por otra razón: es muy tóxico al
    respirarlo.

- id: conduccion-segura-034
  section: Distintivos y zonas de bajas emisiones
  text: De estos tres distintivos ambientales, ¿cuál corresponde a la categoría más contaminante?
  picture:
    name: doc-eco-labels-numbered
    alt: Tres distintivos redondos. El 1 es amarillo, con una B; el 2, verde y azul, con la palabra ECO; el 3, verde, con una C.
  options:
    - right: El 1.
    - wrong: El 2.
    - wrong: El 3.
  explanation: >-
    De más a menos limpio, el orden es 0 emisiones (azul), ECO (verde y azul), C (verde) y B (amarillo).
    La C es mejor que la B, aunque vaya después en el alfabeto. Los vehículos aún más contaminantes no
    tienen distintivo.
  sources: [RGVeh anexo XI.V-25, RGVeh anexo II.E]

- id: conduccion-segura-036
  section: Distintivos y zonas de bajas emisiones
  text: Conduce un turismo con distintivo ambiental amarillo. ¿Puede entrar en la calle señalizada así?
  picture:
    name: road-low-emission-entry
    alt: Señal redonda de borde rojo con un coche que echa humo. Debajo, un panel dice «Excepto 0, ECO y C».
  options:
    - wrong: Sí, esa señal afecta a los vehículos sin distintivo y no a los demás.
    - wrong: Sí, su distintivo es el C, que figura entre los exceptuados.
    - right: No, su distintivo es el B, que no figura entre los exceptuados.
  explanation: >-
    La señal prohíbe entrar según criterios ambientales, y el panel dice quién queda libre: aquí, los
    distintivos 0, ECO y C. El amarillo es el B, así que no puede pasar. En otra zona el panel podría
    admitirlo: hay que leerlo siempre.
  sources: [Señal R-120, RGVeh anexo XI.V-25]
  reform: true

- id: condiciones-adversas-017
  section: Lluvia y granizo
  text: Con lluvia intensa, ¿es obligatorio moderar la velocidad aunque ninguna señal lo indique?
  options:
    - wrong: No; es aconsejable, y lo obligatorio es respetar el límite.
    - wrong: Sí, en 20 km/h respecto al límite de la vía.
    - right: Sí, e incluso detenerse si es preciso.
  explanation: >-
    No es un simple consejo: con lluvia intensa la norma obliga, en cualquier vía, a circular a velocidad
    moderada y a detenerse si las circunstancias lo exigen. No hay una rebaja fija: depende de lo que se vea
    y de lo que resbale el suelo.
  sources: [RGC art. 46.1.k]
  frequent: true

- id: condiciones-adversas-027
  section: Niebla, polvo y humo
  text: Con niebla densa, ¿es aconsejable acercarse al vehículo de delante para guiarse por sus luces?
  options:
    - wrong: Sí, siempre que lleve encendida la luz antiniebla.
    - right: No; hay que dejar más distancia de la habitual.
    - wrong: Sí, porque así se ve antes el trazado.
  explanation: >-
    Seguir de cerca unas luces da una falsa seguridad: si ese vehículo frena, no queda espacio para
    parar sobre un suelo húmedo. La luz antiniebla no acorta la frenada. Lo correcto es separarse más y
    guiarse por las líneas de la calzada.
  sources: [RGC art. 54.1]

- id: condiciones-adversas-010
  section: Hojas, gravilla y barro
  text: ¿Puede una capa de hojas mojadas hacer derrapar a una motocicleta en una curva?
  options:
    - right: Sí, incluso a poca velocidad.
    - wrong: No, salvo que se frene sobre ellas.
    - wrong: No, mientras el dibujo de los neumáticos sea bueno.
  explanation: >-
    Las hojas mojadas se deslizan unas sobre otras y separan el neumático del suelo, por bueno que sea
    su dibujo. En curva basta con ir inclinado para resbalar. Además, pueden tapar baches y marcas
    viales: hay que reducir antes de pisarlas.

- id: conduccion-segura-037
  section: Conducción eficiente
  text: Para poner en marcha el motor de un turismo moderno de forma eficiente, ¿debe pisar el acelerador?
  options:
    - wrong: Sí, ligeramente, hasta que el motor arranque.
    - wrong: Sí, si el motor está frío.
    - right: No.
      was: No, ni en frío ni en caliente.
  explanation: >-
    La electrónica del motor regula por sí sola el carburante que necesita para arrancar, también en
    frío. Pisar el acelerador no ayuda y aumenta el consumo. Una vez en marcha, con gasolina se sale
    enseguida; con un diésel se esperan unos segundos.
  frequent: true

- id: conduccion-segura-038
  section: Conducción eficiente
  text: En una conducción eficiente, ¿a qué régimen del motor conviene subir de marcha en un turismo de gasolina?
  options:
    - wrong: Entre 1.000 y 1.500 revoluciones por minuto.
    - right: Entre 2.000 y 2.500 revoluciones por minuto.
    - wrong: Entre 3.000 y 3.500 revoluciones por minuto.
  explanation: >-
    El régimen es la velocidad a la que gira el motor, y se lee en el cuentarrevoluciones. Como orientación,
    se sube de marcha entre 2.000 y 2.500 vueltas en un motor de gasolina, y entre 1.500 y 2.000 en un
    diésel. Apurar más las marchas gasta más carburante.

- id: conduccion-segura-039
  section: Conducción eficiente
  text: Circular por una autovía con las ventanillas del turismo bajadas...
  options:
    - right: aumenta el consumo de carburante.
    - wrong: disminuye el consumo de carburante.
    - wrong: no influye en el consumo de carburante.
  explanation: >-
    Con las ventanillas abiertas el coche ofrece más resistencia al aire, y el motor gasta más para mantener
    la velocidad. El efecto crece cuanto más deprisa se va. En carretera es mejor llevarlas cerradas y usar
    la ventilación del vehículo.
  frequent: true

- id: conduccion-segura-040
  section: Lluvia y granizo
  text: Al circular con lluvia, ¿conviene comprobar de vez en cuando la eficacia de los frenos?
  options:
    - wrong: No, salvo que se haya cruzado una zona inundada.
    - right: Sí, con toques suaves, porque pueden haberse mojado.
    - wrong: No, porque frenar sin necesidad los humedece más.
  explanation: >-
    El agua que levantan las ruedas moja los frenos y les resta eficacia, sin necesidad de cruzar una
    balsa. Unos toques suaves, cuando nadie sigue de cerca, sirven para comprobar que responden y, a la
    vez, los secan.

- id: conduccion-segura-041
  section: Distintivos y zonas de bajas emisiones
  text: ¿A cuál de estos turismos le corresponde el distintivo ambiental ECO?
  options:
    - wrong: A un eléctrico de batería.
    - wrong: A un híbrido enchufable con 60 km de autonomía eléctrica.
    - right: A un híbrido no enchufable.
  explanation: >-
    El ECO es para los híbridos no enchufables, los de gas y los enchufables con menos de 40 km de
    autonomía eléctrica. Los eléctricos, también los de autonomía extendida o pila de combustible, y los
    enchufables con 40 km o más llevan el 0 emisiones.
  sources: [RGVeh anexo II.E]

- id: conduccion-segura-042
  section: Conducción eficiente
  text: En una conducción eficiente, tras arrancar un motor diésel conviene...
  options:
    - right: esperar unos segundos antes de iniciar la marcha.
    - wrong: iniciar la marcha de inmediato, como con uno de gasolina.
    - wrong: calentarlo unos minutos al ralentí antes de salir.
  explanation: >-
    En un diésel se esperan unos segundos, para que el aceite llegue a todo el motor y al turbo. Salir
    de inmediato es el consejo para los de gasolina. Ninguno de los dos se calienta en parado durante
    minutos: eso solo gasta carburante.
