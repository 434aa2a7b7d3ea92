- id: velocidad-007
  section: Límites fuera de poblado
  text: Fuera de poblado, ¿cuál es la velocidad máxima genérica de una motocicleta en la vía que indica esta señal?
  picture:
    name: sign-s-1
    alt: Señal rectangular azul con dos calzadas blancas que pasan bajo un puente.
  options:
    - wrong: 90 km/h.
    - wrong: 100 km/h.
    - right: 120 km/h.
  explanation: >-
    La señal indica el principio de una autopista, donde las motocicletas tienen el mismo límite que los
    turismos: 120 km/h. En esa vía, los 100 km/h corresponden a los autobuses, y los 90 km/h, a los
    camiones y las furgonetas.
  sources: [RGC art. 48.1.a, Señal S-1]
  frequent: true

- id: velocidad-010
  section: Límites fuera de poblado
  text: ¿Cuál es el límite genérico de una motocicleta en esta carretera convencional, con arcén pavimentado de 1,50 metros?
  picture:
    name: road-wide-shoulder
    alt: Una motocicleta en una carretera con un carril para cada sentido, línea discontinua y arcenes anchos.
  options:
    - wrong: 100 km/h.
    - right: 90 km/h.
    - wrong: 80 km/h.
  explanation: >-
    En una carretera convencional el límite genérico de las motocicletas es de 90 km/h, sea cual sea la
    anchura del arcén. Hasta enero de 2019 un arcén ancho permitía ir a 100 km/h, pero esa regla
    desapareció. Los 80 km/h son para camiones y furgonetas.
  sources: [RGC art. 48.1.a]
  reform: true
  frequent: true

- id: velocidad-017
  section: Límites en poblado
  text: ¿A qué velocidad máxima puede circular por esta vía urbana, con aceras elevadas y sin señales de velocidad?
  picture:
    name: road-street-one-lane
    alt: Una motocicleta en una calle con aceras y dos carriles, cuyas flechas apuntan en sentidos opuestos.
  options:
    - right: A 30 km/h.
    - wrong: A 50 km/h.
    - wrong: A 20 km/h.
  explanation: >-
    La calle tiene dos carriles en total, pero solo uno para cada sentido, así que el límite es de 30
    km/h. Desde mayo de 2021, los 50 km/h genéricos exigen al menos dos carriles por sentido. Los 20
    km/h son para las calles de plataforma única.
  sources: [RGC art. 50.1]
  reform: true
  frequent: true

- id: velocidad-035
  section: Distancia de seguridad
  text: ¿Qué separación debe dejar con su motocicleta respecto al turismo que le precede?
  picture:
    name: road-following-gap
    alt: Una motocicleta sigue a un turismo por una carretera. El espacio entre ambos está marcado con un interrogante.
  options:
    - wrong: Al menos 50 metros, cualquiera que sea la velocidad.
    - wrong: La necesaria para esquivarlo por un lado si frena.
    - right: La que le permita detenerse sin chocar si frena de golpe.
  explanation: >-
    La distancia de seguridad es la que permite parar sin colisionar ante un frenazo, y cambia con la
    velocidad, la adherencia y los frenos. No basta con confiar en esquivar. Los 50 metros se exigen en
    ciertos casos a los vehículos pesados o muy largos.
  sources: [RGC art. 54.1, RGC art. 54.2]
  frequent: true

- id: velocidad-024
  section: Otros vehículos y adelantamientos
  text: En una carretera convencional, ¿puede una motocicleta rebasar en 20 km/h el límite genérico para adelantar?
  options:
    - wrong: Sí, si el otro vehículo circula por debajo del límite.
    - wrong: Sí, pero solo en las rectas con buena visibilidad.
    - right: No.
      was: No, el límite tampoco puede superarse mientras se adelanta.
  explanation: >-
    El margen de 20 km/h que tenían turismos y motocicletas en las carreteras convencionales se suprimió
    en marzo de 2022. Hoy el límite rige también durante el adelantamiento; si no basta para completarlo
    con seguridad, no se adelanta.
  sources: [LSV art. 21.1, RGC art. 48.1.a]
  reform: true
  frequent: true

