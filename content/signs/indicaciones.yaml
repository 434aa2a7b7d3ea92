title: Indicaciones generales
order: 8
signs:
  - code: S-1
    name: Autopista
    meaning: Aquí empieza una autopista, o el ramal que lleva a ella. Desde este punto se aplican sus reglas especiales de
      circulación.
    look: Rectángulo azul con dos franjas blancas que se alejan bajo un puente.
    answer: Empieza una autopista.
    like: [S-1a, S-1b]
  - code: S-1a
    name: Autovía
    meaning: Aquí empieza una autovía, o el ramal que lleva a ella. Desde este punto se aplican sus reglas especiales de
      circulación.
    look: Rectángulo azul con varios carriles que se alejan y la palabra AUTOVÍA.
    answer: Empieza una autovía.
    like: [S-1, S-2a]
  - code: S-1b
    name: Carretera multicarril
    meaning: Aquí empieza una carretera multicarril, o el ramal que lleva a ella. Desde este punto se aplican las reglas de
      ese tipo de vía.
    look: Rectángulo blanco con carriles que se alejan y el texto MULTICARRIL.
    answer: Empieza una carretera multicarril.
    like: [S-1a, S-2b]
    new: true
  - code: S-1c
    name: Carretera 2+1
    meaning: Empieza una carretera de doble sentido con tres carriles, o el ramal que lleva a ella. El carril central sirve
      para adelantar y se reserva por turnos a un sentido y al otro.
    look: Rectángulo blanco con carriles que se alejan y el texto CARRETERA 2+1.
    nicknames: [dos más uno]
    answer: Empieza una carretera de tres carriles, con el central por turnos.
    like: [S-1b, S-11b]
    new: true
  - code: S-2
    name: Fin de autopista
    meaning: Aquí termina la autopista por la que circulas.
    look: Rectángulo azul con dos franjas blancas bajo un puente, tachadas en rojo.
    answer: Termina una autopista.
    like: [S-2a, S-1a]
  - code: S-2a
    name: Fin de autovía
    meaning: Aquí termina la autovía por la que circulas.
    look: Rectángulo azul con varios carriles y la palabra AUTOVÍA, tachados en rojo.
    answer: Termina una autovía.
    like: [S-2, S-1a]
  - code: S-2b
    name: Fin de carretera multicarril
    meaning: Aquí termina la carretera multicarril por la que circulas.
    look: Rectángulo blanco con carriles y el texto MULTICARRIL, tachado en rojo.
    answer: Termina una carretera multicarril.
    like: [S-1b, S-1a]
    new: true
  - code: S-2c
    name: Fin de carretera 2+1
    meaning: Aquí termina la carretera 2+1, la de tres carriles con el central por turnos.
    look: Rectángulo blanco con carriles y el texto CARRETERA 2+1, tachado en rojo.
    answer: Termina una carretera de tres carriles, con el central por turnos.
    like: [S-1c, S-2b]
    new: true
  - code: S-3
    name: Vía reservada para automóviles
    meaning: Aquí empieza una vía por la que solo pueden circular automóviles.
    look: Rectángulo azul con un coche blanco de frente.
    answer: Empieza una vía reservada para automóviles.
    like: [R-404, S-4]
  - code: S-4
    name: Fin de vía reservada para automóviles
    meaning: Aquí termina la vía que estaba reservada a los automóviles.
    look: Rectángulo azul con un coche blanco de frente, tachado en rojo.
    answer: Termina una vía reservada para automóviles.
    like: [R-507, R-103]
  - code: S-5
    name: Túnel
    meaning: Empieza un túnel, un paso inferior o un tramo que cuenta como túnel. Puede llevar su nombre y, debajo, su
      longitud en metros.
    look: Rectángulo azul con un recuadro blanco y un arco de piedra, negro por dentro.
    answer: Empieza un túnel o un paso inferior.
    like: [S-121, S-34a]
  - code: S-7
    name: Velocidad máxima aconsejada
    meaning: Te aconseja no pasar de esa velocidad, aunque el tiempo, la vía y el tráfico sean buenos. Bajo una señal de
      peligro, el consejo vale mientras dure ese peligro.
    look: Cuadrado azul con un número blanco, el 70.
    nicknames: [velocidad recomendada]
    answer: Velocidad máxima aconsejada.
    like: [R-301, R-411]
  - code: S-8
    name: Fin de velocidad máxima aconsejada
    meaning: Termina el tramo en el que se te aconsejaba esa velocidad.
    look: Cuadrado azul con un número blanco, el 70, tachado en rojo.
    answer: Fin de la velocidad máxima aconsejada.
    like: [R-501, R-506]
  - code: S-9
    name: Intervalo aconsejado de velocidades
    meaning: Te aconseja ir entre esas dos velocidades si el tiempo, la vía y el tráfico son buenos. Bajo una señal de
      peligro, el consejo vale mientras dure ese peligro.
    look: Rectángulo azul con dos números blancos, 70-90.
    answer: Se aconseja circular entre esas dos velocidades.
    like: [S-10, S-53a]
  - code: S-10
    name: Fin de intervalo aconsejado de velocidades
    meaning: Desde aquí deja de valer el consejo de ir entre esas dos velocidades.
    look: Rectángulo azul con dos números blancos, 70-90, tachados en rojo.
    answer: Deja de aconsejarse circular entre esas dos velocidades.
    like: [R-501, R-506]
  - code: S-11
    name: Calzada de un carril de sentido único
    meaning: La calzada tiene un carril y debes seguir el sentido de la flecha. Está prohibido circular en sentido contrario.
    look: Cuadrado azul con una flecha blanca hacia arriba.
    nicknames: [dirección única]
    answer: Calzada de sentido único, con un carril.
    like: [R-6, S-11a]
  - code: S-11a
    name: Calzada de dos carriles de sentido único
    meaning: La calzada tiene dos carriles, los dos en el sentido de las flechas. Está prohibido circular en sentido contrario.
    look: Cuadrado azul con dos flechas blancas hacia arriba.
    answer: Calzada de sentido único, con dos carriles.
    like: [P-25, S-53]
  - code: S-11b
    name: Calzada de tres carriles de sentido único
    meaning: La calzada tiene tantos carriles como flechas, todos en el mismo sentido. Está prohibido circular en sentido
      contrario.
    look: Rectángulo azul con tres flechas blancas hacia arriba.
    answer: Calzada de sentido único, con tres carriles.
    like: [S-53b, S-1c]
  - code: S-13
    name: Situación de un paso para peatones
    meaning: Marca el lugar donde está un paso para peatones.
    look: Cuadrado azul con un triángulo blanco y una persona que camina sobre unas rayas.
    nicknames: [paso de cebra]
    answer: Aquí mismo hay un paso para peatones.
    like: [P-20a, R-410]
  - code: S-14a
    name: Paso superior para peatones
    meaning: Aquí hay un paso para que los peatones crucen por encima de la vía. La figura camina hacia la izquierda, y
      sube.
    look: Rectángulo azul con una persona que sube unos escalones.
    nicknames: [pasarela]
    answer: Paso superior para peatones, por escaleras.
    like: [S-14b, S-14d]
  - code: S-14b
    name: Paso inferior para peatones
    meaning: Aquí hay un paso para que los peatones crucen por debajo de la vía. La figura camina hacia la izquierda, y
      baja.
    look: Rectángulo azul con una persona que baja unos escalones.
    nicknames: [paso subterráneo]
    answer: Paso inferior para peatones, por escaleras.
    like: [S-14a, S-14c]
  - code: S-14c
    name: Paso superior para peatones con rampa
    meaning: Aquí hay un paso con rampa para que los peatones crucen por encima de la vía. La figura camina hacia la
      izquierda, y sube.
    look: Rectángulo azul con una persona que sube una cuesta.
    answer: Paso superior para peatones, con rampa.
    like: [S-14d, S-14b]
  - code: S-14d
    name: Paso inferior para peatones con rampa
    meaning: Aquí hay un paso con rampa para que los peatones crucen por debajo de la vía. La figura camina hacia la
      izquierda, y baja.
    look: Rectángulo azul con una persona que baja una cuesta.
    answer: Paso inferior para peatones, con rampa.
    like: [S-14c, S-14a]
  - code: S-14e
    name: Paso superior para peatones con raíl o rampa para ciclos
    meaning: Aquí los peatones cruzan por encima de la vía, y hay un raíl o una rampa para llevar la bici.
    look: Rectángulo azul con una persona que sube unos escalones con una bici.
    answer: Paso superior para peatones, con raíl o rampa para ciclos.
    like: [S-14f, S-14d]
  - code: S-14f
    name: Paso inferior para peatones con raíl o rampa para ciclos
    meaning: Aquí los peatones cruzan por debajo de la vía, y hay un raíl o una rampa para llevar la bici.
    look: Rectángulo azul con una persona que baja unos escalones con una bici.
    answer: Paso inferior para peatones, con raíl o rampa para ciclos.
    like: [S-14e, S-14c]
  - code: S-15a
    name: Calzada sin salida
    meaning: La calzada que acaba en el recuadro rojo no tiene salida.
    look: Cuadrado azul con una T de palo blanco y cabeza roja.
    nicknames: [calle sin salida, callejón, calle cortada]
    answer: Esta calzada no tiene salida.
    like: [S-16, R-101]
  - code: S-15b
    name: Preseñalización de calzada sin salida
    meaning: Te avisa de que la calzada lateral marcada con el recuadro rojo no tiene salida. El dibujo puede mirar a un
      lado o al otro.
    look: Rectángulo azul con una raya blanca de la que sale, en ángulo recto, un ramal con la punta roja.
    nicknames: [calle sin salida]
    answer: La próxima calzada lateral no tiene salida.
    like: [S-15d, S-34]
  - code: S-15c
    name: Preseñalización de calzada sin salida
    meaning: Te avisa de que el desvío marcado con el recuadro rojo no tiene salida. El dibujo puede mirar a un lado o al otro.
    look: Rectángulo azul con una raya blanca de la que sale, en diagonal, un ramal con la punta roja.
    answer: El próximo desvío no tiene salida.
    like: [S-16, S-15d]
  - code: S-15d
    name: Preseñalización de calzada sin salida
    meaning: Te avisa de que, pasado el cruce, la calzada que sigue de frente no tiene salida.
    look: Rectángulo azul con una cruz blanca con la punta de arriba roja.
    answer: Pasado el cruce, la calzada de enfrente no tiene salida.
    like: [S-15b, P-1]
  - code: S-15e
    name: Calzada sin salida excepto para peatones o ciclos
    meaning: "La calzada del recuadro rojo solo tiene salida para quienes aparecen dibujados: peatones, ciclos o ambos."
    look: Cuadrado azul con una T de cabeza roja y, encima, una persona y una bici.
    answer: Calzada sin salida, salvo para peatones o ciclos.
    like: [S-41, R-119]
  - code: S-16
    name: Zona de frenado de emergencia
    meaning: Hay una zona de escape, fuera de la calzada, preparada para detener un vehículo al que le fallan los frenos.
    look: Rectángulo azul con una raya blanca que se abre en dos, con una rama de cuadritos.
    nicknames: [pista de frenado, lecho de frenado]
    answer: Zona de frenado para un vehículo al que le fallan los frenos.
    like: [S-34, S-15c]
  - code: S-17
    name: Estacionamiento
    meaning: Aquí puedes estacionar. Si lleva el nombre o el dibujo de unos vehículos, es solo para ellos; si indica un
      tiempo, no puedes quedarte más.
    look: Cuadrado azul con una letra P blanca.
    nicknames: [parking, aparcamiento]
    answer: Lugar donde se puede estacionar.
    like: [S-123, S-19]
  - code: S-17a
    name: Estacionamiento de necesidad
    meaning: Solo puedes estacionar para el fin que muestra el dibujo, como ir a la farmacia o al hospital. Un panel te dice
      durante cuánto tiempo.
    look: Cuadrado azul con una letra P, una cruz verde y un reloj.
    nicknames: [aparcamiento de farmacia]
    answer: Estacionamiento solo para un fin concreto y por un tiempo.
    like: [S-129, S-100]
  - code: S-18
    name: Lugar reservado para taxis
    meaning: Aquí solo paran y estacionan los taxis libres y en servicio. Si lleva un número, es el de plazas reservadas.
    look: Cuadrado azul con la palabra TAXI.
    nicknames: [parada de taxis]
    answer: Lugar donde solo paran y estacionan taxis libres y en servicio.
    like: [S-51a, S-19]
  - code: S-19
    name: Parada de autobuses
    meaning: Este lugar está reservado para que paren los autobuses.
    look: Rectángulo azul con un recuadro blanco y un autobús.
    nicknames: [parada del bus]
    answer: Lugar reservado para la parada de autobuses.
    like: [S-20, S-51a]
  - code: S-20
    name: Parada de tranvías
    meaning: Este lugar está reservado para que paren los tranvías.
    look: Rectángulo azul con un recuadro blanco y un vagón con una antena en el techo.
    answer: Lugar reservado para la parada de tranvías.
    like: [S-19, P-6]
  - code: S-21
    name: Transitabilidad en tramo o puerto de montaña
    meaning: Te dice si se puede pasar, y en qué condiciones, por el puerto o el tramo cuyo nombre aparece arriba.
    look: "Cartel azul con un nombre y tres paneles blancos: CON RESTRICCIÓN, CERRADO y CADENAS."
    nicknames: [puerto de montaña]
    answer: Estado en que se encuentra un puerto o tramo de montaña.
    like: [S-500, S-532]
  - code: S-22
    name: Cambio de sentido al mismo nivel
    meaning: Te acercas a un lugar donde puedes cambiar de sentido sin pasar por encima ni por debajo de la vía.
    look: Cuadrado azul con una flecha blanca en forma de U.
    nicknames: [dar la vuelta, media vuelta]
    answer: Lugar próximo para cambiar de sentido al mismo nivel.
    like: [S-25, R-400e]
  - code: S-23
    name: Hospital
    meaning: Hay un hospital. Conviene que tomes precauciones y, sobre todo, que evites hacer ruido.
    look: Cuadrado azul con una cama blanca y una cruz roja.
    answer: Hay un hospital, y conviene evitar el ruido.
    like: [S-100, S-110]
  - code: S-24
    name: Fin de obligación de alumbrado de corto alcance
    meaning: Termina el tramo en el que era obligatoria la luz de cruce. Puedes apagarla si nada más la exige, como la hora,
      la visibilidad o la iluminación de la vía; en moto sigue encendida.
    look: Rectángulo azul con un faro blanco y un signo de interrogación.
    answer: Fin del tramo en el que era obligatoria la luz de cruce.
    like: [R-413, P-33]
  - code: S-25
    name: Cambio de sentido a distinto nivel
    meaning: Te acercas a una salida por la que puedes cambiar de sentido pasando por encima o por debajo de la vía.
    look: Cuadrado azul con una flecha recta de la que sale otra que gira y la cruza.
    answer: Salida próxima para cambiar de sentido a distinto nivel.
    like: [S-22, S-60a]
  - code: S-26a
    name: Panel de aproximación a salida (300 m)
    meaning: En autopista o autovía, faltan unos 300 m para la próxima salida. Si la salida es por la izquierda, el panel
      está a ese lado y sus franjas se inclinan al revés.
    look: Panel azul y alto con tres rayas blancas inclinadas y el texto 300 m.
    answer: Distancia aproximada hasta una salida de autopista o autovía.
    like: [S-810, R-300]
  - code: S-26b
    name: Panel de aproximación a salida (200 m)
    meaning: En autopista o autovía, faltan unos 200 m para la próxima salida. Si la salida es por la izquierda, el panel
      está a ese lado y sus franjas se inclinan al revés.
    look: Panel azul y alto con dos rayas blancas inclinadas y el texto 200 m.
    answer: Distancia aproximada hasta una salida de autopista o autovía.
    like: [S-810, R-300]
  - code: S-26c
    name: Panel de aproximación a salida (100 m)
    meaning: En autopista o autovía, faltan unos 100 m para la próxima salida. Si la salida es por la izquierda, el panel
      está a ese lado y sus franjas se inclinan al revés.
    look: Panel azul y alto con una raya blanca inclinada y el texto 100 m.
    answer: Distancia aproximada hasta una salida de autopista o autovía.
    like: [S-810, R-300]
  - code: S-27
    name: Auxilio en carretera
    meaning: Señala el poste o puesto de socorro más cercano para pedir ayuda por accidente o avería. Puede decir a qué
      distancia está.
    look: Cuadrado azul con las letras SOS y una flecha.
    nicknames: [poste SOS]
    answer: Poste o puesto más cercano para pedir auxilio.
    like: [S-990a, S-101]
  - code: S-28
    name: Zona de estancia y juego
    meaning: Los peatones tienen prioridad, pueden usar toda la calle y jugar en ella. No pases de 10 km/h, como recuerda la
      señal que siempre la acompaña, y estaciona solo en los lugares señalizados. Las bicis y, en su caso, los patinetes
      pueden ir en ambos sentidos, salvo que se disponga otra cosa.
    look: Rectángulo azul con una casa, un coche, un adulto y un niño con una pelota.
    nicknames: [calle residencial]
    answer: Zona de estancia y juego, a 10 km/h como máximo.
    like: [S-47, S-30a]
  - code: S-29
    name: Fin de zona de estancia y juego
    meaning: "Sales de la zona de estancia y juego: vuelven a aplicarse las normas generales."
    look: Rectángulo azul con una casa, un coche, un adulto y un niño con una pelota, tachados en rojo.
    nicknames: [fin de calle residencial]
    answer: Fin de la zona de estancia y juego.
    like: [S-48, S-31a]
  - code: S-30a
    name: Zona peatonal
    meaning: Empieza una zona reservada a los peatones.
    look: Cuadrado azul con dos personas que caminan, una con un carrito de bebé.
    nicknames: [calle peatonal]
    answer: Zona reservada a los peatones.
    like: [S-28, S-13]
    new: true
  - code: S-31a
    name: Fin de zona peatonal
    meaning: Termina la zona reservada a los peatones.
    look: Cuadrado azul con dos personas y un carrito de bebé, tachados en rojo.
    answer: Fin de la zona peatonal.
    like: [S-29, S-48]
    new: true
  - code: S-32
    name: Telepeaje
    meaning: En ese carril puedes pagar con telepeaje, si llevas el aparato, y también por otros medios.
    look: Cuadrado azul con una letra T blanca partida en tiras.
    nicknames: [Vía-T]
    answer: Carril en el que se puede pagar con telepeaje o por otros medios.
    like: [R-418, S-15a]
  - code: S-33
    name: Senda ciclopeatonal
    meaning: Vía para peatones, ciclos y, en su caso, vehículos de movilidad personal, separada del tráfico a motor. Si vas
      en bici o en patinete, reduce la velocidad cuando haya gente caminando; si caminas, facilita su paso.
    look: Rectángulo verde con un adulto, un niño y una bici.
    nicknames: [vía verde]
    answer: Senda para peatones y ciclos, apartada del tráfico a motor.
    like: [S-47, R-422]
  - code: S-34
    name: Apartadero
    meaning: Hay un lugar donde puedes apartar el vehículo en una emergencia para dejar libre el paso.
    look: Cuadrado azul con una raya discontinua y otra que se abomba hacia la derecha.
    answer: Lugar donde apartar el vehículo en una emergencia.
    like: [S-16, S-17]
  - code: S-34a
    name: Apartadero en túneles con teléfono de emergencia
    meaning: Dentro del túnel hay un lugar donde apartar el vehículo en una emergencia, con teléfono para pedir ayuda.
    look: Rectángulo azul con una calzada blanca y un ensanche con las letras SOS.
    answer: Apartadero con teléfono de emergencia, dentro de un túnel.
    like: [S-16, S-990a]
  - code: S-35
    name: Vía reservada para ciclos
    meaning: Vía solo para ciclos, como las bicicletas. Los demás usuarios tienen prohibido usarla.
    look: Cuadrado azul con una bici blanca.
    nicknames: [carril bici]
    answer: Vía reservada para ciclos, sin que estén obligados a usarla.
    like: [R-407a, S-45]
    new: true
  - code: S-36
    name: Fin de vía reservada para ciclos
    meaning: Termina la vía que estaba reservada a los ciclos.
    look: Cuadrado azul con una bici blanca tachada en rojo.
    nicknames: [fin de carril bici]
    answer: Fin de la vía reservada para ciclos.
    like: [R-114, R-422]
    new: true
  - code: S-37
    name: Vía reservada para vehículos de movilidad personal
    meaning: Vía solo para vehículos de movilidad personal, como los patinetes eléctricos. Los demás usuarios tienen
      prohibido usarla.
    look: Cuadrado azul con un patinete blanco.
    nicknames: [carril de patinetes]
    answer: Vía reservada para vehículos de movilidad personal, sin que estén obligados a usarla.
    like: [R-420, R-118]
    new: true
  - code: S-38
    name: Vía reservada para ciclos y vehículos de movilidad personal
    meaning: Vía solo para ciclos y vehículos de movilidad personal, como bicis y patinetes eléctricos. Los demás usuarios
      tienen prohibido usarla.
    look: Cuadrado azul con un patinete y una bici blancos.
    answer: Vía reservada, pero no obligatoria, para ciclos y vehículos de movilidad personal.
    like: [R-421, R-119]
    new: true
  - code: S-39
    name: Fin de vía reservada para vehículos de movilidad personal
    meaning: Termina la vía que estaba reservada a los vehículos de movilidad personal.
    look: Cuadrado azul con un patinete blanco tachado en rojo.
    answer: Fin de la vía reservada para vehículos de movilidad personal.
    like: [R-118, S-37]
    new: true
  - code: S-40
    name: Fin de vía reservada para ciclos y vehículos de movilidad personal
    meaning: Termina la vía que estaba reservada a los ciclos y a los vehículos de movilidad personal.
    look: Cuadrado azul con un patinete y una bici tachados en rojo.
    answer: Fin de la vía reservada para ciclos y vehículos de movilidad personal.
    like: [R-119, S-38]
    new: true
  - code: S-41
    name: Vía para ciclos y peatones, con espacios diferenciados
    meaning: Vía reservada a ciclos y peatones, cada uno en su espacio. El dibujo puede cambiar para mostrar qué lado es de
      cada uno.
    look: Cuadrado azul con una bici y una persona, separadas por una raya vertical.
    answer: Vía para ciclos y peatones, cada uno en su espacio.
    like: [S-46, R-422]
    new: true
  - code: S-42
    name: Fin de vía para ciclos y peatones, con espacios diferenciados
    meaning: Termina la vía en la que ciclos y peatones tenían cada uno su espacio.
    look: Cuadrado azul con una bici y una persona separadas por una raya, todo tachado en rojo.
    answer: Fin de la vía con un espacio para ciclos y otro para peatones.
    like: [S-41, R-422]
    new: true
  - code: S-43
    name: Vía para ciclos, vehículos de movilidad personal y peatones, con espacios diferenciados
    meaning: "Vía reservada con dos espacios: uno para ciclos y vehículos de movilidad personal, y otro para peatones."
    look: Cuadrado azul con un patinete y una bici a un lado de una raya vertical, y una persona al otro.
    answer: Vía con un espacio para ciclos y vehículos de movilidad personal, y otro para peatones.
    like: [S-47, R-421]
    new: true
  - code: S-44
    name: Fin de vía para ciclos, vehículos de movilidad personal y peatones, con espacios diferenciados
    meaning: Termina la vía que tenía un espacio para ciclos y vehículos de movilidad personal, y otro para peatones.
    look: Cuadrado azul con un patinete, una bici y una persona, tachados en rojo.
    answer: Fin de la vía con un espacio para ciclos y vehículos de movilidad personal, y otro para peatones.
    like: [S-43, R-119]
    new: true
  - code: S-45
    name: Situación de un paso para ciclistas
    meaning: Marca el lugar donde está un paso para ciclistas.
    look: Cuadrado azul con un triángulo blanco y una persona en bici sobre una fila de cuadritos.
    answer: Aquí mismo hay un paso para ciclistas.
    like: [P-22a, R-407a]
    new: true
  - code: S-46
    name: Situación de un paso para peatones y ciclistas
    meaning: Marca un paso para peatones que está pegado a uno para ciclistas o compartido con él.
    look: Cuadrado azul con un triángulo blanco y, dentro, una persona a pie y otra en bici.
    answer: Aquí mismo hay un paso para peatones y ciclistas.
    like: [P-20c, S-41]
    new: true
  - code: S-47
    name: Zona de coexistencia
    meaning: Vehículos, ciclistas y peatones comparten la calle; los peatones tienen prioridad y pueden usarla entera, pero
      no jugar en ella. No pases de 20 km/h y estaciona solo en los lugares señalizados. Las bicis y, en su caso, los
      patinetes pueden ir en ambos sentidos, salvo que se disponga otra cosa.
    look: Cuadrado azul con un coche, un ciclista, un adulto con un niño y un 20 en un aro rojo.
    nicknames: [zona 20]
    answer: "Zona de coexistencia: tienen prioridad los peatones, que no pueden jugar en ella."
    like: [S-28, S-33]
    new: true
  - code: S-48
    name: Fin de zona de coexistencia
    meaning: "Sales de la zona de coexistencia: vuelven a aplicarse las normas generales."
    look: Cuadrado azul con un coche, un ciclista, un adulto con un niño y un 20, tachados en rojo.
    answer: Fin de la zona de coexistencia.
    like: [S-29, S-31a]
    new: true
  - code: S-49
    name: Avanza moto o bici
    meaning: Ante el semáforo hay una zona de espera reservada a los vehículos dibujados. La moto representa a motocicletas,
      vehículos de tres ruedas asimilados a ellas y ciclomotores; la bici, a los ciclos.
    look: Cuadrado azul con una moto y una bici entre dos rayas, y una flecha debajo.
    nicknames: [avanzamotos]
    answer: Zona de espera adelantada ante un semáforo, reservada a ciertos vehículos.
    like: [S-51a, S-45]
    new: true
