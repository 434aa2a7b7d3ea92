- id: agentes-semaforos-marcas-001
  section: Semáforos circulares
  text: ¿Está permitido rebasar un semáforo que muestra esta luz fija?
  picture:
    name: light-amber
    alt: Un semáforo con la luz amarilla encendida, sin parpadear.
  options:
    - right: No, salvo que ya no pueda detenerse con seguridad.
    - wrong: No, aunque esté tan cerca que frenar resulte peligroso.
    - wrong: Sí, con precaución, si aún no se ha encendido la luz roja.
  explanation: >-
    La luz amarilla fija manda detenerse, como la roja. La única excepción es estar tan cerca, cuando
    se enciende, que frenar resulte peligroso. No es un margen para apurar el paso antes del rojo.
  sources: [RGC anexo I.4.2.c]

- id: agentes-semaforos-marcas-002
  section: Señales de los agentes
  text: ¿Qué turismos deben detenerse ante este agente, que mantiene los brazos extendidos horizontalmente?
  picture:
    name: officer-junction-numbered
    alt: Cruce visto desde arriba. El agente mira hacia el turismo 2 y da la espalda al 3. El turismo 1 llega por un costado, en la línea de sus brazos.
  options:
    - wrong: Solo el 2.
    - wrong: El 1, el 2 y el 3.
    - right: El 2 y el 3.
  explanation: >-
    Los brazos funcionan como una barrera: detienen a quienes llegan de frente y también por la
    espalda del agente. El turismo 1 avanza en la dirección de los brazos y puede pasar. Para detener
    a todos, el agente levantaría un brazo.
  sources: [RGC anexo I.1.1.b]
  frequent: true

- id: agentes-semaforos-marcas-003
  section: Marcas amarillas
  text: Junto a esta línea amarilla, ¿puede efectuar una parada para que baje un acompañante?
  picture:
    name: mark-yellow-broken
    alt: Calle con una línea amarilla discontinua junto al bordillo derecho.
  options:
    - wrong: Sí, y también puede estacionar.
    - right: Sí, pero no puede estacionar.
    - wrong: No, prohíbe parar y estacionar.
  explanation: >-
    La línea amarilla discontinua prohíbe únicamente el estacionamiento en ese lado de la calzada. Una
    parada breve, sin que el conductor deje el vehículo, está permitida. La que prohíbe las dos cosas
    es la continua.
  sources: [RGC anexo I.M-7.7, RGC anexo I.M-7.8]

- id: agentes-semaforos-marcas-004
  section: Qué señal manda
  text: En el orden de preferencia entre señales, ¿cuáles prevalecen sobre los semáforos?
  options:
    - wrong: Únicamente las de los agentes.
    - right: Las de los agentes y las de balizamiento.
    - wrong: Las de los agentes y las verticales de prohibición.
  explanation: >-
    Por encima de los semáforos hay dos escalones: las órdenes de los agentes y, después, la
    señalización circunstancial y de balizamiento, como los conos. Las señales verticales y las marcas
    viales quedan por debajo.
  sources: [RGC art. 133.1]
  frequent: true

- id: agentes-semaforos-marcas-005
  section: Qué señal manda
  text: ¿Qué debe hacer en esta intersección?
  picture:
    name: view-stop-and-give-way-marks
    alt: Desde la moto, un cruce con una señal de stop. En el carril hay pintados un triángulo con la punta hacia usted y una línea transversal discontinua.
  options:
    - right: Detenerse siempre y ceder el paso.
    - wrong: Ceder el paso, deteniéndose solo si es preciso.
    - wrong: Aplicar la prioridad de la derecha, pues señal y marca se anulan.
  explanation: >-
    Las señales verticales prevalecen sobre las marcas viales, que ocupan el último puesto. Manda el
    stop, que exige detenerse aunque no venga nadie; el triángulo pintado, por sí solo, obligaría
    únicamente a ceder el paso.
  sources: [RGC art. 133.1, Señal R-2]

- id: agentes-semaforos-marcas-006
  section: Qué señal manda
  text: ¿Qué debe hacer si, en un cruce con esta señal, un agente le ordena girar a la derecha?
  picture:
    name: sign-r-302
    alt: Señal redonda de borde rojo con una flecha que gira a la derecha, tachada.
  options:
    - wrong: Seguir de frente, porque prevalece la indicación más restrictiva.
    - wrong: Girar o seguir de frente, a su elección.
    - right: Girar a la derecha.
  explanation: >-
    Las órdenes de los agentes se obedecen de inmediato y están por encima de cualquier señal,
    incluida la de giro prohibido. La regla de la más restrictiva se usa únicamente entre señales del
    mismo tipo.
  sources: [RGC art. 133.1.a, RGC art. 141.1, Señal R-302]

- id: agentes-semaforos-marcas-007
  section: Qué señal manda
  text: Si una señal parece contradecir una norma general de circulación, ¿debe obedecer la señal?
  options:
    - wrong: No, salvo que sea más restrictiva que la norma.
    - wrong: No, salvo que un agente se lo indique expresamente.
    - right: Sí, salvo circunstancias especiales que lo justifiquen.
  explanation: >-
    La señal adapta la norma general a un lugar concreto, y por eso se obedece aunque parezcan
    contradecirse, sea más estricta o más permisiva. Únicamente unas circunstancias especiales
    justifican no hacerlo.
  sources: [RGC art. 132.2]

- id: agentes-semaforos-marcas-008
  section: Qué señal manda
  text: ¿Puede un particular trasladar u ocultar una señal de tráfico sin permiso del titular de la vía o de la autoridad competente?
  options:
    - wrong: Sí, si se trata de una señal provisional de obras.
    - right: No, salvo por causa justificada.
    - wrong: Sí, si lo comunica después al ayuntamiento.
  explanation: >-
    Salvo por causa justificada, nadie debe instalar, retirar, trasladar, ocultar ni modificar una
    señal sin permiso. La regla protege también las señales provisionales, y avisar después no
    sustituye al permiso.
  sources: [RGC art. 140.2]