- id: velocidad-031
  section: Velocidad mínima
  text: En la vía que anuncia esta señal, ¿cuál es, como norma general, la velocidad mínima de una motocicleta?
  picture:
    name: sign-s-1a
    alt: Señal rectangular azul con la palabra «Autovía» sobre dos calzadas de dos carriles.
  options:
    - wrong: 45 km/h.
    - wrong: 80 km/h.
    - right: 60 km/h.
  explanation: >-
    La señal anuncia una autovía. En ella, igual que en una autopista, los vehículos a motor no deben
    circular a menos de 60 km/h sin causa justificada, sea cual sea su cilindrada. Los 45 km/h son la
    mínima de una motocicleta en carretera convencional.
  sources: [RGC art. 49.1, Señal S-1a]
  frequent: true

- id: velocidad-032
  section: Velocidad mínima
  text: En una carretera convencional, una motocicleta va a velocidad anormalmente reducida si, sin motivo, circula a menos de...
  options:
    - wrong: 50 km/h.
    - right: 45 km/h.
    - wrong: 60 km/h.
  explanation: >-
    Fuera de autopistas y autovías, la velocidad mínima es la mitad de la genérica de cada vehículo.
    Como la motocicleta tiene 90 km/h en carretera convencional, su mínima es de 45 km/h. Los 60 km/h
    son la mínima de autopistas y autovías.
  sources: [RGC art. 49.1, RGC art. 48.1.a]
  frequent: true

- id: velocidad-018
  section: Límites en poblado
  text: En una vía urbana como la de la imagen, sin señales de velocidad, su motocicleta puede circular como máximo a...
  picture:
    name: road-street-two-lanes
    alt: Una motocicleta en una calle de cuatro carriles, dos en cada sentido, con una doble línea continua en el centro.
  options:
    - wrong: 30 km/h por cualquiera de los carriles.
    - right: 50 km/h por cualquiera de los carriles.
    - wrong: 30 km/h por el carril derecho y 50 km/h por el izquierdo.
  explanation: >-
    Con dos o más carriles de uso general por sentido, el límite genérico urbano es de 50 km/h en todos
    ellos. La bajada a 30 km/h afecta a las calles de un carril por sentido; aquí haría falta
    señalizarla para imponerla en un carril o en toda la vía.
  sources: [RGC art. 50.1.c, RGC art. 50.2]
  reform: true
  frequent: true

- id: velocidad-026
  section: Otros vehículos y adelantamientos
  text: En una autovía interurbana, un camión circula a 90 km/h, su velocidad máxima. ¿Puede adelantarlo con su motocicleta?
  options:
    - wrong: No, porque ya circula a la velocidad máxima.
    - right: Sí, sin pasar de 120 km/h.
    - wrong: Sí, sin pasar de 110 km/h.
  explanation: >-
    Cada vehículo responde de su propio límite. El camión no puede pasar de 90 km/h en autovía, pero la
    motocicleta puede llegar a 120 km/h, así que tiene margen para adelantarlo. Su tope no se calcula
    sumando 20 km/h a la velocidad del camión.
  sources: [RGC art. 48.1.a]
  frequent: true

- id: velocidad-021
  section: Límites en poblado
  text: En una travesía con un carril para cada sentido y sin señales de velocidad, el límite es de...
  options:
    - right: 50 km/h, igual que si tuviera dos carriles para cada sentido.
    - wrong: 30 km/h, como en las calles de un carril por sentido.
    - wrong: 90 km/h, como en el resto de la carretera.
  explanation: >-
    Una travesía es el tramo de carretera que atraviesa un poblado y tiene un límite genérico propio de
    50 km/h, que puede rebajarse con señales. La regla de los 30 km/h por tener un solo carril por
    sentido es de las vías urbanas, no de las travesías.
  sources: [RGC art. 50.5, LSV anexo I.71]
  frequent: true

- id: velocidad-025
  section: Otros vehículos y adelantamientos
  text: En una autopista, ¿le está permitido adelantar con su motocicleta a un turismo que circula a 120 km/h?
  options:
    - right: No, porque tendría que superar la velocidad máxima.
    - wrong: Sí, sin sobrepasar los 140 km/h durante la maniobra.
    - wrong: Sí; el límite no rige mientras se efectúa un adelantamiento.
  explanation: >-
    Para adelantar hay que ir más deprisa que el otro vehículo, y ese turismo ya circula al máximo
    permitido a una motocicleta. El límite de 120 km/h rige también durante la maniobra: no existe ningún
    margen para adelantar.
  sources: [RGC art. 48.1.a, LSV art. 21.1]
  frequent: true

