- id: luces-advertencias-019
  section: Cruce y carretera
  text: A mediodía y con el cielo despejado, ¿en qué vías debe llevar encendida la luz de corto alcance o cruce una motocicleta?
  options:
    - right: En todas, urbanas e interurbanas.
    - wrong: En las interurbanas, pero no en las urbanas.
    - wrong: En túneles y carriles reversibles únicamente.
  explanation: >-
    Las motocicletas llevan la luz de cruce durante el día en cualquier vía, también en ciudad y con sol, y
    con ella se encienden las de posición. Limitarla de día a los túneles y a ciertos carriles especiales es
    la regla de los turismos.
  sources: [RGC art. 104.a]
  frequent: true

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
  frequent: true

- id: luces-advertencias-030
  section: No deslumbrar
  text: De noche, un turismo se acerca de frente y no quita la luz de largo alcance. ¿Debe usted sustituir la de su motocicleta por la de corto alcance?
  options:
    - wrong: No, debe alternar las dos luces hasta que él cambie.
    - wrong: No, hasta que él cambie la suya.
    - right: Sí.
      was: Sí, aunque el otro conductor incumpla la norma.
  explanation: >-
    Hay que pasar a la luz de cruce en cuanto se pueda deslumbrar, sin esperar a que el otro cumpla su
    obligación. El faro de una moto también ciega, y con los dos conductores deslumbrados el riesgo es mucho
    mayor.
  sources: [RGC art. 102.1]
  frequent: true

- id: luces-advertencias-001
  section: Luces obligatorias
  text: ¿De cuál de estas luces debe estar provista obligatoriamente una motocicleta de dos ruedas?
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
  text: ¿Puede una motocicleta de 125 centímetros cúbicos estar dotada de dos luces de corto alcance o cruce?
  options:
    - right: Sí, puede llevar una o dos.
    - wrong: No, hasta 125 cm³ lleva una sola luz de cruce.
    - wrong: No, salvo que lleve sidecar.
  explanation: >-
    Las motocicletas pueden tener una o dos luces de cruce, igual que de carretera o de posición. El número no
    depende de la cilindrada, y tampoco hace falta llevar sidecar para montar dos.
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
  frequent: true

- id: luces-advertencias-005
  section: Luces obligatorias
  text: El catadióptrico posterior de una motocicleta debe ser...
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
  text: ¿Debe estar provista una motocicleta de una luz que ilumine la placa posterior de matrícula?
  options:
    - right: Sí, de color blanco.
    - wrong: Sí, de color rojo, por ir detrás.
    - wrong: No, si la placa es reflectante.
  explanation: >-
    La luz de la placa de matrícula es obligatoria y blanca, aunque vaya detrás. Que la placa sea reflectante
    no la sustituye: debe ir iluminada de noche, en los túneles y cuando hay mala visibilidad.
  sources: [RGVeh art. 16.2, RGVeh anexo X.2, RGC art. 103]
  frequent: true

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
    - wrong: el freno trasero exclusivamente.
    - wrong: los dos frenos a la vez.
  explanation: >-
    Esta luz avisa a quien circula detrás de que se está usando el freno de servicio, y tanto el delantero
    como el trasero lo son. Si se enciende con uno y no con el otro, hay una avería que debe repararse.
  sources: [RGVeh anexo X.1.10]
  frequent: true

- id: luces-advertencias-010
  section: Con sidecar, tres o cuatro ruedas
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
  text: ¿Es obligatorio que una motocicleta esté dotada de alumbrado de niebla?
  options:
    - wrong: Sí, el trasero; el delantero es opcional.
    - wrong: Sí, el delantero; el trasero es opcional.
    - right: No.
      was: No, la delantera y la trasera son opcionales.
  explanation: >-
    Una motocicleta puede llevar las dos luces antiniebla, una de ellas o ninguna. La confusión viene de los
    turismos, en los que la trasera es obligatoria y la delantera, opcional.
  sources: [RGVeh art. 17.2, RGVeh art. 16.1, RGVeh anexo X.2]
  frequent: true