- id: agentes-semaforos-marcas-009
  section: Señales de los agentes
  text: Si ya ha entrado en la intersección cuando el agente hace esta señal, ¿está obligado a detenerse?
  picture:
    name: officer-arm-raised
    alt: Un agente, de frente, con un brazo levantado verticalmente.
  options:
    - right: No, puede terminar de atravesarla.
    - wrong: Sí, en el punto en el que se encuentre.
    - wrong: Sí, si ve al agente de frente.
  explanation: >-
    El brazo levantado detiene a todos los que se acercan, lleguen por donde lleguen, pero no a
    quienes ya han entrado en la intersección, que la dejarían bloqueada. Tampoco obliga a quien no
    puede parar con seguridad.
  sources: [RGC anexo I.1.1.a]
  frequent: true

- id: agentes-semaforos-marcas-010
  section: Señales de los agentes
  text: ¿A qué le obliga un agente que balancea una luz hacia usted, como en la imagen?
  picture:
    name: officer-swinging-lamp
    alt: Un agente mueve de un lado a otro una linterna de luz roja.
  options:
    - right: A detenerse.
    - wrong: A disminuir la velocidad.
    - wrong: A cambiar de carril.
  explanation: >-
    El balanceo de una luz, sea roja o amarilla, obliga a detenerse a los usuarios hacia los que se
    dirige. Para pedir solo menos velocidad, el agente mueve de arriba abajo el brazo extendido.
  sources: [RGC anexo I.1.1.c]
  frequent: true

- id: agentes-semaforos-marcas-011
  section: Señales de los agentes
  text: Con un toque largo de silbato, el agente ordena...
  options:
    - wrong: detener los vehículos.
    - wrong: aminorar la velocidad.
    - right: reanudar la marcha.
  explanation: >-
    Un único toque largo significa que la marcha se reanuda. La detención se ordena con una serie de
    toques cortos y frecuentes, y no hay ningún toque establecido para pedir menos velocidad.
  sources: [RGC anexo I.1.1.e]

- id: agentes-semaforos-marcas-012
  section: Señales desde un vehículo
  text: ¿Qué indica la bandera que muestra este vehículo policial?
  picture:
    name: officer-flag-red
    alt: Desde un coche de policía, un agente muestra una bandera roja.
  options:
    - wrong: Que hay un peligro próximo, aunque la calzada sigue abierta.
    - right: Que, a partir de su paso, la calzada queda temporalmente cerrada.
    - wrong: Que la calzada queda cerrada solo a los vehículos de motor.
  explanation: >-
    La bandera roja cierra la calzada a todos los vehículos y usuarios, salvo a los que van escoltados
    por los agentes, hasta que pase la verde. La que avisa de un peligro sin cortar el tráfico es la
    amarilla.
  sources: [RGC anexo I.1.2.a]

- id: agentes-semaforos-marcas-013
  section: Señales desde un vehículo
  text: Si se encuentra con un vehículo que lleva esta bandera, debe...
  picture:
    name: officer-flag-yellow
    alt: Desde un coche de policía, un agente muestra una bandera amarilla.
  options:
    - wrong: detenerse en un lugar seguro hasta que pase la bandera verde.
    - right: extremar la atención ante un posible peligro.
    - wrong: seguirlo con precaución por un desvío provisional.
  explanation: >-
    La bandera amarilla pide extremar la atención o avisa de la proximidad de un peligro, por ejemplo
    una marcha ciclista. No cierra la calzada: esperar a la bandera verde es lo que corresponde tras
    la roja.
  sources: [RGC anexo I.1.2.c]

- id: agentes-semaforos-marcas-014
  section: Señales desde un vehículo
  text: ¿Qué le ordena el agente que, desde un vehículo, mantiene el brazo fijo en esta posición?
  picture:
    name: officer-arm-slanting
    alt: Un agente saca por la ventanilla el brazo extendido, inclinado hacia abajo.
  options:
    - right: Detenerse en el lado derecho.
    - wrong: Disminuir la velocidad y continuar.
    - wrong: Adelantar al vehículo policial.
  explanation: >-
    El brazo extendido hacia abajo, inclinado y fijo, obliga a detenerse en el lado derecho. La orden
    de disminuir la velocidad se distingue porque el brazo se mueve de arriba abajo.
  sources: [RGC anexo I.1.2.d]

- id: agentes-semaforos-marcas-015
  section: Señales desde un vehículo
  text: Tras detener su turismo por orden del vehículo policial que le seguía con la luz roja intermitente, ¿debe bajarse?
  options:
    - wrong: Sí, para acercarse al vehículo policial con la documentación.
    - wrong: Sí, y esperar fuera de la calzada con el chaleco puesto.
    - right: No, salvo que se lo indique el agente.
  explanation: >-
    Tras detenerse a la derecha, delante del vehículo policial, el conductor permanece en el interior
    y sigue las instrucciones del agente. Salir y buscar un lugar seguro es lo propio de una avería,
    no de esta orden.
  sources: [RGC art. 69]

- id: agentes-semaforos-marcas-016
  section: Obras y balizamiento
  text: ¿Es obligatorio detenerse si el operario que regula el paso en unas obras le muestra esta paleta?
  picture:
    name: officer-roadworker-paddle
    alt: Un operario con casco y chaleco sostiene una paleta con la señal de stop.
  options:
    - wrong: No, si comprueba que nadie viene de frente y pasa despacio.
    - wrong: No, salvo que lo acompañe un agente.
    - right: Sí.
      was: Sí, aunque no sea agente de la autoridad.
  explanation: >-
    El personal de obras puede regular el paso con señales colocadas en una paleta, y es obligatorio
    seguir sus indicaciones. No hace falta que haya un agente ni que se vea venir a nadie.
  sources: [RGC art. 60.5, RGC art. 141.4]

- id: agentes-semaforos-marcas-018
  section: Obras y balizamiento
  text: Este panel, colocado de forma provisional sobre la calzada...
  picture:
    name: mark-temporary-chevrons
    alt: Panel con puntas de flecha rojas y blancas hacia la izquierda, apoyado en caballetes.
  options:
    - right: prohíbe el paso e informa del sentido de la circulación.
    - wrong: señala una curva cerrada, sin prohibir el paso.
    - wrong: aconseja un itinerario alternativo por la izquierda.
  explanation: >-
    El panel direccional provisional hace dos cosas: cierra la parte de la vía que queda detrás y
    muestra hacia dónde hay que seguir. El que se limita a marcar el trazado de una curva es el
    permanente.
  sources: [RGC anexo I.3.1.1.3]
  frequent: true

