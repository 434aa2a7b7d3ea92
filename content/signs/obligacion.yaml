title: Obligación
order: 6
signs:
  - code: R-400a
    name: Sentido obligatorio
    meaning: Tienes que ir hacia la derecha, como marca la flecha.
  - code: R-400b
    name: Sentido obligatorio
    meaning: Tienes que ir hacia la izquierda, como marca la flecha.
  - code: R-400c
    name: Sentido obligatorio
    meaning: "Tienes que seguir de frente: no puedes girar ni cambiar de sentido."
  - code: R-400d
    name: Sentido obligatorio
    meaning: Tienes que girar a la derecha, como marca la flecha.
  - code: R-400e
    name: Sentido obligatorio
    meaning: Tienes que girar a la izquierda, como marca la flecha.
  - code: R-401a
    name: Paso obligatorio
    meaning: "Pasa por la derecha del refugio, la isleta o el obstáculo: por donde apunta la flecha."
  - code: R-401b
    name: Paso obligatorio
    meaning: "Pasa por la izquierda del refugio, la isleta o el obstáculo: por donde apunta la flecha."
  - code: R-401c
    name: Paso obligatorio
    meaning: Pasa por uno de los dos lados del refugio, la isleta o el obstáculo.
  - code: R-402
    name: Sentido obligatorio en glorieta
    meaning: En la glorieta tienes que girar en el sentido de las flechas, dejando el centro a tu izquierda.
  - code: R-403a
    name: Únicas direcciones y sentidos permitidos
    meaning: Solo puedes seguir de frente o girar a la derecha.
  - code: R-403b
    name: Únicas direcciones y sentidos permitidos
    meaning: Solo puedes seguir de frente o girar a la izquierda.
  - code: R-403c
    name: Única dirección y sentidos permitidos
    meaning: "Solo puedes girar a la derecha o a la izquierda: no puedes seguir de frente."
  - code: R-404
    name: Calzada obligatoria para automóviles, excepto motocicletas de dos ruedas
    meaning: Los automóviles tienen que ir por esta calzada. No obliga a las motos de dos ruedas ni a los vehículos de
      tres ruedas que cuentan como motos, pero sí a una moto con sidecar.
  - code: R-405
    name: Calzada obligatoria para motocicletas de dos ruedas
    meaning: Las motos de dos ruedas, y los vehículos de tres ruedas que cuentan como motos, tienen que ir por esta
      calzada. No obliga a una moto con sidecar ni a un ciclomotor.
  - code: R-406
    name: Calzada obligatoria para camiones, tractocamiones y furgones o furgonetas
    meaning: Camiones, tractocamiones, furgones y furgonetas tienen que ir por esta calzada, pesen lo que pesen. Si hay
      una cifra, solo obliga cuando la masa máxima autorizada del vehículo o del conjunto la supera.
  - code: R-407a
    name: Vía reservada y obligatoria para ciclos
    meaning: "Las bicicletas y los demás ciclos tienen que ir por esta vía. Nadie más puede usarla: tampoco motos ni
      ciclomotores."
  - code: R-407b
    name: Vía reservada y obligatoria para ciclomotores
    meaning: "Los ciclomotores tienen que ir por esta vía. Nadie más puede usarla: tampoco las motos."
  - code: R-408
    name: Camino obligatorio para vehículos de tracción animal
    meaning: Los carros y demás vehículos tirados por animales tienen que ir por este camino.
  - code: R-409
    name: Camino reservado y obligatorio para animales de montura
    meaning: Los jinetes tienen que ir con sus monturas por este camino, y nadie más puede usarlo.
  - code: R-410
    name: Camino reservado y obligatorio para peatones
    meaning: Los peatones tienen que ir por este camino, y nadie más puede usarlo.
  - code: R-411
    name: Velocidad mínima
    meaning: Tienes que circular al menos a esa velocidad, en km/h. Vale hasta una señal con otra mínima, la de fin de
      velocidad mínima o una de velocidad máxima igual o inferior.
  - code: R-412
    name: Cadenas para nieve
    meaning: No puedes seguir sin cadenas u otro dispositivo antideslizante autorizado, al menos en una rueda de cada lado
      del mismo eje motor. También valen los neumáticos especiales de nieve.
  - code: R-412b
    name: Neumáticos de invierno
    meaning: No puedes seguir si tu vehículo no lleva neumáticos especiales de invierno.
    new: true
  - code: R-413
    name: Alumbrado de corto alcance
    meaning: Tienes que llevar encendida al menos la luz de cruce, aunque sea de día o haya buena iluminación, hasta la
      señal que ponga fin a la obligación.
  - code: R-414
    name: Calzada obligatoria para vehículos que transporten mercancías peligrosas
    meaning: Los vehículos que llevan mercancías peligrosas, y deben ir señalizados por ello, tienen que ir por esta calzada.
  - code: R-415
    name: Calzada obligatoria para vehículos que transporten productos contaminantes del agua
    meaning: Los vehículos que llevan más de 1.000 litros de productos capaces de contaminar el agua tienen que ir por
      esta calzada.
  - code: R-416
    name: Calzada obligatoria para vehículos que transporten mercancías explosivas e inflamables
    meaning: Los vehículos que llevan mercancías explosivas o que arden con facilidad, y deben ir señalizados por ello,
      tienen que ir por esta calzada.
  - code: R-417
    name: Uso obligatorio del cinturón de seguridad
    meaning: Te recuerda que es obligatorio llevar puesto el cinturón de seguridad.
  - code: R-418
    name: Telepeaje obligatorio
    meaning: En este carril el peaje solo se paga con telepeaje. Entra únicamente si tu vehículo, también una moto, lleva
      el aparato y este funciona.
  - code: R-419
    name: Camino obligatorio para tractores
    meaning: Los tractores tienen que ir por este camino.
    new: true
  - code: R-420
    name: Vía reservada y obligatoria para vehículos de movilidad personal
    meaning: "Los patinetes eléctricos y demás vehículos de movilidad personal tienen que ir por esta vía. Nadie más puede
      usarla: tampoco bicicletas ni motos."
    new: true
  - code: R-421
    name: Vía reservada y obligatoria para ciclos y para vehículos de movilidad personal
    meaning: Los ciclos, como las bicicletas, y los vehículos de movilidad personal, como los patinetes eléctricos, tienen
      que ir por esta vía. Nadie más puede usarla.
    new: true
  - code: R-422
    name: Desmontar y continuar a pie
    meaning: Quien va en bicicleta o en otro ciclo tiene que bajarse y seguir a pie. Si solo obliga en ciertos periodos,
      lo dice un panel.
    new: true
