title: Conos y balizas
order: 17
source: RGC anexo I.3.1
signs:
  - id: conos
    picture: beacon-cones
    name: Conos
    meaning: No puedes pasar a través de la línea, real o imaginaria, que los une, aunque quepas entre dos.
    look: Fila de conos naranjas con una banda blanca.
    nicknames: [pivotes]
    answer: No se puede pasar a través de la línea que forman.
    like: [hitos-de-arista, hito-de-vertice]
  - id: luces-amarillas
    picture: mark-amber-lamps
    name: Luces amarillas fijas o intermitentes
    meaning: No puedes pasar a través de la línea imaginaria que las une.
    look: De noche, una fila de luces amarillas sobre la calzada.
    nicknames: [luces de obra]
    answer: Prohibido cruzar la línea imaginaria que forman.
    like: [hitos-de-arista, M-7.12]
  - id: luz-roja-de-calzada
    picture: beacon-red-lamp
    name: Luz roja fija de balizamiento
    meaning: La calzada está totalmente cerrada al tránsito.
    look: De noche, una sola luz roja sobre un trípode en medio de la carretera.
    nicknames: [carretera cortada]
    answer: La calzada está totalmente cerrada al tránsito.
    like: [hito-de-vertice, V-16]
  - id: panel-provisional
    picture: mark-temporary-chevrons
    name: Panel direccional provisional
    meaning: Te prohíbe el paso y, además, te dice hacia dónde sigue la circulación.
    look: Tablero blanco con picos o flechas rojas, sobre caballetes.
    nicknames: [panel de obras]
    answer: Prohíbe el paso, e indica hacia dónde sigue la circulación.
    like: [panel-permanente, V-20]
  - id: barrera-fija
    picture: beacon-fixed-barrier
    name: Dispositivo delimitador fijo
    meaning: No puedes pasar a la vía, o a la parte de ella, que delimita.
    look: Tabla a rayas rojas y blancas sobre dos postes, atravesada en la carretera.
    nicknames: [valla, barrera fija]
    answer: Prohíbe el paso a la vía, o a la parte de ella que delimita.
    like: [panel-permanente, R-205]
  - id: barrera-movil
    picture: beacon-moving-barrier
    name: Dispositivo delimitador móvil
    meaning: No puedes pasar mientras esté atravesado en la calzada, como en un paso a nivel, un peaje o una aduana.
    look: Barra a rayas rojas y blancas, sujeta a un poste por un extremo.
    nicknames: [barrera, barrera del peaje]
    answer: Prohíbe el paso de forma temporal, mientras siga atravesada.
    like: [R-205, R-1]
  - id: panel-permanente
    picture: beacon-bend-board
    name: Panel direccional permanente
    meaning: Marca el trazado de una curva en la que hay que reducir la velocidad, y te dice hacia dónde gira.
    look: Tablero azul con picos o flechas blancas, junto a la carretera.
    nicknames: [flechas de curva]
    answer: Marca el trazado de una curva, y hacia dónde gira.
    like: [panel-provisional, hito-de-vertice]
  - id: hito-de-vertice
    picture: beacon-fork-marker
    name: Hito de vértice
    meaning: Marca el punto en el que se separan dos corrientes de tráfico, como en una salida.
    look: Pieza verde y redondeada con dos triángulos blancos opuestos.
    answer: Marca el punto en el que se separan dos corrientes de tráfico.
    like: [P-25, panel-permanente]
  - id: hitos-de-arista
    picture: beacon-edge-posts
    name: Hitos de arista
    meaning: Marcan los bordes de la carretera, sobre todo de noche o con poca visibilidad.
    look: Postes blancos con una banda negra y un reflectante, en fila junto a la carretera.
    answer: Marcan el borde de la carretera, sobre todo cuando se ve mal.
    like: [P-9c, M-7.12]
  - id: balizas-cilindricas
    picture: beacon-cylinders
    name: Balizas cilíndricas
    meaning: "Te sirven de guía en zonas singulares: entre carriles, donde dos calzadas se juntan o se separan, y en los
      cruces."
    look: Tubos verdes con dos bandas blancas, en fila sobre la calzada.
    nicknames: [bolardos, pivotes verdes]
    answer: Sirven de guía en zonas singulares, como entre dos carriles.
    like: [luz-roja-de-calzada, M-7.12]
  - id: manga-de-viento
    picture: beacon-windsock
    name: Manga de viento
    meaning: Te muestra si hay viento, hacia dónde sopla y con qué fuerza. Completa la señal de viento transversal (P-29).
    look: Cono de tela a rayas rojas y blancas, como un calcetín, en lo alto de un palo.
    answer: Muestra si hay viento, hacia dónde sopla y con qué fuerza.
    like: [P-12, bandera-roja]