- id: agentes-semaforos-marcas-020
  section: Obras y balizamiento
  text: Como elemento de balizamiento, una luz roja fija indica que...
  options:
    - wrong: está cerrado únicamente el carril derecho.
    - wrong: hay que detenerse y continuar si no viene nadie.
    - right: la calzada está totalmente cerrada al tránsito.
  explanation: >-
    La luz roja fija cierra toda la calzada, de modo que no se puede seguir ni después de detenerse.
    Para cerrar solo una parte se usan conos o luces amarillas, fijas o intermitentes, cuya línea no se
    debe cruzar.
  sources: [RGC anexo I.3.1.1.5]

- id: agentes-semaforos-marcas-021
  section: Obras y balizamiento
  text: En una autovía señalizada a 120 km/h, ¿es obligatoria la indicación de este panel de mensaje variable?
  picture:
    name: light-variable-panel
    alt: Panel luminoso sobre la calzada con el número 80 dentro de un aro rojo y la palabra «retención».
  options:
    - wrong: No, estos paneles solo informan o aconsejan.
    - right: Sí, no debe rebasar los 80 km/h.
    - wrong: No, prevalece la señal fija de 120 km/h.
  explanation: >-
    Los paneles pueden informar, advertir, recomendar y también dar órdenes. El aro rojo es una
    prohibición, y la señalización circunstancial prevalece sobre las señales fijas hasta que ella
    misma la levante o desaparezca su causa.
  sources: [RGC art. 142.1, RGC art. 133.1.b]

- id: agentes-semaforos-marcas-022
  section: Semáforos circulares
  text: En esta calle de sentido único, ¿qué conductores pueden continuar?
  picture:
    name: view-green-left-red-right
    alt: "Desde la moto, un cruce con un semáforo a cada lado de la calle: el de la izquierda está en verde y el de la derecha, en rojo."
  options:
    - wrong: Solo los que giran a la izquierda.
    - right: Los que siguen de frente y los que giran a la izquierda.
    - wrong: Ninguno, porque prevalece el semáforo más restrictivo.
  explanation: >-
    Si los semáforos, o las señales verticales, de cada lado difieren, quienes siguen de frente o giran
    a la izquierda obedecen solo el de la izquierda; el de la derecha detiene aquí a quienes giran a la
    derecha. A estos nunca les afecta el de la izquierda, aunque sea el único.
  sources: [RGC art. 132.3]
  frequent: true

- id: agentes-semaforos-marcas-023
  section: Semáforos circulares
  text: Estas dos luces, que se encienden alternativamente, obligan a...
  picture:
    name: light-two-amber-flashing
    alt: Dos luces amarillas, una junto a otra, que parpadean por turnos.
  options:
    - right: extremar la precaución y, en su caso, ceder el paso.
    - wrong: detenerse, salvo que no pueda hacerse con seguridad.
    - wrong: detenerse siempre, como ante una señal de stop.
  explanation: >-
    Una o dos luces amarillas intermitentes permiten pasar, pero sin dar prioridad: hay que ir con
    mucho cuidado y ceder el paso cuando corresponda. La que obliga a detenerse si se puede hacer con
    seguridad es la amarilla fija.
  sources: [RGC anexo I.4.2.d]

- id: agentes-semaforos-marcas-024
  section: Semáforos circulares
  text: Si el semáforo que le afecta está en rojo al otro lado de la intersección y no hay línea de detención, ¿dónde debe esperar?
  picture:
    name: light-far-side-red
    alt: Un turismo llega a un cruce. El punto 1 está antes del cruce; el 2, en su centro; el 3, pasado el cruce, junto al semáforo.
  options:
    - wrong: En el punto 2.
    - wrong: En el punto 3.
    - right: En el punto 1.
  explanation: >-
    Lo normal es esperar ante la línea de detención o, si no la hay, antes del semáforo. Pero cuando
    este se encuentra dentro de la intersección o al lado opuesto, no se debe entrar en ella: se espera
    antes del cruce. En la boca de un túnel, la luz roja también prohíbe entrar.
  sources: [RGC anexo I.4.2.a, RGC art. 96.3]
  frequent: true

- id: agentes-semaforos-marcas-025
  section: Semáforos circulares
  text: ¿Puede cruzar este paso a nivel mientras las luces se encienden alternativamente?
  picture:
    name: view-level-crossing-lights
    alt: Desde la moto, un paso a nivel con las barreras levantadas. A la derecha hay dos luces rojas, una de ellas encendida.
  options:
    - wrong: Sí, hasta que las barreras empiecen a bajar.
    - wrong: Sí, después de detenerse y comprobar que no viene el tren.
    - right: No.
      was: No, prohíben temporalmente el paso.
  explanation: >-
    Una o dos luces rojas intermitentes prohíben el paso mientras funcionan, estén como estén las
    barreras. No equivalen a un stop. Se usan en pasos a nivel, puentes móviles y salidas de bomberos.
  sources: [RGC anexo I.4.2.b]
  frequent: true

- id: agentes-semaforos-marcas-026
  section: Semáforos circulares
  text: ¿Qué significa la flecha negra de este semáforo?
  picture:
    name: light-black-arrow
    alt: Una luz roja con una flecha negra hacia la izquierda. Al lado, otro semáforo en verde.
  options:
    - wrong: Que se puede girar a la izquierda con precaución, pese a la luz roja.
    - right: Que la luz roja afecta solo a quienes van a girar a la izquierda.
    - wrong: Que será obligatorio girar a la izquierda al apagarse la luz roja.
  explanation: >-
    La flecha negra no cambia el significado de la luz, sino que lo limita al movimiento que señala:
    quien gira a la izquierda espera y los demás pasan. La que permite girar pese al rojo es la flecha
    verde sobre fondo negro.
  sources: [RGC anexo I.4.2.f]