- id: velocidad-016
  section: Límites en poblado
  text: ¿Cuál es el límite genérico de velocidad en esta calle, de plataforma única de calzada y acera?
  picture:
    name: road-street-single-platform
    alt: Una motocicleta y tres peatones en una calle enlosada de fachada a fachada, sin bordillos.
  options:
    - wrong: 10 km/h.
    - wrong: 30 km/h.
    - right: 20 km/h.
  explanation: >-
    Donde la calzada y la acera forman una plataforma única, los peatones quedan muy cerca y sin
    bordillo que los proteja, y el límite genérico es de 20 km/h. Los 30 km/h corresponden a las calles
    con la acera a distinto nivel y un carril por sentido.
  sources: [RGC art. 50.1.a, RGC art. 50.1.b]
  reform: true
  frequent: true

- id: velocidad-104
  section: Límites fuera de poblado
  text: Fuera de poblado, ¿cuál es el límite genérico de una motocicleta en esta carretera asfaltada, estrecha y sin arcenes ni marcas viales?
  picture:
    name: road-narrow-unmarked
    alt: Una motocicleta en una carretera asfaltada y estrecha, entre campos, sin líneas pintadas ni arcenes.
  options:
    - wrong: 30 km/h.
    - wrong: 70 km/h.
    - right: 90 km/h.
  explanation: >-
    Por estrecha que sea, sigue siendo una carretera convencional, y su límite genérico no depende de
    arcenes ni de líneas. Los 30 km/h son para las vías sin pavimentar. Otra cosa es la velocidad
    adecuada, que aquí será bastante menor.
  sources: [RGC art. 48.1.a, RGC art. 48.1.f, LSV anexo I.69]
  frequent: true

- id: velocidad-003
  section: La velocidad adecuada
  text: ¿Qué le ocurre al campo visual útil del motorista a medida que aumenta la velocidad?
  options:
    - wrong: Se ensancha, porque la mirada se dirige más lejos.
    - wrong: De día no varía; de noche disminuye.
    - right: Se estrecha hacia el centro de la vía.
  explanation: >-
    Es el efecto túnel: cuanto más deprisa se circula, más se limita la visión nítida al centro de la
    vía. Mirar lejos no lo compensa, y también ocurre de día. Por eso es fácil no ver a un peatón o a un
    vehículo que se acerca por un lado.
  frequent: true

- id: velocidad-042
  section: Distancia en túneles
  text: En este túnel, si no pretende adelantar, ¿qué separación mínima debe guardar con su motocicleta respecto al vehículo de delante?
  picture:
    name: road-tunnel
    alt: Una motocicleta sigue a un turismo dentro de un túnel. El espacio entre ambos está marcado con un interrogante.
  options:
    - right: 100 metros o 4 segundos.
    - wrong: 150 metros o 6 segundos.
    - wrong: 50 metros o 2 segundos.
  explanation: >-
    En túneles y pasos inferiores, quien no va a adelantar debe mantener al menos 100 metros o un
    intervalo de cuatro segundos. Los 150 metros o seis segundos se exigen a los vehículos de más de
    3.500 kg de masa máxima autorizada.
  sources: [RGC art. 95.6]
  frequent: true

- id: velocidad-008
  section: Límites fuera de poblado
  text: Con el permiso de la clase A1 recién obtenido y una motocicleta de 125 centímetros cúbicos, ¿tiene en autovía interurbana un límite inferior al de otros motoristas?
  options:
    - right: No, su límite genérico es de 120 km/h.
    - wrong: Sí, durante el primer año su límite es de 80 km/h.
    - wrong: No, todas las motocicletas tienen un límite de 100 km/h.
  explanation: >-
    El límite genérico depende de la clase de vehículo y de la vía. Para cualquier motocicleta es de 120
    km/h en una autovía fuera de poblado: no baja por tener poca cilindrada, y hoy tampoco hay un límite
    especial para los conductores noveles.
  sources: [RGC art. 48.1.a]

