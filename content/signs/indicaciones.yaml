title: Indicaciones generales
order: 8
signs:
  - code: S-1
    name: Autopista
    meaning: >-
      Aquí empieza una autopista, o el ramal que lleva a ella. Desde este punto se aplican sus reglas especiales de
      circulación.
  - code: S-1a
    name: Autovía
    meaning: >-
      Aquí empieza una autovía, o el ramal que lleva a ella. Desde este punto se aplican sus reglas especiales de
      circulación.
  - code: S-1b
    name: Carretera multicarril
    meaning: >-
      Aquí empieza una carretera multicarril, o el ramal que lleva a ella. Desde este punto se aplican las reglas
      de ese tipo de vía.
    new: true
  - code: S-1c
    name: Carretera 2+1
    meaning: >-
      Empieza una carretera de doble sentido con tres carriles, o el ramal que lleva a ella. El carril central
      sirve para adelantar y se reserva por turnos a un sentido y al otro.
    new: true
  - code: S-2
    name: Fin de autopista
    meaning: >-
      Aquí termina la autopista por la que circulas.
  - code: S-2a
    name: Fin de autovía
    meaning: >-
      Aquí termina la autovía por la que circulas.
  - code: S-2b
    name: Fin de carretera multicarril
    meaning: >-
      Aquí termina la carretera multicarril por la que circulas.
    new: true
  - code: S-2c
    name: Fin de carretera 2+1
    meaning: >-
      Aquí termina la carretera 2+1, la de tres carriles con el central por turnos.
    new: true
  - code: S-3
    name: Vía reservada para automóviles
    meaning: >-
      Aquí empieza una vía por la que solo pueden circular automóviles.
  - code: S-4
    name: Fin de vía reservada para automóviles
    meaning: >-
      Aquí termina la vía que estaba reservada a los automóviles.
  - code: S-5
    name: Túnel
    meaning: >-
      Empieza un túnel, un paso inferior o un tramo que cuenta como túnel. Puede llevar su nombre y, debajo, su
      longitud en metros.
  - code: S-7
    name: Velocidad máxima aconsejada
    meaning: >-
      Te aconseja no pasar de esa velocidad, aunque el tiempo, la vía y el tráfico sean buenos. Bajo una señal de
      peligro, el consejo vale mientras dure ese peligro.
  - code: S-8
    name: Fin de velocidad máxima aconsejada
    meaning: >-
      Termina el tramo en el que se te aconsejaba esa velocidad.
  - code: S-9
    name: Intervalo aconsejado de velocidades
    meaning: >-
      Te aconseja ir entre esas dos velocidades si el tiempo, la vía y el tráfico son buenos. Bajo una señal de
      peligro, el consejo vale mientras dure ese peligro.
  - code: S-10
    name: Fin de intervalo aconsejado de velocidades
    meaning: >-
      Desde aquí deja de valer el consejo de ir entre esas dos velocidades.
  - code: S-11
    name: Calzada de un carril de sentido único
    meaning: >-
      La calzada tiene un carril y debes seguir el sentido de la flecha. Está prohibido circular en sentido
      contrario.
  - code: S-11a
    name: Calzada de dos carriles de sentido único
    meaning: >-
      La calzada tiene dos carriles, los dos en el sentido de las flechas. Está prohibido circular en sentido
      contrario.
  - code: S-11b
    name: Calzada de tres carriles de sentido único
    meaning: >-
      La calzada tiene tantos carriles como flechas, todos en el mismo sentido. Está prohibido circular en sentido
      contrario.
  - code: S-13
    name: Situación de un paso para peatones
    meaning: >-
      Marca el lugar donde está un paso para peatones.
  - code: S-14a
    name: Paso superior para peatones
    meaning: >-
      Aquí hay un paso para que los peatones crucen por encima de la vía.
  - code: S-14b
    name: Paso inferior para peatones
    meaning: >-
      Aquí hay un paso para que los peatones crucen por debajo de la vía.
  - code: S-14c
    name: Paso superior para peatones con rampa
    meaning: >-
      Aquí hay un paso con rampa para que los peatones crucen por encima de la vía.
  - code: S-14d
    name: Paso inferior para peatones con rampa
    meaning: >-
      Aquí hay un paso con rampa para que los peatones crucen por debajo de la vía.
  - code: S-14e
    name: Paso superior para peatones con raíl o rampa para ciclos
    meaning: >-
      Aquí los peatones cruzan por encima de la vía, y hay un raíl o una rampa para llevar la bici.
  - code: S-14f
    name: Paso inferior para peatones con raíl o rampa para ciclos
    meaning: >-
      Aquí los peatones cruzan por debajo de la vía, y hay un raíl o una rampa para llevar la bici.
  - code: S-15a
    name: Calzada sin salida
    meaning: >-
      La calzada que acaba en el recuadro rojo no tiene salida.
  - code: S-15b
    name: Preseñalización de calzada sin salida
    meaning: >-
      Te avisa de que la calzada lateral marcada con el recuadro rojo no tiene salida. El dibujo puede mirar a un
      lado o al otro.
  - code: S-15c
    name: Preseñalización de calzada sin salida
    meaning: >-
      Te avisa de que el desvío marcado con el recuadro rojo no tiene salida. El dibujo puede mirar a un lado o al
      otro.
  - code: S-15d
    name: Preseñalización de calzada sin salida
    meaning: >-
      Te avisa de que, pasado el cruce, la calzada que sigue de frente no tiene salida.
  - code: S-15e
    name: Calzada sin salida excepto para peatones o ciclos
    meaning: >-
      La calzada del recuadro rojo solo tiene salida para quienes aparecen dibujados: peatones, ciclos o ambos.
  - code: S-16
    name: Zona de frenado de emergencia
    meaning: >-
      Hay una zona de escape, fuera de la calzada, preparada para detener un vehículo al que le fallan los frenos.
  - code: S-17
    name: Estacionamiento
    meaning: >-
      Aquí puedes estacionar. Si lleva el nombre o el dibujo de unos vehículos, es solo para ellos; si indica un
      tiempo, no puedes quedarte más.
  - code: S-17a
    name: Estacionamiento de necesidad
    meaning: >-
      Solo puedes estacionar para el fin que muestra el dibujo, como ir a la farmacia o al hospital. Un panel te
      dice durante cuánto tiempo.
  - code: S-18
    name: Lugar reservado para taxis
    meaning: >-
      Aquí solo paran y estacionan los taxis libres y en servicio. Si lleva un número, es el de plazas reservadas.
  - code: S-19
    name: Parada de autobuses
    meaning: >-
      Este lugar está reservado para que paren los autobuses.
  - code: S-20
    name: Parada de tranvías
    meaning: >-
      Este lugar está reservado para que paren los tranvías.
  - code: S-21
    name: Transitabilidad en tramo o puerto de montaña
    meaning: >-
      Te dice si se puede pasar, y en qué condiciones, por el puerto o el tramo cuyo nombre aparece arriba.
  - code: S-22
    name: Cambio de sentido al mismo nivel
    meaning: >-
      Te acercas a un lugar donde puedes cambiar de sentido sin pasar por encima ni por debajo de la vía.
  - code: S-23
    name: Hospital
    meaning: >-
      Hay un hospital. Conviene que tomes precauciones y, sobre todo, que evites hacer ruido.
  - code: S-24
    name: Fin de obligación de alumbrado de corto alcance
    meaning: >-
      Termina el tramo en el que era obligatoria la luz de cruce. Puedes apagarla si nada más la exige, como la
      hora, la visibilidad o la iluminación de la vía; en moto sigue encendida.
  - code: S-25
    name: Cambio de sentido a distinto nivel
    meaning: >-
      Te acercas a una salida por la que puedes cambiar de sentido pasando por encima o por debajo de la vía.
  - code: S-26a
    name: Panel de aproximación a salida (300 m)
    meaning: >-
      En autopista o autovía, faltan unos 300 m para la próxima salida. Si la salida es por la izquierda, el panel
      está a ese lado y sus franjas se inclinan al revés.
  - code: S-26b
    name: Panel de aproximación a salida (200 m)
    meaning: >-
      En autopista o autovía, faltan unos 200 m para la próxima salida. Si la salida es por la izquierda, el panel está a ese lado y sus franjas se inclinan al revés.
  - code: S-26c
    name: Panel de aproximación a salida (100 m)
    meaning: >-
      En autopista o autovía, faltan unos 100 m para la próxima salida. Si la salida es por la izquierda, el panel está a ese lado y sus franjas se inclinan al revés.
  - code: S-27
    name: Auxilio en carretera
    meaning: >-
      Señala el poste o puesto de socorro más cercano para pedir ayuda por accidente o avería. Puede decir a qué
      distancia está.
  - code: S-28
    name: Zona de estancia y juego
    meaning: >-
      Los peatones tienen prioridad, pueden usar toda la calle y jugar en ella. No pases de 10 km/h, como recuerda
      la señal que siempre la acompaña, y estaciona solo en los lugares señalizados. Las bicis y, en su caso, los patinetes pueden ir en ambos sentidos, salvo que se disponga otra cosa.
  - code: S-29
    name: Fin de zona de estancia y juego
    meaning: >-
      Sales de la zona de estancia y juego: vuelven a aplicarse las normas generales.
  - code: S-30a
    name: Zona peatonal
    meaning: >-
      Empieza una zona reservada a los peatones.
    new: true
  - code: S-31a
    name: Fin de zona peatonal
    meaning: >-
      Termina la zona reservada a los peatones.
    new: true
  - code: S-32
    name: Telepeaje
    meaning: >-
      En ese carril puedes pagar con telepeaje, si llevas el aparato, y también por otros medios.
  - code: S-33
    name: Senda ciclopeatonal
    meaning: >-
      Vía para peatones, ciclos y, en su caso, vehículos de movilidad personal, separada del tráfico a motor. Si
      vas en bici o en patinete, reduce la velocidad cuando haya gente caminando; si caminas, facilita su paso.
  - code: S-34
    name: Apartadero
    meaning: >-
      Hay un lugar donde puedes apartar el vehículo en una emergencia para dejar libre el paso.
  - code: S-34a
    name: Apartadero en túneles con teléfono de emergencia
    meaning: >-
      Dentro del túnel hay un lugar donde apartar el vehículo en una emergencia, con teléfono para pedir ayuda.
  - code: S-35
    name: Vía reservada para ciclos
    meaning: >-
      Vía solo para ciclos, como las bicicletas. Los demás usuarios tienen prohibido usarla.
    new: true
  - code: S-36
    name: Fin de vía reservada para ciclos
    meaning: >-
      Termina la vía que estaba reservada a los ciclos.
    new: true
  - code: S-37
    name: Vía reservada para vehículos de movilidad personal
    meaning: >-
      Vía solo para vehículos de movilidad personal, como los patinetes eléctricos. Los demás usuarios tienen
      prohibido usarla.
    new: true
  - code: S-38
    name: Vía reservada para ciclos y vehículos de movilidad personal
    meaning: >-
      Vía solo para ciclos y vehículos de movilidad personal, como bicis y patinetes eléctricos. Los demás usuarios
      tienen prohibido usarla.
    new: true
  - code: S-39
    name: Fin de vía reservada para vehículos de movilidad personal
    meaning: >-
      Termina la vía que estaba reservada a los vehículos de movilidad personal.
    new: true
  - code: S-40
    name: Fin de vía reservada para ciclos y vehículos de movilidad personal
    meaning: >-
      Termina la vía que estaba reservada a los ciclos y a los vehículos de movilidad personal.
    new: true
  - code: S-41
    name: Vía para ciclos y peatones, con espacios diferenciados
    meaning: >-
      Vía reservada a ciclos y peatones, cada uno en su espacio. El dibujo puede cambiar para mostrar qué lado es
      de cada uno.
    new: true
  - code: S-42
    name: Fin de vía para ciclos y peatones, con espacios diferenciados
    meaning: >-
      Termina la vía en la que ciclos y peatones tenían cada uno su espacio.
    new: true
  - code: S-43
    name: Vía para ciclos, vehículos de movilidad personal y peatones, con espacios diferenciados
    meaning: >-
      Vía reservada con dos espacios: uno para ciclos y vehículos de movilidad personal, y otro para peatones.
    new: true
  - code: S-44
    name: Fin de vía para ciclos, vehículos de movilidad personal y peatones, con espacios diferenciados
    meaning: >-
      Termina la vía que tenía un espacio para ciclos y vehículos de movilidad personal, y otro para peatones.
    new: true
  - code: S-45
    name: Situación de un paso para ciclistas
    meaning: >-
      Marca el lugar donde está un paso para ciclistas.
    new: true
  - code: S-46
    name: Situación de un paso para peatones y ciclistas
    meaning: >-
      Marca un paso para peatones que está pegado a uno para ciclistas o compartido con él.
    new: true
  - code: S-47
    name: Zona de coexistencia
    meaning: >-
      Vehículos, ciclistas y peatones comparten la calle; los peatones tienen prioridad y pueden usarla entera,
      pero no jugar en ella. No pases de 20 km/h y estaciona solo en los lugares señalizados. Las bicis y, en su caso, los patinetes pueden ir en ambos sentidos, salvo que se disponga otra cosa.
    new: true
  - code: S-48
    name: Fin de zona de coexistencia
    meaning: >-
      Sales de la zona de coexistencia: vuelven a aplicarse las normas generales.
    new: true
  - code: S-49
    name: Avanza moto o bici
    meaning: >-
      Ante el semáforo hay una zona de espera reservada a los vehículos dibujados. La moto representa a
      motocicletas, vehículos de tres ruedas asimilados a ellas y ciclomotores; la bici, a los ciclos.
    new: true