- id: agentes-semaforos-marcas-028
  section: Semáforos circulares
  text: En un paso con semáforo para peatones, ¿puede coincidir su luz verde fija con la amarilla intermitente para los vehículos?
  options:
    - right: No, como norma general.
    - wrong: Sí, en cualquier paso situado en poblado.
    - wrong: Sí, si la vía está limitada a 30 km/h.
  explanation: >-
    Desde octubre de 2026, como norma general, esas dos luces no pueden coincidir, sea cual sea el
    límite de la calle. Ante un amarillo intermitente se sigue cediendo el paso a quien cruce. El
    semáforo con un peatón es solo para ellos: en rojo no empiezan a cruzar, y el verde intermitente
    avisa de que se acaba su tiempo.
  sources: [RGC anexo I.4.2.d, RGC anexo I.4.1]
  reform: true

- id: agentes-semaforos-marcas-029
  section: Semáforos de carril y especiales
  text: El semáforo situado sobre el carril 1 obliga a quienes van por él a...
  picture:
    name: light-lane-signals
    alt: "Tres semáforos cuadrados: un aspa roja sobre el carril 1, una flecha amarilla oblicua sobre el 2 y una flecha verde hacia abajo sobre el 3."
  options:
    - wrong: detenerse lo antes posible y esperar a que se apague.
    - wrong: aminorar la marcha y seguir por él con precaución.
    - right: abandonarlo lo antes posible.
  explanation: >-
    El aspa roja prohíbe ocupar el carril sobre el que está, y hay que dejarlo en el tiempo más breve
    posible. No es una luz roja circular: no ordena detenerse, ni afecta a los otros carriles.
  sources: [RGC anexo I.4.3.a]
  frequent: true

- id: agentes-semaforos-marcas-030
  section: Semáforos de carril y especiales
  text: Con esta flecha encendida sobre su carril, ¿debe detenerse ante la señal de stop?
  picture:
    name: light-lane-green-with-stop
    alt: Un semáforo cuadrado con una flecha verde hacia abajo y, a la derecha, una señal de stop.
  options:
    - wrong: No, los semáforos prevalecen siempre sobre las señales.
    - right: Sí, la flecha solo permite utilizar el carril.
    - wrong: No, basta con ceder el paso.
  explanation: >-
    La flecha verde de carril dice que el carril está abierto, y nada más. Como excepción al orden
    entre señales, no libra de obedecer un stop, un ceda el paso o una luz roja circular, ni de las
    normas de prioridad.
  sources: [RGC anexo I.4.3.b]
  frequent: true

- id: agentes-semaforos-marcas-031
  section: Semáforos de carril y especiales
  text: A los vehículos a los que se dirige, este semáforo les...
  picture:
    name: light-bar-level
    alt: Una franja blanca horizontal iluminada sobre un círculo negro.
  options:
    - wrong: permite seguir de frente.
    - right: prohíbe el paso.
    - wrong: permite girar a ambos lados.
  explanation: >-
    La franja horizontal equivale a la luz roja, como una barrera bajada. La vertical permite seguir de
    frente, y la oblicua, girar hacia el lado al que se inclina. Si una de estas dos parpadea, vale como
    la luz amarilla fija.
  sources: [RGC anexo I.4.4.2.a, RGC anexo I.4.4.2.d]

- id: agentes-semaforos-marcas-032
  section: Semáforos de carril y especiales
  text: En una calle sin carriles reservados, ¿a quiénes se dirige este semáforo?
  picture:
    name: light-bar-upright
    alt: Una franja blanca vertical iluminada sobre un círculo negro.
  options:
    - right: A los tranvías y a los autobuses de líneas regulares.
    - wrong: A los tranvías, a todos los autobuses y a los taxis.
    - wrong: A todos los vehículos que vayan a seguir de frente.
  explanation: >-
    Los semáforos de franja blanca son para tranvías y autobuses de líneas regulares. Únicamente donde
    hay un carril reservado se dirigen a quienes circulan por él, taxis incluidos. Los demás
    conductores obedecen el semáforo de colores.
  sources: [RGC anexo I.4.4.2]
  frequent: true

- id: agentes-semaforos-marcas-034
  section: Líneas longitudinales
  text: ¿Qué significa la marca del centro de esta calzada?
  picture:
    name: view-double-continuous
    alt: Desde la moto, una carretera de doble sentido con dos líneas blancas continuas y paralelas en el centro.
  options:
    - wrong: Que no puede cruzarse ni para adelantar a un ciclista.
    - wrong: Que el carril contiguo es reversible.
    - right: Lo mismo que una sola línea continua.
  explanation: >-
    La doble continua no prohíbe más que la sencilla: no se debe atravesar ni circular sobre ella, y
    admite las mismas excepciones, como adelantar sin peligro a un ciclista. Los carriles reversibles
    llevan líneas dobles discontinuas.
  sources: [RGC anexo I.M-2.3, RGC art. 88.2]
  frequent: true

- id: agentes-semaforos-marcas-035
  section: Líneas longitudinales
  text: ¿Puede un turismo atravesar la línea señalada con el interrogante?
  picture:
    name: mark-edge-line
    alt: Un interrogante señala la línea blanca continua que separa el carril del arcén.
  options:
    - wrong: Sí, para facilitar que otro turismo lo adelante.
    - right: Sí, pero de forma ocasional, como en una emergencia.
    - wrong: No, ninguna línea continua puede atravesarse.
  explanation: >-
    Es una línea de borde: marca dónde acaba la calzada y puede cruzarse cuando una emergencia obliga a
    usar el arcén. No autoriza a un turismo a circular por él para dejarse adelantar. Algunas llevan
    resaltes, las guías sonoras, que avisan con ruido y vibración a quien se desvía sin querer.
  sources: [RGC anexo I.M-2.6, RGC anexo I.3.1.2.10]