- id: velocidad-001
  section: La velocidad adecuada
  text: ¿Puede ser inadecuada una velocidad que no sobrepasa el límite de la vía?
  options:
    - wrong: No; solo es inadecuada la que rebasa el límite.
    - right: Sí, si no se adapta a las circunstancias.
    - wrong: No, salvo que sea inferior a la mínima.
  explanation: >-
    El límite es un techo, no una garantía. Con lluvia, gravilla, tráfico denso o cansancio, una velocidad
    inferior a la máxima puede ser demasiado alta para controlar el vehículo, y agrava cualquier
    accidente. Rebasar el límite es velocidad excesiva; no adaptarse a las circunstancias, inadecuada.
  sources: [RGC art. 45]

- id: velocidad-009
  section: Límites fuera de poblado
  text: En una autopista fuera de poblado, una motocicleta provista de sidecar tiene un límite genérico de...
  options:
    - wrong: 70 km/h, como los cuadriciclos.
    - right: 120 km/h, como si no lo llevara.
    - wrong: 108 km/h, como si llevara un remolque.
  explanation: >-
    Una motocicleta con sidecar sigue siendo una motocicleta y conserva sus límites: 120 km/h en
    autopista. El sidecar no es un remolque, así que no se le aplica la rebaja del 10 %, ni tampoco el
    límite de los cuadriciclos.
  sources: [RGC art. 48.1.a, LSV anexo I.14.b, RGC art. 12.3.b]

- id: velocidad-011
  section: Límites fuera de poblado
  text: ¿En qué carreteras convencionales puede llegar a estar permitido que una motocicleta circule a 100 km/h?
  options:
    - wrong: En las que tienen más de un carril para alguno de los sentidos.
    - wrong: En las que están dotadas de un arcén pavimentado de 1,50 metros.
    - right: En las de sentidos separados físicamente, si está señalizado.
  explanation: >-
    El titular de la vía puede fijar 100 km/h cuando los dos sentidos están separados físicamente, y
    debe señalizarlo. Sin señal siguen rigiendo los 90 km/h. Tener más carriles ya no eleva el límite, y
    un arcén ancho tampoco.
  sources: [RGC art. 48.1.a, RGC art. 47]
  reform: true

- id: velocidad-012
  section: Límites fuera de poblado
  text: Fuera de poblado, en una vía sin pavimentar y sin señales de velocidad, una motocicleta no debe rebasar los...
  options:
    - right: 30 km/h.
    - wrong: 45 km/h.
    - wrong: 50 km/h.
  explanation: >-
    Desde 2019 las vías sin pavimentar tienen su propio límite, 30 km/h, que es el mismo aunque la moto
    esté preparada para el campo. Los 45 km/h son el máximo de los ciclomotores en carretera, y los 50
    km/h, el de las travesías.
  sources: [RGC art. 48.1.f, RGC art. 48.1.e, RGC art. 50.5]
  reform: true

- id: velocidad-013
  section: Límites fuera de poblado
  text: Cuando una motocicleta arrastra un remolque fuera de poblado, su velocidad máxima genérica...
  options:
    - wrong: disminuye en 10 km/h.
    - wrong: se reduce en un 25 %.
    - right: se reduce en un 10 %.
  explanation: >-
    Con remolque, la motocicleta rebaja un 10 % su velocidad genérica: 108 km/h en autopista y autovía y
    81 en carretera convencional. Es un porcentaje; los 10 km/h menos son para el transporte escolar y el
    de mercancías peligrosas.
  sources: [RGC art. 12.3.b, RGC art. 48.1.b]

- id: velocidad-014
  section: Límites fuera de poblado
  text: Un vehículo de tres ruedas asimilado a las motocicletas, ¿puede circular a 90 km/h por una carretera convencional?
  options:
    - wrong: No, su velocidad máxima es de 70 km/h.
    - right: Sí, tiene los límites de las motos de dos ruedas.
    - wrong: Sí, y a 100 km/h cuando el arcén es ancho.
  explanation: >-
    Desde 2019, los vehículos de tres ruedas asimilados a las motocicletas comparten sus límites: 90
    km/h en carretera convencional y 120 km/h en autopista y autovía. El tope de 70 km/h queda para los
    demás triciclos y los cuadriciclos no ligeros.
  sources: [RGC art. 48.1.a, RGC art. 48.1.h]
  reform: true

