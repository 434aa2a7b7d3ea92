- id: estado-conductor-017
  section: Resumen
  text: Dos amigos, de 55 y 90 kg, beben lo mismo en iguales condiciones. ¿Cuál alcanzará normalmente una tasa más alta?
  options:
    - wrong: El que pesa más.
    - right: El que pesa menos.
    - wrong: Los dos tendrán la misma.
  explanation: >-
    En un cuerpo más pequeño el alcohol se reparte en menos líquido y queda más concentrado. Por eso la
    misma bebida no produce la misma tasa en todo el mundo, y no sirve guiarse por lo que aguanta otra
    persona.

- id: estado-conductor-022
  section: Resumen
  text: El motorista que, requerido por un agente, se niega a realizar las pruebas de alcoholemia...
  options:
    - wrong: comete una infracción grave, sin pérdida de puntos.
    - right: puede ser condenado por un delito.
    - wrong: ejerce su derecho a no declarar.
  explanation: >-
    Someterse a las pruebas es una obligación, y negarse no libra de nada: es un delito castigado con
    prisión de seis meses a un año y con la privación del derecho a conducir. Además, los agentes pueden
    inmovilizar la moto.
  sources: [CP art. 383, LSV art. 104.1.d]

- id: estado-conductor-034
  section: Resumen
  text: ¿Qué sustancias se caracterizan por hacer que el conductor vea u oiga cosas que no existen?
  options:
    - wrong: Los tranquilizantes, como el diazepam.
    - right: Los alucinógenos, como el LSD.
    - wrong: Los estimulantes, como la cafeína.
  explanation: >-
    Los alucinógenos deforman la realidad, el tiempo y el espacio, de modo que el conductor puede
    esquivar un obstáculo imaginario y no ver uno real. Los tranquilizantes también son peligrosos, pero
    sobre todo porque adormecen.