- id: agentes-semaforos-marcas-036
  section: Líneas longitudinales
  text: Sin estar cambiando de carril, ¿está permitido circular como este turismo?
  picture:
    name: mark-straddling-broken
    alt: Un turismo avanza con las ruedas a ambos lados de la línea discontinua que separa dos carriles.
  options:
    - right: No, salvo que la anchura del carril lo haga necesario y sea seguro.
    - wrong: No, aunque el carril sea tan estrecho que el vehículo no quepa en él.
    - wrong: Sí, si no hay otros vehículos cerca y es seguro hacerlo.
  explanation: >-
    La línea discontinua puede cruzarse para maniobrar, pero no se debe circular sobre ella. La
    excepción se da cuando el carril es demasiado estrecho para el vehículo y la seguridad lo permite.
  sources: [RGC anexo I.M-1.1]

- id: agentes-semaforos-marcas-037
  section: Líneas longitudinales
  text: El turismo azul empezó a adelantar con la línea discontinua de su lado. ¿Puede atravesar ahora la continua para volver a su carril?
  picture:
    name: mark-mixed-line-return
    alt: El turismo azul, en el carril contrario, ya ha rebasado a uno amarillo. Entre ambos carriles hay una línea continua adosada a otra discontinua.
  options:
    - right: Sí, tanto al terminar el adelantamiento como al desistir de él.
    - wrong: No, a menos que se aproxime un vehículo de frente.
    - wrong: No, debe seguir por la izquierda hasta que acabe la continua.
  explanation: >-
    Con líneas adosadas cuenta la del lado desde el que se inicia la maniobra. Quien salió a adelantar
    por la discontinua puede cruzar la continua para regresar, venga alguien o no.
  sources: [RGC anexo I.M-3.2]

- id: agentes-semaforos-marcas-038
  section: Líneas longitudinales
  text: En este tramo, ¿debe seguir las marcas blancas o las amarillas?
  picture:
    name: mark-yellow-roadworks
    alt: Dos líneas amarillas desvían el carril hacia la izquierda, por encima de las líneas blancas, que siguen rectas.
  options:
    - wrong: Las blancas; las amarillas guían a los vehículos de la obra.
    - wrong: Las amarillas en horario de trabajo, y las blancas fuera de él.
    - right: Las amarillas, que son las propias de las obras.
  explanation: >-
    Las marcas nuevas de un tramo en obras se pintan de amarillo y se dirigen a todos los conductores,
    haya o no alguien trabajando. Las blancas valen únicamente en lo que las amarillas no cambien.
  sources: [RGC anexo I.5, RGC art. 133.1.b]
  frequent: true

- id: agentes-semaforos-marcas-039
  section: Líneas longitudinales
  text: Además de delimitar los carriles, una línea longitudinal discontinua de preaviso puede anunciar...
  options:
    - wrong: el final de la prohibición de adelantar.
    - right: una línea continua o un tramo con un riesgo especial.
    - wrong: una zona en la que se permite estacionar.
  explanation: >-
    La discontinua de preaviso, con los trazos más juntos de lo habitual, avisa de que se acerca una
    línea continua o un lugar de riesgo. Anuncia que empieza una prohibición, no que termina.
  sources: [RGC anexo I.M-1.9]
  frequent: true

- id: agentes-semaforos-marcas-040
  section: Marcas transversales
  text: En este cruce, ¿debe detenerse ante la línea que atraviesa su carril?
  picture:
    name: view-green-and-stop-line
    alt: Desde la moto, un cruce despejado, con el semáforo en verde. Una línea blanca continua atraviesa el carril.
  options:
    - wrong: Sí, porque equivale a una señal de stop.
    - right: No, solo marca dónde hacerlo cuando algo lo exige.
    - wrong: No, pero le obliga a ceder el paso.
  explanation: >-
    La línea transversal continua no ordena nada por sí misma. Señala el punto que no se debe rebasar
    cuando obligan a detenerse un semáforo, un stop, un agente, un paso para peatones o un paso a
    nivel.
  sources: [RGC anexo I.M-4.1]
  frequent: true

- id: agentes-semaforos-marcas-041
  section: Marcas transversales
  text: En este cruce, ¿es obligatorio detenerse?
  picture:
    name: view-give-way-marks
    alt: Desde la moto, un cruce sin señales verticales. En el carril hay pintados un triángulo con la punta hacia usted y una línea transversal discontinua.
  options:
    - right: Solo si es preciso para ceder el paso.
    - wrong: Sí, siempre, ante la línea discontinua.
    - wrong: Solo si llega un vehículo por la derecha.
  explanation: >-
    El triángulo es un ceda el paso, y la línea discontinua marca dónde esperar. Hay que dejar pasar a
    los vehículos de ambos lados, pero, si no viene ninguno, se puede seguir sin detenerse.
  sources: [RGC anexo I.M-6.5, RGC anexo I.M-4.2]

- id: agentes-semaforos-marcas-042
  section: Marcas transversales
  text: ¿Qué indican las dos filas de cuadrados blancos que cruzan esta calzada?
  picture:
    name: mark-cyclist-crossing
    alt: Dos filas de cuadrados blancos cruzan la calle y unen dos tramos de pavimento rojo. Por uno de ellos llega un ciclista.
  options:
    - wrong: Un paso para ciclistas, en el que estos deben ceder el paso.
    - wrong: Un paso que los ciclistas solo pueden cruzar a pie.
    - right: Un paso para ciclistas, en el que estos tienen prioridad.
  explanation: >-
    Dos líneas transversales discontinuas y paralelas forman un paso para ciclistas. Pueden cruzarlo
    montados, y los vehículos que van por la calzada deben dejarles pasar.
  sources: [RGC anexo I.M-4.4, RGC art. 64.2.a]

- id: agentes-semaforos-marcas-043
  section: Flechas y señales pintadas
  text: ¿A cuál de estos turismos obliga a detenerse la marca pintada en la calzada?
  picture:
    name: mark-stop-one-lane
    alt: Dos carriles del mismo sentido separados por una línea. En el del turismo 2 están pintadas la palabra STOP y una línea transversal; en el del 1, nada.
  options:
    - wrong: A los dos.
    - wrong: A ninguno, si no hay señal vertical.
    - right: Solo al 2.
  explanation: >-
    El STOP pintado vale tanto como la señal vertical, sin necesidad de que esta lo acompañe. Pero,
    cuando está en un carril delimitado por líneas, obliga exclusivamente a quienes circulan por ese
    carril.
  sources: [RGC art. 147.2.e, RGC anexo I.M-6.4]

