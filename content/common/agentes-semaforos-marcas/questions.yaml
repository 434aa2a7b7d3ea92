- id: maniobras-016
  section: Resumen
  text: Está adelantando con su motocicleta y encuentra estas flechas pintadas en la calzada. ¿Qué le indican?
  picture:
    name: mark-return-arrows
    alt: Una motocicleta adelanta a un turismo en una carretera de doble sentido. Sobre la línea central hay dos flechas blancas curvadas hacia la derecha.
  options:
    - wrong: Que se acerca a una curva peligrosa a la derecha.
    - wrong: Que debe tomar la próxima salida.
    - right: Que debe regresar lo antes posible al carril derecho.
  explanation: >-
    Son flechas de retorno y anuncian una línea continua, por cuya izquierda no se puede circular.
    Quien ya está adelantando debe terminar lo antes posible, y quien no ha empezado debe renunciar.
    No informan de curvas ni de salidas.
  sources: [RGC anexo I]

- id: maniobras-034
  section: Resumen
  text: Con estas marcas viales, ¿puede utilizar el carril contrario para adelantar al turismo?
  picture:
    name: mark-continuous-own-side
    alt: "Una motocicleta sigue a un turismo. En el centro de la calzada hay dos líneas juntas: la más cercana a la moto es continua y la otra, discontinua."
  options:
    - wrong: Sí, porque una de las líneas es discontinua.
    - right: No, porque la línea de su lado es continua.
    - wrong: Sí, si no viene nadie de frente.
  explanation: >-
    Cuando hay una línea continua junto a otra discontinua, cada conductor atiende solo a la de su
    lado. Aquí la moto tiene la continua y no puede cruzarla para adelantar a un turismo; la
    discontinua sirve a quienes vienen de frente.
  sources: [RGC anexo I]

- id: senales-005
  section: Resumen
  text: Se ha detenido frente a un agente que hace esta señal. Si baja los brazos sin cambiar de posición, ¿debe seguir detenido?
  picture:
    name: officer-arms-level
    alt: Un agente, de frente, con los dos brazos extendidos horizontalmente.
  options:
    - wrong: No, al bajarlos autoriza el paso.
    - wrong: No, salvo que estén cruzando peatones.
    - right: Sí, la orden sigue en vigor.
  explanation: >-
    Los brazos horizontales detienen a quienes llegan de frente o por la espalda del agente. Bajarlos no
    da paso: la orden se mantiene hasta que el agente cambie de posición o haga otra señal.
  sources: [RGC anexo I.1.1.b]

- id: senales-006
  section: Resumen
  text: Un agente mueve el brazo de esta forma hacia el lado por el que usted se acerca. Le ordena...
  picture:
    name: officer-arm-waving
    alt: Un agente mueve alternativamente de arriba abajo un brazo extendido.
  options:
    - right: disminuir la velocidad.
    - wrong: detenerse en el lado derecho.
    - wrong: cambiar de carril.
  explanation: >-
    El brazo extendido que sube y baja obliga a reducir la velocidad, no a detenerse. Para ordenar la
    detención en el lado derecho desde un vehículo, el agente mantiene el brazo inclinado hacia abajo y
    fijo.
  sources: [RGC anexo I.1.1.d, RGC anexo I.1.2.d]

- id: senales-007
  section: Resumen
  text: Un agente que regula el tráfico da una serie de toques de silbato cortos y frecuentes. ¿Qué ordena?
  options:
    - wrong: Reanudar la marcha.
    - right: Detener los vehículos.
    - wrong: Circular más despacio.
  explanation: >-
    Los toques cortos y repetidos ordenan la detención de los vehículos. La marcha se reanuda con un
    toque largo, y para pedir menos velocidad el agente mueve el brazo de arriba abajo.
  sources: [RGC anexo I.1.1.e, RGC anexo I.1.1.d]

- id: senales-008
  section: Resumen
  text: Durante una carrera ciclista pasa la motocicleta de un agente con una bandera verde. A partir de su paso, la calzada...
  options:
    - right: queda de nuevo abierta al tráfico.
    - wrong: queda reservada a los participantes.
    - wrong: puede usarse solo en el sentido de la carrera.
  explanation: >-
    La bandera verde pone fin al corte y devuelve la calzada al tráfico normal. La que la cierra
    temporalmente es la roja, mientras que la amarilla pide extremar la atención o avisa de un peligro.
  sources: [RGC anexo I.1.2]

- id: senales-011
  section: Resumen
  text: En un cruce hay una señal de stop y el semáforo muestra esta luz intermitente. ¿Tiene que detenerse?
  picture:
    name: light-amber-flashing
    alt: Un semáforo con la luz amarilla parpadeando.
  options:
    - wrong: No, el semáforo anula la señal.
    - wrong: Solo si llega un vehículo por la derecha.
    - right: Sí, siempre, aunque no se acerque nadie.
  explanation: >-
    La luz amarilla intermitente obliga a extremar la precaución, pero no libra de cumplir otras señales
    que manden detenerse. A diferencia de lo que ocurre con la luz verde, el stop conserva todo su
    valor.
  sources: [RGC anexo I.4.2.d, Señal R-2]

- id: senales-014
  section: Resumen
  text: Con el semáforo como en la imagen, ¿puede girar a la derecha?
  picture:
    name: light-red-green-arrow
    alt: Un semáforo en rojo y, a su lado, una flecha verde hacia la derecha iluminada sobre fondo negro.
  options:
    - right: Sí, dejando pasar a quienes van por el carril al que entra.
    - wrong: Sí, con prioridad sobre quienes van por el carril al que entra.
    - wrong: No, debe esperar a que se apague la luz roja.
  explanation: >-
    La flecha verde permite avanzar en su dirección aunque la luz roja esté encendida, pero no da
    prioridad. Hay que dejar pasar a los vehículos del carril al que se entra y no poner en peligro a
    quien cruza.
  sources: [RGC anexo I.4.2.g]

- id: senales-048
  section: Resumen
  text: ¿Qué prohíbe a su motocicleta la línea amarilla pintada junto al bordillo?
  picture:
    name: mark-yellow-continuous
    alt: Una moto circula por una calle con una línea amarilla continua junto al bordillo derecho.
  options:
    - wrong: Estacionar, pero puede parar.
    - wrong: Estacionar, salvo para cargar o descargar.
    - right: Parar y estacionar a lo largo de toda la línea.
  explanation: >-
    La línea amarilla continua prohíbe parar y estacionar en ese lado y en toda su longitud, por breve
    que sea la parada. La que prohíbe únicamente estacionar es la amarilla discontinua.
  sources: [RGC anexo I]

- id: uso-via-029
  section: Resumen
  text: Llega a este cruce por el carril 1, pero quería seguir de frente. ¿Qué debe hacer?
  picture:
    name: mark-lane-arrows
    alt: Tres carriles separados por líneas continuas, con flechas pintadas hacia la izquierda en el 1, de frente en el 2 y hacia la derecha en el 3. La moto va por el 1.
  options:
    - wrong: Pasar al carril 2, avisando con antelación.
    - right: Girar a la izquierda, como indica su flecha.
    - wrong: Seguir de frente desde el carril 1, con cuidado.
  explanation: >-
    La flecha pintada indica el movimiento que deben hacer los vehículos de ese carril, y la línea continua
    ya no permite pasar a otro, ni siquiera con el intermitente. Hay que girar y recuperar la ruta más
    adelante.
  sources: [RGC anexo I]