- id: luces-advertencias-013
  section: Luces opcionales y prohibidas
  text: Si una motocicleta de dos ruedas, sin sidecar, lleva luz antiniebla delantera, su color será...
  options:
    - wrong: blanco o amarillo auto.
    - right: blanco o amarillo selectivo.
    - wrong: amarillo auto obligatoriamente.
  explanation: >-
    Sin sidecar, la antiniebla delantera puede ser blanca o de color amarillo selectivo; con sidecar solo
    puede ser blanca. El amarillo auto, más anaranjado, es el de los intermitentes y los catadióptricos
    laterales.
  sources: [RGVeh anexo X.2]
  frequent: true

- id: luces-advertencias-014
  section: Luces opcionales y prohibidas
  text: En una motocicleta de dos ruedas, la señal de emergencia, que enciende a la vez todos los indicadores de dirección, es un dispositivo...
  options:
    - right: opcional, sea cual sea la cilindrada.
    - wrong: obligatorio si supera los 125 cm³.
    - wrong: obligatorio, igual que en los turismos.
  explanation: >-
    Las motocicletas, con sidecar o sin él, pueden llevar señal de emergencia, pero no están obligadas a
    tenerla, y la cilindrada no influye. Sí es obligatoria en los turismos, los vehículos de tres ruedas y
    los cuatriciclos no ligeros.
  sources: [RGVeh art. 17.2, RGVeh art. 17.3, RGVeh art. 16.1, RGVeh art. 16.4, RGVeh anexo X.2]
  frequent: true

- id: luces-advertencias-015
  section: Con sidecar, tres o cuatro ruedas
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
    - wrong: Sí, es opcional, como en los vehículos de tres ruedas.
    - right: No, no está entre sus luces autorizadas.
    - wrong: Sí, si es blanca y se enciende solo al retroceder.
  explanation: >-
    Un vehículo solo puede llevar las luces que tiene autorizadas, y la de marcha atrás no figura ni entre las
    obligatorias ni entre las opcionales de la motocicleta. Sí es opcional en los vehículos de tres ruedas y
    en los cuatriciclos no ligeros.
  sources: [RGVeh art. 15.5, RGVeh art. 16.2, RGVeh art. 17.2, RGVeh art. 17.4]
  frequent: true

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

- id: luces-advertencias-021
  section: Cruce y carretera
  text: ¿Cuál es la razón principal de que las motocicletas lleven el alumbrado de corto alcance encendido durante el día?
  options:
    - wrong: Que su conductor distinga antes las irregularidades del firme.
    - wrong: Que la vista de su conductor se fatigue menos.
    - right: Que los demás conductores las vean con más antelación.
  explanation: >-
    Una moto tiene una silueta estrecha y pasa fácilmente inadvertida entre el tráfico. De día, el faro
    apenas mejora lo que ve su conductor ni le descansa la vista: sirve para que los demás la descubran a
    tiempo.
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
  text: De noche, en una vía interurbana insuficientemente iluminada y sin nadie a quien deslumbrar, la luz de largo alcance es obligatoria al circular a más de...
  options:
    - right: 40 km/h.
    - wrong: 50 km/h.
    - wrong: 60 km/h.
  explanation: >-
    Por encima de 40 km/h hay que ver más lejos de lo que alumbra la luz de cruce, y la de carretera pasa a
    ser obligatoria. A esa velocidad o menos se puede elegir entre las dos, con tal de no deslumbrar.
  sources: [RGC art. 100.1, RGC art. 101.2.b]
  frequent: true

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

- id: luces-advertencias-027
  section: Cruce y carretera
  text: Efectúa una parada de noche, sin bajarse de la motocicleta, para que suba un acompañante. ¿Puede dejar encendida la luz de largo alcance?
  options:
    - wrong: Sí, si la carretera está insuficientemente iluminada.
    - wrong: Sí, si la parada es breve y no deslumbra.
    - right: No, nunca con el vehículo parado o estacionado.
  explanation: >-
    La luz de carretera está prohibida con el vehículo parado o estacionado, por oscura y solitaria que sea
    la vía. Recoger a alguien es una parada. Distinto es detenerse por el tráfico o ante una señal: entonces
    se admite, si no deslumbra.
  sources: [RGC art. 100.2, LSV anexo I.80, LSV anexo I.81]
  frequent: true

