- id: luces-advertencias-001
  section: Luces obligatorias
  text: ¿Cuál de estas luces debe tener obligatoriamente una motocicleta de dos ruedas?
  options:
    - wrong: La antiniebla trasera.
    - wrong: La de estacionamiento.
    - right: La de carretera.
  explanation: >-
    Toda motocicleta debe tener luces de cruce, de carretera, de posición, de frenado y de matrícula. La
    antiniebla trasera es obligatoria en los turismos, pero opcional en las motos, y la de estacionamiento no
    se les exige.
  sources: [RGVeh art. 16.2, RGVeh art. 17.2]

- id: luces-advertencias-002
  section: Luces obligatorias
  text: ¿Puede una motocicleta de 125 cm³ estar equipada con dos luces de cruce?
  options:
    - right: Sí, puede llevar una o dos.
    - wrong: No, hasta 125 cm³ lleva una sola luz de cruce.
    - wrong: No, salvo que se le acople un sidecar.
  explanation: >-
    Las motocicletas pueden tener una o dos luces de cruce, igual que de carretera o de posición. El número no
    depende de la cilindrada, y tampoco hace falta llevar sidecar para montar dos.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-003
  section: Luces obligatorias
  text: Si una motocicleta de dos ruedas tiene dos luces de frenado, deben estar colocadas...
  options:
    - wrong: una en el centro y la otra en el lado izquierdo.
    - wrong: las dos a la izquierda de la matrícula.
    - right: simétricas respecto a su plano longitudinal medio.
  explanation: >-
    El plano longitudinal medio es el que divide la moto a lo largo en dos mitades. Una luz única se coloca en
    ese plano, es decir, en el centro; si hay dos, va una a cada lado y a la misma distancia de él.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-004
  section: Luces obligatorias
  text: ¿Qué es el elemento señalado con el número 4 en esta motocicleta?
  picture:
    name: moto-rear-numbered
    alt: Moto vista por detrás. El 1 señala el piloto rojo superior; el 2, una luz amarilla lateral; el 3, la matrícula; y el 4, una pequeña pieza roja en el guardabarros.
  options:
    - right: Un catadióptrico, que es obligatorio.
    - wrong: Un catadióptrico, que es opcional.
    - wrong: La luz de matrícula, que es obligatoria.
  explanation: >-
    Es el catadióptrico trasero, que refleja la luz de otros vehículos y hace visible la moto aunque esté
    apagada. Es obligatorio; los opcionales son los laterales. La luz de matrícula no es roja, sino blanca.
  sources: [RGVeh art. 16.2, RGVeh anexo X.1.16, RGVeh anexo X.2]

- id: luces-advertencias-005
  section: Luces obligatorias
  text: El catadióptrico trasero de una motocicleta debe ser...
  options:
    - wrong: rojo y triangular.
    - wrong: amarillo auto y no triangular.
    - right: rojo y no triangular.
  explanation: >-
    El catadióptrico trasero es rojo, como las luces de posición y de frenado, y no puede tener forma de
    triángulo, porque esa forma identifica a los remolques. El amarillo auto corresponde a los catadióptricos
    laterales.
  sources: [RGVeh art. 16.2, RGVeh art. 16.5, RGVeh anexo X.2]

- id: luces-advertencias-006
  section: Luces obligatorias
  text: ¿Debe tener una motocicleta una luz que ilumine la placa de matrícula?
  options:
    - right: Sí, de color blanco.
    - wrong: Sí, de color rojo, por ir detrás.
    - wrong: No, si la placa es reflectante.
  explanation: >-
    La luz de la placa de matrícula es obligatoria y blanca, aunque vaya detrás. Que la placa sea reflectante
    no la sustituye: debe ir iluminada de noche, en los túneles y cuando hay mala visibilidad.
  sources: [RGVeh art. 16.2, RGVeh anexo X.2, RGC art. 103]

