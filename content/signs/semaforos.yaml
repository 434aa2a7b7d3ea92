title: Semáforos
order: 15
source: RGC anexo I.4
signs:
  - id: luz-roja
    picture: light-red
    name: Luz roja fija
    meaning: No rebases el semáforo ni su línea de detención. Si está dentro del cruce o al otro lado, no entres en el cruce.
    look: Semáforo con la luz de arriba encendida, roja.
    nicknames: [semáforo en rojo]
    answer: Prohíbe el paso mientras siga encendida.
    like: [luz-amarilla, aspa-roja]
  - id: luz-amarilla
    picture: light-amber
    name: Luz amarilla fija
    meaning: Detente como ante la luz roja, salvo que al encenderse estés tan cerca que no puedas hacerlo con seguridad.
    look: Semáforo con la luz del medio encendida, amarilla o naranja, sin parpadear.
    nicknames: [semáforo en ámbar, semáforo naranja]
    answer: Hay que detenerse, salvo que ya no se pueda hacer con seguridad.
    like: [luz-amarilla-intermitente, luz-verde]
  - id: luz-verde
    picture: light-green
    name: Luz verde fija
    meaning: Puedes pasar, con prioridad. Aun así, no entres en el cruce si puedes quedarte detenido dentro y estorbar.
    look: Semáforo con la luz de abajo encendida, verde.
    nicknames: [semáforo en verde]
    answer: Permite el paso, con prioridad.
    like: [luz-amarilla, luz-amarilla-intermitente]
  - id: luz-amarilla-intermitente
    picture: light-amber-flashing
    name: Luz amarilla intermitente
    meaning: Extrema la precaución y, si corresponde, cede el paso. No te libra de otras señales que obliguen a detenerse.
    look: Semáforo cuya luz del medio, amarilla o naranja, parpadea.
    nicknames: [ámbar intermitente]
    answer: Hay que extremar la precaución y, en su caso, ceder el paso.
    like: [luz-amarilla, luz-roja]
  - id: dos-luces-amarillas
    picture: light-two-amber-flashing
    name: Dos luces amarillas intermitentes
    meaning: "Significan lo mismo que una sola: extrema la precaución y, si corresponde, cede el paso. No te libran de otras
      señales que obliguen a detenerse."
    look: Dos luces amarillas, una junto a otra, que parpadean por turnos.
    answer: Obliga a extremar la precaución, sin anular otras señales.
    like: [dos-luces-rojas, luz-amarilla]
  - id: dos-luces-rojas
    picture: light-two-red-flashing
    name: Luces rojas intermitentes
    meaning: "Una luz roja intermitente, o dos que se alternan, prohíben el paso por un tiempo: ante un paso a nivel, un
      puente móvil, una salida de bomberos o una aeronave que vuela bajo."
    look: Dos luces rojas, una junto a otra, que parpadean por turnos.
    nicknames: [semáforo del tren]
    answer: Prohíbe temporalmente el paso, como ante un paso a nivel.
    like: [dos-luces-amarillas, luz-amarilla]
  - id: flecha-negra
    picture: light-black-arrow-alone
    name: Flecha negra sobre luz roja o amarilla
    meaning: La luz significa lo de siempre, pero solo para quien va hacia donde apunta la flecha.
    look: Semáforo con una flecha negra dentro de la luz roja.
    answer: Prohíbe el paso solo a quienes van hacia ese lado.
    like: [flecha-verde, R-400b]
  - id: flecha-verde
    picture: light-red-green-arrow
    name: Flecha verde sobre fondo negro
    meaning: "Puedes ir hacia donde apunta, sea cual sea la otra luz, y debes hacerlo si estás en el carril que se usa
      para ir hacia allí. Avanza con precaución: deja pasar a quienes van por el carril al que te incorporas y no pongas
      en peligro a quien cruza."
    look: Semáforo en rojo con una flecha verde encendida al lado.
    answer: Se puede avanzar hacia ese lado, con precaución y cediendo el paso.
    like: [flecha-negra, luz-verde]
  - id: aspa-roja
    picture: light-lane-cross
    name: Aspa roja de carril
    meaning: No puedes ocupar el carril que tiene debajo. Si vas por él, déjalo cuanto antes.
    look: Panel cuadrado negro con una equis o cruz roja luminosa.
    nicknames: [carril cerrado]
    answer: "Prohibido ocupar ese carril: hay que dejarlo cuanto antes."
    like: [luz-roja-de-calzada, R-307]
  - id: flecha-verde-de-carril
    picture: light-lane-arrow
    name: Flecha verde de carril
    meaning: Puedes circular por el carril que tiene debajo. No te libra de detenerte ante una luz roja, ni de obedecer un
      stop, un ceda el paso o las normas de prioridad.
    look: Panel cuadrado negro con una flecha verde luminosa hacia abajo.
    nicknames: [carril abierto]
    answer: Se puede usar ese carril, sin dejar de obedecer las demás señales.
    like: [flecha-oblicua, luz-verde]
  - id: flecha-oblicua
    picture: light-lane-slanting
    name: Flecha oblicua de carril
    meaning: Tu carril se cierra un poco más adelante. Ve pasando, con seguridad, al que señala la flecha, que puede ser
      blanca o amarilla, fija o intermitente.
    look: Panel cuadrado negro con una flecha amarilla luminosa, en diagonal hacia abajo.
    answer: "Ese carril va a cerrarse: hay que ir pasando al de al lado."
    like: [R-400d, S-53]
  - id: semaforo-de-ciclos
    picture: light-bicycle-alone
    name: Semáforo para ciclos
    meaning: Sus luces valen solo para los ciclos, como las bicicletas. No valen para motos ni ciclomotores.
    look: Semáforo con una bici verde encendida.
    nicknames: [semáforo de bicis]
    answer: Permite el paso solo a los ciclos.
    like: [peaton-verde, R-407b]
  - id: franja-horizontal
    picture: light-bar-level
    name: Franja blanca horizontal
    meaning: Prohíbe el paso, como una luz roja. Vale solo para tranvías y autobuses de línea regular o, si hay un carril
      reservado, para quienes van por él.
    look: Luz redonda negra con una raya blanca horizontal.
    nicknames: [semáforo del tranvía, semáforo del bus]
    answer: Tranvías y autobuses de línea no pueden pasar.
    like: [franja-vertical, franja-oblicua]
  - id: franja-vertical
    picture: light-bar-upright
    name: Franja blanca vertical
    meaning: Permite seguir de frente. Vale solo para tranvías y autobuses de línea regular o, si hay un carril reservado,
      para quienes van por él.
    look: Luz redonda negra con una raya blanca vertical, fija.
    answer: Tranvías y autobuses de línea pueden seguir de frente.
    like: [franja-horizontal, franja-intermitente]
  - id: franja-oblicua
    picture: light-bar-slanting
    name: Franja blanca oblicua
    meaning: Permite girar hacia el lado al que se inclina. Vale solo para tranvías y autobuses de línea regular o, si hay
      un carril reservado, para quienes van por él.
    look: Luz redonda negra con una raya blanca en diagonal.
    answer: Tranvías y autobuses de línea pueden girar.
    like: [franja-horizontal, franja-vertical]
  - id: franja-intermitente
    picture: light-bar-flashing
    name: Franja blanca intermitente
    meaning: Obliga a detenerse, como una luz amarilla fija. Vale solo para tranvías y autobuses de línea regular o, si hay
      un carril reservado, para quienes van por él.
    look: Luz redonda negra con una raya blanca vertical que parpadea.
    answer: Tranvías y autobuses de línea deben detenerse, si pueden con seguridad.
    like: [franja-vertical, luz-amarilla-intermitente]
  - id: peaton-rojo
    picture: light-pedestrian-red
    name: Luz roja para peatones
    meaning: Los peatones no deben empezar a cruzar. Este semáforo es solo para ellos.
    look: Semáforo de dos luces con un muñeco rojo, quieto.
    answer: Los peatones no deben empezar a cruzar.
    like: [peaton-verde, peaton-intermitente]
  - id: peaton-verde
    picture: light-pedestrian-green
    name: Luz verde para peatones
    meaning: Los peatones pueden empezar a cruzar. Este semáforo es solo para ellos.
    look: Semáforo de dos luces con un muñeco verde que camina, sin parpadear.
    answer: Los peatones pueden empezar a cruzar.
    like: [peaton-rojo, peaton-intermitente]
  - id: peaton-intermitente
    picture: light-pedestrian-flashing
    name: Luz verde intermitente para peatones
    meaning: El tiempo para terminar de cruzar está a punto de acabarse, y va a encenderse la luz roja.
    look: Semáforo de dos luces con un muñeco verde que parpadea.
    answer: A los peatones se les acaba el tiempo para cruzar.
    like: [S-30a, P-20b]