- id: luces-advertencias-028
  section: Cruce y carretera
  text: Cuando corresponde usar la luz de largo alcance, ¿puede llevarse encendida a la vez la de corto alcance?
  options:
    - wrong: No, al encender una debe apagarse la otra.
    - wrong: No, salvo con niebla o lluvia intensa.
    - right: Sí.
      was: Sí, pueden usarse juntas.
  explanation: >-
    La luz de carretera puede utilizarse sola o junto con la de cruce: ninguna de las dos formas es
    obligatoria. Lo que está prohibido es alternarlas en forma de destellos con fines distintos de las
    advertencias permitidas.
  sources: [RGC art. 100.1, RGC art. 100.2]

- id: luces-advertencias-032
  section: No deslumbrar
  text: De noche, por una carretera sin iluminar, ¿puede mantener la luz de largo alcance al acercarse a un turismo que circula en su mismo sentido?
  options:
    - wrong: Sí, porque en el mismo sentido no deslumbra.
    - right: No, si puede deslumbrarlo por los retrovisores.
    - wrong: Sí, mientras circule usted a más de 40 km/h.
  explanation: >-
    La luz de carretera se refleja en los espejos del vehículo de delante y ciega a su conductor, así que se
    cambia por la de cruce, también a más de 40 km/h. Muchos test dan como referencia ir a menos de 150
    metros; lo que decide es si se puede deslumbrar.
  sources: [RGC art. 102.2, RGC art. 100.1]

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
  text: De día, atraviesa a 70 km/h un túnel interurbano insuficientemente iluminado, sin nadie a quien deslumbrar. ¿Debe encender la luz de largo alcance?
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
    la de cruce o corto alcance. La señal de emergencia no la sustituye: en marcha se añade si no se alcanza
    la velocidad mínima y hay peligro de alcance.
  sources: [RGC art. 106.1, RGC art. 106.2, RGC art. 99.1, RGC art. 104.a, RGC art. 49.3]
  frequent: true

- id: luces-advertencias-039
  section: Niebla y lluvia
  text: ¿Es aconsejable utilizar la luz de largo alcance para circular con niebla densa?
  options:
    - wrong: Sí, porque es la luz que mejor atraviesa la niebla.
    - wrong: No, porque con niebla su uso está prohibido.
    - right: No, porque se refleja en la niebla y se ve peor.
  explanation: >-
    No está prohibida, pero su haz alto rebota en las gotas de agua y forma una pantalla blanca delante del
    vehículo. Se ve mejor con las luces que apuntan al suelo: la de cruce y, si se dispone de ella, la
    antiniebla delantera.
  sources: [RGC art. 106.2]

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
  frequent: true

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
  text: ¿Puede seguir encendida la luz antiniebla trasera cuando la niebla espesa se convierte en una neblina ligera?
  options:
    - wrong: Sí, debe seguir encendida mientras quede algo de niebla.
    - right: No, solo se usa en condiciones especialmente desfavorables.
    - wrong: No, porque con niebla ligera se usa únicamente de noche.
  explanation: >-
    La antiniebla trasera es muy intensa: cuando la niebla deja de ser espesa, deslumbra y puede confundirse
    con la luz de frenado. Hay que apagarla en cuanto mejoran las condiciones, sea de día o de noche.
  sources: [RGC art. 106.2]

- id: luces-advertencias-043
  section: Niebla y lluvia
  text: Al atravesar una nube de polvo que disminuye sensiblemente la visibilidad, la luz antiniebla delantera...
  options:
    - wrong: no puede usarse, porque no hay niebla.
    - wrong: obliga a apagar la luz de cruce.
    - right: puede usarse junto con la de cruce.
  explanation: >-
    Pese a su nombre, la antiniebla delantera sirve también con lluvia intensa, nevada y nubes de humo o de
    polvo. No obliga a apagar el faro: puede encenderse a la vez que la luz de cruce e incluso que la de
    carretera.
  sources: [RGC art. 106.1, RGC art. 106.2]

- id: luces-advertencias-044
  section: Espejos retrovisores
  text: Una motocicleta cuya velocidad máxima es de 100 km/h, tenga o no estructura de autoprotección, debe llevar, como mínimo...
  options:
    - wrong: el retrovisor derecho.
    - right: el retrovisor izquierdo.
    - wrong: los dos retrovisores.
  explanation: >-
    Hasta 100 km/h de velocidad máxima, incluida esa cifra, es obligatorio el espejo izquierdo y el derecho es
    opcional. Los dos se exigen cuando la motocicleta puede superar los 100 km/h. Llevar techo o estructura de
    autoprotección no cambia la regla.
  sources: [RGVeh anexo III.3]
  frequent: true