- id: luces-advertencias-007
  section: Luces obligatorias
  text: ¿Cómo se reparten las luces indicadoras de dirección en una motocicleta de dos ruedas?
  options:
    - wrong: Dos detrás y ninguna delante.
    - wrong: Una delante y dos detrás.
    - right: Dos delante y dos detrás.
  explanation: >-
    Los intermitentes de una motocicleta son cuatro: uno delantero y otro trasero en cada lado. Con los de
    atrás no bastaría, porque el aviso debe llegar también a quien viene de frente o espera en un cruce.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-008
  section: Luces obligatorias
  text: ¿De qué color son las luces indicadoras de dirección de una motocicleta con sidecar?
  options:
    - wrong: Blancas delante y rojas detrás.
    - right: Amarillo auto, tanto delante como detrás.
    - wrong: Amarillo selectivo delante y rojas detrás.
  explanation: >-
    Con sidecar o sin él, todos los intermitentes son de color amarillo auto, un tono anaranjado que los
    distingue de las demás luces. El amarillo selectivo es otro tono, propio de algunas luces antiniebla
    delanteras.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-009
  section: Luces obligatorias
  text: La luz de frenado de una motocicleta debe encenderse al accionar...
  options:
    - right: cualquiera de los dos frenos.
    - wrong: el freno trasero, pero no el delantero.
    - wrong: los dos frenos a la vez, no uno solo.
  explanation: >-
    Esta luz avisa a quien circula detrás de que se está usando el freno de servicio, y tanto el delantero
    como el trasero lo son. Si se enciende con uno y no con el otro, hay una avería que debe repararse.
  sources: [RGVeh anexo X.1.10]

- id: luces-advertencias-010
  section: Luces obligatorias
  text: Además de las que lleve la propia motocicleta, ¿cuántas luces de frenado debe tener el sidecar?
  options:
    - right: Solo una.
    - wrong: Dos, una a cada lado.
    - wrong: Ninguna.
  explanation: >-
    El sidecar lleva una sola luz de frenado, que se suma a la luz o las dos luces de la moto: dos o tres en
    total. No puede ir sin ella, porque quien viene detrás debe apreciar toda la anchura del conjunto.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-011
  section: Luces obligatorias
  text: ¿De qué color puede ser la luz de posición delantera de una motocicleta?
  options:
    - wrong: Blanca o azul.
    - right: Blanca o ámbar.
    - wrong: Blanca o roja.
  explanation: >-
    En las motocicletas, la luz de posición delantera puede ser blanca o ámbar, mientras que las de cruce y
    carretera han de ser blancas. El rojo corresponde a la de posición trasera, y el azul no se admite para
    ninguna de ellas.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-012
  section: Luces opcionales y prohibidas
  text: ¿Es obligatorio que una motocicleta esté equipada con luces antiniebla?
  options:
    - wrong: Sí, con la trasera; la delantera es opcional.
    - wrong: Sí, con la delantera; la trasera es opcional.
    - right: No, la delantera y la trasera son opcionales.
  explanation: >-
    Una motocicleta puede llevar las dos luces antiniebla, una de ellas o ninguna. La confusión viene de los
    turismos, en los que la trasera es obligatoria y la delantera, opcional.
  sources: [RGVeh art. 17.2, RGVeh art. 16.1, RGVeh anexo X.2]

- id: luces-advertencias-013
  section: Luces opcionales y prohibidas
  text: Si una motocicleta de dos ruedas, sin sidecar, lleva luz antiniebla delantera, su color será...
  options:
    - wrong: blanco o amarillo auto.
    - right: blanco o amarillo selectivo.
    - wrong: amarillo auto obligatoriamente.
  explanation: >-
    La antiniebla delantera de una motocicleta puede ser blanca o de color amarillo selectivo. No hay que
    confundirlo con el amarillo auto, más anaranjado, que es el de los intermitentes y los catadióptricos
    laterales.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-014
  section: Luces opcionales y prohibidas
  text: En una motocicleta de dos ruedas, la señal de emergencia, que enciende todos los intermitentes a la vez, es un dispositivo...
  options:
    - right: opcional, sea cual sea la cilindrada.
    - wrong: obligatorio si supera los 125 cm³.
    - wrong: prohibido, salvo que lleve sidecar.
  explanation: >-
    Las motocicletas, con sidecar o sin él, pueden llevar señal de emergencia, pero no están obligadas a
    tenerla, y la cilindrada no influye. Eso sí, cuando la tienen, hay que usarla en los mismos casos que en
    cualquier otro vehículo.
  sources: [RGVeh art. 17.2, RGVeh anexo X.2, RGC art. 109.2.c]

- id: luces-advertencias-015
  section: Luces opcionales y prohibidas
  text: ¿Cuál de estos vehículos está obligado a disponer de señal de emergencia?
  options:
    - wrong: Una motocicleta con sidecar.
    - right: Un cuatriciclo no ligero.
    - wrong: Una motocicleta de más de 35 kW.
  explanation: >-
    La señal de emergencia es obligatoria en los vehículos de tres ruedas y en los cuatriciclos no ligeros. En
    las motocicletas es opcional, tengan la potencia que tengan, y acoplarles un sidecar no cambia esa regla.
  sources: [RGVeh art. 16.4, RGVeh art. 17.2, RGVeh art. 17.3]