- id: agentes-semaforos-marcas-044
  section: Flechas y señales pintadas
  text: Según estas marcas viales, mientras siga por el carril izquierdo, usted...
  picture:
    name: view-painted-limits
    alt: Desde la moto, dos carriles del mismo sentido. El izquierdo tiene pintado el número 50, y el derecho, el 30.
  options:
    - wrong: no debe rebasar los 30 km/h.
    - right: no debe rebasar los 50 km/h.
    - wrong: debe circular al menos a 50 km/h.
  explanation: >-
    Una cifra pintada es una velocidad máxima, no una mínima, y afecta únicamente al carril en el que
    está. Las dos marcas no se contradicen, así que no se aplica a todos la más restrictiva.
  sources: [RGC art. 147.2.e, RGC anexo I.M-6.7]
  frequent: true

- id: agentes-semaforos-marcas-046
  section: Marcas amarillas
  text: Por sí sola, la marca amarilla de esta calle prohíbe...
  picture:
    name: view-yellow-zigzag
    alt: Desde la moto, una línea amarilla en zigzag pintada en el lado derecho de la calzada.
  options:
    - right: estacionar, pero no parar.
    - wrong: parar y estacionar.
    - wrong: circular sobre ella.
  explanation: >-
    El zigzag reserva ese espacio para un uso breve, como la carga y descarga, y prohíbe el
    estacionamiento a los vehículos en general. La marca que prohíbe también la parada es la línea
    amarilla continua.
  sources: [RGC anexo I.M-7.9]

- id: agentes-semaforos-marcas-047
  section: Marcas amarillas
  text: ¿Qué recuerda a los conductores la marca amarilla de esta intersección?
  picture:
    name: mark-yellow-box
    alt: Una cuadrícula amarilla cubre el centro de un cruce.
  options:
    - wrong: Que deben ceder el paso a los vehículos de ambos lados.
    - wrong: Que no deben efectuar ningún giro dentro de ella.
    - right: Que no deben entrar si pueden quedar detenidos obstruyéndola.
  explanation: >-
    La cuadrícula recuerda que el cruce ha de quedar libre para el tráfico transversal. No cambia la
    prioridad ni prohíbe girar: se puede pasar sobre ella siempre que haya sitio para salir.
  sources: [RGC anexo I.M-7.10, RGC art. 59.1]

- id: agentes-semaforos-marcas-048
  section: Otras marcas
  text: En una bajada prolongada, ¿puede parar un momento sobre esta marca para consultar un mapa?
  picture:
    name: mark-escape-chequers
    alt: Junto a la carretera, un damero de cuadrados rojos y blancos da acceso a una superficie de grava.
  options:
    - wrong: Sí, si no abandona el vehículo.
    - right: No, es el acceso a una zona de frenado de emergencia.
    - wrong: Sí, si enciende la luz de emergencia.
  explanation: >-
    El damero rojo y blanco señala la entrada a un lecho de frenado, donde se detienen los vehículos
    que se quedan sin frenos. Debe estar siempre libre: no se puede parar, estacionar ni usarlo para
    otra cosa.
  sources: [RGC anexo I.M-7.11]

- id: agentes-semaforos-marcas-049
  section: Otras marcas
  text: ¿Puede algún conductor entrar en un cebreado, la zona de franjas oblicuas enmarcada por una línea continua?
  options:
    - wrong: Sí, los que esperan para girar a la izquierda.
    - right: Sí, los que están obligados a circular por el arcén.
    - wrong: No, ninguno, sea cual sea su vehículo.
  explanation: >-
    Como norma general, en un cebreado no se entra. La única excepción son los obligados a ir por el
    arcén, como bicicletas y ciclomotores, que pueden atravesarlo para seguir su camino. No es una zona
    de espera para girar.
  sources: [RGC art. 147.2.d, RGC anexo I.M-7.2]

- id: agentes-semaforos-marcas-050
  section: Otras marcas
  text: ¿De qué advierten estas marcas viales?
  picture:
    name: mark-dragons-teeth
    alt: Dos hileras de triángulos blancos, a ambos lados del carril, apuntan hacia su interior.
  options:
    - right: De una travesía o vía urbana, donde hay que aminorar.
    - wrong: De una intersección en la que hay que ceder el paso.
    - wrong: De la distancia que hay que guardar con el de delante.
  explanation: >-
    Son los dientes de dragón, del catálogo de 2025. Hacen que el carril parezca más estrecho y
    anuncian la llegada a una población, donde hay que reducir bastante la velocidad. El ceda el paso
    es un solo triángulo grande.
  sources: [RGC anexo I.M-8.1]
  reform: true

- id: agentes-semaforos-marcas-051
  section: Otras marcas
  text: Las líneas blancas quebradas que bordean este carril anuncian...
  picture:
    name: mark-jagged-edges
    alt: Dos líneas blancas en zigzag, una a cada lado del carril.
  options:
    - wrong: una zona de carga y descarga.
    - wrong: una sucesión de curvas peligrosas.
    - right: un paso para peatones o para ciclistas.
  explanation: >-
    Las líneas de borde quebradas, recogidas en el catálogo de 2025, piden disminuir la velocidad y
    aumentar la atención porque se acerca un paso. El zigzag de las zonas de carga y descarga es
    amarillo y va junto al bordillo.
  sources: [RGC anexo I.M-8.2]
  reform: true

- id: senales-005
  section: Señales de los agentes
  text: Si el agente que lo ha detenido con esta señal baja los brazos sin cambiar de posición, ¿debe seguir detenido?
  picture:
    name: officer-arms-level
    alt: Un agente, de frente, con los dos brazos extendidos horizontalmente.
  options:
    - wrong: No, al bajarlos autoriza el paso.
    - wrong: No, puede avanzar si no cruzan peatones.
    - right: Sí, la orden sigue en vigor.
  explanation: >-
    Los brazos horizontales detienen a quienes llegan de frente o por la espalda del agente. Bajarlos
    no da paso: la orden se mantiene hasta que el agente cambie de posición o haga otra señal.
  sources: [RGC anexo I.1.1.b]
  frequent: true