- id: luces-advertencias-045
  section: Espejos retrovisores
  text: Su motocicleta de 125 centímetros cúbicos alcanza 115 km/h, pero usted solo la usa en poblado. ¿Le basta con el retrovisor izquierdo?
  options:
    - right: No, debe llevar también el derecho.
    - wrong: Sí, porque no supera los 125 cm³.
    - wrong: Sí, mientras no salga de poblado.
  explanation: >-
    Como la moto puede superar los 100 km/h, necesita un espejo a cada lado. Lo que cuenta es la velocidad
    máxima que es capaz de alcanzar, no su cilindrada ni el lugar o la velocidad a la que se circule.
  sources: [RGVeh anexo III.3]
  frequent: true

- id: luces-advertencias-046
  section: Espejos retrovisores
  text: ¿Cuándo conviene efectuar el reglaje de los espejos retrovisores de la motocicleta?
  options:
    - wrong: Antes de salir, de pie y con la moto en la pata de cabra.
    - wrong: En marcha, al llegar a un tramo recto y sin tráfico.
    - right: Antes de salir, sentado en la postura de conducción.
  explanation: >-
    Lo que muestra un espejo depende de dónde estén los ojos, así que se regula con la moto derecha y el
    conductor sentado como irá después, de modo que baste un vistazo, sin mover la cabeza. Hacerlo en marcha
    obliga a soltar el manillar y a apartar la vista de la vía.

- id: luces-advertencias-047
  section: Espejos retrovisores
  text: En un retrovisor convexo, los vehículos que vienen por detrás parecen...
  options:
    - wrong: más grandes y más cercanos de lo que están.
    - right: más pequeños y más lejanos de lo que están.
    - wrong: más pequeños y más cercanos de lo que están.
  explanation: >-
    El espejo convexo abarca más campo a costa de reducir la imagen, y lo que se ve pequeño parece lejano.
    Antes de desplazarse hay que contar con que el otro vehículo está más cerca de lo que aparenta.
  frequent: true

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
    - wrong: Sí, si son convexos, porque abarcan todo el carril contiguo.
    - right: No, conviene mirar también por encima del hombro.
  explanation: >-
    Ningún reglaje elimina del todo los ángulos muertos, ni siquiera con espejos convexos, y en ellos cabe un
    turismo. Un giro breve de la cabeza hacia el lado de la maniobra confirma que el carril está libre.
  frequent: true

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
  frequent: true

- id: luces-advertencias-052
  section: Avisar de las maniobras
  text: El motorista que le precede hace este gesto, con movimientos cortos y rápidos. ¿Qué significa?
  picture:
    name: rider-arm-waving
    alt: Motorista visto por detrás, con el brazo izquierdo extendido. Una flecha doble indica que lo sube y lo baja.
  options:
    - wrong: Que la vía está libre para adelantarlo.
    - right: Que va a inmovilizar la moto o a frenar mucho.
    - wrong: Que va a cambiar de sentido en cuanto pueda.
  explanation: >-
    Mover el brazo de arriba abajo, con movimientos cortos y rápidos, avisa de que se va a inmovilizar el
    vehículo o a frenar de modo considerable. No es una invitación a adelantar: quien va detrás debe
    prepararse para frenar.
  sources: [RGC art. 109.2.c]
  frequent: true

- id: luces-advertencias-054
  section: Avisar de las maniobras
  text: Va a efectuar una parada junto al bordillo derecho de una calle para que baje su acompañante. Además de avisar de que frena, debe encender...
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
  text: Una retención le obliga a aminorar mucho la velocidad. ¿Debe advertirlo a quienes circulan detrás?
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
  frequent: true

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
  text: ¿Dónde puede utilizar las señales acústicas para advertir a otro conductor de que va a adelantarlo?
  options:
    - right: Solo fuera de poblado.
    - wrong: En poblado y fuera de él.
    - wrong: En ninguna vía.
  explanation: >-
    El aviso acústico de un adelantamiento está permitido únicamente fuera de poblado. En ciudad, el claxon
    queda para evitar un posible accidente o para advertir de un servicio de urgencia.
  sources: [RGC art. 110.2]
  frequent: true