- id: luces-advertencias-016
  section: Luces opcionales y prohibidas
  text: ¿Está permitido instalar una luz de marcha atrás en una motocicleta de dos ruedas sin sidecar?
  options:
    - wrong: Sí, es opcional si es de color blanco.
    - right: No, no está entre sus luces autorizadas.
    - wrong: Sí, si se enciende solo al retroceder.
  explanation: >-
    Un vehículo solo puede llevar las luces que tiene autorizadas, y la de marcha atrás no figura ni entre las
    obligatorias ni entre las opcionales de la motocicleta. Sí es opcional en los vehículos de tres ruedas y
    en los cuatriciclos no ligeros.
  sources: [RGVeh art. 15.5, RGVeh art. 16.2, RGVeh art. 17.2, RGVeh art. 17.4]

- id: luces-advertencias-017
  section: Luces opcionales y prohibidas
  text: ¿Puede llevar una motocicleta catadióptricos en los laterales?
  options:
    - wrong: Sí, de color blanco y con forma triangular.
    - wrong: No, están reservados a ciclomotores y bicicletas.
    - right: Sí, de color amarillo auto y no triangulares.
  explanation: >-
    Los catadióptricos laterales son opcionales en las motocicletas y ayudan a verlas de noche en los cruces.
    Puede haber uno o dos por lado, de color amarillo auto y sin forma de triángulo.
  sources: [RGVeh art. 17.2, RGVeh anexo X.2]

- id: luces-advertencias-018
  section: Luces opcionales y prohibidas
  text: Para que se le vea mejor de noche, ¿puede añadir tiras de luces decorativas al carenado de su motocicleta?
  options:
    - wrong: Sí, si son fijas y no deslumbran a los demás.
    - right: No, solo se admiten las luces reglamentarias.
    - wrong: Sí, si son luces blancas delante y rojas detrás.
  explanation: >-
    Está prohibido instalar más luces que las autorizadas, aunque sean fijas, tenues o del color de las
    originales. Los demás reconocen un vehículo y su sentido de marcha por sus luces, y las añadidas pueden
    confundirlos.
  sources: [RGVeh art. 15.5]

- id: luces-advertencias-019
  section: Cruce y carretera
  text: A mediodía y con el cielo despejado, ¿en qué vías debe llevar encendida la luz de cruce una motocicleta?
  options:
    - right: En todas, urbanas e interurbanas.
    - wrong: En las interurbanas, pero no en poblado.
    - wrong: En túneles y carriles reversibles únicamente.
  explanation: >-
    Las motocicletas deben llevar la luz de cruce durante el día en cualquier vía, también en ciudad y con
    sol. Limitarla de día a los túneles y a ciertos carriles especiales es la regla de los turismos.
  sources: [RGC art. 104.a]

- id: luces-advertencias-020
  section: Túneles e inmovilizaciones
  text: Estaciona de noche su motocicleta en una calle que no es travesía. ¿Debe dejar encendidas las luces de posición?
  options:
    - wrong: Sí, siempre que quede sobre la calzada.
    - wrong: No, en poblado nunca son obligatorias.
    - right: No, si la iluminación permite verla a distancia suficiente.
  explanation: >-
    En las vías urbanas que no son travesías, un vehículo estacionado puede quedar sin luces cuando la
    iluminación permite distinguirlo a una distancia suficiente. No basta con estar en poblado: en una
    calzada a oscuras hacen falta las de posición.
  sources: [RGC art. 105.3, RGC art. 105.1]

- id: luces-advertencias-021
  section: Cruce y carretera
  text: ¿Cuál es la razón principal de que las motocicletas lleven la luz de cruce encendida durante el día?
  options:
    - wrong: Que su conductor distinga mejor los baches.
    - wrong: Que se sepa que tienen prioridad en un cruce.
    - right: Que los demás conductores las vean con más antelación.
  explanation: >-
    Una moto tiene una silueta estrecha y pasa fácilmente inadvertida entre el tráfico. De día, el faro apenas
    mejora lo que ve su conductor, pero ayuda a que los demás la descubran a tiempo. No le da ninguna
    prioridad.
  sources: [RGC art. 104.a]

- id: luces-advertencias-022
  section: Cruce y carretera
  text: Circula de noche por una calle mal iluminada, dentro de poblado, y no hay nadie más. ¿Cuál de estas luces debe llevar?
  picture:
    name: moto-beams-numbered
    alt: Dos motos de noche. La 1 proyecta un haz corto, inclinado hacia el suelo; la 2, un haz largo y horizontal.
  options:
    - right: La 1.
    - wrong: La 2.
    - wrong: Cualquiera de las dos.
  explanation: >-
    En poblado se circula con la luz de cruce, la del haz corto e inclinado hacia el suelo, aunque la calle
    esté oscura y vacía. La de carretera, de haz largo, corresponde a las vías mal iluminadas fuera de
    poblado.
  sources: [RGC art. 101.1, RGC art. 100.1]

