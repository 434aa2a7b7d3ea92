title: Prioridad
order: 2
signs:
  - code: R-1
    name: Ceda el paso
    meaning: En el próximo cruce, cede el paso a quienes circulan por la otra vía o por el carril al que te incorporas. Solo
      tienes que detenerte si hace falta para cederlo.
    look: Triángulo al revés, con la punta hacia abajo, blanco y de borde rojo.
    nicknames: [ceda, triángulo invertido]
    answer: Hay que ceder el paso, deteniéndose solo si es preciso.
    like: [R-2, R-3]
  - code: R-2
    name: Detención obligatoria o stop
    meaning: Detente siempre ante la línea de detención o, si no la hay, justo antes del cruce, y cede el paso. Si desde ahí
      no ves lo suficiente, detente otra vez donde veas, sin poner a nadie en peligro.
    look: Octógono rojo con la palabra STOP en blanco.
    nicknames: [stop]
    answer: Hay que detenerse siempre, y ceder el paso.
    like: [R-1, R-101]
  - code: R-3
    name: Calzada con prioridad
    meaning: En los cruces de esta calzada tienes prioridad sobre quienes circulan por otra o salen de ella.
    look: Rombo amarillo con el borde blanco.
    nicknames: [preferencia]
    answer: Esta calzada tiene prioridad en los cruces.
    like: [R-4, R-1]
  - code: R-4
    name: Fin de prioridad
    meaning: La calzada por la que vas está a punto de perder su prioridad.
    look: Rombo amarillo con el borde blanco, tachado por una raya negra.
    nicknames: [fin de preferencia]
    answer: Esta calzada va a perder su prioridad.
    like: [R-3, R-500]
  - code: R-5
    name: Prioridad del sentido contrario
    meaning: No entres en el paso estrecho si con ello obligas a detenerse a quien viene de frente. La flecha roja es tu
      sentido.
    look: Círculo blanco de borde rojo con una flecha roja hacia arriba y otra negra hacia abajo.
    answer: En el paso estrecho tiene prioridad quien viene de frente.
    like: [R-6, R-305]
  - code: R-6
    name: Prioridad respecto al sentido contrario
    meaning: En el próximo paso estrecho tienes prioridad sobre quien viene de frente. La flecha blanca es tu sentido.
    look: Cuadrado azul con una flecha blanca hacia arriba y otra roja hacia abajo.
    answer: En el paso estrecho se tiene prioridad sobre quien viene de frente.
    like: [R-5, S-11]
