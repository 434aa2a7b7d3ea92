title: Carriles
order: 9
signs:
  - code: S-50a
    name: Carriles reservados según la velocidad
    meaning: >-
      En una calzada de doble sentido se abre un carril por la izquierda, solo para quien vaya a esa velocidad o
      más. Aun así, circula por el derecho siempre que puedas.
  - code: S-50b
    name: Carriles reservados según la velocidad
    meaning: >-
      En una calzada de doble sentido se abre un carril por la derecha, y el de la cifra queda solo para quien vaya
      a esa velocidad o más. Circula por el derecho siempre que puedas.
  - code: S-50c
    name: Carriles reservados según la velocidad
    meaning: >-
      En una calzada de sentido único se abre un carril por la derecha, y los que llevan cifra quedan solo para
      quien vaya a esa velocidad o más. Circula por el derecho siempre que puedas.
  - code: S-50d
    name: Carriles reservados según la velocidad
    meaning: >-
      En una calzada de doble sentido, solo puedes usar el carril de la cifra si vas a esa velocidad o más. Circula
      por el derecho siempre que puedas.
  - code: S-50e
    name: Carriles reservados según la velocidad
    meaning: >-
      En una calzada de sentido único, solo puedes usar los carriles con cifra si vas a esa velocidad o más.
      Circula por el derecho siempre que puedas.
  - code: S-51a
    name: Carril reservado para tipos específicos de vehículos
    meaning: >-
      Carril solo para los vehículos que muestra la señal. Si su línea es discontinua, los demás pueden usarlo para
      una maniobra, cediéndoles el paso, pero nunca para parar, estacionar, cambiar de sentido o adelantar.
  - code: S-51b
    name: Carril reservado para vehículos con alta ocupación (VAO)
    meaning: >-
      Carril solo para vehículos con al menos tantos ocupantes como dice la cifra. Si admite además otros
      vehículos, pueden aparecer dibujados.
    new: true
  - code: S-52
    name: Final de carril destinado a la circulación
    meaning: >-
      En una calzada de sentido único con tres carriles, se acaba el derecho. Si vas por él, tendrás que cambiar de
      carril.
  - code: S-52a
    name: Final de carril destinado a la circulación
    meaning: >-
      En una calzada de doble sentido, se acaba el derecho de los dos carriles de tu sentido. Si vas por él,
      tendrás que cambiar de carril.
  - code: S-52b
    name: Final de carril destinado a la circulación
    meaning: >-
      En una calzada de doble sentido, se acaba el izquierdo de los dos carriles de tu sentido. Si vas por él,
      tendrás que cambiar de carril.
  - code: S-53
    name: Paso de uno a dos carriles de circulación
    meaning: >-
      Tu sentido va a pasar de tener un carril a tener dos.
  - code: S-53a
    name: Paso de uno a dos carriles, con su velocidad máxima
    meaning: >-
      Tu sentido va a pasar de un carril a dos. Cada cifra es la velocidad máxima permitida en ese carril.
  - code: S-53b
    name: Paso de dos a tres carriles de circulación
    meaning: >-
      Tu sentido va a pasar de tener dos carriles a tener tres.
  - code: S-53c
    name: Paso de dos a tres carriles, con su velocidad máxima
    meaning: >-
      Tu sentido va a pasar de dos carriles a tres. Cada cifra es la velocidad máxima permitida en ese carril.
  - code: S-60a
    name: Bifurcación hacia la izquierda en calzada de dos carriles
    meaning: >-
      De los dos carriles de tu sentido, el izquierdo se va a separar y cambia de dirección.
  - code: S-60b
    name: Bifurcación hacia la derecha en calzada de dos carriles
    meaning: >-
      De los dos carriles de tu sentido, el derecho se va a separar y cambia de dirección.
  - code: S-61a
    name: Bifurcación hacia la izquierda en calzada de tres carriles
    meaning: >-
      De los tres carriles de tu sentido, el izquierdo se va a separar y cambia de dirección.
  - code: S-61b
    name: Bifurcación hacia la derecha en calzada de tres carriles
    meaning: >-
      De los tres carriles de tu sentido, el derecho se va a separar y cambia de dirección.
  - code: S-62a
    name: Bifurcación hacia la izquierda en calzada de cuatro carriles
    meaning: >-
      De los cuatro carriles de tu sentido, el izquierdo se va a separar y cambia de dirección.
  - code: S-62b
    name: Bifurcación hacia la derecha en calzada de cuatro carriles
    meaning: >-
      De los cuatro carriles de tu sentido, el derecho se va a separar y cambia de dirección.
  - code: S-63a
    name: Bifurcación en calzada de cuatro carriles
    meaning: >-
      Los cuatro carriles de tu sentido se van a separar: dos hacia la izquierda y dos hacia la derecha.
  - code: S-63b
    name: Bifurcación en calzada de tres carriles
    meaning: >-
      El carril central se va a dividir, y de tres carriles salen cuatro: dos hacia la izquierda y dos hacia la
      derecha.
  - code: S-64a
    name: Vía obligatoria para ciclos adosada a calzada de sentido único
    meaning: >-
      Los ciclos tienen que ir por el carril marcado con la bici, y los demás tienen prohibido usarlo. Hay una flecha por cada carril de la calzada, que es de sentido único.
  - code: S-64b
    name: Vía obligatoria para ciclos adosada a calzada de doble sentido
    meaning: >-
      Los ciclos tienen que ir por el carril marcado con la bici, y los demás tienen prohibido usarlo. Las flechas muestran los carriles de la calzada y el sentido de cada uno.
  - code: S-65a
    name: Vía para ciclos adosada a calzada de sentido único
    meaning: >-
      El carril marcado con la bici es solo para ciclos, y los demás tienen prohibido usarlo. Hay una flecha por
      cada carril de la calzada.
    new: true
  - code: S-66
    name: Carril bici en sentido opuesto
    meaning: >-
      Hay un carril obligatorio para ciclos que va en sentido contrario al del carril de al lado.
    new: true
  - code: S-70a
    name: Confluencia de un carril por la izquierda en calzada de un carril
    meaning: >-
      Circulas por una calzada de un carril y se le va a unir otro por la izquierda.