- id: luces-advertencias-023
  section: Cruce y carretera
  text: De noche, en una vía interurbana insuficientemente iluminada y sin nadie a quien deslumbrar, la luz de carretera es obligatoria al circular a más de...
  options:
    - right: 40 km/h.
    - wrong: 50 km/h.
    - wrong: 60 km/h.
  explanation: >-
    Por encima de 40 km/h hay que ver más lejos de lo que alumbra la luz de cruce, y la de carretera pasa a
    ser obligatoria. A esa velocidad o menos se puede elegir entre las dos, con tal de no deslumbrar.
  sources: [RGC art. 100.1, RGC art. 101.2.b]

- id: luces-advertencias-024
  section: Cruce y carretera
  text: Circula de noche a 80 km/h por una carretera sin iluminar, fuera de poblado, y no puede deslumbrar a nadie. ¿Cuál de estos testigos corresponde a la luz que debe usar?
  picture:
    name: moto-lamps-beams-numbered
    alt: Tres testigos con forma de faro. El 1 es verde, con rayos inclinados hacia abajo; el 2, azul, con rayos horizontales; el 3, verde, con rayos cruzados por una línea ondulada.
  options:
    - wrong: El 1.
    - right: El 2.
    - wrong: El 3.
  explanation: >-
    A más de 40 km/h por una vía interurbana oscura es obligatoria la luz de carretera, cuyo testigo es azul y
    con rayos horizontales. El verde de rayos inclinados es el de cruce, y el de la línea ondulada, el de la
    antiniebla delantera.
  sources: [RGC art. 100.1]

- id: luces-advertencias-025
  section: Cruce y carretera
  text: De noche, por una autovía suficientemente iluminada, ¿qué alumbrado debe llevar una motocicleta que circula a 110 km/h?
  options:
    - wrong: El de posición y el de carretera.
    - wrong: El de cruce y el antiniebla.
    - right: El de posición y el de cruce.
  explanation: >-
    En una vía suficientemente iluminada, sea urbana o interurbana, se circula con las luces de posición y de
    cruce. La velocidad solo obliga a usar la de carretera cuando la vía está mal iluminada.
  sources: [RGC art. 101.1, RGC art. 100.1]

- id: luces-advertencias-027
  section: Cruce y carretera
  text: Hace una parada de noche, sin bajarse de la motocicleta, para que suba un pasajero. ¿Puede dejar encendida la luz de carretera?
  options:
    - wrong: Sí, si la carretera está mal iluminada.
    - wrong: Sí, si la parada es breve y no deslumbra.
    - right: No, nunca con el vehículo parado o estacionado.
  explanation: >-
    La luz de carretera está prohibida siempre que el vehículo esté parado o estacionado, por oscura y
    solitaria que sea la vía. Para señalar la presencia de la moto se usan las luces de posición.
  sources: [RGC art. 100.2, RGC art. 105.1]

- id: luces-advertencias-028
  section: Cruce y carretera
  text: Cuando corresponde usar la luz de carretera, ¿puede llevarse encendida a la vez la de cruce?
  options:
    - wrong: No, al encender una debe apagarse la otra.
    - wrong: No, salvo con niebla.
    - right: Sí, pueden usarse juntas.
  explanation: >-
    La luz de carretera puede utilizarse sola o junto con la de cruce, haga el tiempo que haga. Lo que está
    prohibido es alternarlas en forma de destellos con fines distintos de las advertencias permitidas.
  sources: [RGC art. 100.1, RGC art. 100.2]

- id: luces-advertencias-029
  section: Cruce y carretera
  text: De noche, una avería que no puede reparar en ruta deja su motocicleta con un alumbrado menos intenso. ¿A qué velocidad debe circular?
  options:
    - right: A la que le permita detenerse dentro de la zona iluminada.
    - wrong: A la mitad de la velocidad máxima de la vía.
    - wrong: A 40 km/h, sea cual sea la distancia que alumbre el faro.
  explanation: >-
    No hay una cifra fija: se debe reducir la velocidad hasta poder detener la moto en el tramo que alumbra el
    faro. Yendo más deprisa, un obstáculo aparecería cuando ya no queda espacio para frenar.
  sources: [RGC art. 107]

