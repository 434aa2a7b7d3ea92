title: Prioridad
order: 2
signs:
  - code: R-1
    name: Ceda el paso
    meaning: En el próximo cruce, cede el paso a quienes circulan por la otra vía o por el carril al que te incorporas.
      Solo tienes que detenerte si hace falta para cederlo.
  - code: R-2
    name: Detención obligatoria o stop
    meaning: Detente siempre ante la línea de detención o, si no la hay, justo antes del cruce, y cede el paso. Si desde
      ahí no ves lo suficiente, detente otra vez donde veas, sin poner a nadie en peligro.
  - code: R-3
    name: Calzada con prioridad
    meaning: En los cruces de esta calzada tienes prioridad sobre quienes circulan por otra o salen de ella.
  - code: R-4
    name: Fin de prioridad
    meaning: La calzada por la que vas está a punto de perder su prioridad.
  - code: R-5
    name: Prioridad del sentido contrario
    meaning: No entres en el paso estrecho si con ello obligas a detenerse a quien viene de frente. La flecha roja es tu
      sentido.
  - code: R-6
    name: Prioridad respecto al sentido contrario
    meaning: En el próximo paso estrecho tienes prioridad sobre quien viene de frente. La flecha blanca es tu sentido.