- id: velocidad-015
  section: Límites fuera de poblado
  text: Tras pasar esta señal en una carretera convencional, y si no hay otra, ¿qué velocidad máxima rige para su motocicleta?
  picture:
    name: sign-r-501
    alt: Señal circular blanca con el número 60 en gris, cruzado por varias líneas negras en diagonal.
  options:
    - right: La genérica de la vía, 90 km/h.
    - wrong: La que figura en la señal, 60 km/h.
    - wrong: La genérica de la vía, 100 km/h.
  explanation: >-
    La señal pone fin a una limitación anterior a 60 km/h, de modo que esa cifra deja de obligar. A
    falta de otra señal vuelve a aplicarse el límite genérico, que para una motocicleta en carretera
    convencional es de 90 km/h y no de 100.
  sources: [Señal R-501, RGC art. 47, RGC art. 48.1.a]

- id: velocidad-019
  section: Límites en poblado
  text: Esta calle tiene un carril de uso general y otro reservado para autobuses. Si no hay señales de velocidad, ¿puede circular a 50 km/h?
  picture:
    name: road-bus-lane
    alt: Calle de sentido único con dos carriles. La motocicleta va por el izquierdo; el derecho lleva pintada la palabra «BUS».
  options:
    - wrong: Sí, porque hay dos carriles en el mismo sentido.
    - right: No, el límite es de 30 km/h.
    - wrong: No, el límite es de 40 km/h.
  explanation: >-
    Los carriles reservados al transporte público o a determinados usuarios no se cuentan al fijar el
    límite. Aunque se vean dos carriles, a estos efectos la calle tiene uno solo por sentido y no se
    pueden superar los 30 km/h.
  sources: [RGC art. 50.1]
  reform: true

- id: velocidad-020
  section: Límites en poblado
  text: ¿Puede estar permitido circular a 50 km/h por una calle de un único carril por sentido?
  options:
    - wrong: No, el ayuntamiento solo puede rebajar los límites.
    - wrong: Sí, siempre que la calle sea de sentido único.
    - right: Sí, si el ayuntamiento lo ha señalizado así.
  explanation: >-
    Lo normal en esas calles son 30 km/h, pero la autoridad municipal puede subir el límite de forma
    excepcional hasta 50 km/h mediante una señal. Que la calle sea de sentido único no cambia nada: con
    un solo carril y sin señal, rigen los 30 km/h.
  sources: [RGC art. 50.3, RGC art. 50.1.b]
  reform: true

- id: velocidad-027
  section: Otros vehículos y adelantamientos
  text: En autopista, como norma general, un autobús tiene un límite genérico de...
  options:
    - right: 100 km/h, inferior al de su motocicleta.
    - wrong: 90 km/h, el mismo que tienen los camiones.
    - wrong: 120 km/h, igual que su motocicleta.
  explanation: >-
    Los autobuses, como los vehículos mixtos adaptables, tienen un límite genérico de 100 km/h en
    autopista y autovía, por lo que una motocicleta puede adelantarlos sin rebasar sus 120 km/h. Los 90
    km/h son para camiones, furgonetas y turismos con remolque.
  sources: [RGC art. 48.1.a]

- id: velocidad-028
  section: Otros vehículos y adelantamientos
  text: Adelanta a un camión en una carretera convencional y ve que, a 90 km/h, no le dará tiempo a terminar antes de una curva. ¿Qué debe hacer?
  options:
    - wrong: Acelerar hasta 110 km/h para acortar la maniobra.
    - right: Desistir y volver a su carril, detrás del camión.
    - wrong: Mantener los 90 km/h y terminar la maniobra ya iniciada.
  explanation: >-
    Si el adelantamiento no puede terminarse con seguridad dentro del límite, hay que reducir la marcha
    y regresar al carril, avisando a quienes vienen detrás. Subir a 110 km/h dejó de estar permitido en
    2022, y seguir adelantando lleva a entrar en la curva por el carril contrario.
  sources: [RGC art. 85.2, RGC art. 48.1.a]
  reform: true