- id: luces-advertencias-030
  section: No deslumbrar
  text: De noche, un turismo se acerca de frente y no quita la luz de carretera. ¿Debe usted cambiar a la de cruce?
  options:
    - wrong: No, hasta que el turismo cambie de luz.
    - wrong: No, porque un solo faro no deslumbra.
    - right: Sí, aunque el otro conductor incumpla la norma.
  explanation: >-
    Hay que pasar a la luz de cruce en cuanto se pueda deslumbrar, aunque el otro incumpla su obligación. El
    faro de una moto también ciega, y con los dos conductores deslumbrados el riesgo es mucho mayor.
  sources: [RGC art. 102.1]

- id: luces-advertencias-031
  section: No deslumbrar
  text: Ha cambiado a la luz de cruce porque viene un vehículo de frente. Podrá volver a la de carretera cuando...
  options:
    - wrong: falten 50 metros para cruzarse con él.
    - right: haya rebasado la posición de ese vehículo.
    - wrong: ese vehículo ponga la luz de cruce.
  explanation: >-
    El riesgo de deslumbrar dura mientras el otro conductor tenga el faro delante, y es mayor cuanto más cerca
    está. Por eso la luz de carretera no se restablece hasta haberse cruzado con él, lleve la luz que lleve.
  sources: [RGC art. 102.1]

- id: luces-advertencias-032
  section: No deslumbrar
  text: De noche, por una carretera sin iluminar, se acerca a un turismo que circula en su mismo sentido. ¿Puede mantener la luz de carretera?
  options:
    - wrong: Sí, porque en el mismo sentido no deslumbra.
    - right: No, si puede deslumbrarlo por los retrovisores.
    - wrong: Sí, mientras circule usted a más de 40 km/h.
  explanation: >-
    La luz de carretera se refleja en los espejos del vehículo de delante y ciega a su conductor, así que debe
    sustituirse por la de cruce. Evitar el deslumbramiento está por encima de la regla de los 40 km/h.
  sources: [RGC art. 102.2, RGC art. 100.1]

- id: luces-advertencias-033
  section: No deslumbrar
  text: Si carga mucho la parte trasera de la motocicleta y no hace ningún ajuste, el haz de la luz de cruce...
  options:
    - wrong: baja y alumbra menos distancia.
    - right: sube y puede deslumbrar.
    - wrong: se mantiene igual.
  explanation: >-
    El peso hunde la suspensión trasera y levanta el morro, de modo que el faro apunta más alto, no más bajo.
    Así puede deslumbrar incluso la luz de cruce. Se corrige ajustando la suspensión y la altura del faro.

- id: luces-advertencias-034
  section: Túneles e inmovilizaciones
  text: De día, entra con su motocicleta en el tramo que indica esta señal, que está suficientemente iluminado. ¿Qué luces debe llevar?
  picture:
    name: sign-s-5
    alt: Señal rectangular azul con un recuadro blanco que muestra un arco de piedra con el interior negro.
  options:
    - right: Las de posición y la de cruce.
    - wrong: Las de posición y la de carretera.
    - wrong: Las de posición, sin ninguna otra.
  explanation: >-
    La señal indica un túnel, donde el alumbrado es obligatorio a cualquier hora. Si está bien iluminado se
    llevan las luces de posición y de cruce; la de carretera se reserva para los túneles mal iluminados.
  sources: [RGC art. 101.1, Señal S-5]

- id: luces-advertencias-035
  section: Túneles e inmovilizaciones
  text: De día, atraviesa a 70 km/h un túnel interurbano insuficientemente iluminado, sin nadie a quien deslumbrar. ¿Debe encender la luz de carretera?
  options:
    - wrong: No, esa luz está prohibida en los túneles.
    - wrong: No, de día basta con la de cruce.
    - right: Sí, igual que si fuera de noche.
  explanation: >-
    En los túneles se aplican a cualquier hora las reglas de la noche. Si está mal iluminado y se circula
    fuera de poblado a más de 40 km/h, es obligatoria la luz de carretera, que se cambia por la de cruce
    cuando pueda deslumbrar.
  sources: [RGC art. 100.1, RGC art. 101.2]

- id: luces-advertencias-038
  section: Niebla y lluvia
  text: Llueve intensamente y su motocicleta no tiene luces antiniebla. ¿Qué alumbrado debe llevar de día, como mínimo?
  options:
    - right: El de posición y el de corto alcance.
    - wrong: El de posición y la señal de emergencia.
    - wrong: El de posición únicamente.
  explanation: >-
    Con lluvia intensa hay que llevar alumbrado, y las luces de posición solas no bastan: se necesita al menos
    la de cruce o corto alcance. La señal de emergencia no la sustituye ni sirve para indicar que llueve.
  sources: [RGC art. 106.1, RGC art. 106.2, RGC art. 99.1, RGC art. 104.a]

