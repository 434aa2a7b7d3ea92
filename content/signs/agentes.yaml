title: Señales de los agentes
order: 16
source: RGC anexo I.1
signs:
  - id: brazo-levantado
    picture: officer-arm-raised
    name: Brazo levantado verticalmente
    meaning: Deben detenerse todos los que se acercan al agente, salvo quien no pueda hacerlo con seguridad. En un cruce, no
      obliga a quien ya ha entrado.
    look: Un policía o guardia con un brazo en alto.
    nicknames: [dar el alto]
    answer: Deben detenerse todos los que se acercan, vengan de donde vengan.
    like: [brazos-extendidos, brazo-arriba-y-abajo]
  - id: brazos-extendidos
    picture: officer-arms-level
    name: Brazo o brazos extendidos horizontalmente
    meaning: Detente si te acercas al agente de frente o por su espalda. La orden sigue aunque baje los brazos, mientras no
      cambie de posición ni haga otra señal.
    look: Un policía o guardia con los dos brazos abiertos, en cruz.
    answer: Deben detenerse solo quienes llegan de frente o por la espalda del agente.
    like: [brazo-levantado, brazo-arriba-y-abajo]
  - id: brazo-arriba-y-abajo
    picture: officer-arm-waving
    name: Brazo extendido que se mueve de arriba abajo
    meaning: Reduce la velocidad si te acercas al agente por el lado de ese brazo y lo ves atravesado a tu marcha.
    look: Un policía o guardia que sube y baja un brazo estirado.
    answer: Deben reducir la velocidad quienes llegan por ese lado.
    like: [brazos-extendidos, brazo-inclinado]
  - id: luz-balanceada
    picture: officer-swinging-lamp
    name: Balanceo de una luz roja o amarilla
    meaning: Detente si el agente dirige la luz hacia ti, sea roja o amarilla.
    look: De noche, un policía o guardia mueve de lado a lado una linterna roja.
    answer: Deben detenerse aquellos hacia quienes se dirige el agente.
    like: [brazo-arriba-y-abajo, luz-roja-de-calzada]
  - id: bandera-roja
    picture: officer-flag-red
    name: Bandera roja
    meaning: Desde que pasa el vehículo que la lleva, la calzada queda cerrada por un tiempo a todos, salvo a quienes
      acompañan o escoltan los agentes.
    look: Coche de policía con una bandera roja.
    answer: Tras ese vehículo, la calzada queda cerrada al tráfico.
    like: [bandera-verde, bandera-amarilla]
  - id: bandera-verde
    picture: officer-flag-green
    name: Bandera verde
    meaning: Desde que pasa el vehículo que la lleva, la calzada vuelve a estar abierta al tráfico.
    look: Coche de policía con una bandera verde.
    answer: Tras ese vehículo, la calzada queda abierta al tráfico.
    like: [bandera-roja, bandera-amarilla]
  - id: bandera-amarilla
    picture: officer-flag-yellow
    name: Bandera amarilla
    meaning: "Extrema la atención: puede haber un peligro cerca. También la usa el personal auxiliar de marchas ciclistas y
      otras actividades."
    look: Coche de policía con una bandera amarilla.
    answer: Hay que extremar la atención, o se acerca un peligro.
    like: [bandera-roja, bandera-verde]
  - id: brazo-inclinado
    picture: officer-arm-slanting
    name: Brazo extendido hacia abajo, inclinado y fijo
    meaning: Si el agente te hace esta señal desde su vehículo, detente en el lado derecho.
    look: Coche de policía del que sale un brazo quieto, inclinado hacia abajo.
    answer: Hay que detenerse en el lado derecho.
    like: [brazo-arriba-y-abajo, bandera-verde]
  - id: luz-roja-destellante
    picture: officer-red-light-behind
    name: Luz roja intermitente o destellante hacia delante
    meaning: Detente en el lado derecho, delante del vehículo policial, donde no causes riesgos ni molestias. Sigue las
      instrucciones que te den por megafonía.
    look: En el retrovisor, un coche de policía con una luz roja que parpadea.
    answer: Hay que detenerse a la derecha, delante del vehículo policial.
    like: [bandera-roja, brazo-arriba-y-abajo]