- id: luces-advertencias-059
  section: Claxon y ráfagas
  text: En un tramo con esta señal, un peatón empieza a cruzar sin haber visto su motocicleta. Además de frenar, ¿puede usted tocar el claxon?
  picture:
    name: sign-r-310
    alt: Señal circular blanca con borde rojo y una bocina negra tachada por una franja roja.
  options:
    - right: Sí, para evitar un accidente.
    - wrong: No, la señal lo prohíbe sin excepciones.
    - wrong: Sí, pero solo fuera de poblado.
  explanation: >-
    La señal recuerda la prohibición general de hacer señales acústicas, pero deja a salvo las necesarias para
    evitar un accidente, también en ciudad. Lo que nunca se permite es pitar sin motivo, para saludar o para
    protestar.
  sources: [Señal R-310, RGC art. 110.1, RGC art. 110.2.a]

- id: luces-advertencias-101
  section: Luces obligatorias
  text: ¿Qué motocicletas de fabricación actual deben estar provistas de luces indicadoras de dirección?
  options:
    - wrong: Las de más de 125 cm³, tengan dos ruedas o tres.
    - right: "Todas: de dos ruedas, con sidecar y de tres ruedas."
    - wrong: Las de dos ruedas; con sidecar o tres ruedas son opcionales.
  explanation: >-
    Son obligatorios desde noviembre de 1999 en las motos de dos ruedas, con sidecar y de tres ruedas, con
    cualquier cilindrada. Un artículo del reglamento aún los cita como opcionales en las dos primeras, pero
    su anexo fija esa fecha, y así lo responden los test.
  sources: [RGVeh anexo X.2, RGVeh art. 16.4]
  frequent: true

- id: luces-advertencias-102
  section: Cruce y carretera
  text: Durante el día y con buena visibilidad, ¿qué alumbrado debe llevar encendido una motocicleta en circulación?
  options:
    - wrong: El de posición, sin ningún otro.
    - wrong: El de posición y el de largo alcance.
    - right: El de posición y el de corto alcance.
  explanation: >-
    De día, la moto circula con la luz de cruce, y las de posición deben lucir siempre que ella esté
    encendida. Por eso los test dan por buena «posición y cruce» frente a «solo cruce». Las de posición
    solas nunca bastan para circular.
  sources: [RGC art. 104.a, RGVeh art. 15.3]
  frequent: true

- id: luces-advertencias-103
  section: Niebla y lluvia
  text: Circula con niebla espesa en una motocicleta dotada de las dos luces antiniebla. Además de las de posición y cruce, ¿qué es lo más adecuado encender?
  options:
    - right: La antiniebla delantera y la posterior.
    - wrong: La antiniebla delantera, dejando apagada la posterior.
    - wrong: La antiniebla posterior y la luz de largo alcance.
  explanation: >-
    Con niebla espesa se aprovechan las dos: la delantera ilumina el suelo cercano y la trasera hace visible
    la moto para quien llega por detrás. La luz de carretera no ayuda, porque rebota en la niebla.
  sources: [RGC art. 106.2]
  frequent: true

- id: luces-advertencias-104
  section: Con sidecar, tres o cuatro ruedas
  text: ¿De qué color puede ser el alumbrado delantero de niebla de una motocicleta de tres ruedas simétricas o de un cuatriciclo no ligero?
  options:
    - wrong: Blanco exclusivamente.
    - right: Blanco o amarillo.
    - wrong: Amarillo exclusivamente.
  explanation: >-
    En los vehículos de tres ruedas, la antiniebla delantera es opcional y puede ser blanca o amarilla, y los
    cuatriciclos no ligeros siguen sus mismas reglas. No hay que confundirlos con la moto con sidecar, que
    también se apoya en tres ruedas, pero solo puede llevarla blanca.
  sources: [RGVeh anexo X.2, RGVeh art. 17.4]