- id: luces-advertencias-039
  section: Niebla y lluvia
  text: ¿Es aconsejable utilizar la luz de carretera para circular con niebla densa?
  options:
    - wrong: Sí, porque es la luz que mejor atraviesa la niebla.
    - wrong: Sí, porque así se ven mejor las marcas viales.
    - right: No, porque se refleja en la niebla y se ve peor.
  explanation: >-
    El haz alto rebota en las gotas de agua y forma una pantalla blanca delante de la moto. Se ve mejor con
    las luces que apuntan al suelo: la de cruce y, si se dispone de ella, la antiniebla delantera.

- id: luces-advertencias-040
  section: Niebla y lluvia
  text: ¿En cuál de estas situaciones debe llevar encendida la luz que indica este testigo, si su motocicleta la tiene?
  picture:
    name: moto-lamp-rear-fog
    alt: Testigo ámbar con forma de faro y tres rayos horizontales hacia la derecha, cruzados por una línea ondulada.
  options:
    - wrong: Con cualquier lluvia, aunque sea débil.
    - right: Con una fuerte nevada.
    - wrong: De noche, en vías sin iluminar.
  explanation: >-
    El testigo ámbar es el de la antiniebla trasera, reservada para condiciones especialmente desfavorables:
    niebla espesa, lluvia muy intensa, fuerte nevada o nubes densas de polvo o humo. En otros casos molesta a
    quien va detrás.
  sources: [RGC art. 106.2]

- id: luces-advertencias-041
  section: Niebla y lluvia
  text: Con tiempo despejado, ¿puede utilizar en algún caso la luz que indica este testigo?
  picture:
    name: moto-lamp-front-fog
    alt: Testigo verde con forma de faro y tres rayos inclinados hacia la izquierda, cruzados por una línea ondulada.
  options:
    - wrong: Sí, en cualquier vía interurbana que esté mal iluminada.
    - right: Sí, en vías estrechas con muchas curvas señalizadas.
    - wrong: No, se reserva para cuando hay niebla o lluvia intensa.
  explanation: >-
    Es el testigo de la antiniebla delantera. Además de con mala visibilidad, puede usarse en calzadas de 6,50
    metros de anchura o menos en las que esté señalizada una sucesión de curvas. Que la vía esté oscura no es
    motivo suficiente.
  sources: [RGC art. 106.2]

- id: luces-advertencias-042
  section: Niebla y lluvia
  text: La niebla espesa se ha convertido en una neblina ligera. ¿Puede seguir con la luz antiniebla trasera encendida?
  options:
    - wrong: Sí, debe seguir encendida mientras quede algo de niebla.
    - right: No, solo se usa en condiciones especialmente desfavorables.
    - wrong: Sí, salvo que circule otro vehículo justo detrás.
  explanation: >-
    La antiniebla trasera es muy intensa: cuando la niebla deja de ser espesa, deslumbra y puede confundirse
    con la luz de frenado. Hay que apagarla en cuanto mejoran las condiciones, venga o no alguien detrás.
  sources: [RGC art. 106.2]

- id: luces-advertencias-043
  section: Niebla y lluvia
  text: Al atravesar una nube de polvo que reduce sensiblemente la visibilidad, la luz antiniebla delantera...
  options:
    - wrong: no puede usarse, porque no hay niebla.
    - wrong: obliga a apagar la de cruce.
    - right: puede usarse junto con la de cruce.
  explanation: >-
    Pese a su nombre, la antiniebla delantera sirve también con lluvia intensa, nevada y nubes de humo o de
    polvo. No obliga a apagar el faro: puede encenderse a la vez que la luz de cruce e incluso que la de
    carretera.
  sources: [RGC art. 106.1, RGC art. 106.2]

- id: luces-advertencias-044
  section: Espejos retrovisores
  text: Una motocicleta cuya velocidad máxima es de 100 km/h debe llevar, como mínimo...
  options:
    - wrong: el retrovisor derecho.
    - right: el retrovisor izquierdo.
    - wrong: los dos retrovisores.
  explanation: >-
    Hasta 100 km/h de velocidad máxima, incluida esa cifra, es obligatorio el espejo izquierdo y el derecho es
    opcional. Los dos se exigen cuando la motocicleta puede superar los 100 km/h.
  sources: [RGVeh anexo III.3]

- id: luces-advertencias-045
  section: Espejos retrovisores
  text: Su motocicleta de 125 cm³ alcanza 115 km/h, pero usted solo la usa en ciudad. ¿Le basta con el retrovisor izquierdo?
  options:
    - right: No, debe llevar también el derecho.
    - wrong: Sí, porque no supera los 125 cm³.
    - wrong: Sí, mientras no salga de poblado.
  explanation: >-
    Como la moto puede superar los 100 km/h, necesita un espejo a cada lado. Lo que cuenta es la velocidad
    máxima que es capaz de alcanzar, no su cilindrada ni el lugar o la velocidad a la que se circule.
  sources: [RGVeh anexo III.3]

