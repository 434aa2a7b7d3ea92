- id: luces-advertencias-053
  section: Resumen
  text: Un motorista lleva encendido el intermitente derecho, pero señala correctamente con el brazo un giro a la izquierda. ¿Qué indicación vale?
  options:
    - wrong: La del intermitente derecho.
    - wrong: Ninguna, porque se anulan entre sí.
    - right: La del brazo.
  explanation: >-
    Una señal con el brazo, bien hecha y perceptible, anula cualquier otra indicación óptica que la
    contradiga. El intermitente es la forma habitual de avisar, pero puede haberse quedado encendido por
    descuido.
  sources: [RGC art. 108.2]

- id: luces-advertencias-060
  section: Resumen
  text: ¿Está permitido hacer ráfagas con el faro, en lugar de tocar el claxon, para evitar un posible accidente?
  options:
    - right: Sí, incluso en poblado, sin deslumbrar.
    - wrong: Sí, pero únicamente fuera de poblado y de noche.
    - wrong: No, los destellos están prohibidos.
  explanation: >-
    Las advertencias luminosas pueden sustituir a las acústicas, con sus mismos fines, de día o de noche y
    también en poblado. Se hacen a intervalos muy cortos y sin deslumbrar. Lo prohibido es usarlas para otra
    cosa, como saludar.
  sources: [RGC art. 109.3, RGC art. 110.2.a, RGC art. 100.2]

- id: maniobras-003
  section: Resumen
  text: Conduce la motocicleta 1 y va a girar a la izquierda en este cruce sin señalizar. ¿Debe dejar pasar al turismo 2?
  picture:
    name: road-left-turn-oncoming
    alt: Cruce sin señales. La moto 1 indica un giro a la izquierda. El turismo 2, ya junto al cruce, viene en sentido contrario y sigue recto.
  options:
    - right: Sí, porque va a cortar su trayectoria.
    - wrong: No, porque ya ha señalizado el giro.
    - wrong: No, porque el turismo viene de frente.
  explanation: >-
    Quien gira a la izquierda atraviesa el carril contrario, y debe esperar si la velocidad y la distancia
    de los que vienen de frente no le permiten hacerlo sin peligro. El intermitente avisa del giro, pero no
    da prioridad.
  sources: [RGC art. 74.1]

- id: maniobras-005
  section: Resumen
  text: En esta calle de doble sentido va a girar a la izquierda con su motocicleta. ¿Dónde debe colocarse?
  picture:
    name: road-left-turn-two-way
    alt: Calle de doble sentido con una bocacalle a la izquierda. La posición 1 está en el borde izquierdo; la 2, justo a la derecha de la línea central; la 3, en el borde derecho.
  options:
    - wrong: En la posición 1, junto al borde izquierdo.
    - right: En la posición 2, junto a la línea central.
    - wrong: En la posición 3, junto al borde derecho.
  explanation: >-
    En una calzada de doble sentido hay que ceñirse a la línea que separa los sentidos, sin invadir
    el contrario. El borde izquierdo es para las calles de sentido único, y girar desde la derecha
    corta el paso a quien viene detrás.
  sources: [RGC art. 75.1.b]

- id: maniobras-006
  section: Resumen
  text: Observe las flechas de la calzada. Para tomar la calle de la izquierda, la motocicleta debe situarse...
  picture:
    name: road-left-turn-one-way
    alt: Calle con dos flechas pintadas en el mismo sentido, una en cada mitad, y una bocacalle a la izquierda. La posición 1 está en el borde izquierdo; la 2, en el centro; la 3, en el borde derecho.
  options:
    - right: en la posición 1, ceñida al borde izquierdo.
    - wrong: en la posición 2, ceñida al eje de la calzada.
    - wrong: en la posición 3, ceñida al borde derecho.
  explanation: >-
    Las dos flechas apuntan hacia el mismo lado, así que la calle es de sentido único y el giro a la
    izquierda se prepara junto al borde izquierdo. Quedarse en el eje, como en una de doble sentido,
    deja un hueco por el que otro puede colarse.
  sources: [RGC art. 75.1.b]

- id: maniobras-007
  section: Resumen
  text: Conduce la motocicleta 1 y quiere salir de la glorieta, pero el turismo 2 circula a su lado. ¿Cómo debe actuar?
  picture:
    name: road-roundabout-exits
    alt: Glorieta de dos carriles. La motocicleta 1 va por el interior y el turismo 2, a su altura, por el exterior. La flecha de la moto va hacia una salida y se cruza con la del turismo, que sigue girando.
  options:
    - right: Dejarlo pasar y, si hace falta, dar otra vuelta.
    - wrong: Señalizar y salir, pues el carril interior tiene prioridad.
    - wrong: Detenerse y hacerle señas para que le ceda el paso.
  explanation: >-
    Para salir hay que pasar antes al carril exterior, y en todo cambio de carril tiene prioridad
    quien ya circula por él. Si no hay hueco se da otra vuelta: cruzarse desde el interior o
    quedarse quieto en el anillo provoca choques.
  sources: [RGC art. 74.2, RGC art. 75.1.b]

- id: maniobras-008
  section: Resumen
  text: Va a abandonar una autovía por una salida que tiene carril de deceleración. ¿Cuándo debe entrar en él?
  options:
    - wrong: Al final, justo antes de la curva de salida.
    - wrong: Tras frenar bien en el carril derecho.
    - right: Lo antes posible, desde su comienzo.
  explanation: >-
    Hay que situarse con antelación en el carril más próximo a la salida y entrar cuanto antes en el de
    deceleración. Así se pierde velocidad dentro de él; frenar antes, en plena autovía, expone a la moto a
    un alcance.
  sources: [RGC art. 77]