- id: senales-006
  section: Señales de los agentes
  text: Un agente que, de frente a usted, mueve así el brazo del lado por el que usted circula le ordena...
  picture:
    name: officer-arm-waving
    alt: Un agente mueve alternativamente de arriba abajo un brazo extendido.
  options:
    - right: disminuir la velocidad.
    - wrong: detenerse en el lado derecho.
    - wrong: cambiar de carril.
  explanation: >-
    El brazo extendido que sube y baja obliga a reducir la velocidad, no a detenerse. Para ordenar la
    detención en el lado derecho desde un vehículo, el agente mantiene el brazo inclinado hacia abajo
    y fijo.
  sources: [RGC anexo I.1.1.d, RGC anexo I.1.2.d]

- id: senales-007
  section: Señales de los agentes
  text: ¿Qué ordena un agente con una serie de toques de silbato cortos y frecuentes?
  options:
    - wrong: Reanudar la marcha.
    - right: Detener los vehículos.
    - wrong: Circular más despacio.
  explanation: >-
    Los toques cortos y repetidos ordenan la detención de los vehículos. La marcha se reanuda con un
    toque largo, y para pedir menos velocidad el agente mueve el brazo de arriba abajo.
  sources: [RGC anexo I.1.1.e, RGC anexo I.1.1.d]

- id: senales-008
  section: Señales desde un vehículo
  text: A partir del paso de un vehículo con esta bandera, la calzada...
  picture:
    name: officer-flag-green
    alt: Desde un coche de policía, un agente muestra una bandera verde.
  options:
    - right: queda de nuevo abierta al tráfico.
    - wrong: queda temporalmente cerrada al tráfico.
    - wrong: sigue cerrada, salvo para los vehículos de motor.
  explanation: >-
    La bandera verde pone fin al corte y devuelve la calzada al tráfico normal. La que la cierra
    temporalmente es la roja, mientras que la amarilla pide extremar la atención o avisa de un
    peligro.
  sources: [RGC anexo I.1.2.b]
  frequent: true

- id: senales-011
  section: Semáforos circulares
  text: En este cruce, con la luz del semáforo intermitente, ¿tiene que detenerse?
  picture:
    name: view-flashing-amber-and-stop
    alt: Desde la moto, un cruce despejado con un semáforo cuya luz amarilla destella y, a su lado, una señal de stop.
  options:
    - wrong: No, el semáforo anula la señal.
    - wrong: No, basta con ceder el paso si se acerca alguien.
    - right: Sí.
      was: Sí, siempre, aunque no se acerque nadie.
  explanation: >-
    La luz amarilla intermitente obliga a extremar la precaución, pero no libra de cumplir otras señales
    que manden detenerse. A diferencia de lo que ocurre con la luz verde circular, el stop conserva todo
    su valor, aunque no venga nadie.
  sources: [RGC anexo I.4.2.d, Señal R-2]

- id: senales-014
  section: Semáforos circulares
  text: En este cruce, ¿puede girar a la derecha?
  picture:
    name: view-red-and-green-arrow
    alt: Desde la moto, un semáforo con la luz roja encendida y, a su lado, una flecha verde iluminada que apunta a la derecha.
  options:
    - right: Sí, dejando pasar a quienes van por el carril al que entra.
    - wrong: Sí, con prioridad sobre quienes van por el carril al que entra.
    - wrong: No, debe esperar a que se apague la luz roja.
  explanation: >-
    La flecha verde permite avanzar en su dirección aunque la luz roja esté encendida, pero no da
    prioridad. Hay que dejar pasar a los vehículos del carril al que se entra y no poner en peligro a
    quien cruza. Quien ocupa el carril reservado a ese giro está obligado a hacerlo.
  sources: [RGC anexo I.4.2.g]
  frequent: true

- id: maniobras-034
  section: Líneas longitudinales
  text: En este tramo, ¿puede utilizar el carril contrario para adelantar al turismo?
  picture:
    name: view-continuous-own-side
    alt: "Desde la moto, un turismo delante. En el centro de la calzada hay dos líneas juntas: la más cercana es continua y la otra, discontinua."
  options:
    - wrong: Sí, porque una de las líneas es discontinua.
    - right: No, porque la línea de su lado es continua.
    - wrong: Sí, si no viene nadie de frente.
  explanation: >-
    Cuando hay una línea continua junto a otra discontinua, cada conductor atiende solo a la de su
    lado. Aquí la moto tiene la continua y no puede cruzarla para adelantar a un turismo; la
    discontinua sirve a quienes vienen de frente.
  sources: [RGC anexo I.M-3.2]
  frequent: true

- id: maniobras-016
  section: Flechas y señales pintadas
  text: ¿Qué le indican estas flechas mientras adelanta al turismo?
  picture:
    name: view-return-arrows
    alt: La moto va por el carril izquierdo, y un turismo, por el derecho. Sobre la línea central hay dos flechas blancas curvadas hacia la derecha.
  options:
    - wrong: Que se acerca a una curva peligrosa a la derecha.
    - wrong: Que debe tomar la próxima salida.
    - right: Que debe regresar lo antes posible al carril derecho.
  explanation: >-
    Son flechas de retorno y anuncian una línea continua entre los dos sentidos: por su izquierda no se
    puede circular, lo que sí se permite cuando separa carriles del mismo sentido. Quien ya adelanta
    debe terminar cuanto antes, y quien no ha empezado, renunciar.
  sources: [RGC anexo I.M-5.5, RGC anexo I.M-2.1]
  frequent: true

- id: uso-via-029
  section: Flechas y señales pintadas
  text: ¿Qué debe hacer si llega así a este cruce, pero quería seguir de frente?
  picture:
    name: view-left-turn-lane
    alt: Desde la moto, dos carriles separados por una línea continua. El suyo tiene pintada una flecha que dobla a la izquierda, y el de la derecha, una flecha recta.
  options:
    - wrong: Pasar al carril derecho, avisando y cediendo el paso.
    - right: Girar a la izquierda, como indica su flecha.
    - wrong: Seguir de frente, si puede hacerlo sin peligro.
  explanation: >-
    La flecha pintada indica el movimiento que deben hacer los vehículos de ese carril, y la línea
    continua ya no permite pasar a otro, ni siquiera con el intermitente. Hay que girar y recuperar la
    ruta más adelante.
  sources: [RGC anexo I.M-5.2, RGC anexo I.M-2.1]
  frequent: true