- id: luces-advertencias-046
  section: Espejos retrovisores
  text: ¿Cuándo conviene regular los espejos retrovisores de la motocicleta?
  options:
    - wrong: Antes de salir, de pie y con la moto en la pata de cabra.
    - wrong: En marcha, al llegar a un tramo recto y sin tráfico.
    - right: Antes de salir, sentado en la postura de conducción.
  explanation: >-
    Lo que muestra un espejo depende de dónde estén los ojos, así que se regula con la moto derecha y el
    conductor sentado como irá después. Hacerlo en marcha obliga a soltar el manillar y a apartar la vista de
    la vía.

- id: luces-advertencias-047
  section: Espejos retrovisores
  text: En un retrovisor convexo, los vehículos que vienen por detrás parecen...
  options:
    - wrong: más grandes y más cercanos de lo que están.
    - right: más pequeños y más lejanos de lo que están.
    - wrong: más pequeños, pero más cercanos de lo que están.
  explanation: >-
    El espejo convexo abarca más campo a costa de reducir la imagen, y lo que se ve pequeño parece lejano.
    Antes de desplazarse hay que contar con que el otro vehículo está más cerca de lo que aparenta.

- id: luces-advertencias-048
  section: Espejos retrovisores
  text: Las franjas claras muestran lo que cubren los espejos. ¿Qué turismo circula en el ángulo muerto del motorista?
  picture:
    name: moto-blind-spots-numbered
    alt: Vista aérea de una moto en el carril central. El turismo 1, rojo, va a su izquierda y por detrás, fuera de las franjas claras; el 2, azul, detrás y dentro de ellas; el 3, blanco, a su derecha y algo adelantado.
  options:
    - right: El 1.
    - wrong: El 2.
    - wrong: El 3.
  explanation: >-
    El ángulo muerto queda a un lado y algo por detrás, donde no llegan ni los espejos ni la vista al frente:
    ahí va el turismo rojo. El azul aparece en los retrovisores, y el blanco, algo adelantado, se ve
    directamente.

- id: luces-advertencias-049
  section: Espejos retrovisores
  text: Con los dos retrovisores bien regulados, ¿basta con mirarlos antes de cambiar de carril?
  options:
    - wrong: Sí, porque bien regulados eliminan los ángulos muertos.
    - wrong: Sí, si son convexos y se ha puesto el intermitente.
    - right: No, conviene mirar también por encima del hombro.
  explanation: >-
    Ningún reglaje elimina del todo los ángulos muertos, ni siquiera con espejos convexos, y en ellos cabe un
    turismo. Un giro breve de la cabeza hacia el lado de la maniobra confirma que el carril está libre.

- id: luces-advertencias-050
  section: Avisar de las maniobras
  text: ¿Qué advierte el motorista que circula delante de usted si mantiene el brazo en esta posición?
  picture:
    name: rider-arm-level
    alt: Motorista visto por detrás, con el brazo izquierdo extendido en horizontal y la palma hacia abajo.
  options:
    - right: Que va a desplazarse a la izquierda.
    - wrong: Que va a desplazarse a la derecha.
    - wrong: Que va a frenar de modo considerable.
  explanation: >-
    El brazo horizontal, con la palma hacia abajo, anuncia un desplazamiento hacia el lado que señala la mano,
    en este caso el izquierdo. Para avisar de una frenada habría que moverlo de arriba abajo.
  sources: [RGC art. 109.2.a]

- id: luces-advertencias-051
  section: Avisar de las maniobras
  text: Con esta señal del brazo, el conductor de la motocicleta indica que va a...
  picture:
    name: rider-arm-bent
    alt: Motorista visto por detrás, con el brazo izquierdo doblado hacia arriba y la mano abierta.
  options:
    - wrong: girar a la izquierda.
    - right: girar a la derecha.
    - wrong: detenerse.
  explanation: >-
    El brazo doblado hacia arriba, con la palma extendida, anuncia un desplazamiento hacia el lado contrario:
    con el izquierdo, a la derecha. Aunque recuerde a un gesto de alto, la detención se avisa moviendo el
    brazo de arriba abajo.
  sources: [RGC art. 109.2.a, RGC art. 109.2.c]