- id: velocidad-029
  section: Otros vehículos y adelantamientos
  text: Con el permiso de la clase A2, ¿puede conducir un ciclomotor a 60 km/h por una carretera convencional?
  options:
    - wrong: Sí, porque su permiso le autoriza a conducir motocicletas.
    - wrong: No, su velocidad máxima en carretera es de 50 km/h.
    - right: No, un ciclomotor nunca debe superar los 45 km/h.
  explanation: >-
    El límite de 45 km/h va unido al vehículo y no al permiso de quien lo conduce. Un ciclomotor no
    puede superarlo ni en la calzada ni en el arcén, aunque su conductor tenga el A2 y la carretera
    admita 90 km/h para las motocicletas.
  sources: [RGC art. 48.1.e]

- id: velocidad-033
  section: Velocidad mínima
  text: ¿Puede circular a 50 km/h con su motocicleta por una autovía vacía, para disfrutar del paisaje?
  options:
    - right: No, aunque no entorpezca a otros vehículos.
    - wrong: Sí; la velocidad mínima obliga cuando hay tráfico.
    - wrong: Sí, con la señal de emergencia encendida.
  explanation: >-
    Circular por una autovía a menos de 60 km/h sin causa justificada está prohibido aunque no haya otros
    vehículos. La señal de emergencia sirve para avisar cuando no se puede alcanzar la mínima; no da
    permiso para ir despacio por gusto.
  sources: [RGC art. 49.1, RGC art. 49.3]

- id: velocidad-034
  section: Velocidad mínima
  text: En una autopista saturada, donde el tráfico avanza muy despacio, ¿está permitido circular por debajo de la velocidad mínima?
  options:
    - wrong: No, debe abandonarla por la primera salida.
    - right: Sí, porque ir más deprisa supondría un riesgo.
    - wrong: Solo si lo autoriza un panel de mensaje variable.
  explanation: >-
    Se puede bajar de la mínima cuando el tráfico, la vía o el vehículo impiden mantenerla sin riesgo, y
    no hace falta que lo autorice ningún panel. Dejar la autopista por la primera salida se exige a
    quien va muy despacio por una emergencia, como una avería.
  sources: [RGC art. 49.2, RGC art. 38.2]

- id: velocidad-036
  section: Distancia de seguridad
  text: En poblado, ¿es obligatorio dejar con el vehículo de delante espacio suficiente para detenerse si frena bruscamente?
  options:
    - right: Sí, siempre, igual que cuando circula fuera de poblado.
    - wrong: No, en poblado es solo una recomendación.
    - wrong: No, salvo en las travesías.
  explanation: >-
    El espacio para detenerse sin chocar es obligatorio en todas las vías y a cualquier velocidad. Lo
    que no se exige en poblado es otra cosa: el hueco adicional para que quien viene detrás pueda
    adelantar.
  sources: [RGC art. 54.1, RGC art. 54.3.a]
  frequent: true

- id: velocidad-037
  section: Distancia de seguridad
  text: Para protegerse del viento, ¿es correcto acercarse a un camión más que a un turismo?
  picture:
    name: road-following-lorry
    alt: Una motocicleta circula detrás de un camión por una carretera de doble sentido. Un turismo viene de frente.
  options:
    - wrong: Sí, porque un camión tarda más en detenerse.
    - wrong: No, porque detrás de un camión debe dejar 50 metros.
    - right: No, porque le tapa la vía y puede frenar de repente.
  explanation: >-
    De cerca, un camión oculta lo que ocurre delante, y sus frenazos y los baches llegan por sorpresa. Hay
    que poder detenerse sin alcanzarlo, sin contar con que tardará en parar. Los 50 metros obligan en
    ciertos casos a quien conduce un camión, no a la moto que lo sigue.
  sources: [RGC art. 54.1, RGC art. 54.2]

- id: velocidad-038
  section: Distancia de seguridad
  text: Fuera de poblado, con un carril por sentido y el adelantamiento permitido, sigue a un turismo sin querer adelantarlo. Además de poder detenerse, debe dejar...
  options:
    - right: hueco para que el vehículo que le sigue pueda adelantarle.
    - wrong: al menos 100 metros de separación con el turismo.
    - wrong: libre el carril, pasando al arcén, si alguien le sigue.
  explanation: >-
    Quien no va a adelantar debe dejar delante un espacio en el que pueda meterse con seguridad el
    vehículo que le adelante. Para una motocicleta no se mide en metros fijos ni obliga a salir al
    arcén. Los 100 metros son la distancia de los túneles.
  sources: [RGC art. 54.2, RGC art. 54.3, RGC art. 95.6]

