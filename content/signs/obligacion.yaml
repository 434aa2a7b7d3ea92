title: Obligación
order: 6
signs:
  - code: R-400a
    name: Sentido obligatorio
    meaning: Tienes que ir hacia la derecha, como marca la flecha.
    look: Círculo azul con una flecha blanca recta hacia la derecha.
    nicknames: [dirección obligatoria]
    answer: Es obligatorio ir hacia la derecha.
    like: [R-400b, R-302]
  - code: R-400b
    name: Sentido obligatorio
    meaning: Tienes que ir hacia la izquierda, como marca la flecha.
    look: Círculo azul con una flecha blanca recta hacia la izquierda.
    nicknames: [dirección obligatoria]
    answer: Es obligatorio ir hacia la izquierda.
    like: [R-400a, R-303]
  - code: R-400c
    name: Sentido obligatorio
    meaning: "Tienes que seguir de frente: no puedes girar ni cambiar de sentido."
    look: Círculo azul con una flecha blanca hacia arriba.
    nicknames: [seguir recto]
    answer: Es obligatorio seguir de frente.
    like: [R-6, R-403a]
  - code: R-400d
    name: Sentido obligatorio
    meaning: Tienes que girar a la derecha, como marca la flecha.
    look: Círculo azul con una flecha blanca que sube y se dobla a la derecha.
    nicknames: [giro obligatorio]
    answer: Es obligatorio girar a la derecha.
    like: [R-403a, P-13a]
  - code: R-400e
    name: Sentido obligatorio
    meaning: Tienes que girar a la izquierda, como marca la flecha.
    look: Círculo azul con una flecha blanca que sube y se dobla a la izquierda.
    nicknames: [giro obligatorio]
    answer: Es obligatorio girar a la izquierda.
    like: [R-403b, S-22]
  - code: R-401a
    name: Paso obligatorio
    meaning: "Pasa por la derecha del refugio, la isleta o el obstáculo: por donde apunta la flecha."
    look: Círculo azul con una flecha blanca en diagonal, hacia abajo y a la derecha.
    answer: Hay que pasar por la derecha del obstáculo.
    like: [R-401b, R-401c]
  - code: R-401b
    name: Paso obligatorio
    meaning: "Pasa por la izquierda del refugio, la isleta o el obstáculo: por donde apunta la flecha."
    look: Círculo azul con una flecha blanca en diagonal, hacia abajo y a la izquierda.
    answer: Hay que pasar por la izquierda del obstáculo.
    like: [R-401a, R-401c]
  - code: R-401c
    name: Paso obligatorio
    meaning: Pasa por uno de los dos lados del refugio, la isleta o el obstáculo.
    look: Círculo azul con dos flechas blancas en diagonal hacia abajo, una a cada lado.
    answer: Hay que pasar el obstáculo por el lado que se prefiera.
    like: [R-403c, P-25]
  - code: R-402
    name: Sentido obligatorio en glorieta
    meaning: En la glorieta tienes que girar en el sentido de las flechas, dejando el centro a tu izquierda.
    look: Círculo azul con tres flechas blancas que giran en círculo.
    nicknames: [rotonda]
    answer: Sentido de giro obligatorio en una glorieta.
    like: [S-22, S-200]
  - code: R-403a
    name: Únicas direcciones y sentidos permitidos
    meaning: Solo puedes seguir de frente o girar a la derecha.
    look: Círculo azul con una flecha blanca de dos puntas, hacia arriba y a la derecha.
    answer: Solo se puede seguir de frente o girar a la derecha.
    like: [R-403b, R-403c]
  - code: R-403b
    name: Únicas direcciones y sentidos permitidos
    meaning: Solo puedes seguir de frente o girar a la izquierda.
    look: Círculo azul con una flecha blanca de dos puntas, hacia arriba y a la izquierda.
    answer: Solo se puede seguir de frente o girar a la izquierda.
    like: [R-403a, R-403c]
  - code: R-403c
    name: Única dirección y sentidos permitidos
    meaning: "Solo puedes girar a la derecha o a la izquierda: no puedes seguir de frente."
    look: Círculo azul con una flecha blanca que se abre en dos, una punta a cada lado.
    answer: Solo se puede girar, a la derecha o a la izquierda.
    like: [R-403a, R-403b]
  - code: R-404
    name: Calzada obligatoria para automóviles, excepto motocicletas de dos ruedas
    meaning: Los automóviles tienen que ir por esta calzada. No obliga a las motos de dos ruedas ni a los vehículos de tres
      ruedas que cuentan como motos, pero sí a una moto con sidecar.
    look: Círculo azul con un coche blanco de frente.
    answer: Calzada obligatoria para automóviles, salvo motocicletas de dos ruedas.
    like: [S-3, R-103]
  - code: R-405
    name: Calzada obligatoria para motocicletas de dos ruedas
    meaning: Las motos de dos ruedas, y los vehículos de tres ruedas que cuentan como motos, tienen que ir por esta calzada.
      No obliga a una moto con sidecar ni a un ciclomotor.
    look: Círculo azul con una moto blanca con su piloto.
    nicknames: [obligatorio motos]
    answer: Calzada obligatoria para motocicletas de dos ruedas.
    like: [R-407b, R-104]
  - code: R-406
    name: Calzada obligatoria para camiones, tractocamiones y furgones o furgonetas
    meaning: Camiones, tractocamiones, furgones y furgonetas tienen que ir por esta calzada, pesen lo que pesen. Si hay una
      cifra, solo obliga cuando la masa máxima autorizada del vehículo o del conjunto la supera.
    look: Círculo azul con un camión blanco de lado.
    answer: Calzada obligatoria para camiones y furgones.
    like: [R-106, R-509]
  - code: R-407a
    name: Vía reservada y obligatoria para ciclos
    meaning: "Las bicicletas y los demás ciclos tienen que ir por esta vía. Nadie más puede usarla: tampoco motos ni
      ciclomotores."
    look: Círculo azul con una bici blanca.
    nicknames: [carril bici obligatorio]
    answer: Vía reservada y obligatoria para ciclos.
    like: [S-35, R-114]
  - code: R-407b
    name: Vía reservada y obligatoria para ciclomotores
    meaning: "Los ciclomotores tienen que ir por esta vía. Nadie más puede usarla: tampoco las motos."
    look: Círculo azul con una moto pequeña blanca, sin piloto.
    answer: Vía reservada y obligatoria para ciclomotores.
    like: [R-405, R-407a]
  - code: R-408
    name: Camino obligatorio para vehículos de tracción animal
    meaning: Los carros y demás vehículos tirados por animales tienen que ir por este camino.
    look: Círculo azul con un caballo blanco que tira de un carro.
    answer: Camino obligatorio para vehículos de tracción animal.
    like: [R-409, R-117]
  - code: R-409
    name: Camino reservado y obligatorio para animales de montura
    meaning: Los jinetes tienen que ir con sus monturas por este camino, y nadie más puede usarlo.
    look: Círculo azul con un jinete a caballo, en blanco.
    answer: Camino reservado y obligatorio para animales de montura.
    like: [R-408, R-113]
  - code: R-410
    name: Camino reservado y obligatorio para peatones
    meaning: Los peatones tienen que ir por este camino, y nadie más puede usarlo.
    look: Círculo azul con una persona blanca que camina.
    answer: Camino reservado y obligatorio para peatones.
    like: [R-116, S-13]
  - code: R-411
    name: Velocidad mínima
    meaning: Tienes que circular al menos a esa velocidad, en km/h. Vale hasta una señal con otra mínima, la de fin de
      velocidad mínima o una de velocidad máxima igual o inferior.
    look: Círculo azul con un número blanco, el 30.
    answer: Velocidad mínima obligatoria.
    like: [R-301, S-7]
  - code: R-412
    name: Cadenas para nieve
    meaning: No puedes seguir sin cadenas u otro dispositivo antideslizante autorizado, al menos en una rueda de cada lado
      del mismo eje motor. También valen los neumáticos especiales de nieve.
    look: Círculo azul con una rueda blanca envuelta en un zigzag.
    nicknames: [cadenas]
    answer: Obligatorio llevar cadenas, o algo autorizado que las sustituya.
    like: [P-34, S-129]
  - code: R-412b
    name: Neumáticos de invierno
    meaning: No puedes seguir si tu vehículo no lleva neumáticos especiales de invierno.
    look: Círculo azul con una rueda blanca y una montaña con un copo.
    nicknames: [ruedas de invierno]
    answer: Obligatorio llevar neumáticos especiales de invierno.
    like: [P-34, S-129]
    new: true
  - code: R-413
    name: Alumbrado de corto alcance
    meaning: Tienes que llevar encendida al menos la luz de cruce, aunque sea de día o haya buena iluminación, hasta la
      señal que ponga fin a la obligación.
    look: Círculo azul con un faro blanco con rayos hacia abajo.
    nicknames: [luces cortas, encender las luces]
    answer: Obligatorio llevar al menos la luz de cruce.
    like: [S-24, P-33]
  - code: R-414
    name: Calzada obligatoria para vehículos que transporten mercancías peligrosas
    meaning: Los vehículos que llevan mercancías peligrosas, y deben ir señalizados por ello, tienen que ir por esta calzada.
    look: Círculo azul con un camión visto por detrás, con la caja naranja.
    answer: Calzada obligatoria para vehículos con mercancías peligrosas.
    like: [R-108, R-406]
  - code: R-415
    name: Calzada obligatoria para vehículos que transporten productos contaminantes del agua
    meaning: Los vehículos que llevan más de 1.000 litros de productos capaces de contaminar el agua tienen que ir por esta
      calzada.
    look: Círculo azul con una cisterna naranja sobre unas olas.
    answer: Calzada obligatoria para vehículos con productos que contaminan el agua.
    like: [R-416, R-109]
  - code: R-416
    name: Calzada obligatoria para vehículos que transporten mercancías explosivas e inflamables
    meaning: Los vehículos que llevan mercancías explosivas o que arden con facilidad, y deben ir señalizados por ello,
      tienen que ir por esta calzada.
    look: Círculo azul con un coche con una llamarada naranja encima.
    answer: Calzada obligatoria para vehículos con mercancías explosivas o inflamables.
    like: [R-415, R-110]
  - code: R-417
    name: Uso obligatorio del cinturón de seguridad
    meaning: Te recuerda que es obligatorio llevar puesto el cinturón de seguridad.
    look: Círculo azul con una persona sentada, con una banda cruzada en el pecho.
    answer: Uso obligatorio del cinturón de seguridad.
    like: [R-413, R-422]
  - code: R-418
    name: Telepeaje obligatorio
    meaning: En este carril el peaje solo se paga con telepeaje. Entra únicamente si tu vehículo, también una moto, lleva el
      aparato y este funciona.
    look: Círculo azul con una letra T blanca partida en tiras.
    nicknames: [Vía-T]
    answer: Carril en el que solo se puede pagar con telepeaje.
    like: [S-32, R-200]
  - code: R-419
    name: Camino obligatorio para tractores
    meaning: Los tractores tienen que ir por este camino.
    look: Círculo azul con un tractor blanco.
    answer: Camino obligatorio para tractores.
    like: [R-111, R-514]
    new: true
  - code: R-420
    name: Vía reservada y obligatoria para vehículos de movilidad personal
    meaning: "Los patinetes eléctricos y demás vehículos de movilidad personal tienen que ir por esta vía. Nadie más puede
      usarla: tampoco bicicletas ni motos."
    look: Círculo azul con un patinete blanco con un enchufe.
    nicknames: [carril de patinetes obligatorio]
    answer: Vía reservada y obligatoria para vehículos de movilidad personal.
    like: [S-37, R-118]
    new: true
  - code: R-421
    name: Vía reservada y obligatoria para ciclos y para vehículos de movilidad personal
    meaning: Los ciclos, como las bicicletas, y los vehículos de movilidad personal, como los patinetes eléctricos, tienen
      que ir por esta vía. Nadie más puede usarla.
    look: Círculo azul con un patinete y una bici blancos.
    answer: Vía reservada y obligatoria para ciclos y vehículos de movilidad personal.
    like: [R-119, S-38]
    new: true
  - code: R-422
    name: Desmontar y continuar a pie
    meaning: Quien va en bicicleta o en otro ciclo tiene que bajarse y seguir a pie. Si solo obliga en ciertos periodos, lo
      dice un panel.
    look: Círculo azul con una persona de pie junto a una bici.
    nicknames: [bajarse de la bici]
    answer: Los ciclistas deben desmontar y seguir a pie.
    like: [S-41, R-407a]
    new: true
