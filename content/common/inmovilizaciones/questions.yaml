- id: accidentes-046
  section: Resumen
  text: Un incendio le obliga a detenerse dentro de un túnel. Tras arrimar la motocicleta a la derecha y apagar el motor, debe...
  options:
    - wrong: bloquear la dirección, llevarse la llave y caminar hacia la salida más próxima.
    - wrong: esperar junto a ella, con el casco puesto, a los servicios de emergencia.
    - right: dejar la llave puesta e ir al refugio o salida más próximos, alejándose del fuego.
  explanation: >-
    La llave se deja puesta para que los equipos de emergencia puedan apartar el vehículo. El humo llena
    un túnel en muy poco tiempo, así que no se espera: se va deprisa al refugio o a la salida más
    cercanos, en sentido contrario al fuego.
  sources: [RGC art. 97.3]

- id: luces-advertencias-036
  section: Resumen
  text: Una avería inmoviliza su motocicleta dentro de un túnel. Además de conectar la señal de emergencia, si la tiene, debe...
  options:
    - wrong: apagar el motor y todas las demás luces.
    - wrong: dejar el motor en marcha y la luz de carretera.
    - right: apagar el motor y dejar las luces de posición.
  explanation: >-
    En un túnel los gases de escape se acumulan, por lo que hay que apagar el motor. Las luces de posición se
    mantienen encendidas, junto con la señal de emergencia, para que los demás vean la moto a tiempo.
  sources: [RGC art. 97.3.a]