- id: velocidad-039
  section: Distancia de seguridad
  text: ¿Dónde deja de ser obligatorio el hueco adicional con el vehículo de delante para que otros puedan adelantarle?
  options:
    - wrong: En las carreteras que tienen arcén pavimentado.
    - right: Donde hay más de un carril para su sentido.
    - wrong: En los tramos rectos con buena visibilidad.
  explanation: >-
    Con varios carriles en el mismo sentido, quien adelanta no necesita intercalarse. Tampoco se exige
    ese hueco en poblado, donde está prohibido adelantar o con tráfico saturado. El arcén no influye, y
    en las rectas despejadas es donde más se usa.
  sources: [RGC art. 54.3]

- id: velocidad-040
  section: Distancia de seguridad
  text: Fuera de los túneles y con el firme seco, la regla general aconseja mantener con el vehículo de delante un intervalo de al menos...
  options:
    - wrong: 0,75 segundos, el tiempo de reacción.
    - right: 2 segundos, a cualquier velocidad.
    - wrong: 1 segundo, porque la moto pesa poco.
  explanation: >-
    Se elige un punto fijo y se cuenta desde que pasa el otro vehículo: deben transcurrir al menos dos
    segundos, y en carretera es mejor dejar tres. La regla vale a cualquier velocidad, porque los metros
    crecen con ella. Un segundo o menos se consume casi entero en reaccionar.

- id: velocidad-041
  section: Distancia de seguridad
  text: A igual velocidad, con el firme mojado la distancia de seguridad debe ser...
  options:
    - wrong: la misma, si su motocicleta tiene ABS.
    - wrong: mayor, porque aumenta el tiempo de reacción.
    - right: mayor, porque aumenta la distancia de frenado.
  explanation: >-
    Sobre mojado los neumáticos agarran menos y la moto necesita más metros para parar, así que hay que
    separarse más. El ABS evita que las ruedas se bloqueen, pero no devuelve la adherencia. El tiempo de
    reacción depende del conductor, no del firme.
  sources: [RGC art. 54.1]

- id: velocidad-101
  section: Límites fuera de poblado
  text: Una carretera convencional tiene dos carriles para cada sentido y una doble línea continua en el centro. ¿Qué velocidad no debe sobrepasar su motocicleta?
  options:
    - wrong: 100 km/h, por cualquiera de los carriles.
    - right: 90 km/h, por cualquiera de los carriles.
    - wrong: 90 km/h por el derecho y 100 km/h por el izquierdo.
  explanation: >-
    El límite en carretera convencional es de 90 km/h, tenga los carriles que tenga. Hasta 2019 un segundo
    carril lo subía a 100. Hoy para eso hacen falta una señal y una separación física entre los sentidos,
    y una línea pintada no lo es.
  sources: [RGC art. 48.1.a]
  reform: true

- id: velocidad-102
  section: Límites en poblado
  text: ¿Cuál es el límite genérico de una motocicleta en el tramo de una autopista que transcurre dentro de poblado?
  options:
    - wrong: 50 km/h.
    - right: 80 km/h.
    - wrong: 100 km/h.
  explanation: >-
    Las autopistas y autovías tienen dentro de poblado un límite genérico de 80 km/h, que solo puede
    ampliarse con señales. Los 50 km/h son para las travesías y para las calles con dos o más carriles
    por sentido.
  sources: [RGC art. 50.6]
  frequent: true

- id: velocidad-103
  section: Otros vehículos y adelantamientos
  text: Un triciclo de motor que no está asimilado a las motocicletas no debe rebasar, en una carretera convencional, los...
  options:
    - right: 70 km/h.
    - wrong: 80 km/h.
    - wrong: 90 km/h.
  explanation: >-
    Los vehículos de tres ruedas y los cuadriciclos tienen un límite propio de 70 km/h. Solo los de tres
    ruedas asimilados a las motocicletas comparten el de estas, que en carretera convencional es de 90
    km/h.
  sources: [RGC art. 48.1.h]
