title: La vía, los carriles y el arcén
order: 5
