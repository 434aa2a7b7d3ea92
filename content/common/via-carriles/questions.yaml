- id: uso-via-001
  section: Resumen
  text: El arcén de una carretera forma parte de...
  options:
    - right: la plataforma, pero no de la calzada.
    - wrong: la calzada, como un carril más.
    - wrong: la zona peatonal de la vía.
  explanation: >-
    La calzada se compone de carriles, y el arcén es la franja que queda junto a ella; los dos juntos forman
    la plataforma. Por eso, cuando la norma manda a una motocicleta circular por la calzada, deja fuera el
    arcén.
  sources: [LSV anexo I.54, LSV anexo I.55, LSV anexo I.61]

- id: uso-via-021
  section: Resumen
  text: Las marcas que delimitan el carril central de esta carretera indican que se trata de un carril...
  picture:
    name: mark-reversible-lane
    alt: Carretera de tres carriles. El central tiene una doble línea discontinua a cada lado.
  options:
    - right: reversible, que puede abrirse a un sentido o al otro.
    - wrong: de adelantamiento, abierto a la vez a ambos sentidos.
    - wrong: reservado a vehículos con alta ocupación.
  explanation: >-
    La doble línea discontinua a ambos lados identifica un carril reversible. Su sentido se regula con
    semáforos de carril u otros medios, así que no se puede entrar en él para adelantar cuando está abierto
    al sentido contrario.
  sources: [RGC art. 40.1]