- id: senales-048
  section: Marcas amarillas
  text: ¿Qué prohíbe a su motocicleta la marca pintada junto al bordillo?
  picture:
    name: view-yellow-line
    alt: Desde la moto, una calle con una línea amarilla continua junto al bordillo derecho.
  options:
    - wrong: Estacionar, pero puede parar.
    - wrong: Estacionar durante más de dos minutos.
    - right: Parar y estacionar a lo largo de toda la línea.
  explanation: >-
    La línea amarilla continua prohíbe parar y estacionar en ese lado y en toda su longitud, por breve
    que sea la parada. La que prohíbe únicamente estacionar es la amarilla discontinua.
  sources: [RGC anexo I.M-7.8]

- id: senales-047
  section: Marcas transversales
  text: ¿Qué debe hacer ante este peatón?
  picture:
    name: view-zebra-pedestrian
    alt: Desde la moto, un peatón que empieza a cruzar por unas bandas blancas, sin semáforo. Antes de ellas, una línea continua atraviesa el carril.
  options:
    - wrong: Pasar antes que él, si aún queda hueco en el carril.
    - right: Dejarle pasar, deteniéndose antes de la línea transversal.
    - wrong: Dejarle pasar, deteniéndose sobre las primeras bandas.
  explanation: >-
    Las bandas blancas marcan un paso para peatones, y en él tienen prioridad aunque la moto quepa por
    delante. Si hay que detenerse, se hace sin rebasar la línea transversal continua, para dejar libre todo
    el paso.
  sources: [RGC art. 65.1.a, RGC anexo I.M-4.3, RGC anexo I.M-4.1]
  frequent: true

- id: agentes-semaforos-marcas-053
  section: Qué señal manda
  text: En esta calzada de sentido único, ¿qué señal debe obedecer si va a seguir de frente?
  picture:
    name: road-signs-both-sides
    alt: Una calzada llega a un cruce. A su izquierda hay una señal de ceda el paso y a su derecha, una de stop.
  options:
    - wrong: La de stop, por ser la más restrictiva.
    - right: La de ceda el paso, por estar a su izquierda.
    - wrong: La de stop, por estar a su derecha.
  explanation: >-
    Cuando las señales verticales o los semáforos de cada lado dan indicaciones distintas, quien sigue
    de frente o gira a la izquierda obedece solo los de la izquierda. El stop obliga aquí a quien gira a
    la derecha. En este caso no decide la regla de la más restrictiva.
  sources: [RGC art. 132.3]

- id: agentes-semaforos-marcas-054
  section: Qué señal manda
  text: Como norma general, una señal vertical situada a la derecha de una calzada con varios carriles en su sentido se aplica...
  options:
    - wrong: al carril derecho, que es el más próximo a ella.
    - right: a toda la anchura de la calzada que usted puede utilizar.
    - wrong: a los demás carriles solo si se repite a la izquierda.
  explanation: >-
    Una señal vale para toda la anchura de la calzada que pueden usar los conductores a los que se
    dirige, sin necesidad de repetirla al otro lado. Para limitarla a uno o varios carriles hacen falta
    marcas en la calzada.
  sources: [RGC art. 135]

- id: agentes-semaforos-marcas-055
  section: Obras y balizamiento
  text: Los agentes y el personal de obras que regulan el tráfico deben llevar prendas llamativas y elementos retrorreflectantes que permitan distinguirlos...
  options:
    - right: a 150 metros como mínimo, de día y de noche.
    - wrong: a 150 metros como mínimo, pero solo de noche.
    - wrong: a 50 metros como mínimo, de día y de noche.
  explanation: >-
    Quien regula el paso debe poder distinguirse desde al menos 150 metros, para que dé tiempo a
    obedecerlo. La obligación no depende de la hora, y alcanza también a las patrullas escolares y al
    personal habilitado en pruebas deportivas.
  sources: [RGC art. 141.1]

- id: agentes-semaforos-marcas-056
  section: Líneas longitudinales
  text: Una línea discontinua bastante más ancha de lo normal, como la señalada con el interrogante, indica...
  picture:
    name: mark-wide-broken
    alt: Tres carriles del mismo sentido. El interrogante señala la línea discontinua que separa el derecho, mucho más gruesa que la otra.
  options:
    - wrong: que se aproxima una línea continua.
    - wrong: que el carril contiguo es reversible.
    - right: un carril especial, como uno reservado, de entrada o de salida.
  explanation: >-
    Las líneas anchas separan de los carriles normales uno especial: de autobuses, de entrada, de salida
    o para vehículos lentos. Si la línea ancha es continua, además, no se puede cruzar. El preaviso de
    una continua lleva los trazos más juntos, y el carril reversible, líneas dobles.
  sources: [RGC anexo I.M-1.7, RGC anexo I.M-2.4]
  frequent: true

- id: agentes-semaforos-marcas-057
  section: Líneas longitudinales
  text: En esta calzada de sentido único, ¿puede el turismo 1 circular por la izquierda de la línea continua?
  picture:
    name: mark-continuous-one-way
    alt: Dos carriles con flechas pintadas en el mismo sentido, separados por una línea continua. El turismo 1 va por el izquierdo, y un camión, por el derecho.
  options:
    - right: Sí, siempre que no la pise ni la atraviese.
    - wrong: No, nunca se circula por la izquierda de una línea continua.
    - wrong: No, salvo que vaya a girar a la izquierda.
  explanation: >-
    Una línea continua no se debe pisar ni atravesar, pero circular por su izquierda solo está prohibido
    cuando separa los dos sentidos. Aquí separa dos carriles del mismo sentido, y lo que impide es
    cambiar de uno a otro.
  sources: [RGC anexo I.M-2.1]