- id: luces-advertencias-105
  section: Con sidecar, tres o cuatro ruedas
  text: Si se instala una luz antiniebla delantera en una motocicleta con sidecar, ¿qué color fija el reglamento para ese tipo de vehículo?
  options:
    - right: Únicamente el blanco.
    - wrong: El blanco o el amarillo selectivo, indistintamente.
    - wrong: Únicamente el amarillo selectivo.
  explanation: >-
    Con sidecar, la tabla de luces del reglamento da un único color para la antiniebla delantera: el blanco.
    Poder elegir entre blanco y amarillo selectivo es la regla de las motos de dos ruedas sin sidecar.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-106
  section: Con sidecar, tres o cuatro ruedas
  text: ¿Puede estar provisto de luz de marcha atrás un vehículo de tres ruedas, como un triciclo de motor?
  options:
    - wrong: No.
    - wrong: Sí, y está obligado a llevarla, como los turismos.
    - right: Sí, pero no está obligado a llevarla.
  explanation: >-
    En los vehículos de tres ruedas y los cuatriciclos no ligeros, la luz de marcha atrás es opcional, y
    blanca. Quedan a medio camino entre la moto de dos ruedas, que no puede llevarla, y el turismo, en el
    que es obligatoria.
  sources: [RGVeh art. 17.4, RGVeh anexo X.2]

- id: luces-advertencias-107
  section: Con sidecar, tres o cuatro ruedas
  text: ¿Es obligatorio que un vehículo de tres ruedas de fabricación actual esté dotado de señal de emergencia?
  options:
    - right: Sí.
      was: Sí, igual que un turismo.
    - wrong: No, es opcional, como en una motocicleta con sidecar.
    - wrong: No, salvo que tenga carrocería.
  explanation: >-
    Los vehículos de tres ruedas, con carrocería o sin ella, deben tener intermitentes con señal de
    emergencia, igual que los cuatriciclos no ligeros. Solo es opcional en las motos de dos ruedas y en las
    que llevan sidecar.
  sources: [RGVeh art. 16.4, RGVeh anexo X.2, RGVeh art. 17.3]

- id: luces-advertencias-108
  section: Cruce y carretera
  text: De noche, en una vía interurbana sin iluminar, detiene su motocicleta ante una señal de stop. ¿Puede mantener encendida la luz de largo alcance?
  options:
    - wrong: No, está prohibida siempre que el vehículo no se mueve.
    - right: Sí, salvo que pueda deslumbrar a otros usuarios.
    - wrong: No, hasta que vuelva a circular a más de 40 km/h.
  explanation: >-
    Detenerse para cumplir una señal es una detención, y la luz de carretera se prohíbe en las paradas y los
    estacionamientos. Puede seguir encendida mientras no deslumbre. Los 40 km/h marcan desde cuándo es
    obligatoria, no desde cuándo se permite.
  sources: [RGC art. 100.2, RGC art. 101.2, RGC art. 102.1, LSV anexo I.80, LSV anexo I.81]

- id: luces-advertencias-109
  section: Luces obligatorias
  text: Una motocicleta de dos ruedas lleva dos luces de corto alcance en su parte anterior. ¿Cómo deben ir situadas?
  options:
    - wrong: Una en el centro y otra a la izquierda, hacia el eje de la calzada.
    - right: Una a cada lado de su plano longitudinal medio, simétricas.
    - wrong: Una en el centro y otra a la derecha, hacia el arcén.
  explanation: >-
    Dos luces de cruce se colocan simétricas, a igual distancia del plano que divide la moto a lo largo en
    dos mitades. En el centro va el faro cuando solo hay uno; nunca se carga la iluminación hacia un lado.
  sources: [RGVeh anexo X.2]

- id: luces-advertencias-110
  section: Claxon y ráfagas
  text: En una carretera estrecha y con muchas curvas, ¿está permitido hacer advertencias acústicas?
  options:
    - right: Sí, si sirven para evitar un posible accidente.
    - wrong: Sí, y es obligatorio hacerlas antes de cada curva.
    - wrong: No, deben sustituirse por advertencias luminosas.
  explanation: >-
    El claxon puede usarse para evitar un posible accidente y, de modo especial, en vías estrechas con
    muchas curvas, donde no se ve quién viene. Es una posibilidad, no una obligación en cada curva, y las
    ráfagas son solo una alternativa.
  sources: [RGC art. 110.2.a, RGC art. 109.3]
  frequent: true