- id: luces-advertencias-052
  section: Avisar de las maniobras
  text: El motorista que le precede hace este gesto, con movimientos cortos y rápidos. ¿Qué significa?
  picture:
    name: rider-arm-waving
    alt: Motorista visto por detrás, con el brazo izquierdo extendido. Una flecha doble indica que lo sube y lo baja.
  options:
    - wrong: Que le invita a adelantarlo.
    - right: Que va a inmovilizar la moto o a frenar mucho.
    - wrong: Que va a cambiar de sentido en cuanto pueda.
  explanation: >-
    Mover el brazo de arriba abajo, con movimientos cortos y rápidos, avisa de que se va a inmovilizar el
    vehículo o a frenar de modo considerable. No es una invitación a adelantar: quien va detrás debe
    prepararse para frenar.
  sources: [RGC art. 109.2.c]

- id: luces-advertencias-054
  section: Avisar de las maniobras
  text: Va a parar junto al bordillo derecho de una calle para que baje el pasajero. Además de avisar de que frena, debe encender...
  options:
    - wrong: el intermitente izquierdo, que da al tráfico.
    - right: el intermitente derecho.
    - wrong: la señal de emergencia.
  explanation: >-
    Para parar o estacionar se enciende el intermitente del lado hacia el que se va a hacer. La señal de
    emergencia no indica ningún lado, y se exige al quedar inmovilizado en una autopista o autovía o donde hay
    poca visibilidad.
  sources: [RGC art. 109.2.c]

- id: luces-advertencias-055
  section: Avisar de las maniobras
  text: Una retención le obliga a reducir mucho la velocidad. ¿Debe advertirlo a quienes circulan detrás?
  options:
    - right: Sí, siempre que sea posible, con toques repetidos de freno.
    - wrong: Sí, encendiendo el intermitente derecho hasta detenerse.
    - wrong: No, porque la frenada viene impuesta por el tráfico.
  explanation: >-
    Toda frenada considerable debe advertirse, si es posible, aunque la imponga el tráfico. Se hace
    encendiendo varias veces la luz de frenado o moviendo el brazo de arriba abajo. El intermitente anunciaría
    un desplazamiento lateral o una parada.
  sources: [RGC art. 109.2.c]

- id: luces-advertencias-056
  section: Avisar de las maniobras
  text: Por una avería, su motocicleta no alcanza la velocidad mínima de la autovía y hay peligro de alcance. ¿Qué debe encender, si dispone de ello?
  options:
    - wrong: La luz antiniebla trasera.
    - right: La señal de emergencia.
    - wrong: El intermitente derecho.
  explanation: >-
    Cuando no se puede alcanzar la velocidad mínima y existe peligro de alcance, se circula con la señal de
    emergencia. Un solo intermitente anunciaría un desplazamiento, y la antiniebla trasera es para la
    visibilidad muy mala.
  sources: [RGC art. 49.3]

- id: luces-advertencias-057
  section: Claxon y ráfagas
  text: Toda motocicleta debe estar provista de un aparato de señales acústicas que emita un sonido...
  options:
    - wrong: de varios tonos alternos, fácil de reconocer.
    - right: continuo, uniforme y de suficiente intensidad.
    - wrong: intermitente, agudo y de gran intensidad.
  explanation: >-
    El claxon es obligatorio y debe sonar de forma continua y uniforme, con intensidad suficiente para oírse.
    Los aparatos de señales especiales, como las sirenas, son de los vehículos prioritarios, y los sonidos
    estridentes no están permitidos.
  sources: [RGVeh art. 11.7, RGC art. 110.1]

- id: luces-advertencias-058
  section: Claxon y ráfagas
  text: ¿Dónde puede tocar el claxon para advertir a otro conductor de que va a adelantarlo?
  options:
    - right: Solo fuera de poblado.
    - wrong: En poblado y fuera de él.
    - wrong: En ninguna vía.
  explanation: >-
    El aviso acústico de un adelantamiento está permitido únicamente fuera de poblado. En ciudad, el claxon
    queda para evitar un posible accidente o para advertir de un servicio de urgencia.
  sources: [RGC art. 110.2]

- id: luces-advertencias-059
  section: Claxon y ráfagas
  text: En un tramo con esta señal, un peatón empieza a cruzar sin haber visto su motocicleta. Además de frenar, ¿puede usted tocar el claxon?
  picture:
    name: sign-r-310
    alt: Señal circular blanca con borde rojo y una bocina negra tachada por una franja roja.
  options:
    - right: Sí, para evitar un accidente.
    - wrong: No, la señal lo prohíbe sin excepciones.
    - wrong: No, salvo fuera de poblado.
  explanation: >-
    La señal recuerda la prohibición general de hacer señales acústicas, pero deja a salvo las necesarias para
    evitar un accidente, también en ciudad. Lo que nunca se permite es pitar sin motivo, para saludar o para
    protestar.
  sources: [Señal R-310, RGC art. 110.1, RGC art. 110.2.a]
