title: Carriles
order: 9
signs:
  - code: S-50a
    name: Carriles reservados según la velocidad
    meaning: En una calzada de doble sentido se abre un carril por la izquierda, solo para quien vaya a esa velocidad o más.
      Aun así, circula por el derecho siempre que puedas.
    look: Rectángulo azul con una flecha que baja y otra que sube y se abre hacia la izquierda, con un 70 en un círculo azul.
    answer: Se abre un carril por la izquierda, con una velocidad mínima.
    like: [S-52b, S-53a]
  - code: S-50b
    name: Carriles reservados según la velocidad
    meaning: En una calzada de doble sentido se abre un carril por la derecha, y el de la cifra queda solo para quien vaya a
      esa velocidad o más. Circula por el derecho siempre que puedas.
    look: Rectángulo azul con una flecha que baja y otra que sube, con un 70 en un círculo azul, y se abre hacia la derecha.
    nicknames: [carril lento]
    answer: Se abre un carril por la derecha, y el otro tiene una velocidad mínima.
    like: [S-52a, S-53a]
  - code: S-50c
    name: Carriles reservados según la velocidad
    meaning: En una calzada de sentido único se abre un carril por la derecha, y los que llevan cifra quedan solo para quien
      vaya a esa velocidad o más. Circula por el derecho siempre que puedas.
    look: Rectángulo azul con tres flechas que suben, dos con un 70 en un círculo azul y otra que nace a la derecha.
    answer: Se pasa de dos a tres carriles, y dos tienen una velocidad mínima.
    like: [S-53c, S-52]
  - code: S-50d
    name: Carriles reservados según la velocidad
    meaning: En una calzada de doble sentido, solo puedes usar el carril de la cifra si vas a esa velocidad o más. Circula
      por el derecho siempre que puedas.
    look: Rectángulo azul con una flecha que baja y dos que suben, una con un 70 en un círculo azul.
    answer: Un carril solo puede usarse a esa velocidad o más.
    like: [S-7, S-53a]
  - code: S-50e
    name: Carriles reservados según la velocidad
    meaning: En una calzada de sentido único, solo puedes usar los carriles con cifra si vas a esa velocidad o más. Circula
      por el derecho siempre que puedas.
    look: Rectángulo azul con tres flechas rectas que suben, dos con un 70 en un círculo azul.
    answer: Dos carriles solo pueden usarse a esa velocidad o más.
    like: [S-53c, S-7]
  - code: S-51a
    name: Carril reservado para tipos específicos de vehículos
    meaning: Carril solo para los vehículos que muestra la señal. Si su línea es discontinua, los demás pueden usarlo para
      una maniobra, cediéndoles el paso, pero nunca para parar, estacionar, cambiar de sentido o adelantar.
    look: Cuadrado azul con un autobús, una moto y la palabra TAXI.
    nicknames: [carril bus, carril taxi]
    answer: Carril reservado a ciertos tipos de vehículos.
    like: [S-51b, S-18]
  - code: S-51b
    name: Carril reservado para vehículos con alta ocupación (VAO)
    meaning: Carril para coches con al menos tantos ocupantes como dice la cifra. En motocicleta puedes usarlo aunque no
      lleves pasajero; en ciclomotor, no. Si admite además otros vehículos, pueden aparecer dibujados.
    look: Cuadrado azul con un coche con dos personas dentro, el texto 2+ y una flecha.
    nicknames: [carril VAO, bus-VAO]
    answer: Carril reservado a vehículos con alta ocupación.
    like: [S-1c, S-3]
    new: true
  - code: S-52
    name: Final de carril destinado a la circulación
    meaning: En una calzada de sentido único con tres carriles, se acaba el derecho. Si vas por él, tendrás que cambiar de
      carril.
    look: Rectángulo azul con dos flechas que suben y una raya que se les junta desde la derecha.
    answer: De los tres carriles, se acaba el derecho.
    like: [S-53b, S-61b]
  - code: S-52a
    name: Final de carril destinado a la circulación
    meaning: En una calzada de doble sentido, se acaba el derecho de los dos carriles de tu sentido. Si vas por él, tendrás
      que cambiar de carril.
    look: Rectángulo azul con una flecha que baja y otra que sube, a la que se junta una raya desde la derecha.
    answer: En una calzada de doble sentido, se acaba el carril derecho.
    like: [S-52b, S-50b]
  - code: S-52b
    name: Final de carril destinado a la circulación
    meaning: En una calzada de doble sentido, se acaba el izquierdo de los dos carriles de tu sentido. Si vas por él,
      tendrás que cambiar de carril.
    look: Rectángulo azul con una flecha que baja y otra que sube, a la que se junta una raya desde la izquierda.
    answer: En una calzada de doble sentido, se acaba el carril izquierdo.
    like: [S-52a, S-50a]
  - code: S-53
    name: Paso de uno a dos carriles de circulación
    meaning: Tu sentido va a pasar de tener un carril a tener dos.
    look: Rectángulo azul con una flecha que sube y otra que nace de ella por la derecha.
    answer: Se pasa de un carril a dos en el mismo sentido.
    like: [S-60b, S-70a]
  - code: S-53a
    name: Paso de uno a dos carriles, con su velocidad máxima
    meaning: Tu sentido va a pasar de un carril a dos. Cada cifra es la velocidad máxima permitida en ese carril.
    look: Rectángulo azul con una flecha que se abre en dos, con un 100 y un 80 en aros rojos.
    answer: Se pasa de un carril a dos, cada uno con su velocidad máxima.
    like: [S-50b, S-9]
  - code: S-53b
    name: Paso de dos a tres carriles de circulación
    meaning: Tu sentido va a pasar de tener dos carriles a tener tres.
    look: Rectángulo azul con dos flechas que suben y una tercera que nace por la derecha.
    answer: Se pasa de dos carriles a tres en el mismo sentido.
    like: [S-52, S-61b]
  - code: S-53c
    name: Paso de dos a tres carriles, con su velocidad máxima
    meaning: Tu sentido va a pasar de dos carriles a tres. Cada cifra es la velocidad máxima permitida en ese carril.
    look: Rectángulo azul con tres flechas que suben, con 100, 100 y 80 en aros rojos.
    answer: Se pasa de dos a tres carriles, cada uno con su velocidad máxima.
    like: [S-50c, S-9]
  - code: S-60a
    name: Bifurcación hacia la izquierda en calzada de dos carriles
    meaning: De los dos carriles de tu sentido, el izquierdo se va a separar y cambia de dirección.
    look: Rectángulo azul con dos flechas que suben; la izquierda se tuerce hacia fuera.
    answer: De los dos carriles, el izquierdo se separa hacia otra dirección.
    like: [S-60b, S-70a]
  - code: S-60b
    name: Bifurcación hacia la derecha en calzada de dos carriles
    meaning: De los dos carriles de tu sentido, el derecho se va a separar y cambia de dirección.
    look: Rectángulo azul con dos flechas que suben; la derecha se tuerce hacia fuera.
    answer: De los dos carriles, el derecho se separa hacia otra dirección.
    like: [S-60a, S-53]
  - code: S-61a
    name: Bifurcación hacia la izquierda en calzada de tres carriles
    meaning: De los tres carriles de tu sentido, el izquierdo se va a separar y cambia de dirección.
    look: Rectángulo azul con tres flechas que suben; la izquierda se tuerce hacia fuera.
    answer: De los tres carriles, el izquierdo se separa hacia otra dirección.
    like: [S-61b, S-52]
  - code: S-61b
    name: Bifurcación hacia la derecha en calzada de tres carriles
    meaning: De los tres carriles de tu sentido, el derecho se va a separar y cambia de dirección.
    look: Rectángulo azul con tres flechas que suben; la derecha se tuerce hacia fuera.
    answer: De los tres carriles, el derecho se separa hacia otra dirección.
    like: [S-52, S-53b]
  - code: S-62a
    name: Bifurcación hacia la izquierda en calzada de cuatro carriles
    meaning: De los cuatro carriles de tu sentido, el izquierdo se va a separar y cambia de dirección.
    look: Rectángulo azul con cuatro flechas que suben; la izquierda se tuerce hacia fuera.
    answer: De los cuatro carriles, el izquierdo se separa hacia otra dirección.
    like: [S-62b, S-63a]
  - code: S-62b
    name: Bifurcación hacia la derecha en calzada de cuatro carriles
    meaning: De los cuatro carriles de tu sentido, el derecho se va a separar y cambia de dirección.
    look: Rectángulo azul con cuatro flechas que suben; la derecha se tuerce hacia fuera.
    answer: De los cuatro carriles, el derecho se separa hacia otra dirección.
    like: [S-62a, S-63a]
  - code: S-63a
    name: Bifurcación en calzada de cuatro carriles
    meaning: "Los cuatro carriles de tu sentido se van a separar: dos hacia la izquierda y dos hacia la derecha."
    look: Rectángulo azul con cuatro flechas que suben y se tuercen, dos a cada lado.
    answer: Una calzada de cuatro carriles se bifurca, con dos hacia cada lado.
    like: [S-63b, S-53b]
  - code: S-63b
    name: Bifurcación en calzada de tres carriles
    meaning: "El carril central se va a dividir, y de tres carriles salen cuatro: dos hacia la izquierda y dos hacia la
      derecha."
    look: Rectángulo azul con tres rayas que suben y acaban en cuatro puntas; la del medio forma una Y.
    answer: Una calzada de tres carriles se bifurca, con dos hacia cada lado.
    like: [S-63a, S-53b]
  - code: S-64a
    name: Vía obligatoria para ciclos adosada a calzada de sentido único
    meaning: Los ciclos tienen que ir por el carril marcado con la bici, y los demás tienen prohibido usarlo. Hay una flecha
      por cada carril de la calzada, que es de sentido único.
    look: Rectángulo azul con tres flechas que suben y, en la derecha, una bici dentro de un círculo.
    answer: Calzada de sentido único con un carril obligatorio para ciclos.
    like: [S-64b, S-66]
  - code: S-64b
    name: Vía obligatoria para ciclos adosada a calzada de doble sentido
    meaning: Los ciclos tienen que ir por el carril marcado con la bici, y los demás tienen prohibido usarlo. Las flechas
      muestran los carriles de la calzada y el sentido de cada uno.
    look: Rectángulo azul con una flecha que baja, dos que suben y, en la derecha, una bici dentro de un círculo.
    answer: Calzada de doble sentido con un carril obligatorio para ciclos.
    like: [S-64a, S-65a]
  - code: S-65a
    name: Vía para ciclos adosada a calzada de sentido único
    meaning: El carril marcado con la bici es solo para ciclos, y los demás tienen prohibido usarlo. Hay una flecha por cada
      carril de la calzada.
    look: Rectángulo azul con tres flechas que suben y, en la derecha, una bici dentro de un cuadrado.
    answer: Calzada de sentido único con un carril reservado, pero no obligatorio, para ciclos.
    like: [S-64a, S-64b]
    new: true
  - code: S-66
    name: Carril bici en sentido opuesto
    meaning: Hay un carril obligatorio para ciclos que va en sentido contrario al del carril de al lado.
    look: Cuadrado azul con una flecha que sube y otra que baja, esta con una bici dentro de un círculo.
    nicknames: [bicis a contramano]
    answer: Carril para ciclos en sentido opuesto al del carril de al lado.
    like: [S-45, R-6]
    new: true
  - code: S-70a
    name: Confluencia de un carril por la izquierda en calzada de un carril
    meaning: Circulas por una calzada de un carril y se le va a unir otro por la izquierda.
    look: Rectángulo azul con una flecha recta y otra a trazos que se le acerca por la izquierda.
    answer: Se va a unir otro carril por la izquierda.
    like: [S-60a, S-52b]