- id: luces-advertencias-111
  section: Claxon y ráfagas
  text: ¿Puede saludar con un toque de bocina a un motorista conocido?
  options:
    - wrong: Sí, si es un toque breve y circula fuera de poblado.
    - wrong: No, para saludar deben usarse destellos de luz.
    - right: No, es un uso inmotivado de las señales acústicas.
  explanation: >-
    El claxon se reserva para evitar un accidente, avisar de un adelantamiento fuera de poblado o advertir
    de un servicio de urgencia. Saludar no es un motivo válido en ninguna vía, y tampoco lo es para hacer
    ráfagas.
  sources: [RGC art. 110.1, RGC art. 110.2, RGC art. 100.2]

- id: luces-advertencias-112
  section: Con sidecar, tres o cuatro ruedas
  text: En su parte posterior, una motocicleta con sidecar debe llevar...
  options:
    - right: uno o dos catadióptricos no triangulares.
    - wrong: dos catadióptricos triangulares.
    - wrong: tres catadióptricos no triangulares.
  explanation: >-
    Con sidecar se admiten uno o dos catadióptricos traseros, rojos y no triangulares. El sidecar forma
    parte de la moto y no es un remolque, que es el que los lleva triangulares. Hasta tres puede haber de
    luces de frenado o de posición.
  sources: [RGVeh anexo X.2, RGVeh art. 16.3, RGVeh art. 16.5]

- id: luces-advertencias-113
  section: Con sidecar, tres o cuatro ruedas
  text: ¿Precisa un cuatriciclo no ligero estar provisto de luz antiniebla posterior?
  options:
    - wrong: Sí.
    - right: No, pero puede llevarla.
    - wrong: No, y tiene prohibido instalarla.
  explanation: >-
    En los cuatriciclos no ligeros y los vehículos de tres ruedas, las dos luces antiniebla son opcionales,
    como en las motos. Tener cuatro ruedas no los iguala a los turismos, en los que la trasera es
    obligatoria.
  sources: [RGVeh art. 17.4, RGVeh art. 16.4, RGVeh art. 16.1]

- id: luces-advertencias-114
  section: Avisar de las maniobras
  text: A pleno sol, un pinchazo deja su motocicleta inmovilizada en el arcén de una autopista. ¿Debe encender la señal de emergencia?
  options:
    - right: Sí, si la motocicleta dispone de ella.
    - wrong: No, salvo que haya poca visibilidad.
    - wrong: No, en el arcén basta con el indicador de dirección derecho.
  explanation: >-
    En autopistas y autovías, un vehículo inmovilizado se señaliza con la luz de emergencia, también de día
    y en el arcén. En una moto es un dispositivo opcional, pero si lo tiene hay que usarlo. Un solo
    intermitente anunciaría una maniobra.
  sources: [RGC art. 109.2.c, RGVeh art. 17.2]
  frequent: true

- id: luces-advertencias-115
  section: Claxon y ráfagas
  text: Fuera de poblado, ¿puede advertir con destellos de luz a otro conductor de que se propone adelantarlo?
  options:
    - wrong: Sí, pero solo entre la puesta y la salida del sol.
    - wrong: No, esa advertencia tiene que ser acústica.
    - right: Sí, si los hace de modo que no deslumbren.
  explanation: >-
    Las ráfagas pueden sustituir al claxon para sus mismos fines, y avisar de un adelantamiento fuera de
    poblado es uno de ellos. Valen de día y de noche, a intervalos muy cortos y evitando deslumbrar.
  sources: [RGC art. 109.3, RGC art. 110.2.b]

- id: luces-advertencias-116
  section: Avisar de las maniobras
  text: El motorista que le precede lleva encendido el indicador de dirección derecho, pero extiende claramente el brazo izquierdo en horizontal. ¿Qué advertencia prevalece?
  options:
    - wrong: La del indicador de dirección, por ser luminosa.
    - right: La del brazo.
    - wrong: Ninguna, porque al contradecirse se anulan las dos.
  explanation: >-
    Una señal con el brazo, bien hecha y perceptible, anula cualquier otra indicación óptica que la
    contradiga. Hay que contar con que ese motorista se desplazará a la izquierda: es fácil que haya
    olvidado apagar el intermitente.
  sources: [RGC art. 108.2]
